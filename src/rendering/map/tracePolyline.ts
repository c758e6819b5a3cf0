import type { PathCommand, SkPath } from '@shopify/react-native-skia';

import { findFloorIndex } from '@/flyover/interpolation';
import { getPolylinePoint, type Polyline } from '@/flyover/polyline';
import type { Point } from '@/flyover/types';

import { getDistanceOutside } from '../rectangles';
import { VERB_LINE, VERB_MOVE } from '../skiaEnums';
import type { SkiaApi } from '../types';
import { projectToRegion, type MapRegion } from './mapRegion';

/** In region units. One vertex is kept for each stretch of this length. */
const SAMPLE_SPACING = 2;

/** In region units. Splitting longer segments keeps their ends near the region. */
const MAX_SEGMENT_LENGTH = 512;

export interface TracePoint extends Point {
  /** The length along the source polyline, in world units. */
  offset: number;
}

/**
 * The polyline in region coordinates, detailed inside the region and coarse outside it.
 * The cost follows the visible length, not the vertex count.
 */
export function tracePolyline(polyline: Polyline, region: MapRegion): TracePoint[] {
  const { xs, ys, offsets, length } = polyline;
  const { worldSize, origin, bounds } = region;
  const getOffset = (index: number) => offsets[index]!;
  const spacing = SAMPLE_SPACING / worldSize;
  const lastIndex = offsets.length - 1;

  function getVertex(index: number): TracePoint {
    const x = xs[index]! * worldSize - origin.x;
    return { x, y: ys[index]! * worldSize - origin.y, offset: offsets[index]! };
  }

  function getPointAt(offset: number): TracePoint {
    return { ...projectToRegion(getPolylinePoint(polyline, offset), region), offset };
  }

  function getNextPoint(point: TracePoint): TracePoint {
    // The line cannot reach the region within this length, so its shape there does not matter.
    const distanceOutside = getDistanceOutside(bounds, point);
    if (distanceOutside > 4 * SAMPLE_SPACING) {
      return getPointAt(Math.min(length, point.offset + distanceOutside / worldSize));
    }
    // Sampling at fixed offsets selects the same vertices in neighbouring regions.
    const sampleOffset = (Math.floor(point.offset / spacing) + 1) * spacing;
    const index = Math.min(lastIndex, findFloorIndex(offsets.length, getOffset, sampleOffset) + 1);
    const maxOffset = point.offset + MAX_SEGMENT_LENGTH / worldSize;
    return offsets[index]! <= maxOffset ? getVertex(index) : getPointAt(maxOffset);
  }

  let point = getVertex(0);
  const points = [point];
  while (point.offset < length) {
    point = getNextPoint(point);
    points.push(point);
  }
  return points;
}

/** Builds one path of many contours with a single Skia call. */
export function buildPath(skia: SkiaApi, contours: Point[][]): SkPath {
  const commands: PathCommand[] = [];
  for (const contour of contours) {
    contour.forEach(({ x, y }, index) => {
      commands.push([index === 0 ? VERB_MOVE : VERB_LINE, x, y]);
    });
  }
  const path = skia.Path.MakeFromCmds(commands);
  if (!path) throw new Error(`Cannot build a path of ${commands.length} commands`);
  return path;
}
