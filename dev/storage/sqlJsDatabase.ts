import initSqlJs from 'sql.js';

import type { Database, SqlValue } from '../../src/models/Database';

export interface SqlJsDatabase extends Database {
  /** The bytes of the database file. sql.js reopens the connection to read them. */
  exportFile(): Uint8Array;
  close(): void;
}

/** An in-memory SQLite database for Node, which is empty or a copy of `file`. */
export async function openSqlJsDatabase(file?: Uint8Array): Promise<SqlJsDatabase> {
  const sqlJs = await initSqlJs();
  const engine = new sqlJs.Database(file);

  function selectRows<Row>(source: string, parameters: SqlValue[]): Row[] {
    const statement = engine.prepare(source, parameters);
    try {
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      return rows;
    } finally {
      statement.free();
    }
  }

  const database: SqlJsDatabase = {
    execAsync: async (source) => {
      engine.exec(source);
    },
    runAsync: async (source, parameters) => ({
      changes: engine.run(source, parameters).getRowsModified(),
    }),
    getAllAsync: async <Row>(source: string, parameters: SqlValue[]) =>
      selectRows<Row>(source, parameters),
    getFirstAsync: async <Row>(source: string, parameters: SqlValue[]) =>
      selectRows<Row>(source, parameters)[0] ?? null,
    withTransactionAsync: async (task) => {
      try {
        await database.execAsync('BEGIN');
        await task();
        await database.execAsync('COMMIT');
      } catch (error) {
        await database.execAsync('ROLLBACK');
        throw error;
      }
    },
    exportFile: () => engine.export(),
    close: () => engine.close(),
  };
  return database;
}
