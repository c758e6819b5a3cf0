import type { AssetReading } from '@/types';

import { resolvePhotoMetadata } from './resolvePhotoMetadata';

const UNPLACED = { lat: null, lon: null };

function resolveReading(reading: Partial<AssetReading>) {
  const emptyReading = { assetUri: 'a', location: null, creationTime: null, exif: null };
  return resolvePhotoMetadata([{ ...emptyReading, ...reading }], { now: 0 })[0];
}

function buildGpsTags(lat: unknown, latRef: unknown, lon: unknown, lonRef: unknown) {
  return { GPSLatitude: lat, GPSLatitudeRef: latRef, GPSLongitude: lon, GPSLongitudeRef: lonRef };
}

test("prefers the library's location to EXIF", () => {
  const location = { latitude: 56.15389, longitude: 10.19917 };

  const metadata = resolveReading({ location, exif: buildGpsTags(1, 'N', 2, 'E') });

  expect(metadata).toMatchObject({ lat: 56.15389, lon: 10.19917 });
});

test('accepts a location on the equator', () => {
  expect(resolveReading({ location: { latitude: 0, longitude: 32 } })).toMatchObject({
    lat: 0,
    lon: 32,
  });
});

test.each([
  [0, 0],
  [-0, -0],
  [NaN, 10],
  [10, Infinity],
  [90.1, 10],
  [10, -180.1],
])('rejects the library location %d, %d', (latitude, longitude) => {
  expect(resolveReading({ location: { latitude, longitude } })).toMatchObject(UNPLACED);
});

test.each([
  ['unsigned numbers from the iOS picker', buildGpsTags(16.5, 'S', 68, 'W')],
  [
    'the nested iOS dictionary',
    { '{GPS}': { Latitude: 16.5, LatitudeRef: 'S', Longitude: 68, LongitudeRef: 'W' } },
  ],
  ['rational strings', buildGpsTags('16/1,3000/100,0/0', 'S', '68/1,0/1,0/1', 'W')],
  ['arrays', buildGpsTags([16, 30, 0], 'S', ['68/1', '0/1', '0/1'], 'W')],
  ['numbers that already have a sign', buildGpsTags(-16.5, 'S', -68, 'W')],
  ['padded and lower-case references', buildGpsTags('16.5', 's\0', '68', 'West')],
])('reads %s', (_, exif) => {
  expect(resolveReading({ exif })).toMatchObject({ lat: -16.5, lon: -68 });
});

test.each([
  ['redacted tags', buildGpsTags('0/1,0/1,0/1', '', '0/1,0/1,0/1', '')],
  ['0/0 components', buildGpsTags(['0/0', '0/0', '0/0'], 'N', ['0/0', '0/0', '0/0'], 'E')],
  ['one 0/0 coordinate', buildGpsTags('0/0,0/0,0/0', 'N', '68/1,0/1,0/1', 'E')],
  ['empty coordinates', buildGpsTags('', 'Unknown', '', 'Unknown')],
  ['one empty coordinate', buildGpsTags('', 'N', 68, 'E')],
  ['coordinates without references', buildGpsTags(16.5, undefined, 68, undefined)],
  ["Android's references without coordinates", { GPSLatitudeRef: 'N', GPSLongitudeRef: 'E' }],
  ['a zero denominator', buildGpsTags('16/0', 'N', 68, 'E')],
  ['a latitude out of range', buildGpsTags(213.6, 'N', 68, 'E')],
  ['values of the wrong type', { '{GPS}': 'none', ...buildGpsTags({}, 1, [], null) }],
])('finds no location in %s', (_, exif) => {
  expect(resolveReading({ exif })).toMatchObject(UNPLACED);
});
