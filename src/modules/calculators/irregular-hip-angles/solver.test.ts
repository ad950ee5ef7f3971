import fc from 'fast-check';

import { calculateValid } from '../../../../dev/testing/calculatorCases';
import {
  createAngleArbitrary,
  createCornerRoofs,
  createHipAxes,
  listMismatches,
  measureCornerAngles,
  pitchArbitrary,
} from '../../../../dev/testing/cornerVectors';
import { atanDegrees, getDotProduct, scaleVector } from '../../geometry';
import { calculate } from '..';

const REQUEST = { calculatorId: 'irregular-hip-angles', unitSystem: 'imperialFraction' } as const;
const FOUR_IN_TWELVE = atanDegrees(4 / 12);
const EIGHT_IN_TWELVE = atanDegrees(8 / 12);
const LEANING_CORNER = {
  mainPitch: FOUR_IN_TWELVE,
  adjacentPitch: EIGHT_IN_TWELVE,
  cornerAngle: 135,
};

const cornerArbitrary = fc.record({
  mainPitch: pitchArbitrary,
  adjacentPitch: pitchArbitrary,
  cornerAngle: createAngleArbitrary(10, 170),
});

function calculateCorner(inputs) {
  return calculateValid({ ...REQUEST, inputs });
}

test('gives the angles that the two planes make in 3-D', () => {
  fc.assert(
    fc.property(cornerArbitrary, (inputs) => {
      const { values } = calculateCorner(inputs);
      const { first, second } = createCornerRoofs(
        inputs.mainPitch,
        inputs.adjacentPitch,
        inputs.cornerAngle,
      );
      expect([
        ...listMismatches(values, measureCornerAngles(first, second.normal), 'main'),
        ...listMismatches(values, measureCornerAngles(second, first.normal), 'adjacent'),
      ]).toEqual([]);
    }),
  );
});

test('shifts and drops the hip so that both top edges lie in their roof planes', () => {
  const hipThickness = 3.5;
  fc.assert(
    fc.property(cornerArbitrary, (inputs) => {
      const { hipShift, hipDrop } = calculateCorner({ ...inputs, hipThickness }).values;
      fc.pre(hipShift !== undefined);
      const { first, second } = createCornerRoofs(
        inputs.mainPitch,
        inputs.adjacentPitch,
        inputs.cornerAngle,
      );
      const shiftTowardMain = inputs.mainPitch < inputs.adjacentPitch ? hipShift : -hipShift;
      const measureEdgeGap = (roof, otherRoof, shift) => {
        const edge = scaleVector(
          createHipAxes(roof, otherRoof.normal).side,
          hipThickness / 2 + shift,
        );
        return getDotProduct(roof.normal, { ...edge, z: -hipDrop });
      };
      expect(measureEdgeGap(first, second, shiftTowardMain)).toBeCloseTo(0, 6);
      expect(measureEdgeGap(second, first, -shiftTowardMain)).toBeCloseTo(0, 6);
    }),
  );
});

test.each([
  [EIGHT_IN_TWELVE, 45, ['shiftTowardMain']],
  [45, EIGHT_IN_TWELVE, ['shiftTowardAdjacent']],
  [45, 45, []],
])('says which way the hip shifts between %d° and %d°', (mainPitch, adjacentPitch, codes) => {
  const { notices } = calculateCorner({ mainPitch, adjacentPitch });
  expect(notices.map(({ code }) => code)).toEqual(codes);
});

test('warns about the side on which the hip leans past square', () => {
  expect(calculateCorner(LEANING_CORNER).notices).toMatchObject([
    { code: 'mainSideLeans', level: 'warning' },
  ]);
});

test('gives no shift or drop for a hip that leans past square', () => {
  const { hipShift, hipDrop } = calculateCorner(LEANING_CORNER).values;
  expect([hipShift, hipDrop]).toEqual([undefined, undefined]);
});

test.each([9.9, 170.1])('refuses a corner of %d°', (cornerAngle) => {
  expect(calculate({ ...REQUEST, inputs: { ...LEANING_CORNER, cornerAngle } })).toMatchObject({
    errors: [{ inputKey: 'cornerAngle', parameters: { minimum: 10, maximum: 170 } }],
  });
});
