import { File, Paths, type Directory } from 'expo-file-system';

import {
  CLEANUP_DELAY_MS,
  createMapboxTileSource,
  DOWNLOAD_TIMEOUT_MS,
} from './createMapboxTileSource';
import { MAX_TILE_AGE_MS } from './createTileDirectory';
import { MAX_CACHE_BYTES } from './createTileStore';

// jest-expo replaces the native half of expo-file-system with Expo's in-memory file system.

const TILE = { z: 5, x: 15, y: 12 };
const OTHER_TILE = { z: 5, x: 16, y: 12 };
const TILE_BYTES = [1, 2, 3];

const createSource = () => createMapboxTileSource({ accessToken: 'pk.secret' });

function listFiles(directory: Directory): File[] {
  return directory.list().flatMap((item) => (item instanceof File ? item : listFiles(item)));
}

function emptyDirectory(directory: Directory) {
  for (const item of directory.list()) item.delete();
}

function mockDownload(finish: (url: string) => Promise<unknown> = async () => null) {
  return jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, destination) => {
    const file = destination as File;
    file.write(Uint8Array.from(TILE_BYTES));
    await finish(url);
    return file;
  });
}

const mockHangingDownload = () => mockDownload(() => new Promise(() => {}));

beforeEach(() => {
  jest.useFakeTimers();
  [Paths.cache, Paths.document].forEach(emptyDirectory);
});

afterEach(() => {
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

describe('downloads', () => {
  test('requests the 1024-pixel tile in the style of the theme', async () => {
    const download = mockDownload();

    await createSource().downloadTile('dark', TILE);

    expect(download.mock.calls[0]![0]).toBe(
      'https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/512/5/15/12@2x.png?access_token=pk.secret',
    );
  });

  test('sends no request and credits Natural Earth without a token', async () => {
    const download = mockDownload();
    const source = createMapboxTileSource({ accessToken: null });

    expect(await source.downloadTile('light', TILE)).toBe(false);
    expect(download).not.toHaveBeenCalled();
    expect(source.credit).toContain('Natural Earth');
  });

  test('shares one request between concurrent callers', async () => {
    const download = mockDownload();
    const source = createSource();

    const results = await Promise.all([1, 2].map(() => source.downloadTile('light', TILE)));

    expect(results).toEqual([true, true]);
    expect(download).toHaveBeenCalledTimes(1);
  });

  test('resolves to false and leaves no partial file when the download fails', async () => {
    mockDownload((url) => Promise.reject(new Error(`Status 401 for ${url}`)));

    expect(await createSource().downloadTile('light', TILE)).toBe(false);
    expect(listFiles(Paths.cache)).toEqual([]);
  });

  test('aborts a download at the timeout, even if the native call never settles', async () => {
    const download = mockHangingDownload();

    const result = createSource().downloadTile('light', TILE);
    await jest.advanceTimersByTimeAsync(DOWNLOAD_TIMEOUT_MS);

    expect(await result).toBe(false);
    expect(download.mock.calls[0]![2]!.signal!.aborted).toBe(true);
  });

  test('aborts a shared download only after its last caller aborts', async () => {
    const download = mockHangingDownload();
    const source = createSource();
    const controllers = [new AbortController(), new AbortController()];
    const results = controllers.map(({ signal }) => source.downloadTile('light', TILE, signal));
    await jest.advanceTimersByTimeAsync(0);
    const abortStates = [];

    for (const [index, controller] of controllers.entries()) {
      controller.abort();
      await results[index];
      abortStates.push(download.mock.calls[0]![2]!.signal!.aborted);
    }

    expect(abortStates).toEqual([false, true]);
  });
});

describe('the cache', () => {
  test('serves a tile after a restart without a request', async () => {
    const download = mockDownload();
    await createSource().downloadTile('light', TILE);
    const source = createSource();

    await source.downloadTile('light', TILE);

    expect([...(await source.readTile('light', TILE))!]).toEqual(TILE_BYTES);
    expect(download).toHaveBeenCalledTimes(1);
  });

  test('keeps the themes apart', async () => {
    mockDownload();
    const source = createSource();

    await source.downloadTile('light', TILE);

    expect(await source.readTile('dark', TILE)).toBeNull();
  });

  test('does not serve a tile that expires while the app runs', async () => {
    mockDownload();
    const source = createSource();
    await source.downloadTile('light', TILE);

    jest.setSystemTime(Date.now() + MAX_TILE_AGE_MS + 1);

    expect(await source.readTile('light', TILE)).toBeNull();
  });

  test('evicts the least recently used tile above the size limit', async () => {
    mockDownload();
    const nativeFilePrototype = Object.getPrototypeOf(File.prototype) as File;
    jest.spyOn(nativeFilePrototype, 'size', 'get').mockReturnValue(MAX_CACHE_BYTES / 2);
    const source = createSource();

    for (const tile of [TILE, OTHER_TILE, TILE, { z: 0, x: 0, y: 0 }]) {
      await source.downloadTile('light', tile);
    }

    expect(await source.readTile('light', OTHER_TILE)).toBeNull();
    expect(await source.readTile('light', TILE)).not.toBeNull();
    expect(listFiles(Paths.cache)).toHaveLength(2);
  });

  test('downloads a tile again after the system purges the cache', async () => {
    mockDownload();
    const source = createSource();
    await source.downloadTile('light', TILE);
    emptyDirectory(Paths.cache);

    await source.downloadTile('light', TILE);

    expect(await source.readTile('light', TILE)).not.toBeNull();
  });

  test('deletes the partial file of a killed app, but not during start-up', async () => {
    mockHangingDownload();
    void createSource().downloadTile('light', TILE);
    await jest.advanceTimersByTimeAsync(0);
    jest.clearAllTimers();

    createSource();
    expect(listFiles(Paths.cache)).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(CLEANUP_DELAY_MS);

    expect(listFiles(Paths.cache)).toEqual([]);
  });
});

describe('retained tiles', () => {
  async function retainTile(...projectIds: string[]) {
    mockDownload();
    const source = createSource();
    await source.downloadTile('light', TILE);
    for (const projectId of projectIds) await source.retainTiles(projectId, 'light', [TILE]);
    emptyDirectory(Paths.cache);
    return source;
  }

  test('survive a purge of the cache and a restart', async () => {
    await retainTile('project-1');

    expect(await createSource().readTile('light', TILE)).not.toBeNull();
  });

  test('are replaced by the next tiles of the same project', async () => {
    const source = await retainTile('project-1');

    await source.retainTiles('project-1', 'light', [OTHER_TILE]);

    expect(listFiles(Paths.document)).toEqual([]);
  });

  test('stay for one project when another releases them', async () => {
    const source = await retainTile('project-1', 'project-2');

    await source.releaseTiles('project-1');

    expect(await source.readTile('light', TILE)).not.toBeNull();
    expect(listFiles(Paths.document)).toHaveLength(1);
  });

  test('are deleted everywhere by deleteTile', async () => {
    const source = await retainTile('project-1', 'project-2');

    await source.deleteTile('light', TILE);

    expect(listFiles(Paths.document)).toEqual([]);
  });

  test('are deleted 30 days after their download, not after their copy', async () => {
    const source = await retainTile('project-1');
    jest.setSystemTime(Date.now() + MAX_TILE_AGE_MS - 1);
    await source.retainTiles('project-2', 'light', [TILE]);

    createSource();
    await jest.advanceTimersByTimeAsync(CLEANUP_DELAY_MS);

    expect(listFiles(Paths.document)).toEqual([]);
  });
});
