import simplify from 'simplify-js';

import type { Position, RoadRoute } from '@/types';

import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude } from './sphere';

export const MAX_ROUTE_POINT_COUNT = 2000;

/** Under one point on screen at zoom 15, the closest that the camera gets. */
const MIN_TOLERANCE_M = 1;

/** The camera frames a longer leg from further out, so the tolerance grows with the length. */
const TOLERANCE_PER_METRE = 1 / 10_000;

/** A section is short enough for a planar projection, and bounds Douglas–Peucker's worst case. */
const SECTION_POINT_COUNT = 500;

function simplifySection(section: Position[], toleranceM: number): Position[] {
  const [originLon, originLat] = section[0]!;
  const longitudeScale = Math.cos(originLat * RADIANS_PER_DEGREE);
  const points = section.map((position) => ({
    x: wrapLongitude(position[0] - originLon) * longitudeScale,
    y: position[1],
    position,
  }));
  const keptPoints = simplify(points, toleranceM / METRES_PER_DEGREE) as typeof points;
  return keptPoints.map((point) => point.position);
}

function simplifyLine(line: Position[], toleranceM: number): Position[] {
  const simplified = line.slice(0, 1);
  for (let startIndex = 0; startIndex < line.length - 1; startIndex += SECTION_POINT_COUNT) {
    const section = line.slice(startIndex, startIndex + SECTION_POINT_COUNT + 1);
    simplified.push(...simplifySection(section, toleranceM).slice(1));
  }
  return simplified;
}

/** Keeps both ends, and at most `MAX_ROUTE_POINT_COUNT` points. */
export function simplifyRoute({ geometry, distanceM }: RoadRoute): Position[] {
  let toleranceM = Math.max(MIN_TOLERANCE_M, distanceM * TOLERANCE_PER_METRE);
  let line = simplifyLine(geometry, toleranceM);
  while (line.length > MAX_ROUTE_POINT_COUNT) {
    toleranceM *= 1 + line.length / MAX_ROUTE_POINT_COUNT;
    line = simplifyLine(line, toleranceM);
  }
  return line;
}
