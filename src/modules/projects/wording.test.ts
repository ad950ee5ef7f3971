import { describeProject } from './wording';

const NOW = new Date(2027, 5, 15, 9);

beforeAll(() => jest.useFakeTimers({ now: NOW }));
afterAll(() => jest.useRealTimers());

function describeAt(updatedAt: Date, recordCount: number): string {
  const timestamp = updatedAt.toISOString();
  return describeProject({
    id: 'garage',
    name: 'Garage',
    createdAt: timestamp,
    updatedAt: timestamp,
    recordCount,
  });
}

test.each([
  [0, 'No calculations · updated today'],
  [1, '1 calculation · updated today'],
  [1200, '1,200 calculations · updated today'],
])('words a count of %i', (recordCount, expected) => {
  expect(describeAt(NOW, recordCount)).toBe(expected);
});

test.each([
  ['yesterday', new Date(2027, 5, 14, 23)],
  ['Jan\u00A08', new Date(2027, 0, 8)],
  ['Dec\u00A031,\u00A02026', new Date(2026, 11, 31)],
])('words an earlier date as "%s"', (expected, updatedAt) => {
  expect(describeAt(updatedAt, 2)).toBe(`2 calculations · updated ${expected}`);
});
