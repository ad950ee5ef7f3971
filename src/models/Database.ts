export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the repository uses. */
export interface Database {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<{ changes: number }>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  getFirstAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row | null>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}
