import { z } from 'zod';

import { nameSchema } from './userText';

export const projectSchema = z.object({
  id: z.string().min(1),
  name: nameSchema,
  createdAt: z.iso.datetime(),
  /** Also advances when one of its records is saved or edited. */
  updatedAt: z.iso.datetime(),
});

export type Project = z.infer<typeof projectSchema>;

export interface ProjectSummary extends Project {
  recordCount: number;
}
