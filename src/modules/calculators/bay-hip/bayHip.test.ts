import {
  calculateRoof,
  checkRandomFrames,
  getEntry,
  toPitch,
} from '../../../../dev/testing/roofArbitraries';
import { bayArbitrary } from '../../../../dev/testing/roofCases';
import { buildSolids, calculate } from '..';

const BAY = { pitch: toPitch(8), frontWidth: 72, projection: 30, overhang: 8 };

function checkRandomBays(check) {
  checkRandomFrames({ calculatorId: 'bay-hip' }, bayArbitrary, check, 40);
}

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

test('leaves out the side rafter when the hip stands on its seat', () => {
  const { cutList } = calculateRoof('bay-hip', { ...BAY, projection: 12, wallAngle: 10 });
  expect(cutList.map(({ mark }) => mark).join(' ')).toBe('C H W WJ1 WJ2 WJ3 WJ4 WJ5 L');
});
