import type { DrawMode, Leg, RouteFailure, Vehicle } from '@/types';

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
const ROAD_DISABLED_MESSAGES: Partial<Record<Vehicle, string>> = {
  plane: 'Planes don’t follow roads, so this is an arc.',
  train: 'Trains don’t follow roads, so this is a straight line.',
  boat: 'Boats don’t follow roads, so this is a straight line.',
};

const DRAW_MODE_MESSAGES: Record<DrawMode, string> = {
  road: 'Follows real roads and paths.',
  straight: 'A direct line from stop to stop.',
};

export function describeDrawMode({ vehicle, drawMode }: Leg): string {
  return ROAD_DISABLED_MESSAGES[vehicle] ?? DRAW_MODE_MESSAGES[drawMode];
}
