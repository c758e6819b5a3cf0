import { createFakeGeocoder } from '../../../dev/fakes/createFakeGeocoder';
import { LISBON } from '../../../test/builders';
import { createMemoryStorage } from '../../../test/storage/createMemoryStorage';
import { createCachedGeocoder } from './createCachedGeocoder';

const PLACE = { placeName: 'Belém Tower', city: 'Lisbon', area: 'Belém' };

async function createFixture() {
  const { geocodeCache: cache } = await createMemoryStorage();
  const service = createFakeGeocoder({ places: [{ ...PLACE, ...LISBON }] });
  return { cache, service, geocoder: createCachedGeocoder(service, cache, 'en') };
}

test('sends one request with rounded coordinates for concurrent lookups of one key', async () => {
  const { geocoder, service } = await createFixture();

  await Promise.all([geocoder.reverse(38.7223, -9.1393), geocoder.reverse(38.7221, -9.1391)]);

  expect(service.calls).toEqual([{ method: 'reverse', lat: 38.722, lon: -9.139 }]);
});

test('answers from the cache after a restart', async () => {
  const { geocoder, service, cache } = await createFixture();
  await geocoder.reverse(LISBON.lat, LISBON.lon);
  service.setFailure('offline');

  const result = await createCachedGeocoder(service, cache, 'en').reverse(LISBON.lat, LISBON.lon);

  expect(result).toEqual({ ok: true, value: PLACE });
});

test('requests the place again in another language', async () => {
  const { geocoder, service, cache } = await createFixture();
  await geocoder.reverse(LISBON.lat, LISBON.lon);

  await createCachedGeocoder(service, cache, 'pt').reverse(LISBON.lat, LISBON.lon);

  expect(service.calls).toHaveLength(2);
});

test('caches the absence of a place', async () => {
  const { geocoder, service } = await createFixture();

  await geocoder.reverse(30, -40);
  await geocoder.reverse(30, -40);

  expect(service.calls).toHaveLength(1);
});

test('does not cache a failure', async () => {
  const { geocoder, service } = await createFixture();
  service.setFailure('timeout');
  await geocoder.reverse(LISBON.lat, LISBON.lon);
  service.setFailure(null);

  expect(await geocoder.reverse(LISBON.lat, LISBON.lon)).toEqual({ ok: true, value: PLACE });
});

test('returns the place when the cache can be neither read nor written', async () => {
  const { geocoder, cache } = await createFixture();
  jest.spyOn(cache, 'getEntry').mockRejectedValue(new Error('disk I/O error'));
  jest.spyOn(cache, 'saveEntry').mockRejectedValue(new Error('disk is full'));

  expect(await geocoder.reverse(LISBON.lat, LISBON.lon)).toEqual({ ok: true, value: PLACE });
});

test('does not repeat a search', async () => {
  const { geocoder, service } = await createFixture();

  await geocoder.search('Belém');
  await geocoder.search(' belém ');

  expect(service.calls).toHaveLength(1);
});

test('lists known places regardless of case and accents, without a request', async () => {
  const { geocoder, service } = await createFixture();
  await geocoder.reverse(LISBON.lat, LISBON.lon);

  expect(await geocoder.listKnownPlaces('BELEM')).toMatchObject([PLACE]);
  expect(service.calls).toHaveLength(1);
});

test('lists a known city before the spots in it', async () => {
  const { geocoder } = await createFixture();
  await geocoder.reverse(LISBON.lat, LISBON.lon);

  const places = await geocoder.listKnownPlaces('lis');

  expect(places.map((place) => place.placeName)).toEqual(['Lisbon', 'Belém Tower']);
});

test('lists the results of earlier searches', async () => {
  const { geocoder } = await createFixture();
  await geocoder.search('Belém');

  expect(await geocoder.listKnownPlaces('tower')).toMatchObject([PLACE]);
});
