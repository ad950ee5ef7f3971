import type { KnowledgeEntry } from '../../../models/KnowledgeEntry';
import entriesJson from './entries.json';

// The file is bundled and read-only, so catalog.test.ts validates it and no phone has to.
export const ENTRIES = entriesJson as readonly KnowledgeEntry[];

/** The entries with these ids, in the order of `entryIds`. Unknown ids are skipped. */
export function findEntries(entryIds: readonly string[]): KnowledgeEntry[] {
  const requestedIds = new Set(entryIds);
  const entriesById = new Map(
    ENTRIES.filter(({ id }) => requestedIds.has(id)).map((entry) => [entry.id, entry]),
  );
  return entryIds.flatMap((entryId) => entriesById.get(entryId) ?? []);
}

export function countEntries(calculatorId: string): number {
  return ENTRIES.filter(({ calculatorIds }) => calculatorIds.includes(calculatorId)).length;
}

/** The Internet Archive redirects this address to its most recent copy of the page. */
export function getArchiveUrl(entry: KnowledgeEntry): string {
  return `https://web.archive.org/web/2/${entry.url}`;
}
