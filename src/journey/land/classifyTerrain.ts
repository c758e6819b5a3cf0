import type { Coordinates } from '@/types';

import {
  getDistanceM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from '../geometry/sphere';
import { findLandmassId, isOnLand } from './landQueries';

/**
 * - `land`: one landmass, if need be around a bay or gulf.
 * - `strait`: two landmasses, with no more water than a bridge or tunnel spans.
 * - `landAndSea`: there is no way around the sea, but most of the direct line is over land.
 * - `sea`: there is no way around the sea, and most of the direct line is over it.
 */
export type Terrain = 'land' | 'strait' | 'landAndSea' | 'sea';

/** The coastline is accurate to a few kilometres: narrower water and nearer points count as land. */
const COAST_TOLERANCE_M = 5000;

/** Up to this distance, water between two points of one landmass is a harbour or a lagoon. */
const MAX_HARBOUR_WIDTH_M = 20_000;

/** A path on one landmass follows the coast if no more than this share of it is water. */
const MAX_COASTAL_WATER_SHARE = 0.25;

const MAX_STRAIT_WATER_SHARE = 0.15;
const MAX_STRAIT_WIDTH_M = 50_000;

/** An island that is too small for the data can have a bridge of up to this length. */
const MAX_CAUSEWAY_M = 10_000;

/** Between two landmasses, a direct line with more water than this is a voyage, not a detour. */
const MAX_STRAIT_DIRECT_WATER_SHARE = 0.8;

/** How far each tested path bends sideways, as a share of the distance between its ends. */
const PATH_BENDS = [0, 0.12, -0.12, 0.25, -0.25, 0.4, -0.4, 0.6, -0.6];
const MAX_BEND_M = 150_000;
const SAMPLE_COUNT = 32;

function isPathOnLand(from: Coordinates, to: Coordinates, bend: number, maxWaterShare: number) {
  const longitudeScale = Math.cos(((from.lat + to.lat) / 2) * RADIANS_PER_DEGREE);
  const lonDelta = wrapLongitude(to.lon - from.lon);
  const latDelta = to.lat - from.lat;
  let remainingWaterCount = maxWaterShare * SAMPLE_COUNT;
  for (let index = 0; index < SAMPLE_COUNT && remainingWaterCount >= 0; index++) {
    const fraction = (index + 0.5) / SAMPLE_COUNT;
    const offset = 4 * bend * fraction * (1 - fraction);
    const lon = from.lon + lonDelta * fraction - (latDelta / longitudeScale) * offset;
    const lat = from.lat + latDelta * fraction + lonDelta * longitudeScale * offset;
    if (!isOnLand(wrapLongitude(lon), lat)) remainingWaterCount--;
  }
  return remainingWaterCount >= 0;
}

function hasLandPath(from: Coordinates, to: Coordinates, maxWaterShare: number): boolean {
  const distanceM = getDistanceM(from, to);
  const toleratedShare = Math.max(maxWaterShare, COAST_TOLERANCE_M / distanceM);
  return PATH_BENDS.some(
    (bend) =>
      Math.abs(bend) * distanceM <= MAX_BEND_M && isPathOnLand(from, to, bend, toleratedShare),
  );
}

function isStrait(from: Coordinates, to: Coordinates, distanceM: number): boolean {
  const maxWaterShare = Math.min(MAX_STRAIT_WATER_SHARE, MAX_STRAIT_WIDTH_M / distanceM);
  return (
    [from, to].every((point) => findLandmassId(point, MAX_CAUSEWAY_M) !== null) &&
    isPathOnLand(from, to, 0, MAX_STRAIT_DIRECT_WATER_SHARE) &&
    hasLandPath(from, to, maxWaterShare)
  );
}

/** The sea is within the coastline's accuracy in some direction. */
export function isAtShore({ lat, lon }: Coordinates): boolean {
  const latStep = COAST_TOLERANCE_M / METRES_PER_DEGREE;
  const lonStep = latStep / Math.cos(lat * RADIANS_PER_DEGREE);
  return [-1, 0, 1].some((north) =>
    [-1, 0, 1].some(
      (east) => !isOnLand(wrapLongitude(lon + east * lonStep), lat + north * latStep),
    ),
  );
}

export function classifyTerrain(from: Coordinates, to: Coordinates): Terrain {
  const distanceM = getDistanceM(from, to);
  if (distanceM <= COAST_TOLERANCE_M) return 'land';

  // A point without a landmass is at sea, or on an island that is too small for the data.
  const landmassId = findLandmassId(from, COAST_TOLERANCE_M);
  if (landmassId !== null && landmassId === findLandmassId(to, COAST_TOLERANCE_M)) {
    if (distanceM <= MAX_HARBOUR_WIDTH_M) return 'land';
    if (hasLandPath(from, to, MAX_COASTAL_WATER_SHARE)) return 'land';
  } else if (isStrait(from, to, distanceM)) {
    return 'strait';
  }
  return isPathOnLand(from, to, 0, 0.5) ? 'landAndSea' : 'sea';
}
