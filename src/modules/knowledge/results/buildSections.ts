import type { GlossaryTerm } from '../../../models/GlossaryTerm';
import type { KnowledgeEntry, KnowledgeFilter } from '../../../models/KnowledgeEntry';
import { findCalculator } from '../../calculators';
import { ENTRIES, findEntries } from '../entries/catalog';
import { FEATURED_ENTRY_IDS } from '../entries/featuredEntryIds';
import { listFeaturedEntries, rankForBrowsing } from '../entries/ranking';
import { GLOSSARY_TERMS } from '../glossary/terms';
import type { SearchMatch } from '../search/searchIndex';
import type { KnowledgeMatches } from '../search/searchKnowledge';
import { hasCriteria, matchesCriteria } from './filters';
import { formatCount } from './formatCount';

export type ResultRow =
  | { type: 'entry'; entry: KnowledgeEntry; tokens: string[] }
  | { type: 'term'; term: GlossaryTerm; tokens: string[] }
  | { type: 'calculatorLink'; calculatorId: string };

export interface ResultSection {
  title: string;
  rows: ResultRow[];
}

interface SectionRequest {
  filter: KnowledgeFilter;
  /** Newest first. */
  bookmarkedIds: readonly string[];
  /** Absent while there is no query. */
  matches?: KnowledgeMatches;
}

/** More would push the entries off a small screen. The Glossary filter shows them all. */
const MAX_TERMS_ABOVE_ENTRIES = 2;
const NO_TOKENS: string[] = [];

/** What the list shows. No section is empty, so no sections means that nothing matches. */
export function buildSections(request: SectionRequest): ResultSection[] {
  return selectSections(request).filter(({ rows }) => rows.length > 0);
}

function selectSections({ filter, bookmarkedIds, matches }: SectionRequest): ResultSection[] {
  if (filter.collection === 'glossary') return [buildGlossarySection(matches)];
  if (matches) return buildSearchSections(matches, filter, bookmarkedIds);
  if (filter.collection === 'all' && !hasCriteria(filter)) return buildFeaturedSections();

  const isIncluded = (entry: KnowledgeEntry) => matchesCriteria(entry, filter);
  const entries =
    filter.collection === 'saved'
      ? findEntries(bookmarkedIds).filter(isIncluded)
      : rankForBrowsing(ENTRIES.filter(isIncluded), filter.calculatorId);
  return [
    { title: formatCount(entries.length, 'entry', 'entries'), rows: entries.map(toEntryRow) },
  ];
}

function buildGlossarySection(matches: KnowledgeMatches | undefined): ResultSection {
  const terms = matches?.terms ?? GLOSSARY_TERMS.map((item) => ({ item, tokens: NO_TOKENS }));
  return {
    title: `${formatCount(terms.length, 'term', 'terms')} · no signal needed`,
    rows: terms.map(toTermRow),
  };
}

function buildSearchSections(
  matches: KnowledgeMatches,
  filter: KnowledgeFilter,
  bookmarkedIds: readonly string[],
): ResultSection[] {
  const isSavedOnly = filter.collection === 'saved';
  const savedIds = new Set(bookmarkedIds);
  const rows = matches.entries
    .filter(({ item }) => matchesCriteria(item, filter) && (!isSavedOnly || savedIds.has(item.id)))
    .map(({ item, tokens }): ResultRow => ({ type: 'entry', entry: item, tokens }));
  // Terms have no topic, kind or star, so any filter leaves them out.
  const terms = isSavedOnly || hasCriteria(filter) ? [] : matches.terms;
  const noun = matches.isPartial ? 'partial match' : 'match';
  return [
    { title: 'Glossary', rows: terms.slice(0, MAX_TERMS_ABOVE_ENTRIES).map(toTermRow) },
    { title: formatCount(rows.length, noun, `${noun}es`), rows },
  ];
}

function buildFeaturedSections(): ResultSection[] {
  return Object.keys(FEATURED_ENTRY_IDS).map((calculatorId, index) => {
    const name = findCalculator(calculatorId)?.name ?? calculatorId;
    return {
      title: index === 0 ? `Start here · ${name}` : name,
      rows: [
        ...listFeaturedEntries(calculatorId).map(toEntryRow),
        { type: 'calculatorLink', calculatorId },
      ],
    };
  });
}

function toEntryRow(entry: KnowledgeEntry): ResultRow {
  return { type: 'entry', entry, tokens: NO_TOKENS };
}

function toTermRow({ item, tokens }: SearchMatch<GlossaryTerm>): ResultRow {
  return { type: 'term', term: item, tokens };
}
