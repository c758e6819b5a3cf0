import { TILE_SIZE_POINTS } from '@/flyover/mercator';
import type { Point } from '@/flyover/types';

/** Above any camera's zoom, for markers at one location. Finite, so that it survives JSON. */
const UNREACHABLE_ZOOM = 24;

/** In points. The route shows between two markers. */
const MARKER_GAP = 6;

export interface MarkerFootprint {
  /** World units. */
  point: Point;
  diameter: number;
}

/** The zoom above which two markers do not overlap. */
export function getSeparationZoom(first: MarkerFootprint, second: MarkerFootprint): number {
  const distance = Math.hypot(first.point.x - second.point.x, first.point.y - second.point.y);
  const minDistance = (first.diameter + second.diameter) / 2 + MARKER_GAP;
  return Math.min(UNREACHABLE_ZOOM, Math.log2(minDistance / (distance * TILE_SIZE_POINTS)));
}

/** For each marker, the zoom below which it overlaps an earlier marker that is still whole. */
export function computeMinZooms(markers: MarkerFootprint[]): number[] {
  const minZooms: number[] = [];
  for (const marker of markers) {
    let minZoom = 0;
    minZooms.forEach((earlierMinZoom, earlierIndex) => {
      const separationZoom = getSeparationZoom(marker, markers[earlierIndex]!);
      if (separationZoom >= earlierMinZoom) minZoom = Math.max(minZoom, separationZoom);
    });
    minZooms.push(minZoom);
  }
  return minZooms;
}
