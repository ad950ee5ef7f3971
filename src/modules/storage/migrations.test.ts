import { createGarageRepo } from '../../../dev/storage/createGarageRepo';
import { createTestRepo } from '../../../dev/storage/createTestRepo';
import { openSqlJsDatabase } from '../../../dev/storage/sqlJsDatabase';
import { migrateDatabase, NewerDatabaseError } from './migrations';

async function createNewerDatabaseFile(): Promise<Uint8Array> {
  const { repo, database, porch } = await createGarageRepo();
  await repo.deleteRecord(porch.id);
  await database.execAsync('PRAGMA user_version = 1000');
  return database.exportFile();
}

test('creates the four tables', async () => {
  const database = await openSqlJsDatabase();
  await migrateDatabase(database);
  const tables = await database.getAllAsync<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
    [],
  );
  expect(tables.map(({ name }) => name)).toEqual([
    'Project',
    'CalcRecord',
    'Bookmark',
    'FavoriteCalculator',
  ]);
});

test('runs only the migrations after user_version', async () => {
  const database = await openSqlJsDatabase();
  const first = 'CREATE TABLE Log (version); INSERT INTO Log VALUES (1)';
  await migrateDatabase(database, [first]);
  await migrateDatabase(database, [first, 'INSERT INTO Log VALUES (2)']);
  expect(await database.getAllAsync('SELECT version FROM Log', [])).toEqual([
    { version: 1 },
    { version: 2 },
  ]);
});

test('rolls back a migration that fails part way', async () => {
  const database = await openSqlJsDatabase();
  const migrations = [
    'CREATE TABLE Log (version); INSERT INTO Log VALUES (1)',
    'DELETE FROM Log; INSERT INTO Missing VALUES (2)',
  ];
  await expect(migrateDatabase(database, migrations)).rejects.toThrow('no such table');
  expect(
    await database.getAllAsync('SELECT version, user_version FROM Log, pragma_user_version', []),
  ).toEqual([{ version: 1, user_version: 1 }]);
});

test('refuses a database from a newer version', async () => {
  const { repo } = await createTestRepo(await createNewerDatabaseFile());
  await expect(repo.listProjects()).rejects.toThrow(NewerDatabaseError);
});

test('leaves every byte of a newer database unchanged', async () => {
  const file = await createNewerDatabaseFile();
  const { repo, database } = await createTestRepo(file.slice());
  await Promise.allSettled([repo.listProjects(), repo.createProject('Shed')]);
  expect(Buffer.compare(database.exportFile(), file)).toBe(0);
});
