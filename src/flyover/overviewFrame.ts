import { getRestingTileLevel } from './tileLevels';
import type { Camera, MapFrame, RouteLayout } from './types';

/** A still frame with the whole route and every marker. */
export function createOverviewFrame(route: RouteLayout, camera: Camera): MapFrame {
  return {
    camera,
    legIndex: route.legPositions.length,
    legProgress: 0,
    reachedStopCount: route.stopPositions.length,
    latestMarkerScale: 1,
    vehicle: null,
    routeOutlineOpacity: 0,
    tileLevel: getRestingTileLevel(camera.zoom),
  };
}
