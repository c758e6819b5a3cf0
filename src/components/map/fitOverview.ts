import { fitCamera } from '@/flyover/fitCamera';
import { createOverviewFrame } from '@/flyover/overviewFrame';
import type { MapFrame, Rectangle, RouteLayout, Size } from '@/flyover/types';
import { getStillTileLevel, getViewport, getViewportPoint } from '@/services/map/viewport';

/** Screen points at each edge of a map that its subject stays clear of. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

interface OverviewOptions {
  size: Size;
  padding: MapPadding;
  scale: number;
  maxZoom?: number;
}

export function getPaddedArea(size: Size, { top, right, bottom, left }: MapPadding): Rectangle {
  return { x: left, y: top, width: size.width - left - right, height: size.height - top - bottom };
}

/** A still frame with the whole route inside the padding. */
export function fitOverview(route: RouteLayout, options: OverviewOptions): MapFrame {
  const { size, padding, scale, maxZoom } = options;
  const screenArea = getPaddedArea(size, padding);
  const area = { ...getViewportPoint(screenArea, scale), ...getViewport(screenArea, scale) };
  const camera = fitCamera(route, getViewport(size, scale), area, maxZoom);
  const tileLevel = getStillTileLevel(camera.zoom, scale);
  return { ...createOverviewFrame(route, camera), tileLevel };
}
