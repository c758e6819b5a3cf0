import * as fc from 'fast-check';

import { formatCoordinates, roundCoordinates } from './coordinateText';
import { parseCoordinates } from './parseCoordinates';

test.each([
  ['48.8584, 2.2945', 48.8584, 2.2945],
  ['48.8584,2.2945', 48.8584, 2.2945],
  ['  48.8584 \t 2.2945\n', 48.8584, 2.2945],
  ['(−33.86, +151.21)', -33.86, 151.21],
  ['-33.86,-70.5', -33.86, -70.5],
  ['-33.86 -70.5', -33.86, -70.5],
  ['48, 2', 48, 2],
  ['48.5, 2', 48.5, 2],
  ['-0.5, -0.25', -0.5, -0.25],
  ['33.86° S, 70.5° W', -33.86, -70.5],
  ['33.86s 151.21e', -33.86, 151.21],
  ['S33.86 W70.5', -33.86, -70.5],
  ['2.29 E 48.85 N', 48.85, 2.29],
  ['48N 2E', 48, 2],
  ['48°51\'30"N 2°17\'42"E', 48.858333, 2.295],
  ['48º 51’ 30” N, 2º 17’ 42” W', 48.858333, -2.295],
  ["48°51'30''N 2°17'42''E", 48.858333, 2.295],
  ['48°51′30.6″N 2°17′E', 48.8585, 2.283333],
  ['N 48 51.5 E 2 17.7', 48.858333, 2.295],
  ['48 51 30 N 2 17 42 E', 48.858333, 2.295],
  ["-0°30', 10°15'", -0.5, 10.25],
  ['48,8584 2,2945', 48.8584, 2.2945],
  ['48,8584, -2,2945', 48.8584, -2.2945],
  ['48,8584;2,2945', 48.8584, 2.2945],
  ['48,8584,2,2945', 48.8584, 2.2945],
  ['48°51,5′N 2°17,7′E', 48.858333, 2.295],
  ['（３５．６８，１３９．７６）', 35.68, 139.76],
  ['35.68、139.76', 35.68, 139.76],
  ['-90, 180', -90, 180],
])('reads %j', (text, lat, lon) => {
  expect(parseCoordinates(text)).toEqual({
    kind: 'coordinates',
    coordinates: { lat: expect.closeTo(lat, 5), lon: expect.closeTo(lon, 5) },
  });
});

test.each([
  ['48,2', 'comma'],
  ['48,85,2', 'comma'],
  ['48,85 2.29', 'comma'],
  ['48.8584', 'only one number'],
  ['48°51′N', 'only one number'],
  ['10.5 20.5 30.5', 'where the latitude ends'],
  ['48.8 N, 2.2 S', 'N or S'],
  ['48.8 N, 2.2', 'N or S'],
  ['-33.8 S, 151.2 E', 'minus sign'],
  ["48°61'N 2°17'E", 'less than 60'],
  ['151.21, -33.86', 'swapping'],
  ['95.5 N, 10.5 E', 'Latitude must'],
  ['48.8, 190.5', 'Longitude must'],
])('rejects %j with a message that contains %j', (text, cause) => {
  expect(parseCoordinates(text)).toEqual({
    kind: 'invalid',
    message: expect.stringContaining(cause),
  });
});

test.each([
  '',
  'Paris',
  'Route 66',
  '10 Downing Street',
  '90210',
  '114 55',
  '100-0001',
  '01.310-100',
  'N1 2EW',
  'E14',
  'E6 E18',
  '1012 WS',
  '12.05.2026',
  'News',
])('leaves %j as text', (text) => {
  expect(parseCoordinates(text)).toEqual({ kind: 'text' });
});

test('reads back any formatted coordinates', () => {
  const degrees = (max: number) => fc.double({ min: -max, max, noNaN: true });
  fc.assert(
    fc.property(fc.record({ lat: degrees(90), lon: degrees(180) }), (coordinates) => {
      expect(parseCoordinates(formatCoordinates(coordinates))).toEqual({
        kind: 'coordinates',
        coordinates: roundCoordinates(coordinates),
      });
    }),
    { seed: 1 },
  );
});
