import type { Database } from '../../src/models/Database';

/** `writes` fails every transaction, like a full disk. `all` also fails opening and reading. */
export type FaultMode = 'none' | 'writes' | 'all';

export interface FaultSwitch {
  mode: FaultMode;
  /** Statements attempted so far, including each transaction's BEGIN and COMMIT. */
  statementCount: number;
  /** The statement attempted when `statementCount` has this value fails, whatever the mode. */
  failingStatementIndex?: number;
}

export function createFaultSwitch(mode: FaultMode = 'none'): FaultSwitch {
  return { mode, statementCount: 0 };
}

function wrapDatabase(database: Database, faults: FaultSwitch): Database {
  async function beginStatement(source: string): Promise<void> {
    const index = faults.statementCount++;
    const isFailing =
      faults.mode === 'all' ||
      (faults.mode === 'writes' && source === 'COMMIT') ||
      index === faults.failingStatementIndex;
    if (isFailing) throw new Error(`Injected failure at statement ${index}: ${source}`);
  }

  return {
    execAsync: (source) => beginStatement(source).then(() => database.execAsync(source)),
    runAsync: (source, parameters) =>
      beginStatement(source).then(() => database.runAsync(source, parameters)),
    getAllAsync: (source, parameters) =>
      beginStatement(source).then(() => database.getAllAsync(source, parameters)),
    getFirstAsync: (source, parameters) =>
      beginStatement(source).then(() => database.getFirstAsync(source, parameters)),
    withTransactionAsync: async (task) => {
      await beginStatement('BEGIN');
      await database.withTransactionAsync(async () => {
        await task();
        await beginStatement('COMMIT');
      });
    },
  };
}

/** Wraps `openDatabase`, so that opening and every later statement obey `faults`. */
export function injectFaults(
  openDatabase: () => Promise<Database>,
  faults: FaultSwitch,
): () => Promise<Database> {
  return async () => {
    if (faults.mode === 'all') throw new Error('Injected failure while opening the database.');
    return wrapDatabase(await openDatabase(), faults);
  };
}
