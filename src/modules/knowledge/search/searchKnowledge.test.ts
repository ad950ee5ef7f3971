import fc from 'fast-check';

import { CARPENTER_QUERIES } from '../../../../dev/fixtures/knowledgeQueries';
import {
  buildKnowledgeIndex,
  isSearchable,
  type KnowledgeIndex,
  searchKnowledge,
} from './searchKnowledge';

let index: KnowledgeIndex;

beforeAll(async () => {
  index = await buildKnowledgeIndex();
});

function searchTitles(query: string): string[] {
  return searchKnowledge(index, query).entries.map(({ item }) => item.title);
}

test.each(CARPENTER_QUERIES)('"%s" has "%s" in the top three', (query, expectedTitle) => {
  expect(searchTitles(query).slice(0, 3)).toContain(expectedTitle);
});

test('ranks every title match above the matches in keywords and summaries', () => {
  const isInTitle = searchTitles('fascia').map((title) => /fascia/i.test(title));
  expect(isInTitle.indexOf(false)).toBe(isInTitle.lastIndexOf(true) + 1);
});

test('finds a word from its first letters', () => {
  expect(searchTitles('hawk')).toContain('Finding the Hawkindale angles on a prism');
});

test.each([
  ['case', 'BACKING', 'backing'],
  ['accents in the query', 'tréteau', 'treteau'],
  ['a plural', 'valleys', 'valley'],
  ['punctuation around a word', '"backing"?!', 'backing'],
  ['emoji beside a word', '🔨backing🪚', 'backing'],
  ['a curly apostrophe', 'bird’s mouth', "bird's mouth"],
  ['a letter that starts the next word', 'hip b', 'hip'],
])('ignores %s', (_difference, query, plainQuery) => {
  expect(searchTitles(query)).not.toEqual([]);
  expect(searchTitles(query)).toEqual(searchTitles(plainQuery));
});

test.each([
  ['bastard', 'irregular'],
  ['creeper', 'jack'],
  ['cheek cut', 'side cut'],
  ['mitre', 'miter'],
  ["bird's mouth", 'birdsmouth'],
])('"%s" and "%s" find the same entries', (first, second) => {
  const sharedTitles = searchTitles(first).filter((title) => searchTitles(second).includes(title));
  expect(sharedTitles).toEqual(expect.arrayContaining(searchTitles(first).slice(0, 10)));
  expect(sharedTitles).toEqual(expect.arrayContaining(searchTitles(second).slice(0, 10)));
  expect(sharedTitles.length).toBeGreaterThanOrEqual(10);
});

test('does not correct a word that the index holds', () => {
  expect(searchTitles('backing')).not.toContain('Racking and gang-cutting common rafters');
});

test('falls back to partial matches when no entry has every word', () => {
  const { entries, isPartial } = searchKnowledge(index, 'gazebo xylophone');
  expect(isPartial).toBe(true);
  expect(entries.map(({ item }) => item.title)).toEqual(searchTitles('gazebo'));
});

test('draws partial matches from the rarest words of a long query', () => {
  const titles = searchTitles('roof rafter hip gazebo eyebrow hawkindale');
  expect(titles.sort()).toEqual(['gazebo', 'eyebrow', 'hawkindale'].flatMap(searchTitles).sort());
});

test.each([
  ['backing', 'Backing'],
  ['creeper', 'Jack rafter'],
  ['hap', 'Height above plate'],
  ['heel li', 'Heel line'],
])('"%s" finds the glossary term %s', (query, expectedName) => {
  expect(searchKnowledge(index, query).terms[0]?.item.name).toBe(expectedName);
});

test.each(['', '   ', '?!.*\\([', '🔨🪚', 'h', 'the'])('"%s" is not a search', (query) => {
  expect(isSearchable(query)).toBe(false);
});

test.each(['constructor', '__proto__', 'x'.repeat(1000)])(
  'reports only tokens that are indexed for unusual word %#',
  (query) => {
    const tokens = searchKnowledge(index, query).entries.flatMap((match) => match.tokens);
    expect(tokens.filter((token) => !index.entries.vocabulary.includes(token))).toEqual([]);
  },
);

test('searches the first words of a 1,000-character query', () => {
  const query = 'gazebo '.repeat(143).slice(0, 1000);
  expect(searchTitles(query)).toEqual(searchTitles('gazebo'));
});

test('never throws on arbitrary text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 1000 }), (query) => {
      expect(() => searchKnowledge(index, query)).not.toThrow();
    }),
  );
});

test('lets timers run while the index is being built', async () => {
  const onTimeout = jest.fn();
  const build = buildKnowledgeIndex();
  setTimeout(onTimeout, 0);
  await build;
  expect(onTimeout).toHaveBeenCalled();
});
