import { openSqliteStorage } from '@/services/storage/openSqliteStorage';
import { NewerDatabaseError, type Storage } from '@/services/storage/Storage';

import { createCallRecorder } from '../fakes/createCallRecorder';
import { trackCalls } from './pendingCalls';

export type DatabaseFailure = 'failed' | 'newerVersion';

export type DevDatabase = ReturnType<typeof createDevDatabase>;

/** The app's own SQLite storage. Failures and suspension apply to opening it and to saving. */
export function createDevDatabase() {
  const { control, recordCall } = createCallRecorder<{ method: string }, DatabaseFailure>();
  let storage: Storage | undefined;

  async function checkFailure(method: string) {
    const failure = await recordCall({ method });
    if (failure === 'newerVersion') throw new NewerDatabaseError(2, 1);
    if (failure) throw new Error(`${method} failed with a simulated database error`);
  }

  async function openStorage(): Promise<Storage> {
    await checkFailure('openStorage');
    storage ??= await openSqliteStorage();
    const { projects } = storage;
    const saveDocument: typeof projects.saveDocument = async (document, previous) => {
      await checkFailure('saveDocument');
      return trackCalls(projects.saveDocument)(document, previous);
    };
    return { ...storage, projects: { ...projects, saveDocument } };
  }

  return { ...control, openStorage };
}
