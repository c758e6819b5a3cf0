import { unprojectFromScreen } from '@/flyover/mercator';
import type { Camera, Point, Size } from '@/flyover/types';

/** The zoom range of a map that the user moves. */
export const MIN_ZOOM = 0;
export const MAX_ZOOM = 18;

/** Moves the map by `offset`, in the points of `camera`. */
export function panCamera(camera: Camera, offset: Point, viewport: Size): Camera {
  const centre = { x: viewport.width / 2 - offset.x, y: viewport.height / 2 - offset.y };
  return { ...unprojectFromScreen(centre, camera, viewport), zoom: camera.zoom };
}

/** Adds `levelCount` to the zoom and keeps the location under `focalPoint` at that point. */
export function zoomCamera(
  camera: Camera,
  levelCount: number,
  focalPoint: Point,
  viewport: Size,
): Camera {
  const zoom = Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, camera.zoom + levelCount));
  const centredCamera = { ...unprojectFromScreen(focalPoint, camera, viewport), zoom };
  const offset = { x: focalPoint.x - viewport.width / 2, y: focalPoint.y - viewport.height / 2 };
  return panCamera(centredCamera, offset, viewport);
}
