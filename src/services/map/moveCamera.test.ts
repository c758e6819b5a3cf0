import * as fc from 'fast-check';

import { projectToScreen, unprojectFromScreen } from '@/flyover/mercator';

import { MAX_ZOOM, panCamera, zoomCamera } from './moveCamera';

const VIEWPORT = { width: 400, height: 300 };
const CAMERA = { lon: -9, lat: 39, zoom: 8 };

describe('panCamera', () => {
  test('moves a location by the offset', () => {
    const camera = panCamera(CAMERA, { x: 30, y: -20 }, VIEWPORT);

    const { x, y } = projectToScreen(CAMERA, camera, VIEWPORT);
    expect([x, y]).toEqual([expect.closeTo(230), expect.closeTo(130)]);
  });

  test('stops at the top edge of the world', () => {
    const camera = panCamera(CAMERA, { x: 0, y: 1e7 }, VIEWPORT);

    expect(projectToScreen({ lon: 0, lat: 90 }, camera, VIEWPORT).y).toBeCloseTo(0, 1);
  });
});

describe('zoomCamera', () => {
  test('keeps the location under the focal point', () => {
    const points = fc.record({ x: fc.nat(VIEWPORT.width), y: fc.nat(VIEWPORT.height) });
    const property = fc.property(points, fc.integer({ min: -4, max: 14 }), (point, levelCount) => {
      const location = unprojectFromScreen(point, CAMERA, VIEWPORT);

      const camera = zoomCamera(CAMERA, levelCount, point, VIEWPORT);

      const { x, y } = projectToScreen(location, camera, VIEWPORT);
      expect(Math.hypot(x - point.x, y - point.y)).toBeLessThan(0.01);
    });
    fc.assert(property, { seed: 1 });
  });

  test('stops at MAX_ZOOM', () => {
    expect(zoomCamera(CAMERA, 30, { x: 0, y: 0 }, VIEWPORT).zoom).toBe(MAX_ZOOM);
  });
});
