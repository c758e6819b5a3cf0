import { formatCoordinates, getCoordinateKey, roundCoordinates } from './coordinateText';

test('formats 3 decimals with a typographic minus', () => {
  expect(formatCoordinates({ lat: 37.7271, lon: -119.54 })).toBe('37.727, −119.540');
});

test('rounds to 3 decimals', () => {
  expect(roundCoordinates({ lat: 38.72251, lon: -9.13949 })).toEqual({ lat: 38.723, lon: -9.139 });
});

test('gives both sides of the prime meridian one key', () => {
  expect(getCoordinateKey({ lat: 51, lon: -0.0001 })).toBe(
    getCoordinateKey({ lat: 51, lon: 0.0001 }),
  );
});
