import type { Bookmark } from '../../models/Bookmark';
import type { Database } from '../../models/Database';

export function listBookmarks(database: Database): Promise<Bookmark[]> {
  return database.getAllAsync(
    'SELECT entryId, createdAt FROM Bookmark ORDER BY createdAt DESC, rowid DESC',
    [],
  );
}

/** Returns the number of rows added: 0 when the entry is already bookmarked. */
export async function addBookmark(database: Database, bookmark: Bookmark): Promise<number> {
  const { changes } = await database.runAsync(
    'INSERT INTO Bookmark (entryId, createdAt) VALUES (?, ?) ON CONFLICT DO NOTHING',
    [bookmark.entryId, bookmark.createdAt],
  );
  return changes;
}

export async function setBookmarked(
  database: Database,
  entryId: string,
  isBookmarked: boolean,
): Promise<void> {
  if (isBookmarked) await addBookmark(database, { entryId, createdAt: new Date().toISOString() });
  else await database.runAsync('DELETE FROM Bookmark WHERE entryId = ?', [entryId]);
}
