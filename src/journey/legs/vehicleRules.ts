import type { DrawMode, Vehicle } from '@/types';

export type RoutingProfile = 'car' | 'bike' | 'foot';

const ROUTING_PROFILES: Record<Vehicle, RoutingProfile | null> = {
  plane: null,
  train: null,
  boat: null,
  car: 'car',
  bus: 'car',
  tram: 'car',
  bike: 'bike',
  foot: 'foot',
};

/** Null for a vehicle that does not follow roads. */
export function getRoutingProfile(vehicle: Vehicle): RoutingProfile | null {
  return ROUTING_PROFILES[vehicle];
}

export function canFollowRoads(vehicle: Vehicle): boolean {
  return getRoutingProfile(vehicle) !== null;
}

export function getDefaultDrawMode(vehicle: Vehicle): DrawMode {
  return canFollowRoads(vehicle) ? 'road' : 'straight';
}
