import type { Coordinates } from '@/types';

import {
  getDistanceM,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  wrapLongitude,
} from '../geometry/sphere';
import { hasLandRoute, type RouteLimits } from './hasLandRoute';
import { findNearestLand, isOnLand, type NearestLand } from './landQueries';
import { createLegGrid } from './legGrid';

/**
 * - `land`: the direct line stays on one landmass, or follows its coast.
 * - `indirect`: a land route leads around a bay or gulf, or across a strait by bridge or tunnel.
 * - `landAndSea`: there is no land route, but most of the direct line is over land.
 * - `sea`: there is no land route, and most of the direct line is over water.
 */
export type Terrain = 'land' | 'indirect' | 'landAndSea' | 'sea';

/** The accuracy of the coastline: narrower water and nearer points count as land. */
const COAST_TOLERANCE_M = 5000;

/** The length of a long causeway. A point farther from land is at sea or on a remote island. */
const MAX_CAUSEWAY_M = 10_000;

/** Up to this distance, water between two points of one landmass is a harbour or a lagoon. */
const MAX_HARBOUR_WIDTH_M = 20_000;

/** On one landmass, this share of water is the inlets of a coast or a narrow peninsula. */
const MAX_COASTAL_WATER_SHARE = 0.25;

/** Between two landmasses, a direct line with more water than this joins two ferry ports. */
const MAX_STRAIT_WATER_SHARE = 0.8;

/** Bridges and tunnels are a small share of a route, and none is longer than about 50 km. */
const MAX_CROSSING_SHARE = 0.15;
const MAX_CROSSING_M = 50_000;

/** A drive around a bay can double a leg and add an hour. It adds no more than a few hours. */
const BAY_DETOUR_M = 50_000;
const MAX_DETOUR_M = 200_000;
/** Between two landmasses a ferry is likely to exist, so a shorter detour is accepted. */
const STRAIT_DETOUR_SHARE = 0.5;

const SAMPLE_COUNT = 32;

function measureWaterShare(from: Coordinates, to: Coordinates): number {
  const isLandAt = createLegGrid(from, to, SAMPLE_COUNT);
  let waterCount = 0;
  for (let column = 0.5; column < SAMPLE_COUNT; column++) {
    if (!isLandAt(column, 0)) waterCount++;
  }
  return waterCount / SAMPLE_COUNT;
}

/** Two points that are about equally far off one coast show that the data has displaced it. */
function isOneLandmass(fromLand: NearestLand, toLand: NearestLand): boolean {
  return (
    fromLand.landmassId === toLand.landmassId &&
    Math.abs(fromLand.distanceM - toLand.distanceM) <= COAST_TOLERANCE_M
  );
}

function getRouteLimits(
  distanceM: number,
  fromLand: NearestLand,
  toLand: NearestLand,
): RouteLimits {
  const [detourM, waterShare] = isOneLandmass(fromLand, toLand)
    ? [distanceM + BAY_DETOUR_M, MAX_COASTAL_WATER_SHARE]
    : [distanceM * STRAIT_DETOUR_SHARE, MAX_CROSSING_SHARE];
  const crossingM = Math.min(MAX_CROSSING_M, distanceM * waterShare);
  return {
    maxDetourM: Math.min(MAX_DETOUR_M, detourM),
    // The water between an end and its coast is an error of the data.
    maxWaterM: Math.max(COAST_TOLERANCE_M, crossingM) + fromLand.distanceM + toLand.distanceM,
  };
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

  const waterShare = measureWaterShare(from, to);
  const seaTerrain = waterShare > 0.5 ? 'sea' : 'landAndSea';
  const fromLand = findNearestLand(from, MAX_CAUSEWAY_M);
  const toLand = findNearestLand(to, MAX_CAUSEWAY_M);
  if (!fromLand || !toLand) return seaTerrain;

  if (isOneLandmass(fromLand, toLand)) {
    if (distanceM <= MAX_HARBOUR_WIDTH_M || waterShare <= MAX_COASTAL_WATER_SHARE) return 'land';
  } else if (distanceM > MAX_CAUSEWAY_M && waterShare > MAX_STRAIT_WATER_SHARE) {
    return 'sea';
  }
  const limits = getRouteLimits(distanceM, fromLand, toLand);
  return hasLandRoute(from, to, limits) ? 'indirect' : seaTerrain;
}
