import { z } from 'zod/v3';

import { bookmarkSchema } from './Bookmark';
import { calcRecordSchema } from './CalcRecord';
import { favoriteCalculatorSchema } from './FavoriteCalculator';
import { projectSchema } from './Project';

export const backupSchema = z.object({
  projects: z.array(projectSchema),
  records: z.array(calcRecordSchema),
  bookmarks: z.array(bookmarkSchema),
  favorites: z.array(favoriteCalculatorSchema),
});

/** Everything in the database, without the rows that await deletion. */
export type Backup = z.infer<typeof backupSchema>;

/** What an import added. */
export interface ImportSummary {
  projectCount: number;
  recordCount: number;
  /** Of `recordCount`, those added as copies because the stored record with their id differs. */
  conflictCount: number;
  bookmarkCount: number;
  favoriteCount: number;
}
