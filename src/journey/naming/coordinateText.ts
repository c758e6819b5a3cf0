import type { Coordinates } from '@/types';

import { hasSameCoordinates } from '../geometry/sphere';

/** About 110 m: enough to name a stop and route to it, too coarse to identify a house. */
const DECIMAL_COUNT = 3;

function roundDegrees(degrees: number): number {
  // Adding 0 turns −0 into 0, so that both give one key.
  return Number(degrees.toFixed(DECIMAL_COUNT)) + 0;
}

function formatDegrees(degrees: number): string {
  return roundDegrees(degrees).toFixed(DECIMAL_COUNT);
}

export function roundCoordinates({ lat, lon }: Coordinates): Coordinates {
  return { lat: roundDegrees(lat), lon: roundDegrees(lon) };
}

/** Equal for coordinates that round to the same values. */
export function getCoordinateKey({ lat, lon }: Coordinates): string {
  return `${formatDegrees(lat)},${formatDegrees(lon)}`;
}

/** Requests carry rounded coordinates, so points with one key have the same name and routes. */
export function hasSameCoordinateKey(a: Coordinates, b: Coordinates): boolean {
  return hasSameCoordinates(a, b) || getCoordinateKey(a) === getCoordinateKey(b);
}

/** For example "37.727, −119.540". */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${formatDegrees(lat)}, ${formatDegrees(lon)}`.replace(/-/g, '−');
}
