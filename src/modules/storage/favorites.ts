import type { Database } from '../../models/Database';
import type { FavoriteCalculator } from '../../models/FavoriteCalculator';

export function listFavorites(database: Database): Promise<FavoriteCalculator[]> {
  return database.getAllAsync(
    'SELECT calculatorId, "order" FROM FavoriteCalculator ORDER BY "order"',
    [],
  );
}

/** Pins the calculator last. Returns the number of rows added: 0 when it is already pinned. */
export async function addFavorite(database: Database, calculatorId: string): Promise<number> {
  const { changes } = await database.runAsync(
    `INSERT INTO FavoriteCalculator (calculatorId, "order")
     VALUES (?, (SELECT coalesce(max("order") + 1, 0) FROM FavoriteCalculator))
     ON CONFLICT DO NOTHING`,
    [calculatorId],
  );
  return changes;
}

export async function setFavorite(
  database: Database,
  calculatorId: string,
  isFavorite: boolean,
): Promise<void> {
  if (isFavorite) {
    await addFavorite(database, calculatorId);
    return;
  }
  await database.runAsync('DELETE FROM FavoriteCalculator WHERE calculatorId = ?', [calculatorId]);
}
