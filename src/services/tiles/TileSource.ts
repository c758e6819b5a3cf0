import type { TileId } from '@/flyover/types';
import type { MapTheme } from '@/types';

/** Raster tiles of 1024 × 1024 pixels, in a bounded cache. */
export interface TileSource {
  /** The attribution that a picture made of these tiles must carry. */
  credit: string;
  /** Downloads the tile unless it is cached. Resolves to whether it is cached; never rejects. */
  downloadTile(theme: MapTheme, tile: TileId, signal?: AbortSignal): Promise<boolean>;
  /** The encoded image from the cache, or null. Sends no request. */
  readTile(theme: MapTheme, tile: TileId): Promise<Uint8Array | null>;
  /** Removes a tile that does not decode, so that it is downloaded again. */
  deleteTile(theme: MapTheme, tile: TileId): Promise<void>;
  /** Exempts cached tiles from eviction by size, in place of the project's earlier ones. */
  retainTiles(projectId: string, theme: MapTheme, tiles: TileId[]): Promise<void>;
  releaseTiles(projectId: string): Promise<void>;
}
