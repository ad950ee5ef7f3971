import type { Database } from '../../models/Database';

/** Entry N takes the schema from `user_version` N to N + 1. Append only: released entries have run. */
const MIGRATIONS = [
  `CREATE TABLE Project (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  );
  CREATE TABLE CalcRecord (
    id TEXT PRIMARY KEY NOT NULL,
    projectId TEXT NOT NULL REFERENCES Project (id) ON DELETE CASCADE,
    calculatorId TEXT NOT NULL,
    name TEXT NOT NULL,
    inputs TEXT NOT NULL,
    variant TEXT,
    note TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT
  );
  CREATE INDEX CalcRecordByProject ON CalcRecord (projectId, deletedAt);
  CREATE TABLE Bookmark (
    entryId TEXT PRIMARY KEY NOT NULL,
    createdAt TEXT NOT NULL
  );
  CREATE TABLE FavoriteCalculator (
    calculatorId TEXT PRIMARY KEY NOT NULL,
    "order" INTEGER NOT NULL
  );`,
];

export class NewerDatabaseError extends Error {
  constructor(version: number) {
    super(`user_version is ${version}, but the newest supported is ${MIGRATIONS.length}.`);
    this.name = 'NewerDatabaseError';
  }
}

/** Runs each pending migration in its own transaction. Writes nothing to a newer database. */
export async function migrateDatabase(database: Database, migrations = MIGRATIONS): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const version = row?.user_version ?? 0;
  if (version > migrations.length) throw new NewerDatabaseError(version);

  for (const [index, migration] of migrations.entries()) {
    if (index < version) continue;
    await database.withTransactionAsync(async () => {
      await database.execAsync(migration);
      await database.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
