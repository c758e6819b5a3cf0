import initSqlJs from 'sql.js';

import type { SqlDatabase, SqlValue } from '@/services/storage/SqlDatabase';

export interface MemoryDatabase extends SqlDatabase {
  /** The bytes of the database file. This reopens the connection, which resets its settings. */
  exportFile(): Uint8Array;
}

/** sql.js behind expo-sqlite's interface. */
export async function createMemoryDatabase(): Promise<MemoryDatabase> {
  const sqlJs = await initSqlJs();
  const database = new sqlJs.Database();

  return {
    async execAsync(source) {
      database.exec(source);
    },

    async runAsync(source, params) {
      database.run(source, params);
    },

    async getAllAsync<Row>(source: string, params: SqlValue[]) {
      const statement = database.prepare(source, params);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },

    // As in expo-sqlite, an overlapping call fails at BEGIN and rolls back the first.
    async withTransactionAsync(task) {
      try {
        database.exec('BEGIN');
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },

    exportFile: () => database.export(),
  };
}
