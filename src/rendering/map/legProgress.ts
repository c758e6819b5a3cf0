import { findFloorIndex, getFraction, interpolateNumber } from '@/flyover/interpolation';
import { getPolylinePoint, type Polyline } from '@/flyover/polyline';
import type { Point } from '@/flyover/types';

import { DOTTED_LINE_SPACING } from '../mapStyle';
import { getDistanceOutside } from '../rectangles';
import { projectToRegion, type MapRegion } from './mapRegion';
import { tracePolyline, type TracePoint } from './tracePolyline';

export interface LegTrace {
  points: TracePoint[];
  /** The length of the trace up to each point, in region units. */
  lengths: number[];
}

/**
 * Omits the parts before the leg enters the region and after it leaves, since a dash effect
 * loses precision on a long path.
 */
export function traceLeg(polyline: Polyline, region: MapRegion): LegTrace {
  const allPoints = tracePolyline(polyline, region);
  const insideFlags = allPoints.map((point) => getDistanceOutside(region.bounds, point) === 0);
  const points = allPoints.slice(
    Math.max(0, insideFlags.indexOf(true) - 1),
    insideFlags.lastIndexOf(true) + 2,
  );
  let length = 0;
  const lengths = points.map(({ x, y }, index) => {
    const previous = points[Math.max(0, index - 1)]!;
    return (length += Math.hypot(x - previous.x, y - previous.y));
  });
  return { points, lengths };
}

/** Converts an `offset` along the leg, in world units, to a length along its trace. */
export function getTraceLength({ points, lengths }: LegTrace, offset: number): number {
  if (points.length < 2) return 0;
  const index = findFloorIndex(points.length - 1, (at) => points[at]!.offset, offset);
  const fraction = getFraction(offset, points[index]!.offset, points[index + 1]!.offset);
  return interpolateNumber(lengths[index]!, lengths[index + 1]!, fraction);
}

/**
 * The dots from the leg's end back to `startOffset`. They are fixed to the ground, so they hold
 * still while the camera zooms; the minor ones grow between the major ones as those move apart.
 */
export function placeDots(polyline: Polyline, startOffset: number, region: MapRegion) {
  const minorSpacing = DOTTED_LINE_SPACING / region.worldSize;
  const majorDots: Point[] = [];
  const minorDots: Point[] = [];
  const dotCount = (polyline.length - startOffset) / minorSpacing;
  for (let dotIndex = 1; dotIndex < dotCount; dotIndex++) {
    const offset = polyline.length - dotIndex * minorSpacing;
    const dot = projectToRegion(getPolylinePoint(polyline, offset), region);
    const distanceOutside = getDistanceOutside(region.bounds, dot) / region.worldSize;
    if (distanceOutside > 0) dotIndex += Math.floor(distanceOutside / minorSpacing);
    else (dotIndex % 2 === 0 ? majorDots : minorDots).push(dot);
  }
  // `region.scale` runs from 1 / √2 to √2, where these dots become the next level's major ones.
  const minorScale = getFraction(Math.log2(region.scale), -0.5, -0.2);
  return { majorDots, minorDots, minorScale };
}
