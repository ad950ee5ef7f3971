import type { GlossaryTerm } from '../../../models/GlossaryTerm';
import type { KnowledgeEntry } from '../../../models/KnowledgeEntry';
import { ENTRIES } from '../entries/catalog';
import { getSearchBoost } from '../entries/ranking';
import { GLOSSARY_TERMS } from '../glossary/terms';
import { parseQuery } from './parseQuery';
import {
  buildSearchIndex,
  queryIndex,
  sortByRarity,
  type SearchIndex,
  type SearchMatch,
} from './searchIndex';

export interface KnowledgeIndex {
  entries: SearchIndex<KnowledgeEntry>;
  terms: SearchIndex<GlossaryTerm>;
}

export interface KnowledgeMatches {
  entries: SearchMatch<KnowledgeEntry>[];
  terms: SearchMatch<GlossaryTerm>[];
  /** No entry has every word of the query, so `entries` holds those that have some. */
  isPartial: boolean;
}

/** Partial matches use only the rarest words, because "roof" alone matches a third of the index. */
const PARTIAL_CLAUSE_COUNT = 3;

export async function buildKnowledgeIndex(entries = ENTRIES): Promise<KnowledgeIndex> {
  return {
    entries: await buildSearchIndex(entries, (entry) => ({
      ...entry,
      boost: getSearchBoost(entry),
    })),
    terms: await buildSearchIndex(GLOSSARY_TERMS, ({ name, aliases = [], inflections = [] }) => ({
      title: name,
      keywords: [...aliases, ...inflections],
    })),
  };
}

export function isSearchable(query: string): boolean {
  return parseQuery(query).length > 0;
}

export function searchKnowledge(index: KnowledgeIndex, query: string): KnowledgeMatches {
  const clauses = parseQuery(query);
  const entries = queryIndex(index.entries, clauses, 'AND');
  const terms = queryIndex(index.terms, clauses, 'AND');
  if (entries.length > 0 || clauses.length < 2) return { entries, terms, isPartial: false };

  const rarestClauses = sortByRarity(index.entries, clauses).slice(0, PARTIAL_CLAUSE_COUNT);
  return { entries: queryIndex(index.entries, rarestClauses, 'OR'), terms, isPartial: true };
}
