import fc from 'fast-check';

import { calculateValid } from '../../../../dev/testing/calculatorCases';
import {
  createRequest,
  describeRefusals,
  findLargestError,
  lengthArbitrary,
  stepCountArbitrary,
} from '../../../../dev/testing/curveCases';
import { cosDegrees, sinDegrees } from '../../geometry';
import { solvePlan } from './planSolver';
import { solveProfile } from './profileSolver';

describe('plan', () => {
  const inputsArbitrary = fc.record({
    semiAxisA: lengthArbitrary,
    semiAxisB: lengthArbitrary,
    rise: lengthArbitrary,
    rafterCount: fc.integer({ min: 4, max: 64 }),
  });

  test('every rafter, raised from its foot at its plumb angle, ends at the peak', () => {
    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        const errors = solvePlan(inputs).tables.hip.map(({ x, y, run, lineLength, plumbAngle }) => {
          const remainder = 1 - (lineLength * cosDegrees(plumbAngle)) / run;
          const height = lineLength * sinDegrees(plumbAngle);
          return Math.hypot(x * remainder, y * remainder, height - inputs.rise);
        });
        expect(findLargestError(errors)).toBeLessThan(1e-6);
      }),
    );
  });

  test('a round plate gives a regular polygon of feet', () => {
    const { hip } = solvePlan({ semiAxisA: 100, semiAxisB: 100, rise: 50, rafterCount: 7 }).tables;
    const errors = hip.map(({ x, y }, index) =>
      Math.hypot(x - 100 * cosDegrees((360 * index) / 7), y - 100 * sinDegrees((360 * index) / 7)),
    );
    expect(findLargestError(errors)).toBeLessThan(1e-9);
  });

  test('is the default variant, with 16 rafters', () => {
    const request = createRequest('elliptical-hip', { semiAxisA: 120, semiAxisB: 84, rise: 72 });
    expect(calculateValid(request).tables.hip).toHaveLength(16);
  });

  test.each([3, 65])('refuses %d rafters with the limits', (rafterCount) => {
    const inputs = { semiAxisA: 120, semiAxisB: 84, rise: 72, rafterCount };
    expect(describeRefusals(createRequest('elliptical-hip', inputs))).toEqual({
      rafterCount: 'Rafters must be 4–64.',
    });
  });
});

describe('profile', () => {
  const inputsArbitrary = fc.record({
    run: lengthArbitrary,
    rise: lengthArbitrary,
    adjacentRun: lengthArbitrary,
    stepCount: stepCountArbitrary,
  });

  test('every hip station lies on both elliptical roof surfaces', () => {
    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        const { run, adjacentRun, rise } = inputs;
        const { values, tables } = solveProfile(inputs);
        const errors = tables.hip.flatMap(({ x, y }) => [
          Math.hypot(1 - (x * sinDegrees(values.mainPlanAngle)) / run, y / rise) - 1,
          Math.hypot(1 - (x * cosDegrees(values.mainPlanAngle)) / adjacentRun, y / rise) - 1,
        ]);
        expect(findLargestError(errors)).toBeLessThan(1e-9);
      }),
    );
  });

  test('the commons’ stations are the hip station’s distances from the two walls', () => {
    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        const { values, tables } = solveProfile(inputs);
        const errors = tables.hip.flatMap(({ x, commonX, adjacentX }) => [
          x * sinDegrees(values.mainPlanAngle) - commonX,
          x * sinDegrees(values.adjacentPlanAngle) - adjacentX,
        ]);
        expect(findLargestError(errors)).toBeLessThan(1e-9);
      }),
    );
  });

  test('the table runs exactly from the corner to the top', () => {
    fc.assert(
      fc.property(inputsArbitrary, (inputs) => {
        const { run, rise, adjacentRun, stepCount } = inputs;
        const { values, tables } = solveProfile(inputs);
        expect([tables.hip[0], ...tables.hip.slice(stepCount)]).toEqual([
          { x: 0, y: 0, commonX: 0, adjacentX: 0 },
          { x: values.hipPlanLength, y: rise, commonX: run, adjacentX: adjacentRun },
        ]);
      }),
    );
  });

  test('a common whose run equals its rise is a quarter circle long', () => {
    const { values } = solveProfile({ run: 48, rise: 48, adjacentRun: 60, stepCount: 12 });
    expect(values.commonArcLength).toBeCloseTo(24 * Math.PI, 6);
  });

  test('the adjacent run follows the run when it is left empty', () => {
    const request = createRequest('elliptical-hip', { run: 48, rise: 36 }, 'profile');
    expect(calculateValid(request).values.hipPlanLength).toBeCloseTo(48 * Math.SQRT2, 9);
  });
});
