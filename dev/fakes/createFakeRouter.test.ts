import { getDistanceM } from '@/journey/geometry/sphere';
import type { Coordinates } from '@/types';

import { LISBON, PORTO } from '../../test/builders';
import { createFakeRouter } from './createFakeRouter';

async function getRoute(from: Coordinates, to: Coordinates) {
  const result = await createFakeRouter().route('car', from, to);
  if (!result.ok) throw new Error(`route failed with ${result.failure}`);
  return result.value;
}

test('gives the same route for the same endpoints', async () => {
  expect(await getRoute(LISBON, PORTO)).toEqual(await getRoute(LISBON, PORTO));
});

test('starts and ends at the endpoints', async () => {
  const { geometry } = await getRoute(LISBON, PORTO);

  expect([geometry[0], geometry.at(-1)]).toEqual([
    [LISBON.lon, LISBON.lat],
    [PORTO.lon, PORTO.lat],
  ]);
});

test('stays near the straight line across the antimeridian', async () => {
  const from = { lat: -16.8, lon: 179.8 };
  const to = { lat: -16.7, lon: -179.9 };

  const { distanceM } = await getRoute(from, to);

  expect(distanceM).toBeLessThan(1.2 * getDistanceM(from, to));
});
