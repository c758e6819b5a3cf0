import type { Database } from 'sql.js';
// The WebAssembly build cannot load under the jest-expo preset.
import initSqlJs from 'sql.js/dist/sql-asm-memory-growth.js';

import type { SqlDatabase, SqlValue } from '@/services/storage/SqlDatabase';

export interface MemoryDatabase extends SqlDatabase {
  /** The bytes of the database file. This reopens the connection, which resets its settings. */
  exportFile(): Uint8Array;
}

/** sql.js behind expo-sqlite's interface, optionally opened on the bytes of a database file. */
export async function createMemoryDatabase(file?: Uint8Array): Promise<MemoryDatabase> {
  const sqlJs = await initSqlJs();
  const database: Database = new sqlJs.Database(file);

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
