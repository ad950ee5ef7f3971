import fc from 'fast-check';

import { FRAME_INVARIANTS } from '../../../../dev/testing/frameInvariants';
import {
  calculateRoof,
  checkRandomFrames,
  createLengths,
  getEntry,
  overhangArbitrary,
  pitchArbitrary,
  toPitch,
} from '../../../../dev/testing/roofArbitraries';
import { buildSolids, calculate } from '..';

const BAY = { pitch: toPitch(8), frontWidth: 72, projection: 30, overhang: 8 };

// The ledger line is absent, shorter than the lumber is thick, or of a usual length.
const inputsArbitrary = fc
  .record({
    pitch: pitchArbitrary,
    projection: createLengths(16, 60),
    wallAngle: fc.oneof(fc.constantFrom(30, 45, 60, 90), fc.integer({ min: 10, max: 90 })),
    overhang: overhangArbitrary,
    ledgerLine: fc.oneof(fc.constant(0), createLengths(0, 5), createLengths(5, 80)),
  })
  .map(({ ledgerLine, ...inputs }) => ({
    ...inputs,
    frontWidth: ledgerLine + 2 * inputs.projection * Math.tan((inputs.wallAngle * Math.PI) / 360),
  }));

function checkRandomBays(check) {
  checkRandomFrames({ calculatorId: 'bay-hip' }, inputsArbitrary, check, 40);
}

test.each(FRAME_INVARIANTS)('a bay roof %s', (_name, findViolations) => {
  checkRandomBays((frame, { completeInputs }) => {
    const houseWall = { normal: { x: 0, y: 1, z: 0 }, offset: completeInputs.projection };
    expect(findViolations(frame, [houseWall])).toEqual([]);
  });
});

test('puts no wood inside the house', () => {
  checkRandomBays((_frame, calculation) => {
    const ys = buildSolids(calculation).flatMap(({ vertices }) => vertices.map(({ y }) => y));
    expect(Math.max(...ys)).toBeLessThan(calculation.completeInputs.projection + 0.001);
  });
});

test('gives the distance between the ends of its side walls as the opening', () => {
  checkRandomBays(({ roofPlanes: [left, , right] }, { values }) => {
    expect(values.openingWidth).toBeCloseTo(right.to.x - left.from.x, 6);
  });
});

test('gives the distance along the house to the end of the ledger line as the wall rafter', () => {
  checkRandomBays((_frame, { values: { openingWidth, ledgerLength, rise, wallRafterLength } }) => {
    expect(wallRafterLength).toBeCloseTo(Math.hypot((openingWidth - ledgerLength) / 2, rise), 6);
  });
});

test('deducts a whole ledger from the commons', () => {
  const { cutLength } = getEntry(calculateRoof('bay-hip', BAY), 'C');
  expect(cutLength).toBeCloseTo((28.5 * Math.hypot(8, 12)) / 12, 6);
});

test('lists every kind of piece of a 45° bay', () => {
  const { cutList } = calculateRoof('bay-hip', BAY);
  expect(cutList.map(({ mark, quantity }) => `${quantity} ${mark}`).join(', ')).toBe(
    '3 C, 2 H, 2 W, 2 S, 2 FJ1, 2 WJ1, 2 WJ2, 1 L',
  );
});

test('refuses a front too narrow for its hips, naming the least width', () => {
  const inputs = { ...BAY, frontWidth: 59, wallAngle: 90 };
  expect(calculate({ calculatorId: 'bay-hip', inputs, unitSystem: 'metric' }).errors).toEqual([
    { inputKey: 'frontWidth', code: 'frontTooNarrow', parameters: { minimum: expect.closeTo(60) } },
  ]);
});
