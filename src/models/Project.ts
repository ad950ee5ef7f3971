import { z } from 'zod/v3';

import { timestampSchema } from './timestamp';
import { nameSchema } from './userText';

export const projectSchema = z.object({
  id: z.string().min(1),
  name: nameSchema,
  createdAt: timestampSchema,
  /** Also advances when one of its records is saved or edited. */
  updatedAt: timestampSchema,
});

export type Project = z.infer<typeof projectSchema>;

export interface ProjectSummary extends Project {
  recordCount: number;
}
