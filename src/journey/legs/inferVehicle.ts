import type { Vehicle } from '@/types';

import { classifyTerrain, isAtShore, type Terrain } from '../land/classifyTerrain';
import type { LegEvidence } from './legEvidence';

interface FlightRule {
  /** A leg is a flight if it reaches both the distance and the speed of any pair. */
  thresholds: [minDistanceKm: number, minSpeedKmh: number][];
  /** Applies instead when the speed is unknown. */
  minUntimedDistanceKm: number;
}

const FASTER_THAN_TRAIN: [number, number] = [150, 250];
/** Below this distance a high-speed train is as fast as a flight, and more common. */
const FASTER_THAN_CAR: [number, number] = [425, 90];
const FASTER_THAN_SPEEDBOAT: [number, number] = [60, 100];
const FASTER_THAN_FERRY: [number, number] = [150, 40];

const ALWAYS_FLIGHT_KM = 2000;

const FLIGHT_RULES: Record<Terrain, FlightRule> = {
  land: {
    // Under 40 km/h there was time for a drive or a sleeper train, nights included.
    thresholds: [FASTER_THAN_TRAIN, FASTER_THAN_CAR, [1000, 40]],
    minUntimedDistanceKm: 900,
  },
  strait: { thresholds: [FASTER_THAN_TRAIN, FASTER_THAN_CAR, [700, 0]], minUntimedDistanceKm: 500 },
  landAndSea: {
    thresholds: [
      [150, 100],
      [300, 0],
    ],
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
const MAX_STROLL_KM = 1;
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
function isVoyage({ from, to, minSpeedKmh }: LegEvidence, terrain: Terrain): boolean {
  return minSpeedKmh === null && terrain === 'sea' && isAtShore(from) && isAtShore(to);
}

function isWalk({ distanceKm, minSpeedKmh }: LegEvidence): boolean {
  if (distanceKm <= MAX_STROLL_KM) return true;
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
  if (isVoyage(evidence, terrain)) return 'boat';
  if (isFlight(evidence, FLIGHT_RULES[terrain])) return 'plane';
  if (terrain === 'sea' || terrain === 'landAndSea') return 'boat';
  if (isWalk(evidence)) return 'foot';
  return isWithinRange(evidence, defaultVehicle) ? defaultVehicle : 'car';
}
