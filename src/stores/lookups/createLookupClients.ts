import { createCachedGeocoder } from '@/services/geocoder/createCachedGeocoder';
import type { Geocoder } from '@/services/geocoder/Geocoder';
import { createCircuitBreaker } from '@/services/http/createCircuitBreaker';
import { createCachedRouter } from '@/services/router/createCachedRouter';
import type { Router } from '@/services/router/Router';
import type { Services } from '@/services/Services';
import type { GeocodeCache } from '@/services/storage/Storage';

/** Each client tries its cache first, so cached answers need neither the network nor the service. */
export function createLookupClients({ geocoder, router, device }: Services, cache: GeocodeCache) {
  const guardGeocoderRequest = createCircuitBreaker(device.isOnline);
  const guardedGeocoder: Geocoder = {
    reverse: (lat, lon) => guardGeocoderRequest(() => geocoder.reverse(lat, lon)),
    search: (text) => guardGeocoderRequest(() => geocoder.search(text)),
  };

  const guardRouterRequest = createCircuitBreaker(device.isOnline);
  const guardedRouter: Router = {
    route: (vehicle, from, to) => guardRouterRequest(() => router.route(vehicle, from, to)),
  };

  return {
    geocoder: createCachedGeocoder(guardedGeocoder, cache, device.locale.languageTag),
    router: createCachedRouter(guardedRouter),
  };
}
