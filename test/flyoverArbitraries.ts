import { geoDistance, geoInterpolate } from 'd3-geo';
import * as fc from 'fast-check';

import { clampNumber } from '@/flyover/interpolation';
import { wrapLongitude } from '@/journey/geometry/sphere';
import { type Coordinates, MAX_STOP_COUNT, type Position, VEHICLES } from '@/types';

import { buildJourneyFromStops, type StopOutline } from './builders';

const EARTH_RADIUS_M = 6_371_000;
const VERTEX_COUNT = 24;

const createNumberArbitrary = (min: number, max: number) =>
  fc.noBias(fc.integer({ min: 0, max: 1000 })).map((step) => min + ((max - min) * step) / 1000);

/** A great circle, bent sideways by `bendShare` of its length. */
function buildGeometry(from: Coordinates, to: Coordinates, bendShare: number): Position[] {
  const getPosition = geoInterpolate([from.lon, from.lat], [to.lon, to.lat]);
  const bendDegrees = bendShare * Math.min(3, Math.abs(to.lat - from.lat));
  return Array.from({ length: VERTEX_COUNT }, (_, index) => {
    const fraction = index / (VERTEX_COUNT - 1);
    const [lon, lat] = getPosition(fraction);
    return [wrapLongitude(lon + bendDegrees * Math.sin(3 * Math.PI * fraction)), lat];
  });
}

/** Trips of 1 to 100 stops anywhere, with any vehicle on legs from 10 m to `maxStepDegrees`. */
export function createJourneyArbitrary({ maxStepDegrees = 180, maxLatitude = 84 } = {}) {
  const stepArbitrary = fc.record({
    exponent: createNumberArbitrary(-4, Math.log10(maxStepDegrees)),
    angle: createNumberArbitrary(0, 2 * Math.PI),
    bendShare: createNumberArbitrary(0, 0.5),
    vehicle: fc.constantFrom(...VEHICLES),
    photoCount: fc.nat(6),
    caption: fc.constantFrom('', '', '', 'A caption'),
  });
  return fc
    .record({
      lat: createNumberArbitrary(-maxLatitude, maxLatitude),
      lon: fc.oneof(createNumberArbitrary(-180, 180), fc.constant(179.99)),
      steps: fc.array(stepArbitrary, { maxLength: MAX_STOP_COUNT - 1, size: 'max' }),
    })
    .map(({ lat, lon, steps }) => {
      const outlines: (StopOutline & Coordinates)[] = [{ lat, lon }];
      for (const { exponent, angle, bendShare, vehicle, ...stop } of steps) {
        const from = outlines.at(-1)!;
        const freeLatitude = from.lat + 10 ** exponent * Math.sin(angle);
        const to = {
          lat: clampNumber(freeLatitude, -maxLatitude, maxLatitude),
          lon: wrapLongitude(from.lon + 10 ** exponent * Math.cos(angle)),
        };
        const distanceM = EARTH_RADIUS_M * geoDistance([from.lon, from.lat], [to.lon, to.lat]);
        const geometry = buildGeometry(from, to, bendShare);
        outlines.push({ ...stop, ...to, leg: { vehicle, geometry, distanceM } });
      }
      return buildJourneyFromStops(outlines);
    });
}
