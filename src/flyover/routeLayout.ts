import type { Journey, Position } from '@/types';

import type { RouteLayout } from './types';

function unwrapLongitude(lon: number, previousLon: number): number {
  return lon + 360 * Math.round((previousLon - lon) / 360);
}

/** Geometry is immutable. A stable result also keeps the measurements that are cached for it. */
const unwrappedGeometries = new WeakMap<Position[], Position[]>();

/** Unchanged positions are shared with `geometry`. */
export function unwrapGeometry(geometry: Position[], startLon: number): Position[] {
  let previousLon = startLon;
  return geometry.map((position) => {
    previousLon = unwrapLongitude(position[0], previousLon);
    return previousLon === position[0] ? position : [previousLon, position[1]];
  });
}

function getLegPositions(geometry: Position[], startLon: number): Position[] {
  const cachedPositions = unwrappedGeometries.get(geometry);
  if (cachedPositions && Math.abs(cachedPositions[0]![0] - startLon) < 180) return cachedPositions;
  const positions = unwrapGeometry(geometry, startLon);
  unwrappedGeometries.set(geometry, positions);
  return positions;
}

export function buildRouteLayout({ stops, legs }: Journey): RouteLayout {
  const stopPositions: Position[] = [];
  const legPositions: Position[][] = [];
  let previousLon = stops[0]?.lon ?? 0;
  stops.forEach((stop, stopIndex) => {
    const stopLon = unwrapLongitude(stop.lon, previousLon);
    stopPositions.push([stopLon, stop.lat]);
    const leg = legs[stopIndex];
    if (!leg) return;
    const positions = getLegPositions(leg.geometry, stopLon);
    legPositions.push(positions);
    previousLon = positions[positions.length - 1]![0];
  });
  return { stopPositions, legPositions };
}
