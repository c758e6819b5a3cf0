import { buildJourneyFromStops, LISBON, MADRID } from '../../test/builders';
import { fitCamera } from './fitCamera';
import { projectToScreen } from './mercator';
import { buildRouteLayout } from './routeLayout';

const VIEWPORT = { width: 400, height: 600 };
const AREA = { x: 50, y: 300, width: 200, height: 200 };

test('spans the area with the route', () => {
  const route = buildRouteLayout(buildJourneyFromStops([LISBON, MADRID]));
  const camera = fitCamera(route, VIEWPORT, AREA);
  const start = projectToScreen(LISBON, camera, VIEWPORT);
  const end = projectToScreen(MADRID, camera, VIEWPORT);

  expect([start.x, end.x, (start.y + end.y) / 2]).toEqual(
    [50, 250, 400].map((value) => expect.closeTo(value)),
  );
});

test('shows a single stop at maxZoom', () => {
  const route = buildRouteLayout(buildJourneyFromStops([LISBON]));

  expect(fitCamera(route, VIEWPORT, AREA, 9).zoom).toBeCloseTo(9);
});

test('fills the height with the world when there is no stop', () => {
  const camera = fitCamera({ stopPositions: [], legPositions: [] }, VIEWPORT, AREA);

  expect(camera).toMatchObject({ lat: expect.closeTo(0), zoom: Math.log2(600 / 512) });
});
