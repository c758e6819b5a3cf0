import { hasPendingLookups } from '@/journey/edits/lookups';
import { createNominatimGeocoder } from '@/services/geocoder/createNominatimGeocoder';
import { importPhotos } from '@/services/photoImport/importPhotos';
import { createOsrmRouter } from '@/services/router/createOsrmRouter';

import { buildAsset, TRIP_START } from './builders';
import { createTestServices } from './createTestServices';
import { FAST_TIMING, respondWithJson, startLoopbackServer } from './loopbackServer';
import { startTestApp } from './startTestApp';

const DAY_MS = 86_400_000;
const EXIF = { Make: 'Acme', Model: 'Pocket 9', DateTimeOriginal: '2026:06:11 10:00:00' };

const ASSETS = [
  { ...buildAsset('IMG_0001', { lat: 38.712345, lon: -9.132456 }), exif: EXIF },
  buildAsset('IMG_0002', { lat: 38.714567, lon: -9.134678 }, TRIP_START + 60_000),
  buildAsset('IMG_0003', { lat: 41.145678, lon: -8.611234 }, TRIP_START + 2 * DAY_MS),
  buildAsset('IMG_0004', null),
];

function respondLikeBothServices(response, request) {
  const { pathname } = request.url;
  if (pathname === '/search') return respondWithJson([])(response, request);
  if (pathname === '/reverse')
    return respondWithJson({ error: 'Unable to geocode' })(response, request);
  return respondWithJson({ code: 'NoRoute' }, 400)(response, request);
}

/** Imports `ASSETS` with the real clients, searches once, and returns every request sent. */
async function recordFullImport() {
  const server = await startLoopbackServer(respondLikeBothServices);
  const clientOptions = {
    baseUrl: server.baseUrl,
    userAgent: 'Milereel/test',
    timing: FAST_TIMING,
  };
  const services = await createTestServices({ assets: ASSETS });
  const app = await startTestApp({
    ...services,
    geocoder: createNominatimGeocoder({ ...clientOptions, language: 'en-GB' }),
    router: createOsrmRouter(clientOptions),
  });
  const { photos } = await importPhotos(
    services.photoLibrary,
    { assets: ASSETS, pickedReadings: [], knownPhotos: [] },
    { signal: new AbortController().signal, onProgress: () => {} },
  );
  const projectId = await app.projects.createProject(photos, 'car');
  await app.waitForDocument(({ journey }) => !hasPendingLookups(journey), projectId);
  await app.geocoder.search('Fish & chips');
  await server.close();
  return server.requests;
}

test('a full import sends only rounded stop coordinates and search text', async () => {
  const requests = await recordFullImport();

  const nominatimQuery = 'format=jsonv2&addressdetails=1&accept-language=en-GB,en';
  const requestLines = requests.map(({ url, body }) => `${url.pathname}${url.search}${body}`);
  expect(requestLines.sort()).toEqual([
    `/reverse?${nominatimQuery}&lat=38.713&lon=-9.134&zoom=18&layer=address,poi`,
    `/reverse?${nominatimQuery}&lat=41.146&lon=-8.611&zoom=18&layer=address,poi`,
    '/routed-car/route/v1/driving/-9.134,38.713;-8.611,41.146?overview=full&geometries=polyline6&radiuses=5000%3B5000&generate_hints=false',
    `/search?${nominatimQuery}&limit=8&q=Fish+%26+chips`,
  ]);
});

test('a full import sends no header beyond those that HTTP and the services need', async () => {
  const requests = await recordFullImport();

  const headerNames = new Set(requests.flatMap(({ headers }) => Object.keys(headers)));
  expect([...headerNames].sort()).toEqual([
    'accept',
    'accept-encoding',
    'connection',
    'host',
    'user-agent',
  ]);
});
