import { z } from 'zod/v3';

export const KNOWLEDGE_TOPICS = ['geometry', 'stereotomy', 'trigonometry'] as const;
export const KNOWLEDGE_KINDS = ['technique', 'drawing'] as const;

export const knowledgeEntrySchema = z.strictObject({
  /** Bookmarks store it, so it never changes. */
  id: z.string().min(1),
  title: z.string().min(1),
  summary: z.string().optional(),
  topic: z.enum(KNOWLEDGE_TOPICS),
  kind: z.enum(KNOWLEDGE_KINDS),
  calculatorIds: z.array(z.string()),
  url: z
    .string()
    .url()
    .regex(/^https?:/),
  keywords: z.array(z.string()),
  /** The site or book that owns the linked page. */
  source: z.string().min(1),
});

export type KnowledgeEntry = z.infer<typeof knowledgeEntrySchema>;
export type KnowledgeTopic = KnowledgeEntry['topic'];
export type KnowledgeKind = KnowledgeEntry['kind'];

export interface KnowledgeFilter {
  collection: 'all' | 'saved' | 'glossary';
  topic?: KnowledgeTopic;
  kind?: KnowledgeKind;
  calculatorId?: string;
}
