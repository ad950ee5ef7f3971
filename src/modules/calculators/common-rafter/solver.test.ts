import { calculateValid } from '../../../../dev/testing/calculatorCases';
import { calculateRoof, getEntry, toPitch } from '../../../../dev/testing/roofArbitraries';
import { buildLayoutRuns } from '..';

// A 9/12 slope is a 3-4-5 triangle.
const GABLE = { pitch: toPitch(9), run: 120, overhang: 12, seatLength: 2 };

function calculateGable(changes = {}) {
  return calculateRoof('common-rafter', { ...GABLE, ...changes });
}

test('solves the rafter of a 3-4-5 roof', () => {
  expect(calculateGable().values).toMatchObject({
    rise: expect.closeTo(90),
    commonLength: expect.closeTo(150),
    commonCutLength: expect.closeTo(149.0625),
    tailLength: expect.closeTo(15),
    heightAbovePlate: expect.closeTo(5.375),
  });
});

test('gives the height of the ridge that it frames', () => {
  const { members, values } = calculateGable({ buildingLength: 240 });
  expect(values.ridgeHeight).toBeCloseTo(members.find(({ kind }) => kind === 'ridge').origin.z, 9);
});

test('stores the span as typed, without the run or the default seat', () => {
  const { resolvedInputs } = calculateRoof('common-rafter', { pitch: GABLE.pitch, span: 240 });
  expect(['span', 'run', 'seatLength'].filter((key) => key in resolvedInputs)).toEqual(['span']);
});

test('lists one pair without a building length, and says so', () => {
  expect(calculateGable()).toMatchObject({
    cutList: [{ mark: 'C', quantity: 2 }],
    notices: [{ code: 'onePair' }],
  });
});

test('butts the rafters together without a ridge board', () => {
  expect(calculateGable({ buildingLength: 240, ridgeThickness: 0 }).cutList).toMatchObject([
    { mark: 'C', cutLength: expect.closeTo(150) },
  ]);
});

test('counts 12 pairs in 6600 mm at 600 mm centers', () => {
  const inputs = { ...GABLE, buildingLength: 6600 / 25.4 };
  const roof = calculateValid({ calculatorId: 'common-rafter', inputs, unitSystem: 'metric' });
  expect(getEntry(roof, 'C').quantity).toBe(24);
});

test('builds a frame of exactly 2,000 members', () => {
  const roof = calculateGable({ buildingLength: 999 * 12, rafterSpacing: 12, ridgeThickness: 0 });
  expect(roof.members).toHaveLength(2000);
});

test('builds no frame of 2,001 members', () => {
  const roof = calculateGable({ buildingLength: 999 * 12, rafterSpacing: 12 });
  expect(roof).toMatchObject({ members: [], notices: [{ code: 'tooManyMembers' }] });
});

test('lays out flush end rafters, and the others centered on the spacing', () => {
  const [plates] = buildLayoutRuns(calculateGable({ buildingLength: 56 }));
  expect(plates.marks.map(({ distance }) => distance)).toEqual(
    [0, 15.25, 31.25, 47.25, 54.5].map((distance) => expect.closeTo(distance)),
  );
});
