import { encode as encodePolyline } from '@mapbox/polyline';

import { LISBON, PORTO } from '../../../test/builders';
import {
  FAST_TIMING,
  type LoopbackServer,
  respondWithHtml,
  respondWithJson,
  startLoopbackServer,
} from '../../../test/loopbackServer';
import { createOsrmRouter } from './createOsrmRouter';
import type { Router } from './Router';

type LatLon = [number, number];

const LISBON_ROAD: LatLon = [38.722101, -9.139202];
const PORTO_ROAD: LatLon = [41.158103, -8.629204];

function buildResponse(points: LatLon[], snapDistanceM = 20) {
  return {
    code: 'Ok',
    routes: [{ geometry: encodePolyline(points, 6), distance: 313_000 }],
    waypoints: [{ distance: 20 }, { distance: snapDistanceM }],
  };
}

let server: LoopbackServer;
let router: Router;

beforeEach(async () => {
  server = await startLoopbackServer(respondWithJson(buildResponse([LISBON_ROAD, PORTO_ROAD])));
  router = createOsrmRouter({ baseUrl: server.baseUrl, userAgent: 'test', timing: FAST_TIMING });
});

afterEach(() => server.close());

test('returns the geometry as longitude and latitude at full precision', async () => {
  expect(await router.route('car', LISBON, PORTO)).toEqual({
    ok: true,
    value: {
      geometry: [
        [-9.139202, 38.722101],
        [-8.629204, 41.158103],
      ],
      distanceM: 313_000,
    },
  });
});

test.each([
  ['car', 'car'],
  ['bus', 'car'],
  ['tram', 'car'],
  ['bike', 'bike'],
  ['foot', 'foot'],
] as const)('routes a %s with the %s profile and rounded coordinates', async (vehicle, profile) => {
  await router.route(vehicle, LISBON, PORTO);

  expect(server.requests[0]?.url.pathname).toBe(
    `/routed-${profile}/route/v1/driving/-9.139,38.722;-8.629,41.158`,
  );
});

test('requests the full geometry and limits snapping', async () => {
  await router.route('car', LISBON, PORTO);

  expect(Object.fromEntries(server.requests[0]!.url.searchParams)).toEqual({
    overview: 'full',
    geometries: 'polyline6',
    radiuses: '5000;5000',
    generate_hints: 'false',
  });
});

test('limits snapping more on a short leg', async () => {
  await router.route('foot', LISBON, { ...LISBON, lat: LISBON.lat + 0.002 });

  expect(server.requests[0]?.url.searchParams.get('radiuses')).toBe('500;500');
});

test.each(['plane', 'boat', 'train'] as const)('sends no request for a %s', async (vehicle) => {
  expect(await router.route(vehicle, LISBON, PORTO)).toEqual({ ok: false, failure: 'noRoute' });
  expect(server.requests).toEqual([]);
});

test.each([
  ['NoRoute', respondWithJson({ code: 'NoRoute' }, 400), 'noRoute'],
  ['NoSegment', respondWithJson({ code: 'NoSegment' }, 400), 'farFromRoad'],
  ['an error code under HTTP 200', respondWithJson({ code: 'InvalidOptions' }), 'noRoute'],
  [
    'a distant waypoint',
    respondWithJson(buildResponse([LISBON_ROAD, PORTO_ROAD], 28_900)),
    'farFromRoad',
  ],
  [
    'a route that ends elsewhere',
    respondWithJson(buildResponse([LISBON_ROAD, [40, -8]])),
    'farFromRoad',
  ],
  [
    'a position out of range',
    respondWithJson(buildResponse([LISBON_ROAD, [95, 0], PORTO_ROAD])),
    'unavailable',
  ],
  ['an empty geometry', respondWithJson(buildResponse([])), 'unavailable'],
  ['Ok without routes', respondWithJson({ code: 'Ok', routes: [], waypoints: [] }), 'unavailable'],
  ['HTML under HTTP 200', respondWithHtml(200), 'unavailable'],
  ['HTTP 429', respondWithHtml(429), 'rateLimited'],
])('fails on %s', async (_, handler, failure) => {
  server.setHandler(handler);

  expect(await router.route('car', LISBON, PORTO)).toEqual({ ok: false, failure });
});
