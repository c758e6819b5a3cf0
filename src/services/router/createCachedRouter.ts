import { getRoutingProfile } from '@/journey/legs/vehicleRules';
import { getCoordinateKey } from '@/journey/naming/coordinateText';
import type { RoadRoute } from '@/types';

import type { Router } from './Router';

/** Two full journeys, so that switching between grouping levels repeats no request. */
const MAX_CACHED_ROUTE_COUNT = 200;

/** Caches routes in memory, so that undo and regrouping repeat no request. */
export function createCachedRouter(router: Router): Router {
  const routes = new Map<string, RoadRoute>();
  return {
    async route(vehicle, from, to) {
      const key = `${getRoutingProfile(vehicle)};${getCoordinateKey(from)};${getCoordinateKey(to)}`;
      const cachedRoute = routes.get(key);
      if (cachedRoute) return { ok: true, value: cachedRoute };

      const result = await router.route(vehicle, from, to);
      if (result.ok) routes.set(key, result.value);
      const [oldestKey] = routes.keys();
      if (oldestKey && routes.size > MAX_CACHED_ROUTE_COUNT) routes.delete(oldestKey);
      return result;
    },
  };
}
