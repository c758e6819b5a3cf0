import { TILE_SIZE_POINTS } from '@/flyover/mercator';
import type { Point } from '@/flyover/types';

/** In points. Numbers are apart at this distance, and photos overlap only at their rims. */
const MIN_MARKER_DISTANCE = 42;

/** Above any camera's zoom, for markers at one location. Finite, so that it survives JSON. */
const UNREACHABLE_ZOOM = 24;

/** The zoom above which markers at two world points are both readable. */
export function getSeparationZoom(first: Point, second: Point): number {
  const distanceAtZoomZero = Math.hypot(first.x - second.x, first.y - second.y) * TILE_SIZE_POINTS;
  return Math.min(UNREACHABLE_ZOOM, Math.log2(MIN_MARKER_DISTANCE / distanceAtZoomZero));
}

/** For each world point, the zoom below which its marker covers an earlier one that is whole. */
export function computeMinZooms(points: Point[]): number[] {
  const minZooms: number[] = [];
  for (const point of points) {
    let minZoom = 0;
    minZooms.forEach((earlierMinZoom, earlierIndex) => {
      const separationZoom = getSeparationZoom(point, points[earlierIndex]!);
      if (separationZoom >= earlierMinZoom) minZoom = Math.max(minZoom, separationZoom);
    });
    minZooms.push(minZoom);
  }
  return minZooms;
}
