import type { Coordinates } from '@/types';

import { wrapLongitude } from './sphere';

/** The point at `fraction` of the way from `from` to `to`, by the shorter difference in longitude. */
export function interpolateLinearly(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: wrapLongitude(from.lon + wrapLongitude(to.lon - from.lon) * fraction),
  };
}

/** The arithmetic mean, correct across the antimeridian. Null for no points. */
export function getMeanCoordinates(points: Coordinates[]): Coordinates | null {
  return points.reduce<Coordinates | null>(
    (mean, point, index) => interpolateLinearly(mean ?? point, point, 1 / (index + 1)),
    null,
  );
}
