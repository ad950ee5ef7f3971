import type { KnowledgeKind, KnowledgeTopic } from '../models/KnowledgeEntry';

export const TOPIC_LABELS: Record<KnowledgeTopic, string> = {
  geometry: 'Geometry',
  stereotomy: 'Stereotomy',
  trigonometry: 'Trigonometry',
};

export const KIND_LABELS: Record<KnowledgeKind, { singular: string; plural: string }> = {
  technique: { singular: 'Technique', plural: 'Techniques' },
  drawing: { singular: 'Drawing', plural: 'Drawings' },
};
