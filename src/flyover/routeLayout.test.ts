import { buildJourneyFromStops } from '../../test/builders';
import { buildRouteLayout } from './routeLayout';

test('continues longitudes past the antimeridian and back', () => {
  const stops = [170, -170, -100, 175].map((lon) => ({ lat: 0, lon }));
  const { stopPositions, legPositions } = buildRouteLayout(buildJourneyFromStops(stops));

  expect(stopPositions.map(([lon]) => lon)).toEqual([170, 190, 260, 175]);
  expect(legPositions.flat().map(([lon]) => lon)).toEqual([170, 190, 190, 260, 260, 175]);
});
