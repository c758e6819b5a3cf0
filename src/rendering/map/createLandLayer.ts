import type { SkCanvas, SkPath } from '@shopify/react-native-skia';

import { getPolyline, type Polyline } from '@/flyover/polyline';
import { unwrapGeometry } from '@/flyover/routeLayout';
import type { Point, Size } from '@/flyover/types';
import { getLandPolygons } from '@/journey/land/landPolygons';
import type { MapColors } from '@/styles/colors';
import type { Position } from '@/types';

import { createResourceCache } from '../createResourceCache';
import type { ResourceScope } from '../createResourceScope';
import { createFillPaint } from '../paints';
import type { SkiaApi } from '../types';
import { drawInRegion, type MapRegion } from './mapRegion';
import { buildPath, tracePolyline } from './tracePolyline';

/** In region units. An island with a shorter coast is too small to see. */
const MIN_COAST_LENGTH = 6;

let landRings: Polyline[] | undefined;

/** A ring that ends a world away from its start encircles Antarctica, and closes over the pole. */
function closeRing(ring: Position[]): Position[] {
  const positions = unwrapGeometry(ring, ring[0]![0]);
  const first = positions[0]!;
  const last = positions[positions.length - 1]!;
  if (Math.abs(last[0] - first[0]) < 180) return positions;
  return [...positions, [last[0], -90], [first[0], -90], first];
}

function traceLand(region: MapRegion): Point[][] {
  landRings ??= getLandPolygons().flatMap((rings) => rings.map(closeRing).map(getPolyline));
  const { worldSize, origin, bounds } = region;
  const left = (origin.x + bounds.x) / worldSize;
  const right = left + bounds.width / worldSize;
  const top = (origin.y + bounds.y) / worldSize;
  const bottom = top + bounds.height / worldSize;

  const contours: Point[][] = [];
  for (const ring of landRings) {
    const { min, max, length } = ring;
    if (max.y < top || min.y > bottom || length * worldSize < MIN_COAST_LENGTH) continue;
    for (let worldIndex = Math.ceil(left - max.x); worldIndex <= right - min.x; worldIndex++) {
      const copyOrigin = { x: origin.x - worldIndex * worldSize, y: origin.y };
      contours.push(tracePolyline(ring, { ...region, origin: copyOrigin }));
    }
  }
  return contours;
}

/** Plain water and Natural Earth land, for a map without tiles. */
export function createLandLayer(skia: SkiaApi, scope: ResourceScope, mapColors: MapColors) {
  const waterPaint = scope.add(createFillPaint(skia, mapColors.water));
  const landPaint = scope.add(createFillPaint(skia, mapColors.land));
  const paths = scope.add(createResourceCache<SkPath>(4));

  return function drawLand(canvas: SkCanvas, region: MapRegion, viewport: Size) {
    const path = paths.getValue(region.key, (pathScope) =>
      pathScope.add(buildPath(skia, traceLand(region))),
    );
    canvas.drawRect({ x: 0, y: 0, ...viewport }, waterPaint);
    drawInRegion(canvas, region, () => canvas.drawPath(path, landPaint));
  };
}
