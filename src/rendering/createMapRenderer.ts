import type { SkCanvas } from '@shopify/react-native-skia';

import type { MapFrame, Size } from '@/flyover/types';
import { mapColors } from '@/styles/colors';

import { createResourceScope } from './createResourceScope';
import { createLandLayer } from './map/createLandLayer';
import { createRouteLayer } from './map/createRouteLayer';
import { createSpriteLayer } from './map/createSpriteLayer';
import { createTileLayer, findFrameTiles } from './map/createTileLayer';
import { getMapRegion } from './map/mapRegion';
import { CLIP_INTERSECT } from './skiaEnums';
import type { MapContent, SkiaApi, TileImageLookup } from './types';

export interface MapRenderer {
  /** Fills `viewport`, in points from the canvas's origin. */
  drawMap(canvas: SkCanvas, frame: MapFrame, viewport: Size, getTileImage: TileImageLookup): void;
  /** Leaves the content's sprites to their owner. */
  dispose(): void;
}

export function createMapRenderer(skia: SkiaApi, content: MapContent): MapRenderer {
  const scope = createResourceScope();
  const drawLand = createLandLayer(skia, scope, mapColors[content.theme]);
  const drawTiles = createTileLayer(skia, scope);
  const drawRoute = createRouteLayer(skia, scope, content);
  const drawSprites = createSpriteLayer(skia, scope, content);

  return {
    drawMap(canvas, frame, viewport, getTileImage) {
      const region = getMapRegion(frame.camera, viewport);
      const tiles = findFrameTiles(frame, viewport, getTileImage);
      canvas.save();
      canvas.clipRect({ x: 0, y: 0, ...viewport }, CLIP_INTERSECT, false);
      if (!tiles.coversViewport) drawLand(canvas, region, viewport);
      drawTiles(canvas, tiles);
      drawRoute(canvas, region, frame);
      drawSprites(canvas, frame, viewport);
      canvas.restore();
    },
    dispose: scope.dispose,
  };
}
