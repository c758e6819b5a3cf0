import type { Position } from '@/types';

import { MAX_ROUTE_POINT_COUNT, simplifyRoute } from './simplifyRoute';
import { wrapLongitude } from './sphere';

function buildLine(pointCount: number, getPosition: (index: number) => Position): Position[] {
  return Array.from({ length: pointCount }, (_, index) => getPosition(index));
}

test('reduces a straight road to its ends', () => {
  const geometry = buildLine(100, (index) => [index / 1000, 0]);

  expect(simplifyRoute({ geometry, distanceM: 11_000 })).toEqual([geometry[0], geometry[99]]);
});

test('keeps a 5 m bend of a short walk', () => {
  const geometry = buildLine(3, (index) => [index / 1000, index === 1 ? 0.000045 : 0]);

  expect(simplifyRoute({ geometry, distanceM: 220 })).toEqual(geometry);
});

test('sees no bend where a straight road crosses the antimeridian', () => {
  const geometry = buildLine(100, (index) => [wrapLongitude(179.95 + index / 1000), index / 1000]);

  expect(simplifyRoute({ geometry, distanceM: 15_000 })).toHaveLength(2);
});

test('bounds the point count of a long winding route', () => {
  const geometry = buildLine(80_000, (index) => [index / 2000, Math.sin(index / 8) / 100]);

  const line = simplifyRoute({ geometry, distanceM: 8_000_000 });

  expect(line.length).toBeLessThanOrEqual(MAX_ROUTE_POINT_COUNT);
});
