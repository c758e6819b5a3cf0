import { getRestingTileLevel } from '@/flyover/tileLevels';
import type { Point, Size } from '@/flyover/types';

/** Converts a view's size from screen points to the points of its frame. */
export function getViewport({ width, height }: Size, scale: number): Size {
  return { width: width / scale, height: height / scale };
}

/** Converts screen points to the points of a frame. */
export function getViewportPoint({ x, y }: Point, scale: number): Point {
  return { x: x / scale, y: y / scale };
}

/** Converts the zoom of a frame to the zoom in screen points. */
export function getScreenZoom(zoom: number, scale: number): number {
  return zoom + Math.log2(scale);
}

/** The tile level at which labels show near their designed size on screen. */
export function getStillTileLevel(zoom: number, scale: number): number {
  return getRestingTileLevel(getScreenZoom(zoom, scale));
}
