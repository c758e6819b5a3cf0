import { RADIANS_PER_DEGREE } from '@/journey/geometry/sphere';
import type { Coordinates } from '@/types';

import type { Camera, Point, Size } from './types';

export const TILE_SIZE_POINTS = 512;

const MAX_LATITUDE = 85.051129;

/** Web Mercator with the world as a unit square, y downwards. `x` leaves 0..1 where `lon` is unwrapped. */
export function projectToWorld(lon: number, lat: number): Point {
  const latitudeRadians = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * RADIANS_PER_DEGREE;
  return {
    x: lon / 360 + 0.5,
    y: 0.5 - Math.log(Math.tan(Math.PI / 4 + latitudeRadians / 2)) / (2 * Math.PI),
  };
}

export function unprojectFromWorld({ x, y }: Point): Coordinates {
  return {
    lon: (x - 0.5) * 360,
    lat: Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) / RADIANS_PER_DEGREE,
  };
}

/** The width of the world in points. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE_POINTS * 2 ** zoom;
}

export function getZoomForWorldSize(worldSize: number): number {
  return Math.log2(worldSize / TILE_SIZE_POINTS);
}

export function projectToScreen(coordinates: Coordinates, camera: Camera, viewport: Size): Point {
  const worldSize = getWorldSize(camera.zoom);
  const centre = projectToWorld(camera.lon, camera.lat);
  const point = projectToWorld(coordinates.lon, coordinates.lat);
  return {
    x: (point.x - centre.x) * worldSize + viewport.width / 2,
    y: (point.y - centre.y) * worldSize + viewport.height / 2,
  };
}

export function unprojectFromScreen(point: Point, camera: Camera, viewport: Size): Coordinates {
  const worldSize = getWorldSize(camera.zoom);
  const centre = projectToWorld(camera.lon, camera.lat);
  return unprojectFromWorld({
    x: centre.x + (point.x - viewport.width / 2) / worldSize,
    y: centre.y + (point.y - viewport.height / 2) / worldSize,
  });
}
