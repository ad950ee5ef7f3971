import { knowledgeEntrySchema } from '../../../models/KnowledgeEntry';
import { listCalculators } from '../../calculators';
import { ENTRIES, findEntries } from './catalog';

test('every entry fits the schema', () => {
  expect(knowledgeEntrySchema.array().parse(ENTRIES)).toEqual(ENTRIES);
});

test.each(['id', 'url'] as const)('no two entries share a value of %s', (field) => {
  expect(new Set(ENTRIES.map((entry) => entry[field])).size).toBe(ENTRIES.length);
});

test('entries name only known calculators', () => {
  const knownIds = listCalculators().map(({ id }) => id);
  const namedIds = ENTRIES.flatMap(({ calculatorIds }) => calculatorIds);
  expect(namedIds.filter((id) => !knownIds.includes(id))).toEqual([]);
});

test.each([
  [300, 'technique'],
  [800, 'drawing'],
])('holds more than %i entries of kind %s', (minimumCount, kind) => {
  expect(ENTRIES.filter((entry) => entry.kind === kind).length).toBeGreaterThan(minimumCount);
});

test('finds entries in the order of their ids', () => {
  const ids = ['cce075b27e', 'a4b782543e'];
  expect(findEntries(ids).map(({ id }) => id)).toEqual(ids);
});

test('skips an id that the index does not hold, as a newer backup may contain', () => {
  expect(findEntries(['unknown'])).toEqual([]);
});
