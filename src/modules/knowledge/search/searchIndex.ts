import MiniSearch, { type Query, type SearchOptions } from 'minisearch';

import type { QueryClause } from './parseQuery';
import { splitWords, toToken } from './tokens';

interface SearchDocument {
  title: string;
  keywords: string[];
  summary?: string;
  /** Multiplies the document's score. */
  boost?: number;
}

export interface SearchIndex<Item> {
  /** A document's id is its item's index in `items`. */
  engine: MiniSearch<SearchDocument & { id: number }>;
  items: readonly Item[];
  vocabulary: string[];
  /** How many times each token occurs. */
  tokenCounts: Map<string, number>;
}

export interface SearchMatch<Item> {
  item: Item;
  /** The indexed tokens that matched, for highlighting. */
  tokens: string[];
}

/** Small enough that a chunk takes less than a frame without a JIT compiler. */
const CHUNK_SIZE = 50;
const FIELD_BOOSTS = { title: 6, keywords: 2, summary: 1 };
/** A synonym is often the rarer word, which would otherwise outscore the word that was typed. */
const SYNONYM_BOOST = 0.5;
/** Low for the same reason: "hipped" is rarer than "hip". */
const INEXACT_WEIGHTS = { prefix: 0.2, fuzzy: 0.3 };

/** Indexes in chunks, yielding between them so that typing and scrolling continue. */
export async function buildSearchIndex<Item>(
  items: readonly Item[],
  toDocument: (item: Item) => SearchDocument,
): Promise<SearchIndex<Item>> {
  const documents = items.map((item, id) => ({ ...toDocument(item), id }));
  const boosts = documents.map(({ boost }) => boost);
  const tokenCounts = new Map<string, number>();
  const engine: SearchIndex<Item>['engine'] = new MiniSearch({
    fields: Object.keys(FIELD_BOOSTS),
    tokenize: splitWords,
    processTerm: (word) => {
      const token = toToken(word);
      if (token !== null) tokenCounts.set(token, (tokenCounts.get(token) ?? 0) + 1);
      return token;
    },
    searchOptions: {
      // parseQuery has already normalized the query's tokens.
      processTerm: (token) => token,
      boost: FIELD_BOOSTS,
      boostDocument: (id: number) => boosts[id] ?? 1,
      weights: INEXACT_WEIGHTS,
    },
  });
  await engine.addAllAsync(documents, { chunkSize: CHUNK_SIZE });
  return { engine, items, vocabulary: [...tokenCounts.keys()], tokenCounts };
}

/** Best first, with every match in a title ahead of those only in keywords or a summary. */
export function queryIndex<Item>(
  { engine, items, vocabulary }: SearchIndex<Item>,
  clauses: QueryClause[],
  combineWith: 'AND' | 'OR',
): SearchMatch<Item>[] {
  const typedOptions: SearchOptions = {
    prefix: (token) => !/^\d/.test(token),
    // A word that the index knows is not a typo: "backing" must not find "racking".
    fuzzy: (token) => !vocabulary.some((word) => word.startsWith(token)) && getEditLimit(token),
  };
  const results = engine.search({
    combineWith,
    queries: clauses.map((clause) => buildClauseQuery(clause, typedOptions)),
  });

  const titleMatches: SearchMatch<Item>[] = [];
  const otherMatches: SearchMatch<Item>[] = [];
  for (const { id, terms, match } of results) {
    const item = items[Number(id)];
    if (item === undefined) continue;
    const isInTitle = terms.some((token) => match[token]?.includes('title'));
    (isInTitle ? titleMatches : otherMatches).push({ item, tokens: terms });
  }
  return [...titleMatches, ...otherMatches];
}

/** Rarest first. A clause with no indexed token is last, since it may match nothing. */
export function sortByRarity(
  { tokenCounts }: SearchIndex<unknown>,
  clauses: QueryClause[],
): QueryClause[] {
  const countOccurrences = ({ phrase, synonyms }: QueryClause) =>
    Math.min(
      ...[phrase, ...synonyms].flat().map((token) => tokenCounts.get(token) ?? Number.MAX_VALUE),
    );
  return [...clauses].sort((first, second) => countOccurrences(first) - countOccurrences(second));
}

function buildClauseQuery({ phrase, synonyms }: QueryClause, typedOptions: SearchOptions): Query {
  const synonymQueries = synonyms.map((synonym): Query => ({
    combineWith: 'AND',
    queries: synonym,
    boostTerm: () => SYNONYM_BOOST,
  }));
  return {
    combineWith: 'OR',
    queries: [{ ...typedOptions, combineWith: 'AND', queries: phrase }, ...synonymQueries],
  };
}

/** Swapping two letters counts as two edits. */
function getEditLimit(token: string): number {
  if (token.length < 4 || /\d/.test(token)) return 0;
  return token.length < 6 ? 1 : 2;
}
