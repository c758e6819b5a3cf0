import { decode as decodePolyline } from '@mapbox/polyline';
import { z } from 'zod';

import { getDistanceM, toCoordinates } from '@/journey/geometry/sphere';
import type { Coordinates, Position, RequestResult, RoadRoute, RouteFailure } from '@/types';

const POLYLINE_PRECISION = 6;

const successSchema = z.object({
  code: z.literal('Ok'),
  routes: z.array(z.object({ geometry: z.string(), distance: z.number().nonnegative() })),
  waypoints: z.array(z.object({ distance: z.number().optional() })),
});
const errorSchema = z.object({ code: z.string().refine((code) => code !== 'Ok') });

function isValidPosition([lon, lat]: Position): boolean {
  return Math.abs(lon) <= 180 && Math.abs(lat) <= 90;
}

/** Without the snapping check, an unreachable stop yields `Ok` and a route on another continent. */
export function parseOsrmResponse(
  body: unknown,
  { from, to, snapRadiusM }: { from: Coordinates; to: Coordinates; snapRadiusM: number },
): RequestResult<RoadRoute, RouteFailure> {
  const error = errorSchema.safeParse(body).data;
  if (error) return { ok: false, failure: error.code === 'NoSegment' ? 'farFromRoad' : 'noRoute' };

  const response = successSchema.safeParse(body).data;
  const route = response?.routes[0];
  if (!response || !route) return { ok: false, failure: 'unavailable' };

  const geometry = decodePolyline(route.geometry, POLYLINE_PRECISION).map(
    ([lat, lon]): Position => [lon, lat],
  );
  if (geometry.length < 2 || !geometry.every(isValidPosition)) {
    return { ok: false, failure: 'unavailable' };
  }

  const largestGapM = Math.max(
    getDistanceM(from, toCoordinates(geometry[0]!)),
    getDistanceM(to, toCoordinates(geometry[geometry.length - 1]!)),
    ...response.waypoints.map((waypoint) => waypoint.distance ?? 0),
  );
  if (largestGapM > snapRadiusM) return { ok: false, failure: 'farFromRoad' };
  return { ok: true, value: { geometry, distanceM: route.distance } };
}
