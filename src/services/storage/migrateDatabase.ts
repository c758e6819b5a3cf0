import type { SqlDatabase } from './SqlDatabase';
import { NewerDatabaseError } from './Storage';

/** Applies the pending `migrations` in one transaction, so a failure changes nothing. */
export async function migrateDatabase(database: SqlDatabase, migrations: readonly string[]) {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const databaseVersion = row!.user_version;
  if (databaseVersion > migrations.length) {
    throw new NewerDatabaseError(databaseVersion, migrations.length);
  }
  if (databaseVersion === migrations.length) return;

  await database.withTransactionAsync(async () => {
    for (const migration of migrations.slice(databaseVersion)) {
      await database.execAsync(migration);
    }
    await database.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
}
