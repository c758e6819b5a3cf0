import { clampNumber } from '@/flyover/interpolation';

/** Within this distance of a list's top or bottom edge, a drag scrolls it. */
const EDGE_HEIGHT = 64;

/** The visible part of a list, in the pointer's coordinates. */
export interface Viewport {
  top: number;
  bottom: number;
}

/** −1 at the top of `viewport`, 1 at its bottom and 0 away from both edges. */
export function getEdgePressure(pointerY: number, { top, bottom }: Viewport): number {
  const topDepth = Math.max(0, top + EDGE_HEIGHT - pointerY);
  const bottomDepth = Math.max(0, pointerY - bottom + EDGE_HEIGHT);
  return clampNumber((bottomDepth - topDepth) / EDGE_HEIGHT, -1, 1);
}
