import { RADIANS_PER_DEGREE } from '@/journey/geometry/sphere';

import { OPENING_SECONDS } from './allocateTime';
import type { Schedule } from './buildSchedule';
import { findSegmentIndex } from './buildTiming';
import {
  clampNumber,
  easeInOut,
  easeOutBack,
  getFraction,
  interpolateNumber,
} from './interpolation';
import { unprojectFromWorld } from './mercator';
import { findPathLeg, getMoveProgress, getPathPoint, type MovePath } from './movePath';
import { readSignal } from './signal';
import type { FrameState, MapFrame, MoveSegment } from './types';

const MARKER_APPEAR_SECONDS = 0.45;
const VEHICLE_SCALE_SECONDS = 0.2;
/** The heading is that of the chord over this share of the move, before and after the vehicle. */
const HEADING_WINDOW = 0.1;

type CameraState = Pick<MapFrame, 'camera' | 'tileLevel'>;
type RouteState = Omit<MapFrame, keyof CameraState | 'routeOutlineOpacity'>;

export function getCameraState(schedule: Schedule, timeSeconds: number): CameraState {
  const { xs, ys, zooms } = schedule.cameraTrack;
  const { lon, lat } = unprojectFromWorld({
    x: readSignal(xs, timeSeconds),
    y: readSignal(ys, timeSeconds),
  });
  return {
    camera: { lon, lat, zoom: readSignal(zooms, timeSeconds) },
    tileLevel: readSignal(schedule.tileLevels, timeSeconds),
  };
}

function getMarkerScale(secondsSinceArrival: number): number {
  return easeOutBack(getFraction(secondsSinceArrival, 0, MARKER_APPEAR_SECONDS));
}

function getHeadingDegrees(path: MovePath, progress: number): number {
  const behind = getPathPoint(path, progress - HEADING_WINDOW);
  const ahead = getPathPoint(path, progress + HEADING_WINDOW);
  return (Math.atan2(ahead.x - behind.x, behind.y - ahead.y) / RADIANS_PER_DEGREE + 360) % 360;
}

function getMovingState(move: MoveSegment, path: MovePath, timeSeconds: number): RouteState {
  const progress = getMoveProgress(move, timeSeconds);
  const { legIndex, leg, polyline, startOffset } = findPathLeg(path, progress);
  const legOffset = progress * path.length - startOffset;
  // For a stop that is passed through, the time since then is estimated at the move's mean speed.
  const secondsOnLeg =
    getFraction(legOffset, 0, path.length) * (move.endSeconds - move.startSeconds);
  const secondsFromDwell = Math.min(timeSeconds - move.startSeconds, move.endSeconds - timeSeconds);
  return {
    legIndex,
    legProgress: getFraction(legOffset, 0, polyline.length),
    reachedStopCount: legIndex + 1,
    latestMarkerScale: legIndex === move.fromStopIndex ? 1 : getMarkerScale(secondsOnLeg),
    vehicle: {
      ...unprojectFromWorld(getPathPoint(path, progress)),
      type: leg.vehicle,
      headingDegrees: getHeadingDegrees(path, progress),
      scale: easeInOut(getFraction(secondsFromDwell, 0, VEHICLE_SCALE_SECONDS)),
    },
  };
}

function getRestingState(stopIndex: number, latestMarkerScale = 1): RouteState {
  return {
    legIndex: stopIndex,
    legProgress: 0,
    reachedStopCount: stopIndex + 1,
    latestMarkerScale,
    vehicle: null,
  };
}

function getRouteState(schedule: Schedule, segmentIndex: number, timeSeconds: number): RouteState {
  const segment = schedule.segments[segmentIndex]!;
  switch (segment.kind) {
    case 'opening':
      return getRestingState(0);
    case 'dwell':
      // The first stop's marker is already on the map during the opening.
      return segment.stopIndex === 0
        ? getRestingState(0)
        : getRestingState(segment.stopIndex, getMarkerScale(timeSeconds - segment.startSeconds));
    case 'move':
      return getMovingState(segment, schedule.movePaths.get(segmentIndex)!, timeSeconds);
    case 'closing':
      return getRestingState(schedule.route.legPositions.length);
  }
}

/** A time outside the video gives its first or its last state. */
export function getFrameState(schedule: Schedule, requestedSeconds: number): FrameState {
  const timeSeconds = clampNumber(requestedSeconds, 0, schedule.durationSeconds);
  const segmentIndex = findSegmentIndex(schedule, timeSeconds);
  const routeState = getRouteState(schedule, segmentIndex, timeSeconds);
  const legStartM = schedule.stopDistancesM[routeState.legIndex]!;
  const legEndM = schedule.stopDistancesM[routeState.legIndex + 1] ?? legStartM;
  const routeOutlineOpacity =
    1 - easeInOut(getFraction(timeSeconds, OPENING_SECONDS / 2, OPENING_SECONDS));
  return {
    timeSeconds,
    segmentIndex,
    map: { ...routeState, ...getCameraState(schedule, timeSeconds), routeOutlineOpacity },
    travelledDistanceM: interpolateNumber(legStartM, legEndM, routeState.legProgress),
  };
}
