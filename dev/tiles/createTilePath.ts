import { interpolatePoint } from '@/flyover/interpolation';
import { getWorldSize, TILE_SIZE_POINTS } from '@/flyover/mercator';
import type { Point, TileId } from '@/flyover/types';

import type { WorldLine } from './loadMapLayers';

/** The path is exact this far around the tile, which covers strokes and labels. In points. */
const MARGIN = 128;
const MIN_STEP = 0.6;
/** About 2 km, in world units. Rounded corners hide the data's coarseness at street zoom. */
const CORNER_RADIUS = 6e-5;

/** From the unit square of the world to points from the tile's top left corner. */
function projectToTile({ x, y }: Point, tile: TileId): Point {
  const worldSize = getWorldSize(tile.z);
  return {
    x: x * worldSize - tile.x * TILE_SIZE_POINTS,
    y: y * worldSize - tile.y * TILE_SIZE_POINTS,
  };
}

/** The Cohen–Sutherland outcode: 0 within the margin, else one bit per edge that is exceeded. */
function getOutcode({ x, y }: Point): number {
  const max = TILE_SIZE_POINTS + MARGIN;
  return (x < -MARGIN ? 1 : x > max ? 2 : 0) | (y < -MARGIN ? 4 : y > max ? 8 : 0);
}

function moveTowards(from: Point, to: Point, maxDistance: number): Point {
  const share = Math.min(0.5, maxDistance / Math.hypot(to.x - from.x, to.y - from.y));
  return interpolatePoint(from, to, share);
}

function addLine(path: Path2D, line: WorldLine, tile: TileId) {
  const points = line.points.map((point) => projectToTile(point, tile));
  const cornerRadius = CORNER_RADIUS * getWorldSize(tile.z);
  let lastDrawn: Point | null = null;

  function drawTo(point: Point) {
    if (lastDrawn) path.lineTo(point.x, point.y);
    else path.moveTo(point.x, point.y);
    lastDrawn = point;
  }

  points.forEach((point, index) => {
    const previous = points[index - 1] ?? (line.isClosed ? points.at(-1)! : point);
    const next = points[index + 1] ?? (line.isClosed ? points[0]! : point);
    if (lastDrawn && next !== point) {
      const outcode = getOutcode(point);
      // A run of points in one region outside the tile is equivalent to its two ends.
      if (outcode && outcode === getOutcode(previous) && outcode === getOutcode(next)) return;
      if (Math.abs(point.x - lastDrawn.x) + Math.abs(point.y - lastDrawn.y) < MIN_STEP) return;
    }
    if (cornerRadius < 1) return drawTo(point);
    const cornerEnd = moveTowards(point, next, cornerRadius);
    drawTo(moveTowards(point, previous, cornerRadius));
    path.quadraticCurveTo(point.x, point.y, cornerEnd.x, cornerEnd.y);
  });
  if (line.isClosed) path.closePath();
}

/** The part of `lines` that shows on `tile`, in points. */
export function createTilePath(lines: WorldLine[], tile: TileId): Path2D {
  const path = new Path2D();
  for (const line of lines) {
    const min = projectToTile(line.min, tile);
    const max = projectToTile(line.max, tile);
    const isOutside = (getOutcode(min) & getOutcode(max)) !== 0;
    const isTiny = line.isClosed && max.x - min.x + max.y - min.y < 2 * MIN_STEP;
    if (!isOutside && !isTiny) addLine(path, line, tile);
  }
  return path;
}
