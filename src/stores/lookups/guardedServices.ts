import { getCoordinateKey } from '@/journey/naming/coordinateText';
import type { Observable } from '@/services/device/Device';
import type { Geocoder } from '@/services/geocoder/Geocoder';
import type { Router } from '@/services/router/Router';
import type { RoadRoute } from '@/types';

const OFFLINE_RESULT = { ok: false, failure: 'offline' } as const;

/** Two full journeys, so that switching between grouping levels repeats no request. */
const MAX_CACHED_ROUTE_COUNT = 200;

/** Fails at once while the phone is offline, instead of waiting for a turn in the request queue. */
export function createOfflineAwareGeocoder(
  geocoder: Geocoder,
  isOnline: Observable<boolean>,
): Geocoder {
  return {
    reverse: async (lat, lon) =>
      isOnline.getValue() ? geocoder.reverse(lat, lon) : OFFLINE_RESULT,
    search: async (text) => (isOnline.getValue() ? geocoder.search(text) : OFFLINE_RESULT),
  };
}

/** Remembers routes while the app runs, so that undo and regrouping repeat no request. */
export function createCachedRouter(router: Router, isOnline: Observable<boolean>): Router {
  const routes = new Map<string, RoadRoute>();
  return {
    async route(vehicle, from, to) {
      const key = [vehicle, getCoordinateKey(from), getCoordinateKey(to)].join(';');
      const cachedRoute = routes.get(key);
      if (cachedRoute) return { ok: true, value: cachedRoute };
      if (!isOnline.getValue()) return OFFLINE_RESULT;

      const result = await router.route(vehicle, from, to);
      if (result.ok) routes.set(key, result.value);
      const [oldestKey] = routes.keys();
      if (oldestKey && routes.size > MAX_CACHED_ROUTE_COUNT) routes.delete(oldestKey);
      return result;
    },
  };
}
