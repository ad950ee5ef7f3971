import type { Database } from '../../src/models/Database';

/** Every row of every table, by table name, including the rows that await deletion. */
export async function dumpTables(database: Database): Promise<Record<string, object[]>> {
  const tables = await database.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  const dump: Record<string, object[]> = {};
  for (const { name } of tables) {
    dump[name] = await database.getAllAsync(`SELECT * FROM ${name} ORDER BY rowid`, []);
  }
  return dump;
}
