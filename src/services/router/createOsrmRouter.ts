import { clampNumber } from '@/flyover/interpolation';
import { getDistanceM } from '@/journey/geometry/sphere';
import { getRoutingProfile } from '@/journey/legs/vehicleRules';
import { roundCoordinates } from '@/journey/naming/coordinateText';
import type { Coordinates } from '@/types';

import { createRequestQueue, type ServiceOptions } from '../http/createRequestQueue';
import { parseOsrmResponse } from './parseOsrmResponse';
import type { Router } from './Router';

const MIN_SNAP_RADIUS_M = 500;
const MAX_SNAP_RADIUS_M = 5000;

/** Half the leg: a road that is farther from a stop does not represent the leg. */
function getSnapRadiusM(from: Coordinates, to: Coordinates): number {
  const halfDistanceM = Math.round(getDistanceM(from, to) / 2);
  return clampNumber(halfDistanceM, MIN_SNAP_RADIUS_M, MAX_SNAP_RADIUS_M);
}

export function createOsrmRouter(options: ServiceOptions): Router {
  const queue = createRequestQueue(options);

  return {
    async route(vehicle, exactFrom, exactTo) {
      const profile = getRoutingProfile(vehicle);
      if (!profile) return { ok: false, failure: 'noRoute' };

      const from = roundCoordinates(exactFrom);
      const to = roundCoordinates(exactTo);
      const snapRadiusM = getSnapRadiusM(from, to);
      const response = await queue.getJson({
        // The prefix selects the profile; the server ignores the "driving" segment.
        path: `/routed-${profile}/route/v1/driving/${from.lon},${from.lat};${to.lon},${to.lat}`,
        params: {
          overview: 'full',
          geometries: 'polyline6',
          radiuses: `${snapRadiusM};${snapRadiusM}`,
          generate_hints: 'false',
        },
      });
      return response.ok ? parseOsrmResponse(response.value, { from, to, snapRadiusM }) : response;
    },
  };
}
