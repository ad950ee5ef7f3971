import { z } from 'zod/v3';

import { quantitiesSchema } from './Quantity';
import { timestampSchema } from './timestamp';
import { nameSchema, noteSchema } from './userText';

export const calcRecordSchema = z.object({
  id: z.string().min(1),
  projectId: z.string().min(1),
  calculatorId: z.string().min(1),
  name: nameSchema,
  /** Inches and degrees, by input key. Results are never stored. */
  inputs: quantitiesSchema,
  variant: z.string().optional(),
  note: noteSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type CalcRecord = z.infer<typeof calcRecordSchema>;

export type RecordDraft = Pick<CalcRecord, 'calculatorId' | 'name' | 'inputs' | 'variant'>;

export type RecordChanges = Partial<Pick<CalcRecord, 'name' | 'note' | 'inputs' | 'variant'>>;
