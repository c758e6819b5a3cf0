import { geoContains } from 'd3-geo';
import * as fc from 'fast-check';

import { LISBON, MADRID } from '../../../test/builders';
import { getLandPolygons } from './landPolygons';
import { findLandmassId, isOnLand } from './landQueries';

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

  expect(findLandmassId(offCaboDaRoca, 5000)).toBe(findLandmassId(MADRID, 5000));
});

test('tells an island from the mainland', () => {
  const mallorca = { lat: 39.6, lon: 3 };

  expect(findLandmassId(mallorca, 5000)).not.toBe(findLandmassId(LISBON, 5000));
});

test('finds no landmass in the open ocean', () => {
  expect(findLandmassId({ lat: 30, lon: -40 }, 5000)).toBeNull();
});
