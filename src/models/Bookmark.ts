import { z } from 'zod';

import { timestampSchema } from './timestamp';

export const bookmarkSchema = z.object({
  entryId: z.string().min(1),
  createdAt: timestampSchema,
});

export type Bookmark = z.infer<typeof bookmarkSchema>;
