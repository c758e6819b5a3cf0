import { offlineManager } from '@rnmapbox/maps';

import type { RouteLayout } from '@/flyover/types';

import {
  DELETE_TIMEOUT_MS,
  deleteOfflinePack,
  saveOfflinePack,
  STALL_TIMEOUT_MS,
} from './offlinePacks';

jest.mock('@rnmapbox/maps', () => ({
  OfflinePackDownloadState: { Complete: 'complete' },
  offlineManager: {
    createPack: jest.fn(),
    getPacks: jest.fn(),
    deletePack: jest.fn(),
    unsubscribe: jest.fn(),
  },
}));

const manager = jest.mocked(offlineManager);
const packNames = new Set<string>();
const LISBON_ROUTE: RouteLayout = { stopPositions: [[-9.14, 38.72]], legPositions: [] };

async function reportProgress(state: 'active' | 'complete', completedResourceSize = 0) {
  await jest.advanceTimersByTimeAsync(0);
  manager.createPack.mock.lastCall![1]({} as never, { state, completedResourceSize } as never);
}

function startSaving(route = LISBON_ROUTE) {
  return saveOfflinePack('project-1', 'dark', route).then(
    () => 'saved',
    (error: Error) => error.message,
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  packNames.clear();
  manager.getPacks.mockImplementation(async () =>
    [...packNames].map((name) => ({ name }) as never),
  );
  manager.deletePack.mockImplementation(async (name) => void packNames.delete(name));
  manager.createPack.mockImplementation(async ({ name }) => {
    if (packNames.has(name)) throw new Error(`Offline pack with name ${name} already exists.`);
    packNames.add(name);
  });
});

describe('saveOfflinePack', () => {
  test('downloads the style of the theme, with the north-east corner first', async () => {
    void startSaving();
    await reportProgress('complete');

    expect(manager.createPack.mock.lastCall![0]).toEqual({
      name: 'project-1:0',
      styleURL: 'mapbox://styles/mapbox/dark-v11',
      bounds: [
        [expect.closeTo(-9.12), expect.closeTo(38.74)],
        [expect.closeTo(-9.16), expect.closeTo(38.7)],
      ],
      minZoom: 0,
      maxZoom: 14,
    });
  });

  test('replaces the earlier packs of the project', async () => {
    packNames.add('project-1:0').add('project-1:1');

    const result = startSaving();
    await reportProgress('complete');

    expect(await result).toBe('saved');
    expect([...packNames]).toEqual(['project-1:0']);
  });

  test('downloads one pack on each side of the antimeridian', async () => {
    const result = startSaving({ stopPositions: [[180, -16.8]], legPositions: [] });
    await reportProgress('complete');
    await reportProgress('complete');

    expect(await result).toBe('saved');
    expect([...packNames]).toEqual(['project-1:0', 'project-1:1']);
  });

  test('waits for a slow download that makes progress', async () => {
    const result = startSaving();
    for (const downloadedBytes of [1, 2, 3]) {
      await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS - 1);
      await reportProgress('active', downloadedBytes);
    }
    await reportProgress('complete');

    expect(await result).toBe('saved');
  });

  test('rejects and deletes the pack when the download stalls', async () => {
    const result = startSaving();
    await jest.advanceTimersByTimeAsync(STALL_TIMEOUT_MS);

    expect(await result).toContain('no progress');
    expect(packNames.size).toBe(0);
  });

  test('rejects without the native message, which can contain the token', async () => {
    const result = startSaving();
    await jest.advanceTimersByTimeAsync(0);

    const message = '401 for ?access_token=pk.secret';
    manager.createPack.mock.lastCall![2]!({} as never, { name: 'project-1:0', message });

    expect(await result).toBe('Pack project-1:0 failed to download');
  });
});

describe('deleteOfflinePack', () => {
  test('keeps the packs of other projects', async () => {
    packNames.add('project-1:0').add('project-10:0');

    await deleteOfflinePack('project-1');

    expect([...packNames]).toEqual(['project-10:0']);
  });

  test('rejects at the timeout when Mapbox does not answer', async () => {
    manager.getPacks.mockReturnValue(new Promise(() => {}));

    const assertion = expect(deleteOfflinePack('project-1')).rejects.toThrow('timed out');
    await jest.advanceTimersByTimeAsync(DELETE_TIMEOUT_MS);

    await assertion;
  });
});
