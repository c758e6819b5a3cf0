import { getTileKey } from '@/flyover/tiles';
import type { TileId } from '@/flyover/types';
import type { Observable } from '@/services/device/Device';
import type { TileSource } from '@/services/tiles/TileSource';
import type { MapTheme, RequestFailure } from '@/types';

import { createCallRecorder } from './createCallRecorder';

export interface TileDownload {
  theme: MapTheme;
  tile: TileId;
}

interface FakeTileSourceOptions {
  /** Returns the encoded image of a tile. Without it every download fails. */
  drawTile?: (theme: MapTheme, tile: TileId) => Uint8Array | Promise<Uint8Array>;
  credit?: string;
  isOnline?: Observable<boolean>;
}

function getCacheKey(theme: MapTheme, tile: TileId): string {
  return `${theme}/${getTileKey(tile)}`;
}

/** An in-memory cache. `calls` lists the downloads of tiles that were not cached. */
export function createFakeTileSource({
  drawTile,
  credit = 'Natural Earth',
  isOnline,
}: FakeTileSourceOptions = {}) {
  const { control, recordCall } = createCallRecorder<TileDownload, RequestFailure>();
  /** By `theme/z/x/y`. */
  const cachedTiles = new Map<string, Uint8Array>();
  /** By project id. */
  const retainedTiles = new Map<string, { theme: MapTheme; tiles: TileId[] }>();

  const tileSource: TileSource = {
    credit,
    async downloadTile(theme, tile, signal) {
      const key = getCacheKey(theme, tile);
      if (cachedTiles.has(key)) return true;
      const failure = await recordCall({ theme, tile });
      if (!drawTile || failure || signal?.aborted || isOnline?.getValue() === false) return false;
      cachedTiles.set(key, await drawTile(theme, tile));
      return true;
    },
    readTile: async (theme, tile) => cachedTiles.get(getCacheKey(theme, tile)) ?? null,
    async deleteTile(theme, tile) {
      cachedTiles.delete(getCacheKey(theme, tile));
    },
    async retainTiles(projectId, theme, tiles) {
      retainedTiles.set(projectId, { theme, tiles });
    },
    async releaseTiles(projectId) {
      retainedTiles.delete(projectId);
    },
  };
  return { ...tileSource, ...control, cachedTiles, retainedTiles };
}
