import type {
  KnowledgeEntry,
  KnowledgeFilter,
  KnowledgeTopic,
} from '../../../models/KnowledgeEntry';

export const NO_FILTER: KnowledgeFilter = { collection: 'all' };

/** Whether a topic, kind or calculator is chosen. The collection does not count. */
export function hasCriteria({ topic, kind, calculatorId }: KnowledgeFilter): boolean {
  return (topic ?? kind ?? calculatorId) !== undefined;
}

export function matchesCriteria(
  entry: KnowledgeEntry,
  { topic, kind, calculatorId }: KnowledgeFilter,
): boolean {
  return (
    (topic === undefined || entry.topic === topic) &&
    (kind === undefined || entry.kind === kind) &&
    (calculatorId === undefined || entry.calculatorIds.includes(calculatorId))
  );
}

/** "All" resets the chips in its own row, and keeps the calculator and kind. */
export function chooseAll({ kind, calculatorId }: KnowledgeFilter): KnowledgeFilter {
  return { collection: 'all', kind, calculatorId };
}

export function toggleCollection(
  filter: KnowledgeFilter,
  collection: 'saved' | 'glossary',
): KnowledgeFilter {
  if (filter.collection === collection) return { ...filter, collection: 'all' };
  // Terms have no topic, so the glossary and a topic are never chosen together.
  return { ...filter, collection, topic: collection === 'glossary' ? undefined : filter.topic };
}

export function toggleTopic(filter: KnowledgeFilter, topic: KnowledgeTopic): KnowledgeFilter {
  return {
    ...filter,
    collection: filter.collection === 'glossary' ? 'all' : filter.collection,
    topic: filter.topic === topic ? undefined : topic,
  };
}
