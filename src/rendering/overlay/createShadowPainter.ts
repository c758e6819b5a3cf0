import type { SkCanvas } from '@shopify/react-native-skia';

import type { Point, Rectangle } from '@/flyover/types';

import type { ResourceScope } from '../createResourceScope';
import { createFillPaint } from '../paints';
import { expandRectangle, roundCorners } from '../rectangles';
import { renderImage } from '../renderImage';
import {
  BLEND_SOURCE_OVER,
  BLUR_NORMAL,
  FILTER_LINEAR,
  MIPMAP_NONE,
  TILE_CLAMP,
  VERTEX_MODE_TRIANGLES,
} from '../skiaEnums';
import type { SkiaApi } from '../types';
import { SHADOW_COLOR } from '../videoColors';

const SIGMA = 7;
const SPREAD = 14;
const OFFSET = 6;
const OPACITY = 0.26;
const CORNER_RADIUS = 24;

/** The side of a corner of the nine-patch image. */
const CORNER_SIZE = SPREAD + CORNER_RADIUS + SIGMA;
const IMAGE_BOUNDS = { x: 0, y: 0, width: 2 * CORNER_SIZE + 2, height: 2 * CORNER_SIZE + 2 };

/** Two triangles for each of the eight outer patches, named by their top left grid point. */
const TRIANGLE_INDICES = [0, 1, 2, 4, 6, 8, 9, 10].flatMap((pointIndex) =>
  [0, 1, 4, 1, 5, 4].map((offset) => pointIndex + offset),
);

/** The 4×4 points that divide `bounds` into nine patches, row by row. */
function listGridPoints({ x, y, width, height }: Rectangle): Point[] {
  function listOffsets(length: number) {
    const cornerSize = Math.min(CORNER_SIZE, length / 2);
    return [0, cornerSize, length - cornerSize, length];
  }
  const lefts = listOffsets(width);
  return listOffsets(height).flatMap((top) => lefts.map((left) => ({ x: x + left, y: y + top })));
}

/** Blurred once and stretched to any size, since a blur per frame is slow. */
function renderShadow(skia: SkiaApi) {
  return renderImage(skia, IMAGE_BOUNDS, 1, (canvas, scope) => {
    const paint = scope.add(createFillPaint(skia, SHADOW_COLOR, OPACITY));
    paint.setMaskFilter(scope.add(skia.MaskFilter.MakeBlur(BLUR_NORMAL, SIGMA, true)));
    const bounds = expandRectangle(IMAGE_BOUNDS, -SPREAD - 2);
    canvas.drawRRect(roundCorners(bounds, CORNER_RADIUS), paint);
  });
}

/** A mesh omits the centre patch, which is hidden and holds most of `drawImageNine`'s pixels. */
export function createShadowPainter(skia: SkiaApi, scope: ResourceScope) {
  const image = scope.add(renderShadow(skia));
  const imagePoints = listGridPoints(IMAGE_BOUNDS);
  const paint = scope.add(skia.Paint());
  paint.setShader(
    scope.add(image.makeShaderOptions(TILE_CLAMP, TILE_CLAMP, FILTER_LINEAR, MIPMAP_NONE)),
  );

  return function drawShadow(canvas: SkCanvas, bounds: Rectangle, opacity: number) {
    const points = listGridPoints(expandRectangle({ ...bounds, y: bounds.y + OFFSET }, SPREAD));
    const mesh = skia.MakeVertices(
      VERTEX_MODE_TRIANGLES,
      points,
      imagePoints,
      undefined,
      TRIANGLE_INDICES,
    );
    paint.setAlphaf(opacity);
    canvas.drawVertices(mesh, BLEND_SOURCE_OVER, paint);
    mesh.dispose();
  };
}
