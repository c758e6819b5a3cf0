import * as fc from 'fast-check';

import type { Position } from '@/types';

import { buildGreatCircleArc } from './greatCircle';
import { getDistanceM, toCoordinates, toPosition, wrapLongitude } from './sphere';

const TOKYO = { lat: 35.68, lon: 139.76 };
const SAN_FRANCISCO = { lat: 37.77, lon: -122.42 };

function listSegments(arc: Position[]): [Position, Position][] {
  return arc.slice(1).map((end, index) => [arc[index]!, end]);
}

function getLengthM(arc: Position[]): number {
  return listSegments(arc).reduce(
    (sum, [start, end]) => sum + getDistanceM(toCoordinates(start), toCoordinates(end)),
    0,
  );
}

test('measures the short way across the antimeridian', () => {
  expect(getDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 })).toBeCloseTo(111_195, 0);
});

test('crosses the Pacific between Tokyo and San Francisco', () => {
  const longitudes = buildGreatCircleArc(TOKYO, SAN_FRANCISCO).map(([lon]) => Math.abs(lon));

  expect(Math.min(...longitudes)).toBe(122.42);
});

test('takes small steps in longitude near a pole', () => {
  const arc = buildGreatCircleArc({ lat: 60, lon: 0 }, { lat: 60, lon: 178 });

  const steps = listSegments(arc).map(([start, end]) => Math.abs(wrapLongitude(end[0] - start[0])));
  expect(Math.max(...steps)).toBeLessThanOrEqual(6);
});

test('joins antipodes by half of a great circle', () => {
  const arc = buildGreatCircleArc({ lat: 40, lon: -4 }, { lat: -40, lon: 176 });

  expect(getLengthM(arc) / 1000).toBeCloseTo(20_015, 0);
});

test('has no length between identical points', () => {
  expect(getLengthM(buildGreatCircleArc(TOKYO, TOKYO))).toBeCloseTo(0);
});

test('is a shortest path with exact ends between any two points', () => {
  const pointArbitrary = fc.record({
    lat: fc.integer({ min: -90, max: 90 }),
    lon: fc.integer({ min: -180, max: 180 }),
  });
  fc.assert(
    fc.property(pointArbitrary, pointArbitrary, (from, to) => {
      const arc = buildGreatCircleArc(from, to);

      expect([arc[0], arc.at(-1)]).toEqual([toPosition(from), toPosition(to)]);
      expect(getLengthM(arc)).toBeCloseTo(getDistanceM(from, to), -1);
    }),
    { seed: 1, numRuns: 300 },
  );
});
