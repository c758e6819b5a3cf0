import { clampNumber } from '@/flyover/interpolation';
import {
  getWorldSize,
  projectToWorld,
  unprojectFromScreen,
  unprojectFromWorld,
} from '@/flyover/mercator';
import type { Camera, Point, Size } from '@/flyover/types';

/** The zoom range of a map that the user moves. */
const MIN_ZOOM = 0;
export const MAX_ZOOM = 18;

/** Moves the map by `offset` points, and stops at the top and bottom edges of the world. */
export function panCamera(camera: Camera, offset: Point, viewport: Size): Camera {
  const worldSize = getWorldSize(camera.zoom);
  const centre = projectToWorld(camera.lon, camera.lat);
  const halfHeight = Math.min(0.5, viewport.height / 2 / worldSize);
  const x = centre.x - offset.x / worldSize;
  const y = clampNumber(centre.y - offset.y / worldSize, halfHeight, 1 - halfHeight);
  return { ...unprojectFromWorld({ x, y }), zoom: camera.zoom };
}

/** Adds `levelCount` to the zoom and keeps the location under `focalPoint` at that point. */
export function zoomCamera(
  camera: Camera,
  levelCount: number,
  focalPoint: Point,
  viewport: Size,
): Camera {
  const zoom = clampNumber(camera.zoom + levelCount, MIN_ZOOM, MAX_ZOOM);
  const centredCamera = { ...unprojectFromScreen(focalPoint, camera, viewport), zoom };
  const offset = { x: focalPoint.x - viewport.width / 2, y: focalPoint.y - viewport.height / 2 };
  return panCamera(centredCamera, offset, viewport);
}
