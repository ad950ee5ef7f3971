import type { Database } from '../../models/Database';
import { commitPendingDeletions } from './deletions';
import { migrateDatabase } from './migrations';

type Task<Result> = (database: Database) => Promise<Result>;

interface Connection {
  read: <Result>(task: Task<Result>) => Promise<Result>;
  /** Runs `task` in a transaction. */
  write: <Result>(task: Task<Result>) => Promise<Result>;
}

async function runInTransaction<Result>(database: Database, task: Task<Result>): Promise<Result> {
  // withTransactionAsync discards its callback's value, and rejects unless the callback finished.
  let result: Result | undefined;
  await database.withTransactionAsync(async () => {
    result = await task(database);
  });
  return result as Result;
}

async function prepareDatabase(database: Database): Promise<void> {
  await migrateDatabase(database);
  // SQLite turns foreign keys off for every new connection.
  await database.execAsync('PRAGMA foreign_keys = ON');
  await commitPendingDeletions(database);
}

/**
 * Opens the database on the first task, and again on the next task if that fails. Tasks run one at
 * a time, because expo-sqlite makes any concurrent statement part of the open transaction.
 */
export function createConnection(openDatabase: () => Promise<Database>): Connection {
  let database: Database | undefined;
  let isPrepared = false;
  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Result>(task: Task<Result>): Promise<Result> {
    const result = queueTail.then(async () => {
      // Never opened twice: on Android, collecting one handle closes the connection that both share.
      database ??= await openDatabase();
      if (!isPrepared) await prepareDatabase(database);
      isPrepared = true;
      return task(database);
    });
    // The caller receives the rejection. The queue only needs to know that the task has ended.
    queueTail = result.catch(() => undefined);
    return result;
  }

  return {
    read: enqueueTask,
    write: (task) => enqueueTask((opened) => runInTransaction(opened, task)),
  };
}
