import type { Journey, Leg, Vehicle } from '@/types';

import { classifyTerrain, type Terrain } from '../land/classifyTerrain';
import { inferVehicle, MAX_FLIGHT_SPEED_KMH } from '../legs/inferVehicle';
import { getLegEvidence, type LegEvidence } from '../legs/legEvidence';
import type { ChangeVehicleSuggestion } from './Suggestion';

/** Averages along the direct line that a vehicle cannot keep up. */
const MAX_SPEEDS_KMH: Record<Vehicle, number> = {
  plane: Infinity,
  train: 350,
  car: 140,
  bus: 140,
  tram: 140,
  boat: 100,
  bike: 50,
  foot: 15,
};

/** Under this distance, a high speed comes from the clocks or from stop positions that are means. */
const MIN_SPEED_CHECK_KM = 10;
const MIN_TRAIN_KM = 100;
const MIN_FLIGHT_KM = 30;

/** Up to this distance a ferry is likely, and a land vehicle that the user chose can be on one. */
const MAX_FERRY_KM = 500;

/** Without times, only a vehicle that the user did not choose is questioned over its distance. */
const MAX_DISTANCES_KM: Partial<Record<Vehicle, number>> = {
  foot: 100,
  tram: 100,
  bike: 400,
  car: 2000,
  bus: 2000,
};

/** A leg is replaced whenever one of its stops moves. */
const terrainCache = new WeakMap<Leg, Terrain>();

function crossesSea(leg: Leg, { from, to }: LegEvidence): boolean {
  const terrain = terrainCache.get(leg) ?? classifyTerrain(from, to);
  terrainCache.set(leg, terrain);
  return terrain === 'sea' || terrain === 'landAndSea';
}

function isTooFast(vehicle: Vehicle, { distanceKm, minSpeedKmh }: LegEvidence): boolean {
  if (minSpeedKmh === null || distanceKm < MIN_SPEED_CHECK_KM) return false;
  return minSpeedKmh > MAX_SPEEDS_KMH[vehicle] && minSpeedKmh <= MAX_FLIGHT_SPEED_KMH;
}

function findProblem(leg: Leg, evidence: LegEvidence): ChangeVehicleSuggestion['reason'] | null {
  const { vehicle, isChosenByUser } = leg;
  const { distanceKm } = evidence;
  if (vehicle === 'plane') return !isChosenByUser && distanceKm < MIN_FLIGHT_KM ? 'tooShort' : null;
  const canCrossSea = vehicle === 'boat' || (isChosenByUser && distanceKm <= MAX_FERRY_KM);
  if (!canCrossSea && crossesSea(leg, evidence)) return 'sea';
  if (isTooFast(vehicle, evidence)) return 'tooFast';
  return !isChosenByUser && distanceKm > (MAX_DISTANCES_KM[vehicle] ?? Infinity) ? 'tooFar' : null;
}

/** The inferred vehicle, a plane where a boat is unlikely, or a train where a car is too slow. */
function selectReplacement(evidence: LegEvidence): Vehicle | null {
  const vehicle = inferVehicle(evidence, 'car');
  if (vehicle === 'boat' && evidence.distanceKm > MAX_FERRY_KM) return 'plane';
  if (!isTooFast(vehicle, evidence)) return vehicle;
  const isRailLeg = vehicle === 'car' && evidence.distanceKm >= MIN_TRAIN_KM;
  return isRailLeg && !isTooFast('train', evidence) ? 'train' : null;
}

export function findImplausibleVehicles({ stops, legs }: Journey): ChangeVehicleSuggestion[] {
  return legs.flatMap((leg, index) => {
    const evidence = getLegEvidence(stops[index]!, stops[index + 1]!);
    const reason = findProblem(leg, evidence);
    const vehicle = reason && selectReplacement(evidence);
    if (!reason || !vehicle || vehicle === leg.vehicle) return [];
    return { kind: 'changeVehicle', id: `changeVehicle:${leg.id}`, legId: leg.id, vehicle, reason };
  });
}
