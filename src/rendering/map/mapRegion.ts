import type { SkCanvas } from '@shopify/react-native-skia';

import { getWorldSize, projectToWorld } from '@/flyover/mercator';
import type { Camera, Point, Rectangle, Size } from '@/flyover/types';

import { placeAround } from '../rectangles';

/** Region origins lie on a grid with this spacing, in points at the region's zoom level. */
const GRID_SPACING = 512;

/** Keeps the end of a thick line outside the viewport. */
const STROKE_MARGIN = 16;

/**
 * The surroundings of the viewport at a whole zoom level. Paths are built in the region's
 * coordinates and reused until the camera leaves it. Those coordinates stay small, whereas
 * Skia's 32-bit floats would round world coordinates at zoom 15 to whole points.
 */
export interface MapRegion {
  key: string;
  /** Region units per world unit. */
  worldSize: number;
  /** In region units from the world's top left corner. */
  origin: Point;
  /** Relative to `origin`. */
  bounds: Rectangle;
  /** Screen points per region unit. */
  scale: number;
  /** The position of `origin` on screen. */
  screenOrigin: Point;
}

export function getMapRegion(camera: Camera, viewport: Size): MapRegion {
  const level = Math.round(camera.zoom);
  const worldSize = getWorldSize(level);
  const scale = 2 ** (camera.zoom - level);
  const centre = projectToWorld(camera.lon, camera.lat);
  const origin = {
    x: Math.round((centre.x * worldSize) / GRID_SPACING) * GRID_SPACING,
    y: Math.round((centre.y * worldSize) / GRID_SPACING) * GRID_SPACING,
  };
  // `scale` is at least 1 / √2, and the centre is at most half a grid cell from `origin`.
  const size = {
    width: viewport.width * Math.SQRT2 + GRID_SPACING + 2 * STROKE_MARGIN,
    height: viewport.height * Math.SQRT2 + GRID_SPACING + 2 * STROKE_MARGIN,
  };
  return {
    key: `${level}/${origin.x}/${origin.y}/${viewport.width}/${viewport.height}`,
    worldSize,
    origin,
    bounds: placeAround({ x: 0, y: 0 }, size),
    scale,
    screenOrigin: {
      x: viewport.width / 2 + (origin.x - centre.x * worldSize) * scale,
      y: viewport.height / 2 + (origin.y - centre.y * worldSize) * scale,
    },
  };
}

export function projectToRegion({ x, y }: Point, { worldSize, origin }: MapRegion): Point {
  return { x: x * worldSize - origin.x, y: y * worldSize - origin.y };
}

export function drawInRegion(canvas: SkCanvas, region: MapRegion, draw: () => void): void {
  canvas.save();
  canvas.translate(region.screenOrigin.x, region.screenOrigin.y);
  canvas.scale(region.scale, region.scale);
  draw();
  canvas.restore();
}
