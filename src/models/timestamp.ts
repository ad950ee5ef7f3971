import { z } from 'zod';

/** Normalized to UTC with milliseconds, because the database compares timestamps as text. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());
