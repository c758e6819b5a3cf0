import { clampNumber } from './interpolation';
import { getWorldSize, getZoomForWorldSize, projectToWorld, unprojectFromWorld } from './mercator';
import { getPolyline } from './polyline';
import type { Camera, Point, Rectangle, RouteLayout, Size } from './types';

const DEFAULT_MAX_ZOOM = 14;

function getRouteBounds({ stopPositions, legPositions }: RouteLayout): Rectangle {
  if (stopPositions.length === 0) return { x: 0, y: 0, width: 1, height: 1 };
  const corners: Point[] = [
    ...stopPositions.map((position) => projectToWorld(...position)),
    ...legPositions.map(getPolyline).flatMap(({ min, max }) => [min, max]),
  ];
  const xs = corners.map(({ x }) => x);
  const ys = corners.map(({ y }) => y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

/**
 * The camera that centres the route in `area` of the viewport; the whole world for an empty route.
 * It never shows the void above or below the world, even where the route then exceeds `area`.
 */
export function fitCamera(
  route: RouteLayout,
  viewport: Size,
  area: Rectangle,
  maxZoom = DEFAULT_MAX_ZOOM,
): Camera {
  const bounds = getRouteBounds(route);
  const fittedWorldSize = Math.min(
    Math.max(area.width, 1) / bounds.width,
    Math.max(area.height, 1) / bounds.height,
  );
  const worldSize = clampNumber(fittedWorldSize, viewport.height, getWorldSize(maxZoom));

  const x = bounds.x + bounds.width / 2 - (area.x + (area.width - viewport.width) / 2) / worldSize;
  const y =
    bounds.y + bounds.height / 2 - (area.y + (area.height - viewport.height) / 2) / worldSize;
  const halfHeight = viewport.height / 2 / worldSize;
  return {
    ...unprojectFromWorld({ x, y: clampNumber(y, halfHeight, 1 - halfHeight) }),
    zoom: getZoomForWorldSize(worldSize),
  };
}
