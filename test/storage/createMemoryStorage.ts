import { createStorage } from '@/services/storage/createStorage';
import type { Storage } from '@/services/storage/Storage';

import { createMemoryDatabase } from './createMemoryDatabase';

/** The app's repositories on an empty in-memory database. */
export async function createMemoryStorage(): Promise<Storage> {
  return createStorage(await createMemoryDatabase());
}
