import { geoContains } from 'd3-geo';
import * as fc from 'fast-check';

import type { Coordinates } from '@/types';

import { LISBON, MADRID } from '../../../test/builders';
import { getLandPolygons } from './landPolygons';
import { findNearestLand, isOnLand } from './landQueries';

function findLandmassId(point: Coordinates) {
  return findNearestLand(point, 5000)?.landmassId;
}

test('agrees with d3 on which points are land', () => {
  const land = { type: 'MultiPolygon' as const, coordinates: getLandPolygons() };
  const lonArbitrary = fc.noBias(fc.integer({ min: -179, max: 179 }));
  const latArbitrary = fc.noBias(fc.integer({ min: -80, max: 80 }));
  fc.assert(
    fc.property(lonArbitrary, latArbitrary, (lon, lat) => {
      expect(isOnLand(lon, lat)).toBe(geoContains(land, [lon, lat]));
    }),
    { seed: 1, numRuns: 25 },
  );
});

test.each([179.9, -179.9])('finds Chukotka at longitude %d', (lon) => {
  expect(isOnLand(lon, 67)).toBe(true);
});

test('gives a point just off the coast the landmass behind it', () => {
  const offCaboDaRoca = { lat: 38.78, lon: -9.51 };

  expect(findLandmassId(offCaboDaRoca)).toBe(findLandmassId(MADRID));
});

test('tells an island from the mainland', () => {
  const mallorca = { lat: 39.6, lon: 3 };

  expect(findLandmassId(mallorca)).not.toBe(findLandmassId(LISBON));
});

test('finds no landmass in the open ocean', () => {
  expect(findNearestLand({ lat: 30, lon: -40 }, 5000)).toBeNull();
});
