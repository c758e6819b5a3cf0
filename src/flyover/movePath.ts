import type { Leg } from '@/types';

import { findFloorIndex, getFraction } from './interpolation';
import { getPolyline, getPolylinePoint, type Polyline } from './polyline';
import type { MoveSegment, Point, RouteLayout } from './types';

/** The share of a move spent accelerating, and again braking. The top speed is 1.43 × the mean. */
const ACCELERATION_SHARE = 0.3;

interface PathLeg {
  legIndex: number;
  leg: Leg;
  polyline: Polyline;
  /** The length of the move's legs before this one. */
  startOffset: number;
}

/** The legs of one move, measured in world units. */
export interface MovePath {
  legs: PathLeg[];
  length: number;
}

export function buildMovePath(move: MoveSegment, legs: Leg[], route: RouteLayout): MovePath {
  const path: MovePath = { legs: [], length: 0 };
  for (let legIndex = move.fromStopIndex; legIndex < move.toStopIndex; legIndex++) {
    const polyline = getPolyline(route.legPositions[legIndex]!);
    path.legs.push({ legIndex, leg: legs[legIndex]!, polyline, startOffset: path.length });
    path.length += polyline.length;
  }
  return path;
}

/** The travelled share of the move's length, at a speed that is continuous and 0 at both ends. */
export function getMoveProgress(move: MoveSegment, timeSeconds: number): number {
  const fraction = getFraction(timeSeconds, move.startSeconds, move.endSeconds);
  const topSpeed = 1 / (1 - ACCELERATION_SHARE);
  const acceleration = topSpeed / ACCELERATION_SHARE;
  if (fraction < ACCELERATION_SHARE) return (acceleration * fraction ** 2) / 2;
  if (fraction > 1 - ACCELERATION_SHARE) return 1 - (acceleration * (1 - fraction) ** 2) / 2;
  return topSpeed * (fraction - ACCELERATION_SHARE / 2);
}

export function findPathLeg({ legs, length }: MovePath, progress: number): PathLeg {
  return legs[findFloorIndex(legs.length, (index) => legs[index]!.startOffset, progress * length)]!;
}

/** `progress` outside 0..1 gives the nearer end. */
export function getPathPoint(path: MovePath, progress: number): Point {
  const { polyline, startOffset } = findPathLeg(path, progress);
  return getPolylinePoint(polyline, progress * path.length - startOffset);
}
