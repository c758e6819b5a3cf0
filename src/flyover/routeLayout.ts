import type { Journey, Position } from '@/types';

import type { RouteLayout } from './types';

function unwrapLongitude(lon: number, previousLon: number): number {
  return lon + 360 * Math.round((previousLon - lon) / 360);
}

/** Returns `geometry` itself when no longitude changes, which is the usual case. */
export function unwrapGeometry(geometry: Position[], startLon: number): Position[] {
  let previousLon = startLon;
  const isContinuous = geometry.every((position) => {
    const delta = position[0] - previousLon;
    previousLon = position[0];
    return delta >= -180 && delta <= 180;
  });
  if (isContinuous) return geometry;

  previousLon = startLon;
  return geometry.map((position) => {
    previousLon = unwrapLongitude(position[0], previousLon);
    return [previousLon, position[1]];
  });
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
    const positions = unwrapGeometry(leg.geometry, stopLon);
    legPositions.push(positions);
    previousLon = positions[positions.length - 1]![0];
  });
  return { stopPositions, legPositions };
}
