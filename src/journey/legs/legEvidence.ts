import { millisecondsInHour } from 'date-fns/constants';

import type { Coordinates, Stop } from '@/types';

import { getDistanceM } from '../geometry/sphere';

export interface LegEvidence {
  from: Coordinates;
  to: Coordinates;
  /** Along the great circle. */
  distanceKm: number;
  /** The time between two photos includes waiting, so it gives only a lower bound. */
  minSpeedKmh: number | null;
}

/** `elapsedMs` is unknown if it is null, or not positive as between stops out of time order. */
export function createLegEvidence(
  from: Coordinates,
  to: Coordinates,
  elapsedMs: number | null,
): LegEvidence {
  const distanceKm = getDistanceM(from, to) / 1000;
  const isTimeKnown = elapsedMs !== null && elapsedMs > 0;
  const minSpeedKmh = isTimeKnown ? distanceKm / (elapsedMs / millisecondsInHour) : null;
  return { from, to, distanceKm, minSpeedKmh };
}

export function getElapsedMs(from: Stop, to: Stop): number | null {
  return from.departedAt === null || to.arrivedAt === null ? null : to.arrivedAt - from.departedAt;
}

export function getLegEvidence(from: Stop, to: Stop): LegEvidence {
  return createLegEvidence(from, to, getElapsedMs(from, to));
}
