import { openDatabaseAsync } from 'expo-sqlite';

import { createStorage } from './createStorage';
import type { Storage } from './Storage';

const DATABASE_NAME = 'milereel.db';

export async function openSqliteStorage(): Promise<Storage> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  try {
    return await createStorage(database);
  } catch (error) {
    // expo-sqlite reuses an open connection, and a retry needs a new one.
    await database.closeAsync();
    throw error;
  }
}
