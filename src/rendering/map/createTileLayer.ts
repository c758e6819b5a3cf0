import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';

import { listVisibleTiles } from '@/flyover/tiles';
import type { MapFrame, Rectangle, Size } from '@/flyover/types';

import type { ResourceScope } from '../createResourceScope';
import { measureImage } from '../drawImageToFill';
import { BLEND_SOURCE, FILTER_LINEAR, MIPMAP_NONE } from '../skiaEnums';
import type { SkiaApi, TileImageLookup } from '../types';

interface TilePlacement {
  image: SkImage | null;
  bounds: Rectangle;
}

export interface FrameTiles {
  baseTiles: TilePlacement[];
  fadingTiles: TilePlacement[];
  fadeOpacity: number;
  /** The base tiles leave no gap, so nothing needs drawing under them. */
  coversViewport: boolean;
}

export function findFrameTiles(
  { camera, tileLevel }: MapFrame,
  viewport: Size,
  getTileImage: TileImageLookup,
): FrameTiles {
  const placeTiles = (z: number) =>
    listVisibleTiles(camera, viewport, z).map(({ tile, bounds }) => ({
      image: getTileImage(tile),
      bounds,
    }));
  const baseLevel = Math.floor(tileLevel);
  const fadeOpacity = tileLevel - baseLevel;
  const baseTiles = placeTiles(baseLevel);
  // The world has no tiles above its top edge or below its bottom edge.
  const coversViewport =
    baseTiles.every(({ image }) => image !== null) &&
    baseTiles.some(({ bounds }) => bounds.y <= 0) &&
    baseTiles.some(({ bounds }) => bounds.y + bounds.height >= viewport.height);
  const fadingTiles = fadeOpacity > 0 ? placeTiles(baseLevel + 1) : [];
  return { baseTiles, fadingTiles, fadeOpacity, coversViewport };
}

export function createTileLayer(skia: SkiaApi, scope: ResourceScope) {
  const basePaint = scope.add(skia.Paint());
  const fadePaint = scope.add(skia.Paint());
  // Two anti-aliased edges on one pixel would let the background through as a seam.
  basePaint.setAntiAlias(false);
  fadePaint.setAntiAlias(false);
  // Tiles are opaque, so blending would read every pixel of the frame for nothing.
  basePaint.setBlendMode(BLEND_SOURCE);

  function drawLevel(canvas: SkCanvas, tiles: TilePlacement[], paint: SkPaint) {
    for (const { image, bounds } of tiles) {
      if (!image) continue;
      const { width, height } = measureImage(image);
      const source = { x: 0, y: 0, width, height };
      canvas.drawImageRectOptions(image, source, bounds, FILTER_LINEAR, MIPMAP_NONE, paint);
    }
  }

  return function drawTiles(canvas: SkCanvas, { baseTiles, fadingTiles, fadeOpacity }: FrameTiles) {
    drawLevel(canvas, baseTiles, basePaint);
    fadePaint.setAlphaf(fadeOpacity);
    drawLevel(canvas, fadingTiles, fadePaint);
  };
}
