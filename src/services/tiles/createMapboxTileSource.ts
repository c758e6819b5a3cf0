import { File } from 'expo-file-system';

import type { TileId } from '@/flyover/types';
import type { MapTheme } from '@/types';

import { deleteIfExists } from '../deleteIfExists';
import { createDownloadPool } from './createDownloadPool';
import { createTileStore, type TileStore } from './createTileStore';
import { MAPBOX_STYLE_IDS } from './mapboxStyles';
import type { TileSource } from './TileSource';

export const DOWNLOAD_TIMEOUT_MS = 15_000;

/** Keeps the deletion of expired tiles off the start-up path. */
export const CLEANUP_DELAY_MS = 10_000;

const MAPBOX_CREDIT = '© Mapbox © OpenStreetMap';
const NATURAL_EARTH_CREDIT = 'Made with Natural Earth';

function getFileKey(theme: MapTheme, { z, x, y }: TileId): string {
  return `${MAPBOX_STYLE_IDS[theme]}-${z}-${x}-${y}`;
}

function getTileUrl(theme: MapTheme, { z, x, y }: TileId, accessToken: string): string {
  const stylePath = `styles/v1/mapbox/${MAPBOX_STYLE_IDS[theme]}`;
  const query = `access_token=${encodeURIComponent(accessToken)}`;
  return `https://api.mapbox.com/${stylePath}/tiles/512/${z}/${x}/${y}@2x.png?${query}`;
}

/** Mapbox's Static Tiles API behind a disk cache. Without `accessToken` it sends no request. */
export function createMapboxTileSource({
  accessToken,
}: {
  accessToken: string | null;
}): TileSource {
  const downloadPool = createDownloadPool(DOWNLOAD_TIMEOUT_MS);
  let openedStore: TileStore | undefined;

  /** Opening the store deletes the expired tiles. */
  async function openStore() {
    return (openedStore ??= createTileStore());
  }

  async function fetchTile(key: string, url: string, signal: AbortSignal) {
    const { cache } = await openStore();
    const temporaryFile = cache.createTemporaryFile();
    try {
      await File.downloadFileAsync(url, temporaryFile, { idempotent: true, signal });
      cache.addDownload(key, temporaryFile);
      return true;
    } catch {
      // The native error message can contain `url`, and with it the token, so it is not reported.
      deleteIfExists(temporaryFile);
      return false;
    }
  }

  async function downloadTile(theme: MapTheme, tile: TileId, signal?: AbortSignal) {
    if (!accessToken) return false;
    const key = getFileKey(theme, tile);
    if ((await openStore()).findFile(key)) return true;
    const url = getTileUrl(theme, tile, accessToken);
    const download = (poolSignal: AbortSignal) =>
      fetchTile(key, url, poolSignal).catch(() => false);
    return downloadPool.joinDownload(key, download, signal);
  }

  async function readTile(theme: MapTheme, tile: TileId) {
    if (!accessToken) return null;
    return (await openStore()).findFile(getFileKey(theme, tile))?.bytes() ?? null;
  }

  // If this fails, the first use of the store tries again.
  setTimeout(() => openStore().catch(() => null), CLEANUP_DELAY_MS);

  return {
    credit: accessToken ? MAPBOX_CREDIT : NATURAL_EARTH_CREDIT,
    // A file system error, such as a full disk, counts as a missing tile.
    downloadTile: (theme, tile, signal) => downloadTile(theme, tile, signal).catch(() => false),
    readTile: (theme, tile) => readTile(theme, tile).catch(() => null),
    async deleteTile(theme, tile) {
      (await openStore()).deleteTile(getFileKey(theme, tile));
    },
    async retainTiles(projectId, theme, tiles) {
      const keys = tiles.map((tile) => getFileKey(theme, tile));
      await (await openStore()).retainTiles(projectId, keys);
    },
    async releaseTiles(projectId) {
      (await openStore()).releaseTiles(projectId);
    },
  };
}
