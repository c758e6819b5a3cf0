import type { Coordinates } from '@/types';

import { RADIANS_PER_DEGREE, wrapLongitude } from '../geometry/sphere';
import { isOnLand } from './landQueries';

/** Tells whether a point is land. `from` is at column 0 of row 0, and `to` at `endColumn`. */
export type LegGrid = (column: number, row: number) => boolean;

/** A grid of square cells that is aligned with the direct line. */
export function createLegGrid(from: Coordinates, to: Coordinates, endColumn: number): LegGrid {
  const longitudeScale = Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  const lonStep = wrapLongitude(to.lon - from.lon) / endColumn;
  const latStep = (to.lat - from.lat) / endColumn;
  return (column, row) =>
    isOnLand(
      wrapLongitude(from.lon + column * lonStep - (row * latStep) / longitudeScale),
      from.lat + column * latStep + row * lonStep * longitudeScale,
    );
}
