import PQueue from 'p-queue';

import { createExportJobRepository } from './createExportJobRepository';
import { createGeocodeCache } from './createGeocodeCache';
import { createProjectRepository } from './createProjectRepository';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import type { EnqueueTask, SqlDatabase } from './SqlDatabase';
import type { Storage } from './Storage';

export async function createStorage(database: SqlDatabase): Promise<Storage> {
  // Both settings belong to the connection. secure_delete overwrites deleted locations with zeros.
  await database.execAsync('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
  await migrateDatabase(database, MIGRATIONS);

  // A statement that runs during a transaction joins it, so tasks must not overlap.
  const queue = new PQueue({ concurrency: 1 });
  const enqueueTask: EnqueueTask = (task) => queue.add(task);

  const { geocodeCache, purgeUnusedEntries } = createGeocodeCache(database, enqueueTask);
  return {
    projects: createProjectRepository(database, enqueueTask, purgeUnusedEntries),
    exportJobs: createExportJobRepository(database, enqueueTask),
    geocodeCache,
  };
}
