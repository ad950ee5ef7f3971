import type { KnowledgeEntry } from '../../../models/KnowledgeEntry';
import { findEntries } from './catalog';
import { FEATURED_ENTRY_IDS } from './featuredEntryIds';

const ALL_FEATURED_IDS = Object.values(FEATURED_ENTRY_IDS).flat();

export function listFeaturedEntries(calculatorId: string): KnowledgeEntry[] {
  return findEntries(FEATURED_ENTRY_IDS[calculatorId] ?? []);
}

/**
 * Orders entries for a list with no query: featured entries, then techniques, then the drawings
 * that belong to a calculator, then the rest.
 */
export function rankForBrowsing(
  entries: readonly KnowledgeEntry[],
  calculatorId?: string,
): KnowledgeEntry[] {
  const featuredIds =
    calculatorId === undefined ? ALL_FEATURED_IDS : (FEATURED_ENTRY_IDS[calculatorId] ?? []);
  const featuredRanks = new Map(featuredIds.map((id, index) => [id, index - featuredIds.length]));

  return entries
    .map((entry) => ({ entry, rank: featuredRanks.get(entry.id) ?? getGeneralRank(entry) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ entry }) => entry);
}

/** Among similar matches, a featured entry comes first, and a technique before a drawing. */
export function getSearchBoost({ id, kind }: KnowledgeEntry): number {
  if (ALL_FEATURED_IDS.includes(id)) return 1.6;
  return kind === 'technique' ? 1.2 : 1;
}

function getGeneralRank({ kind, calculatorIds }: KnowledgeEntry): number {
  if (kind === 'technique') return 0;
  return calculatorIds.length > 0 ? 1 : 2;
}
