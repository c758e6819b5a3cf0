import type { Vehicle } from '@/types';

import { classifyTerrain, isAtShore, type Terrain } from '../land/classifyTerrain';
import type { LegEvidence } from './legEvidence';

type Threshold = [minDistanceKm: number, minSpeedKmh: number];

interface FlightRule {
  /** A leg is a flight if it reaches both the distance and the speed of any threshold. */
  thresholds: Threshold[];
  /** Applies instead when the speed is unknown. */
  minUntimedDistanceKm: number;
}

const FASTER_THAN_TRAIN: Threshold = [150, 250];
/** Below this distance a high-speed train is as fast as a flight, and more common. */
const FASTER_THAN_CAR: Threshold = [425, 90];
const FASTER_THAN_SPEEDBOAT: Threshold = [60, 100];
const FASTER_THAN_FERRY: Threshold = [150, 40];
const FASTER_THAN_ROAD_AND_FERRY: Threshold = [150, 100];
/** Under 40 km/h there was time for a drive or a sleeper train, nights included. */
const FASTER_THAN_ROAD_TRIP: Threshold = [1000, 40];
/** Two full days of driving, which a traveller would not make without a photo. */
const FARTHER_THAN_ROAD_TRIP: Threshold = [1600, 0];

const ALWAYS_FLIGHT_KM = 2000;

const FLIGHT_RULES: Record<Terrain, FlightRule> = {
  land: {
    thresholds: [FASTER_THAN_TRAIN, FASTER_THAN_CAR, FASTER_THAN_ROAD_TRIP, FARTHER_THAN_ROAD_TRIP],
    minUntimedDistanceKm: 900,
  },
  // A detour or a strait slows the land route, so a flight is likely from a shorter distance.
  indirect: {
    thresholds: [FASTER_THAN_TRAIN, FASTER_THAN_CAR, [700, 0]],
    minUntimedDistanceKm: 700,
  },
  landAndSea: {
    thresholds: [FASTER_THAN_ROAD_AND_FERRY, [300, 0]],
    minUntimedDistanceKm: 300,
  },
  sea: {
    thresholds: [FASTER_THAN_SPEEDBOAT, FASTER_THAN_FERRY, [400, 0]],
    minUntimedDistanceKm: 400,
  },
};

/** A higher speed shows a wrong clock or location, not a flight. */
export const MAX_FLIGHT_SPEED_KMH = 1100;

/** Up to this distance a leg is a walk at any speed: the two photos can be from one spot. */
const MAX_SAME_SPOT_KM = 1;
const MAX_WALK_KM = 4;
const MAX_WALK_SPEED_KMH = 6;

interface VehicleRange {
  minDistanceKm?: number;
  maxDistanceKm?: number;
  maxSpeedKmh?: number;
}

/** Where a project's default vehicle is a believable guess. */
const DEFAULT_VEHICLE_RANGES: Partial<Record<Vehicle, VehicleRange>> = {
  plane: { minDistanceKm: 150 },
  tram: { maxDistanceKm: 50 },
  bike: { maxDistanceKm: 400, maxSpeedKmh: 35 },
  foot: { maxDistanceKm: 100, maxSpeedKmh: MAX_WALK_SPEED_KMH },
};

function isFlight({ distanceKm, minSpeedKmh }: LegEvidence, rule: FlightRule): boolean {
  if (minSpeedKmh === null || minSpeedKmh > MAX_FLIGHT_SPEED_KMH) {
    return distanceKm >= rule.minUntimedDistanceKm;
  }
  return rule.thresholds.some(([km, kmh]) => distanceKm >= km && minSpeedKmh >= kmh);
}

/** Without times, open water from one shore to another is all the evidence there is. */
function isShoreToShore({ from, to, minSpeedKmh }: LegEvidence, terrain: Terrain): boolean {
  return minSpeedKmh === null && terrain === 'sea' && isAtShore(from) && isAtShore(to);
}

function isWalk({ distanceKm, minSpeedKmh }: LegEvidence): boolean {
  if (distanceKm <= MAX_SAME_SPOT_KM) return true;
  return distanceKm <= MAX_WALK_KM && (minSpeedKmh ?? 0) <= MAX_WALK_SPEED_KMH;
}

function isWithinRange({ distanceKm, minSpeedKmh }: LegEvidence, vehicle: Vehicle): boolean {
  const range = DEFAULT_VEHICLE_RANGES[vehicle];
  return (
    distanceKm >= (range?.minDistanceKm ?? 0) &&
    distanceKm <= (range?.maxDistanceKm ?? Infinity) &&
    (minSpeedKmh ?? 0) <= (range?.maxSpeedKmh ?? Infinity)
  );
}

/** Where the evidence does not decide, gives `defaultVehicle`, or car if that is out of range. */
export function inferVehicle(evidence: LegEvidence, defaultVehicle: Vehicle): Vehicle {
  if (evidence.distanceKm >= ALWAYS_FLIGHT_KM) return 'plane';
  const terrain = classifyTerrain(evidence.from, evidence.to);
  if (isShoreToShore(evidence, terrain)) return 'boat';
  if (isFlight(evidence, FLIGHT_RULES[terrain])) return 'plane';
  if (terrain === 'sea' || terrain === 'landAndSea') return 'boat';
  if (isWalk(evidence)) return 'foot';
  return isWithinRange(evidence, defaultVehicle) ? defaultVehicle : 'car';
}
