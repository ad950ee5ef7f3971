import { listCalculators } from '../../calculators';
import { ENTRIES } from './catalog';
import { FEATURED_ENTRY_IDS } from './featuredEntryIds';
import { listFeaturedEntries, rankForBrowsing } from './ranking';

const ALL_FEATURED_IDS = Object.values(FEATURED_ENTRY_IDS).flat();

test.each(listCalculators().map(({ id }) => id))('%s features entries of its own', (id) => {
  const ownEntries = listFeaturedEntries(id).filter((entry) => entry.calculatorIds.includes(id));
  expect(ownEntries.length).toBeGreaterThanOrEqual(3);
  expect(ownEntries.map((entry) => entry.id)).toEqual(FEATURED_ENTRY_IDS[id]);
});

test('no entry is featured twice, since its id is its key in the list', () => {
  expect(new Set(ALL_FEATURED_IDS).size).toBe(ALL_FEATURED_IDS.length);
});

test("ranks a calculator's featured entries first", () => {
  const featured = listFeaturedEntries('octagon');
  expect(rankForBrowsing(ENTRIES, 'octagon').slice(0, featured.length)).toEqual(featured);
});

test('ranks techniques before drawings', () => {
  const kinds = rankForBrowsing(ENTRIES).map(({ kind }) => kind);
  expect(kinds.lastIndexOf('technique')).toBeLessThan(kinds.indexOf('drawing'));
});
