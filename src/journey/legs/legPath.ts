import type { Coordinates, DrawMode, Leg, RoadRoute, Vehicle } from '@/types';

import { buildGreatCircleArc } from '../geometry/greatCircle';
import { simplifyRoute } from '../geometry/simplifyRoute';
import { getDistanceM, toCoordinates, toPosition } from '../geometry/sphere';
import { hasSameCoordinateKey } from '../naming/coordinateText';

export type LegPath = Pick<Leg, 'geometry' | 'distanceM' | 'routeStatus' | 'routeFailure'>;

/** An arc or a straight line. A road leg shows it while its route is pending. */
export function buildDirectPath(
  from: Coordinates,
  to: Coordinates,
  { vehicle, drawMode }: { vehicle: Vehicle; drawMode: DrawMode },
): LegPath {
  const needsRoute = drawMode === 'road' && !hasSameCoordinateKey(from, to);
  return {
    geometry:
      vehicle === 'plane' ? buildGreatCircleArc(from, to) : [toPosition(from), toPosition(to)],
    distanceM: getDistanceM(from, to),
    routeStatus: needsRoute ? 'pending' : 'ok',
    routeFailure: null,
  };
}

/** A route starts and ends on a road, so a straight segment joins each end to its stop. */
export function buildRoadPath(from: Coordinates, to: Coordinates, route: RoadRoute): LegPath {
  const line = simplifyRoute(route);
  const start = line[0] ? toCoordinates(line[0]) : to;
  const end = line[0] ? toCoordinates(line[line.length - 1]!) : to;
  return {
    geometry: [toPosition(from), ...line, toPosition(to)],
    distanceM: getDistanceM(from, start) + route.distanceM + getDistanceM(end, to),
    routeStatus: 'ok',
    routeFailure: null,
  };
}

/** Keeps the route of `leg` for stops that moved without changing their coordinate keys. */
export function movePathEnds(leg: Leg, from: Coordinates, to: Coordinates): LegPath {
  const innerPositions = leg.geometry.slice(1, -1);
  return {
    geometry: [toPosition(from), ...innerPositions, toPosition(to)],
    distanceM: innerPositions.length > 0 ? leg.distanceM : getDistanceM(from, to),
    routeStatus: leg.routeStatus,
    routeFailure: leg.routeFailure,
  };
}
