import type { KnowledgeEntry, KnowledgeFilter } from '../../../models/KnowledgeEntry';
import {
  buildKnowledgeIndex,
  type KnowledgeIndex,
  searchKnowledge,
} from '../search/searchKnowledge';
import { buildSections, type ResultSection } from './buildSections';
import { NO_FILTER } from './filters';

const IRREGULAR_HIP_ID = 'a4b782543e';
const HAWKINDALE_ID = 'cce075b27e';

let index: KnowledgeIndex;

beforeAll(async () => {
  index = await buildKnowledgeIndex();
});

function buildResults(filter: Partial<KnowledgeFilter>, query?: string): ResultSection[] {
  return buildSections({
    filter: { ...NO_FILTER, ...filter },
    bookmarkedIds: [HAWKINDALE_ID, IRREGULAR_HIP_ID],
    matches: query === undefined ? undefined : searchKnowledge(index, query),
  });
}

function listEntries(sections: ResultSection[]): KnowledgeEntry[] {
  return sections.flatMap(({ rows }) => rows.flatMap((row) => ('entry' in row ? [row.entry] : [])));
}

test('opens on the basics of common and hip rafters', () => {
  const titles = buildResults({}).map(({ title }) => title);
  expect(titles.slice(0, 2)).toEqual(['Start here · Common rafter', 'Equal-pitch hip roof']);
});

test('counts the entries of a filter', () => {
  expect(buildResults({ kind: 'drawing' })[0]?.title).toBe('921 entries');
});

test('combines a topic, a kind and a calculator with the query', () => {
  const filter = { topic: 'geometry', kind: 'technique', calculatorId: 'octagon' } as const;
  const expectedEntries = listEntries(buildResults({}, 'hip')).filter(
    ({ topic, kind, calculatorIds }) =>
      topic === 'geometry' && kind === 'technique' && calculatorIds.includes('octagon'),
  );
  expect(expectedEntries).not.toEqual([]);
  expect(listEntries(buildResults(filter, 'hip'))).toEqual(expectedEntries);
});

test('lists saved entries newest first', () => {
  const ids = listEntries(buildResults({ collection: 'saved' })).map(({ id }) => id);
  expect(ids).toEqual([HAWKINDALE_ID, IRREGULAR_HIP_ID]);
});

test('searches within the saved entries', () => {
  const ids = listEntries(buildResults({ collection: 'saved' }, 'bastard')).map(({ id }) => id);
  expect(ids).toEqual([IRREGULAR_HIP_ID]);
});

test('puts glossary terms above the matching entries', () => {
  expect(buildResults({}, 'backing').map(({ title }) => title)).toEqual(['Glossary', '35 matches']);
});

test('leaves glossary terms out of a filtered search', () => {
  const titles = buildResults({ kind: 'drawing' }, 'backing').map(({ title }) => title);
  expect(titles).not.toContain('Glossary');
});

test('says when the matches are partial', () => {
  expect(buildResults({}, 'gazebo xylophone')[0]?.title).toBe('4 partial matches');
});

test('has no sections when nothing matches', () => {
  expect(buildResults({}, 'xylophone')).toEqual([]);
});
