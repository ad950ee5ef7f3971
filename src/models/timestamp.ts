import { z } from 'zod/v3';

/** Normalized to UTC with milliseconds, because the database compares timestamps as text. */
export const timestampSchema = z
  .string()
  .datetime({ offset: true })
  .pipe(z.coerce.date())
  .transform((date) => date.toISOString());
