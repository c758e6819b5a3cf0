import { getTileKey, listFrameTiles } from '@/flyover/tiles';
import type { MapFrame, Size, TileId } from '@/flyover/types';
import { decodeImage } from '@/rendering/decodeImage';
import type { SkiaApi, TileImageLookup } from '@/rendering/types';
import type { MapTheme } from '@/types';

import { createImageCache } from '../../images/createImageCache';
import type { TileSource } from '../../tiles/TileSource';

/** Twelve decoded tiles. */
const MAX_DECODED_BYTES = 12 * 1024 * 1024 * 4;
const LOAD_CONCURRENCY = 2;

/** Labels of a level further out than this are too blurred for a substitute. */
const MAX_SUBSTITUTE_LEVEL_COUNT = 2;

/** Added to a substitute level, so that the loaded tiles of the next level cover it. */
const NEARLY_OPAQUE = 0.999;

interface TileLoaderOptions {
  skia: SkiaApi;
  tileSource: TileSource;
  theme: MapTheme;
  onLoad: () => void;
}

export interface TileLoader {
  getTileImage: TileImageLookup;
  /** Starts to load the frame's tiles in place of earlier ones. Returns the `tileLevel` to draw now. */
  requestTiles(frame: MapFrame, viewport: Size): number;
  dispose(): void;
}

export function createTileLoader(options: TileLoaderOptions): TileLoader {
  const { skia, tileSource, theme, onLoad } = options;
  const downloadController = new AbortController();
  let requestedTiles = new Map<string, TileId>();

  async function loadImage(key: string) {
    const tile = requestedTiles.get(key);
    if (!tile) return null;
    await tileSource.downloadTile(theme, tile, downloadController.signal);
    // The camera can move on during the download, and decoding blocks the JavaScript thread.
    if (!requestedTiles.has(key)) return null;
    const bytes = await tileSource.readTile(theme, tile);
    if (!bytes) return null;
    const image = decodeImage(skia, bytes);
    if (!image) await tileSource.deleteTile(theme, tile);
    return image;
  }

  const cache = createImageCache({
    loadImage: (key) => loadImage(key).catch(() => null),
    maxBytes: MAX_DECODED_BYTES,
    concurrency: LOAD_CONCURRENCY,
    onLoad,
  });

  const getTileImage: TileImageLookup = (tile) => cache.getImage(getTileKey(tile));

  /** The finest level, at or below the frame's, whose decoded tiles cover the viewport. */
  function findCoveringLevel({ camera, tileLevel: frameLevel }: MapFrame, viewport: Size) {
    const baseLevel = Math.floor(frameLevel);
    const minLevel = Math.max(0, baseLevel - MAX_SUBSTITUTE_LEVEL_COUNT);
    for (let tileLevel = baseLevel; tileLevel >= minLevel; tileLevel--) {
      const tiles = listFrameTiles({ camera, tileLevel }, viewport);
      if (tiles.every(getTileImage)) return { tileLevel, tiles };
    }
    return null;
  }

  return {
    getTileImage,
    requestTiles(frame, viewport) {
      const covering = findCoveringLevel(frame, viewport);
      const tiles = [...listFrameTiles(frame, viewport), ...(covering?.tiles ?? [])];
      requestedTiles = new Map(tiles.map((tile) => [getTileKey(tile), tile]));
      void cache.loadImages([...requestedTiles.keys()]);
      if (!covering || covering.tileLevel === Math.floor(frame.tileLevel)) return frame.tileLevel;
      return covering.tileLevel + NEARLY_OPAQUE;
    },
    dispose() {
      requestedTiles.clear();
      downloadController.abort();
      cache.dispose();
    },
  };
}
