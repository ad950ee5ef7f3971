import { z } from 'zod/v3';

/** RFC 3339 requires the seconds and the offset's colon, which `datetime` leaves optional. */
const SECONDS_AND_OFFSET_PATTERN = /T\d\d:\d\d:\d\d(\.\d+)?(Z|[+-]\d\d:\d\d)$/;

/** Normalized to UTC with milliseconds, because the database compares timestamps as text. */
export const timestampSchema = z
  .string()
  .datetime({ offset: true })
  .regex(SECONDS_AND_OFFSET_PATTERN)
  .pipe(z.coerce.date())
  .transform((date) => date.toISOString());
