import type { Database } from '../../models/Database';
import type { Deletion } from '../../models/Repo';

export async function markDeleted(
  database: Database,
  table: Deletion['table'],
  id: string,
): Promise<Deletion> {
  const deletedAt = new Date().toISOString();
  const { changes } = await database.runAsync(
    `UPDATE ${table} SET deletedAt = ? WHERE id = ? AND deletedAt IS NULL`,
    [deletedAt, id],
  );
  if (changes === 0) throw new Error(`No ${table} has id "${id}".`);
  return { table, id, deletedAt };
}

export async function undoDeletion(database: Database, { table, id }: Deletion): Promise<void> {
  const { changes } = await database.runAsync(`UPDATE ${table} SET deletedAt = NULL WHERE id = ?`, [
    id,
  ]);
  if (changes === 0) throw new Error(`The deletion of ${table} "${id}" is already committed.`);
}

/** Matches `deletedAt`, so that it cannot end the undo window of a later deletion of the same row. */
export async function commitDeletion(database: Database, deletion: Deletion): Promise<void> {
  await database.runAsync(`DELETE FROM ${deletion.table} WHERE id = ? AND deletedAt = ?`, [
    deletion.id,
    deletion.deletedAt,
  ]);
}

/** For deletions whose undo window was open when the app closed. */
export async function commitPendingDeletions(database: Database): Promise<void> {
  await database.runAsync('DELETE FROM CalcRecord WHERE deletedAt IS NOT NULL', []);
  await database.runAsync('DELETE FROM Project WHERE deletedAt IS NOT NULL', []);
}
