import PQueue from 'p-queue';

import type { TileId } from '@/flyover/types';
import { openEncodedImage } from '@/rendering/decodeImage';
import type { SkiaApi } from '@/rendering/types';
import type { MapTheme } from '@/types';

import type { TileSource } from '../tiles/TileSource';

const CONCURRENCY = 6;
/** After this many failures in a row the network is down, and each further timeout is wasted. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 12;

interface DownloadTilesOptions {
  skia: SkiaApi;
  tileSource: TileSource;
  theme: MapTheme;
  tiles: TileId[];
  signal?: AbortSignal;
  /** From 0 to 1. */
  onProgress?: (progress: number) => void;
}

function isImage(skia: SkiaApi, bytes: Uint8Array): boolean {
  const image = openEncodedImage(skia, bytes);
  image?.dispose();
  return image !== null;
}

/** Fills the cache with `tiles`, replacing corrupt ones. Resolves to those that are still missing. */
export async function downloadTiles(options: DownloadTilesOptions): Promise<TileId[]> {
  const { skia, tileSource, theme, tiles, signal, onProgress } = options;
  const missingTiles: TileId[] = [];
  let consecutiveFailureCount = 0;
  let completedCount = 0;

  async function verifyCachedTile(tile: TileId) {
    const bytes = await tileSource.readTile(theme, tile);
    if (!bytes) return false;
    if (isImage(skia, bytes)) return true;
    await tileSource.deleteTile(theme, tile);
    return false;
  }

  async function ensureTile(tile: TileId) {
    if (signal?.aborted) return false;
    if (await verifyCachedTile(tile)) return true;
    if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) return false;
    const isDownloaded = await tileSource.downloadTile(theme, tile, signal);
    consecutiveFailureCount = isDownloaded ? 0 : consecutiveFailureCount + 1;
    return isDownloaded && verifyCachedTile(tile);
  }

  await new PQueue({ concurrency: CONCURRENCY }).addAll(
    tiles.map((tile) => async () => {
      if (!(await ensureTile(tile))) missingTiles.push(tile);
      onProgress?.(++completedCount / tiles.length);
    }),
  );
  return missingTiles;
}
