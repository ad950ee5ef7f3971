import { z } from 'zod';

export const bookmarkSchema = z.object({
  entryId: z.string().min(1),
  createdAt: z.iso.datetime(),
});

export type Bookmark = z.infer<typeof bookmarkSchema>;
