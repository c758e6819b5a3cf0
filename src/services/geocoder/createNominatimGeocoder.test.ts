import {
  FAST_TIMING,
  type LoopbackServer,
  respondWithHtml,
  respondWithJson,
  startLoopbackServer,
} from '../../../test/loopbackServer';
import { createNominatimGeocoder, MAX_SEARCH_LENGTH } from './createNominatimGeocoder';
import type { Geocoder } from './Geocoder';

const TOWER = {
  lat: '38.6916',
  lon: '-9.2160',
  category: 'historic',
  type: 'castle',
  name: 'Belém Tower',
  address: { suburb: 'Belém', city: 'Lisbon', country: 'Portugal' },
};
const TOWER_PLACE = { placeName: 'Belém Tower', city: 'Lisbon', area: 'Belém' };

let server: LoopbackServer;
let geocoder: Geocoder;

beforeEach(async () => {
  server = await startLoopbackServer(respondWithJson(TOWER));
  geocoder = createNominatimGeocoder({
    baseUrl: server.baseUrl,
    userAgent: 'test',
    language: 'pt-BR',
    timing: FAST_TIMING,
  });
});

afterEach(() => server.close());

describe('reverse', () => {
  test('returns the city, area and spot', async () => {
    expect(await geocoder.reverse(38.69, -9.21)).toEqual({ ok: true, value: TOWER_PLACE });
  });

  test('sends only rounded coordinates, the language and fixed parameters', async () => {
    await geocoder.reverse(38.691584, -0.0000001);

    expect(Object.fromEntries(server.requests[0]!.url.searchParams)).toEqual({
      lat: '38.692',
      lon: '0',
      'accept-language': 'pt-BR,pt,en',
      format: 'jsonv2',
      addressdetails: '1',
      zoom: '18',
      layer: 'address,poi',
    });
  });

  test('succeeds without a place on the open sea', async () => {
    server.setHandler(respondWithJson({ error: 'Unable to geocode' }));

    expect(await geocoder.reverse(30, -40)).toEqual({ ok: true, value: null });
  });

  test.each([
    ['HTML under HTTP 200', respondWithHtml(200)],
    ['an error object', respondWithJson({ error: { code: 400, message: 'Bad lat' } }, 400)],
    ['an unknown error', respondWithJson({ error: 'Database is down' })],
    ['an empty object', respondWithJson({})],
    ['null', respondWithJson(null)],
  ])('fails on %s', async (_, handler) => {
    server.setHandler(handler);

    expect(await geocoder.reverse(1, 1)).toEqual({ ok: false, failure: 'unavailable' });
  });
});

describe('search', () => {
  beforeEach(() => server.setHandler(respondWithJson([TOWER])));

  test('returns places with their coordinates and region', async () => {
    expect(await geocoder.search('tower')).toEqual({
      ok: true,
      value: [{ ...TOWER_PLACE, lat: 38.6916, lon: -9.216, region: 'Lisbon, Portugal' }],
    });
  });

  test('keeps text with URL syntax in one parameter', async () => {
    const text = 'B&B + café #1 100% ?limit=1 東京 🗼';

    await geocoder.search(text);

    expect(server.requests[0]?.url.searchParams.getAll('q')).toEqual([text]);
  });

  test.each(['  ', 'x'.repeat(MAX_SEARCH_LENGTH + 1)])(
    'sends no blank or overlong text (%#)',
    async (text) => {
      expect(await geocoder.search(text)).toEqual({ ok: true, value: [] });
      expect(server.requests).toEqual([]);
    },
  );

  test('skips malformed and repeated results', async () => {
    server.setHandler(respondWithJson([{ ...TOWER, lat: 'north' }, TOWER, TOWER, 7]));

    expect(await geocoder.search('tower')).toMatchObject({ value: [TOWER_PLACE] });
  });

  test('fails on HTML under HTTP 200', async () => {
    server.setHandler(respondWithHtml(200));

    expect(await geocoder.search('tower')).toEqual({ ok: false, failure: 'unavailable' });
  });

  test('precedes queued reverse lookups', async () => {
    const lookups = [1, 2, 3].map((lat) => geocoder.reverse(lat, 1));

    await Promise.all([...lookups, geocoder.search('tower')]);

    expect(server.requests.map(({ url }) => url.pathname)).toEqual([
      '/reverse',
      '/search',
      '/reverse',
      '/reverse',
    ]);
  });
});
