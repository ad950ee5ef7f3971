import { calculateRoof, checkRandomFrames } from '../../../../dev/testing/roofArbitraries';
import { towerArbitrary } from '../../../../dev/testing/roofCases';
import { calculate } from '..';

const TOWER = { radius: 72, rise: 96, rafterCount: 16 };

function checkRandomTowers(check) {
  checkRandomFrames({ calculatorId: 'round-tower' }, towerArbitrary, check, 12);
}

function listErrors(inputs) {
  return calculate({ calculatorId: 'round-tower', inputs, unitSystem: 'imperialFraction' }).errors;
}

test('gives the distance between the heels of two rafters as the chord spacing', () => {
  checkRandomTowers(({ members: [first, second] }, { values }) => {
    const distance = Math.hypot(second.origin.x - first.origin.x, second.origin.y - first.origin.y);
    expect(values.rafterChordSpacing).toBeCloseTo(distance, 6);
  });
});

test('has a flat pattern whose arc wraps the eave exactly once', () => {
  checkRandomTowers((_frame, { values, completeInputs: { radius, overhang } }) => {
    const arcLength = (values.patternRadius * values.flatPatternAngle * Math.PI) / 180;
    expect(arcLength).toBeCloseTo(2 * Math.PI * (radius + overhang), 6);
  });
});

test('covers the slope with courses from the eave to the peak', () => {
  const { courses } = calculateRoof('round-tower', { ...TOWER, courseWidth: 48 }).tables;
  expect(courses.map(({ outerRadius, innerRadius }) => [outerRadius, innerRadius])).toEqual([
    [120, 72],
    [72, 24],
    [24, 0],
  ]);
});

test('gives the same rise from the matching pitch', () => {
  const inputs = { radius: 72, pitch: 53.130102354, rafterCount: 16 };
  expect(calculateRoof('round-tower', inputs).values.rise).toBeCloseTo(96, 6);
});

test('lists a narrow post as a piece', () => {
  expect(calculateRoof('round-tower', TOWER).cutList.map(({ mark }) => mark)).toEqual(['C', 'K']);
});

test('describes a wide post as a ring', () => {
  const { notices } = calculateRoof('round-tower', { ...TOWER, rafterCount: 48 });
  expect(notices.map(({ code }) => code)).toContain('compressionRing');
});

test('refuses a rise steeper than 48/12, naming the most that fits', () => {
  expect(listErrors({ ...TOWER, rise: 289 })).toEqual([
    { inputKey: 'rise', code: 'riseTooSteep', parameters: { maximum: expect.closeTo(288, 6) } },
  ]);
});

test.each([2, 65])('refuses %d rafters', (rafterCount) => {
  expect(listErrors({ ...TOWER, rafterCount })[0].code).toBe('rafterCountOutOfRange');
});
