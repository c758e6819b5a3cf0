import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createMemoryDatabase } from '../../../test/storage/createMemoryDatabase';
import {
  VERSION_1_DOCUMENT,
  VERSION_1_GEOCODE_ENTRIES,
  VERSION_1_JOBS,
} from '../../../test/storage/version1Contents';
import { createStorage } from './createStorage';
import { migrateDatabase } from './migrateDatabase';
import { MIGRATIONS } from './migrations';
import { NewerDatabaseError } from './Storage';

async function createVersion1Database() {
  const database = await createMemoryDatabase();
  await database.execAsync(
    readFileSync(join(__dirname, '../../../test/storage/version1.sql'), 'utf8'),
  );
  return database;
}

test('opens a version 1 database whole', async () => {
  const { projects, exportJobs, geocodeCache } = await createStorage(
    await createVersion1Database(),
  );

  expect(await projects.loadDocument('project-1')).toStrictEqual(VERSION_1_DOCUMENT);
  expect(await exportJobs.listJobs()).toEqual(VERSION_1_JOBS);
  expect(await geocodeCache.listEntries('en')).toEqual(VERSION_1_GEOCODE_ENTRIES);
  expect(await projects.listSummaries()).toEqual([
    {
      id: 'project-1',
      title: "Portugal '26",
      updatedAt: VERSION_1_DOCUMENT.project.updatedAt,
      stopCount: 3,
      dateRange: { start: Date.UTC(2026, 5, 11, 10), end: Date.UTC(2026, 5, 12, 10) },
      coverAssetUri: 'asset://photo-c',
      hasPendingLookups: true,
    },
  ]);
});

test('gives a migrated database the schema of a new one', async () => {
  const databases = [await createVersion1Database(), await createMemoryDatabase()];

  const [migratedSchema, newSchema] = await Promise.all(
    databases.map(async (database) => {
      await migrateDatabase(database, MIGRATIONS);
      return database.getAllAsync('SELECT sql FROM sqlite_master ORDER BY name', []);
    }),
  );

  expect(migratedSchema).toEqual(newSchema);
});

test('applies only the pending migrations', async () => {
  const database = await createMemoryDatabase();
  const migrations = [
    'CREATE TABLE runs (step)',
    'INSERT INTO runs VALUES (2)',
    'INSERT INTO runs VALUES (3)',
  ];
  await migrateDatabase(database, migrations.slice(0, 2));

  await migrateDatabase(database, migrations);

  expect(await database.getAllAsync('SELECT step FROM runs', [])).toEqual([
    { step: 2 },
    { step: 3 },
  ]);
});

test('changes nothing when a migration fails', async () => {
  const database = await createVersion1Database();
  const expectedFile = Buffer.from(database.exportFile());

  const migration = migrateDatabase(database, [...MIGRATIONS, 'DELETE FROM photos', 'NOT SQL']);

  await expect(migration).rejects.toThrow('syntax error');
  expect(expectedFile.equals(database.exportFile())).toBe(true);
});

test('refuses a database from a newer version unchanged', async () => {
  const database = await createVersion1Database();
  await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length + 1}`);
  const expectedFile = Buffer.from(database.exportFile());

  await expect(createStorage(database)).rejects.toThrow(NewerDatabaseError);
  expect(expectedFile.equals(database.exportFile())).toBe(true);
});
