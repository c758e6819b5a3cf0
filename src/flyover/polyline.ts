import type { Position } from '@/types';

import { findFloorIndex, getFraction, interpolatePoint } from './interpolation';
import { projectToWorld } from './mercator';
import type { Point } from './types';

/** A line in world units. */
export interface Polyline {
  xs: Float64Array;
  ys: Float64Array;
  /** The length from the first vertex to each vertex. */
  offsets: Float64Array;
  length: number;
  /** The corners of the bounding box. */
  min: Point;
  max: Point;
}

/** Geometry is immutable, and a road has thousands of vertices to project. */
const polylineCache = new WeakMap<Position[], Polyline>();

function measurePolyline(positions: Position[]): Polyline {
  const xs = new Float64Array(positions.length);
  const ys = new Float64Array(positions.length);
  const offsets = new Float64Array(positions.length);
  let previous = projectToWorld(...positions[0]!);
  const min = { ...previous };
  const max = { ...previous };
  let length = 0;
  for (let index = 0; index < positions.length; index++) {
    const point = projectToWorld(positions[index]![0], positions[index]![1]);
    const { x, y } = point;
    length += Math.hypot(x - previous.x, y - previous.y);
    xs[index] = x;
    ys[index] = y;
    offsets[index] = length;
    if (x < min.x) min.x = x;
    if (x > max.x) max.x = x;
    if (y < min.y) min.y = y;
    if (y > max.y) max.y = y;
    previous = point;
  }
  return { xs, ys, offsets, length, min, max };
}

export function getPolyline(positions: Position[]): Polyline {
  const polyline = polylineCache.get(positions) ?? measurePolyline(positions);
  polylineCache.set(positions, polyline);
  return polyline;
}

/** The point at a length `offset` from the first vertex, clamped to the line. */
export function getPolylinePoint({ xs, ys, offsets }: Polyline, offset: number): Point {
  const index = findFloorIndex(offsets.length - 1, (vertexIndex) => offsets[vertexIndex]!, offset);
  return interpolatePoint(
    { x: xs[index]!, y: ys[index]! },
    { x: xs[index + 1]!, y: ys[index + 1]! },
    getFraction(offset, offsets[index]!, offsets[index + 1]!),
  );
}
