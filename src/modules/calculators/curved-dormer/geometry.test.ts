import fc from 'fast-check';

import { calculateValid } from '../../../../dev/testing/calculatorCases';
import {
  createRequest,
  findCircle,
  findLargestError,
  fractionArbitrary,
  measureDistance,
  measureFinePolyline,
  stepCountArbitrary,
} from '../../../../dev/testing/curveCases';
import type { Vector3 } from '../../../models/Geometry';
import { atanDegrees, cosDegrees, sinDegrees, tanDegrees } from '../../geometry';
import type { DormerInputs } from './dormer';
import type { DormerSolution } from './solver';

type Inputs = Required<DormerInputs>;

/** Each face is built from circles through known points, and shares no formula with the app. */
function findFaceCircle(calculatorId: string, { width, rise }: Inputs, x: number) {
  const crown = { x: 0, y: rise };
  if (calculatorId === 'barrel-dormer') {
    return findCircle({ x: -width / 2, y: 0 }, crown, { x: width / 2, y: 0 });
  }
  const reversal = { x: width / 4, y: rise / 2 };
  return x <= reversal.x
    ? findCircle({ ...reversal, x: -reversal.x }, crown, reversal)
    : findCircle(reversal, { x: width / 2, y: 0 }, { ...reversal, x: 3 * reversal.x });
}

/** How far a point is from the dormer's roof, found by sliding it down that roof to the face. */
function measureSurfaceError(calculatorId: string, inputs: Inputs, { x, y, z }: Vector3): number {
  const { center, radius } = findFaceCircle(calculatorId, inputs, x);
  const height = z - y * tanDegrees(inputs.dormerPitch) - inputs.wallHeight;
  return measureDistance({ x, y: height }, center) - radius;
}

function solveTestDormer(calculatorId: string, inputs: Partial<Inputs>): DormerSolution {
  return calculateValid(createRequest(calculatorId, inputs)).solution as DormerSolution;
}

function createInputsArbitrary(maxWallHeight: number) {
  return fc
    .record({
      width: fc.integer({ min: 24, max: 240 }),
      riseFraction: fractionArbitrary,
      mainPitch: fc.integer({ min: 15, max: 75 }),
      pitchPercent: fc.integer({ min: 0, max: 80 }),
      wallHeight: fc.integer({ min: 0, max: maxWallHeight }),
      rafterSpacing: fc.constantFrom(12, 16, 24),
      stepCount: stepCountArbitrary,
    })
    .map(({ riseFraction, pitchPercent, ...inputs }): Inputs => ({
      ...inputs,
      rise: (riseFraction * inputs.width) / 2,
      dormerPitch: (pitchPercent * inputs.mainPitch) / 100,
    }));
}

describe.each([
  ['barrel-dormer', createInputsArbitrary(48)],
  ['eyebrow-dormer', createInputsArbitrary(0)],
])('%s', (calculatorId, inputsArbitrary) => {
  function checkErrors(listErrors: (inputs: Inputs, solution: DormerSolution) => number[]) {
    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        const errors = listErrors(inputs, solveTestDormer(calculatorId, inputs));
        expect(findLargestError(errors)).toBeLessThan(1e-6);
      }),
    );
  }

  test('every valley point, measured up the main roof, lies on the dormer', () => {
    checkErrors((inputs, { tables }) =>
      tables.valley.map(({ x, slopeDistance }) => {
        const y = slopeDistance * cosDegrees(inputs.mainPitch);
        const z = slopeDistance * sinDegrees(inputs.mainPitch);
        return measureSurfaceError(calculatorId, inputs, { x, y, z });
      }),
    );
  });

  test('every face point, run back along the dormer by its depth, lies on the main roof', () => {
    checkErrors(({ mainPitch, dormerPitch }, { tables }) =>
      tables.valley.map(({ height, planDepth }) => {
        const z = height + planDepth * tanDegrees(dormerPitch);
        return z * cosDegrees(mainPitch) - planDepth * sinDegrees(mainPitch);
      }),
    );
  });

  test('every rib ordinate, stood on the main roof, lies on the dormer', () => {
    checkErrors((inputs, { tables }) =>
      tables.ribOrdinates.map(({ ribNumber, x, y: height }) => {
        const y = (ribNumber - 1) * inputs.rafterSpacing;
        const z = y * tanDegrees(inputs.mainPitch) + height;
        return measureSurfaceError(calculatorId, inputs, { x, y, z });
      }),
    );
  });

  test('every rib’s feet stand where the dormer meets the main roof or its own wall', () => {
    checkErrors((inputs, { tables }) =>
      tables.ribs.map(({ distance: y, width }) => {
        const wallTop = inputs.wallHeight + y * tanDegrees(inputs.dormerPitch);
        const z = Math.max(wallTop, y * tanDegrees(inputs.mainPitch));
        return measureSurfaceError(calculatorId, inputs, { x: width / 2, y, z });
      }),
    );
  });

  test('the valley table runs exactly from the crown to the side', () => {
    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        const { valley } = solveTestDormer(calculatorId, inputs).tables;
        expect([valley[0], ...valley.slice(inputs.stepCount)]).toMatchObject([
          { x: 0, height: inputs.wallHeight + inputs.rise },
          { x: inputs.width / 2, height: inputs.wallHeight },
        ]);
      }),
    );
  });
});

test('a level half-round dormer in a 12/12 roof has an elliptical valley', () => {
  const getPoint = (radians: number) => ({
    x: 24 * Math.cos(radians),
    y: 24 * Math.SQRT2 * Math.sin(radians),
  });
  const { values } = solveTestDormer('barrel-dormer', { width: 48, rise: 24, mainPitch: 45 });
  expect(values.valleyLength).toBeCloseTo(measureFinePolyline(getPoint, [0, Math.PI]), 5);
});

test('ribs step back by the spacing and down by the closing rate', () => {
  const { ribs } = solveTestDormer('eyebrow-dormer', {
    width: 96,
    rise: 20,
    mainPitch: atanDegrees(0.5),
  }).tables;
  expect(ribs).toMatchObject([
    { distance: 0, height: 20 },
    { distance: 16, height: expect.closeTo(12) },
    { distance: 32, height: expect.closeTo(4) },
  ]);
});

test('no rib stands at the very top of the valley', () => {
  // A 6/12 pitch, rounded down as a person might type it, leaves a rib 0.004" high at 48".
  const { values } = solveTestDormer('barrel-dormer', { width: 72, rise: 24, mainPitch: 26.56 });
  expect(values.ribCount).toBe(3);
});
