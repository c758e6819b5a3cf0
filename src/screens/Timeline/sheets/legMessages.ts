import type { RouteFailure, Vehicle } from '@/types';

/** Why a road leg is drawn as a straight line. */
export const ROUTE_FAILURE_MESSAGES: Record<RouteFailure, string> = {
  offline: 'You’re offline, so this leg is a straight line until you reconnect.',
  timeout: 'Finding the road took too long, so this leg is a straight line for now.',
  rateLimited: 'The route service is busy, so this leg is a straight line for now.',
  refused: 'The route service turned us down, so this leg is a straight line for now.',
  unavailable: 'We couldn’t reach the route service, so this leg is a straight line for now.',
  noRoute: 'We couldn’t find a road here, so this leg is a straight line. Try another vehicle.',
  farFromRoad: 'One of these stops is far from any road, so this leg is a straight line.',
};

/** Why "Along roads" is disabled, for each vehicle that cannot follow roads. */
export const ROAD_DISABLED_MESSAGES: Partial<Record<Vehicle, string>> = {
  plane: 'Planes don’t follow roads, so this leg is drawn as an arc.',
  train: 'Trains don’t follow roads, so this leg is a straight line.',
  boat: 'Boats don’t follow roads, so this leg is a straight line.',
};
