export type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the repositories use. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

/** Runs `task` after every task that was enqueued before it has settled. */
export type EnqueueTask = <Result>(task: () => Promise<Result>) => Promise<Result>;
