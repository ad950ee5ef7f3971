import { z } from 'zod/v3';

import { timestampSchema } from './timestamp';

export const bookmarkSchema = z.object({
  entryId: z.string().min(1),
  createdAt: timestampSchema,
});

export type Bookmark = z.infer<typeof bookmarkSchema>;
