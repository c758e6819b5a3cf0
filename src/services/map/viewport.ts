import type { Point, Size } from '@/flyover/types';

/** A still map draws tiles at 0.62 to 1.23 times their size, so no label outgrows the interface. */
const STILL_LEVEL_BIAS = 0.7;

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

export function getStillTileLevel(zoom: number, scale: number): number {
  return Math.max(0, Math.floor(getScreenZoom(zoom, scale) + STILL_LEVEL_BIAS));
}
