import type { Database, SqlValue } from '../../models/Database';

/** Each statement is a round trip to native code, so a large import needs few of them. */
const ROWS_PER_STATEMENT = 100;

export async function insertRows<Column extends string>(
  database: Database,
  table: string,
  columns: readonly Column[],
  rows: Record<Column, SqlValue>[],
): Promise<void> {
  const columnList = columns.map((column) => `"${column}"`).join(', ');
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    await database.runAsync(
      `INSERT INTO ${table} (${columnList}) VALUES ${batch.map(() => placeholders).join(', ')}`,
      batch.flatMap((row) => columns.map((column) => row[column])),
    );
  }
}
