import fc from 'fast-check';

import {
  createAngleArbitrary,
  createCornerRoofs,
  createHipAxes,
  measureCornerAngles,
  pitchArbitrary,
} from '../../../dev/testing/cornerVectors';
import { toPitch } from '../../../dev/testing/roofArbitraries';
import { calculateJackDifference, placeHipStock, solveHipCorner } from './hipCorner';
import { getDotProduct, scaleVector } from './vectors';

const SIDE_ANGLE_KEYS = [
  'planAngle',
  'backingAngle',
  'jackSideCutAngle',
  'jackSawBevelAngle',
  'sheathingAngle',
  'hipSideCutAngle',
];

function checkCorners(check) {
  fc.assert(
    fc.property(pitchArbitrary, pitchArbitrary, createAngleArbitrary(10, 170), (...inputs) => {
      check(solveHipCorner(...inputs), createCornerRoofs(...inputs));
    }),
  );
}

function isUpright({ main, adjacent }) {
  return Math.max(main.planAngle, adjacent.planAngle) < 89;
}

/** The height of a roof plane through the origin, above the plan point `point`. */
function getRoofHeight({ normal }, point) {
  return -(normal.x * point.x + normal.y * point.y) / normal.z;
}

test.each(SIDE_ANGLE_KEYS)('gives both sides the %s that their planes make', (key) => {
  checkCorners(({ main, adjacent }, { first, second }) => {
    expect(main[key]).toBeCloseTo(measureCornerAngles(first, second.normal)[key], 5);
    expect(adjacent[key]).toBeCloseTo(measureCornerAngles(second, first.normal)[key], 5);
  });
});

test('gives the hip the slope of the line that both planes share', () => {
  checkCorners(({ hipPlumbAngle }, { first, second }) => {
    const { length } = createHipAxes(first, second.normal);
    expect(Math.sin((hipPlumbAngle * Math.PI) / 180)).toBeCloseTo(length.z, 7);
  });
});

test('steps the jacks by what the hip climbs over one spacing', () => {
  checkCorners((corner, { first, second }) => {
    fc.pre(isUpright(corner));
    const { length } = createHipAxes(first, second.normal);
    const hipStep = scaleVector(length, 16 / getDotProduct(length, first.eave));
    expect(calculateJackDifference(corner.main, 16)).toBeCloseTo(
      getDotProduct(hipStep, first.rafter),
      5,
    );
  });
});

test('drops and shifts the hip until both edges lie in their planes', () => {
  checkCorners((corner, { first, second }) => {
    fc.pre(isUpright(corner));
    const { mainEdgeOffset, adjacentEdgeOffset, hipDrop } = placeHipStock(corner, 1.5);
    const { side } = createHipAxes(first, second.normal);
    expect(getRoofHeight(first, scaleVector(side, mainEdgeOffset))).toBeCloseTo(-hipDrop, 7);
    expect(getRoofHeight(second, scaleVector(side, -adjacentEdgeOffset))).toBeCloseTo(-hipDrop, 7);
  });
});

test('backs the hip of an 8/12 octagon at 12.26°', () => {
  expect(solveHipCorner(toPitch(8), toPitch(8), 135).main.backingAngle).toBeCloseTo(12.26, 2);
});

test('gives a negative backing where the hip leans past square', () => {
  expect(solveHipCorner(toPitch(4), toPitch(8), 135).main.backingAngle).toBeLessThan(0);
});
