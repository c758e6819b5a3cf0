import {
  type Coordinates,
  isRequestFailure,
  type Journey,
  type Leg,
  type Place,
  type RequestResult,
  type RoadRoute,
  type RouteFailure,
  type Vehicle,
} from '@/types';

import { buildRoadPath } from '../legs/legPath';
import { getRoutingProfile } from '../legs/vehicleRules';
import { assignStopNames } from '../naming/assignStopNames';
import { hasSameCoordinateKey, roundCoordinates } from '../naming/coordinateText';
import { changeLegs, PENDING_ROUTE } from './legEdits';
import { toStopPlaceFields } from './stopPlace';

/** Requests hold rounded coordinates, the only ones that may leave the device. */
export interface NameRequest {
  stopId: string;
  coordinates: Coordinates;
}

export interface RouteRequest {
  legId: string;
  vehicle: Vehicle;
  from: Coordinates;
  to: Coordinates;
}

export function listNameRequests(journey: Journey): NameRequest[] {
  return journey.stops
    .filter((stop) => stop.nameSource === 'pending')
    .map((stop) => ({ stopId: stop.id, coordinates: roundCoordinates(stop) }));
}

/** Ignores the result if the stop was moved, named or deleted after the request. */
export function applyNameResult(
  journey: Journey,
  request: NameRequest,
  place: Place | null,
): Journey {
  const stop = journey.stops.find(({ id }) => id === request.stopId);
  if (stop?.nameSource !== 'pending' || !hasSameCoordinateKey(stop, request.coordinates)) {
    return journey;
  }
  const stops = [...journey.stops];
  stops[stop.index] = { ...stop, nameSource: 'lookup', ...toStopPlaceFields(place) };
  return { ...journey, stops: assignStopNames(stops) };
}

export function listRouteRequests({ legs, stops }: Journey): RouteRequest[] {
  return legs.flatMap((leg, index) => {
    if (leg.routeStatus !== 'pending') return [];
    const from = roundCoordinates(stops[index]!);
    const to = roundCoordinates(stops[index + 1]!);
    return { legId: leg.id, vehicle: leg.vehicle, from, to };
  });
}

/** Ignores the result if the leg's stops, routing profile or draw mode changed after the request. */
export function applyRouteResult(
  journey: Journey,
  request: RouteRequest,
  result: RequestResult<RoadRoute, RouteFailure>,
): Journey {
  return changeLegs(journey, (leg, from, to) => {
    const isCurrent =
      leg.id === request.legId &&
      leg.routeStatus === 'pending' &&
      getRoutingProfile(leg.vehicle) === getRoutingProfile(request.vehicle) &&
      hasSameCoordinateKey(from, request.from) &&
      hasSameCoordinateKey(to, request.to);
    if (!isCurrent) return null;
    return result.ok
      ? buildRoadPath(from, to, result.value)
      : { routeStatus: 'fallback', routeFailure: result.failure };
  });
}

function isNetworkFallback({ routeStatus, routeFailure }: Leg): boolean {
  return routeStatus === 'fallback' && isRequestFailure(routeFailure);
}

export function retryNetworkFallbacks(journey: Journey): Journey {
  return changeLegs(journey, (leg) => (isNetworkFallback(leg) ? PENDING_ROUTE : null));
}

export function hasPendingLookups({ stops, legs }: Journey): boolean {
  return (
    stops.some((stop) => stop.nameSource === 'pending') ||
    legs.some((leg) => leg.routeStatus === 'pending' || isNetworkFallback(leg))
  );
}
