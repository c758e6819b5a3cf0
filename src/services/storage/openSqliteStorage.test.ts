import { openDatabaseAsync } from 'expo-sqlite';

import { createMemoryDatabase } from '../../../test/storage/createMemoryDatabase';
import { openSqliteStorage } from './openSqliteStorage';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function setUpFailingOpen() {
  const database = { ...(await createMemoryDatabase()), closeAsync: jest.fn() };
  jest.spyOn(database, 'execAsync').mockRejectedValueOnce(new Error('database is locked'));
  (openDatabaseAsync as jest.Mock).mockResolvedValue(database);
  return database;
}

test('closes the connection when opening fails', async () => {
  const database = await setUpFailingOpen();

  await expect(openSqliteStorage()).rejects.toThrow('database is locked');
  expect(database.closeAsync).toHaveBeenCalledTimes(1);
});

test('can be retried after a failure', async () => {
  await setUpFailingOpen();
  await openSqliteStorage().catch(() => {});

  const storage = await openSqliteStorage();

  expect(await storage.projects.listSummaries()).toEqual([]);
});
