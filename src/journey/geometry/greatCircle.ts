import { geoInterpolate } from 'd3-geo';

import type { Coordinates, Position } from '@/types';

import { EARTH_RADIUS_M, getDistanceM, toPosition, wrapLongitude } from './sphere';

const MIN_SEGMENT_COUNT = 16;
const MAX_SEGMENT_LENGTH_M = 400_000;

/** Near a pole a short segment spans many meridians, and bends sharply on a Mercator map. */
const MAX_SEGMENT_LONGITUDE_SPAN = 6;
const MAX_SUBDIVISION_DEPTH = 8;

const MIN_ANTIPODE_DISTANCE_M = Math.PI * EARTH_RADIUS_M - 1000;

/** Maps 0..1 to the points of the shortest path. */
function createGreatCircleInterpolator(
  from: Coordinates,
  to: Coordinates,
): (fraction: number) => Position {
  if (getDistanceM(from, to) < MIN_ANTIPODE_DISTANCE_M) {
    return geoInterpolate(toPosition(from), toPosition(to));
  }
  // Every great circle joins two antipodes; this one stays farthest from the poles.
  const midpoint: Position = [wrapLongitude(from.lon + 90), 0];
  const interpolateFirstHalf = geoInterpolate(toPosition(from), midpoint);
  const interpolateSecondHalf = geoInterpolate(midpoint, toPosition(to));
  return (fraction) =>
    fraction < 0.5 ? interpolateFirstHalf(2 * fraction) : interpolateSecondHalf(2 * fraction - 1);
}

/** Starts exactly at `from` and ends exactly at `to`. */
export function buildGreatCircleArc(from: Coordinates, to: Coordinates): Position[] {
  const interpolate = createGreatCircleInterpolator(from, to);
  const segmentCount = Math.max(
    MIN_SEGMENT_COUNT,
    Math.ceil(getDistanceM(from, to) / MAX_SEGMENT_LENGTH_M),
  );
  const arc = [toPosition(from)];

  function appendSegment(startFraction: number, endFraction: number, depth: number): void {
    const end = endFraction === 1 ? toPosition(to) : interpolate(endFraction);
    const longitudeSpan = Math.abs(wrapLongitude(end[0] - arc[arc.length - 1]![0]));
    if (longitudeSpan <= MAX_SEGMENT_LONGITUDE_SPAN || depth === MAX_SUBDIVISION_DEPTH) {
      arc.push(end);
      return;
    }
    const middleFraction = (startFraction + endFraction) / 2;
    appendSegment(startFraction, middleFraction, depth + 1);
    appendSegment(middleFraction, endFraction, depth + 1);
  }

  for (let index = 0; index < segmentCount; index++) {
    appendSegment(index / segmentCount, (index + 1) / segmentCount, 0);
  }
  return arc;
}
