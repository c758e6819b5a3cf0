import { getFraction, interpolateNumber } from '../interpolation';
import { getZoomForWorldSize } from '../mercator';
import { SAMPLE_RATE } from '../signal';
import type { MoveSegment, Segment } from '../types';
import { getMoveZoom, getMoveZoomRange } from './moveZoom';
import { CLOSING_TRAVEL_SECONDS, OPENING_HOLD_SECONDS, type Storyboard } from './storyboard';

/** Levels per second of the slow zoom that keeps the map moving when nothing else does. */
const DRIFT_RATE = 0.12;
const CLOSING_DRIFT_RATE = 0.05;
const EDGE_MARGIN_POINTS = 48;

interface Keyframe {
  timeSeconds: number;
  zoom: number;
}

const getDuration = (segment: Segment) => segment.endSeconds - segment.startSeconds;

/** The lowest zoom at which the stop reaches `dwellAnchor` without the world's edge in view. */
function getMinDwellZoom({ layout, stopPoints }: Storyboard, stopIndex: number): number {
  const { y } = stopPoints[stopIndex]!;
  const pointsAbove = layout.dwellAnchor.y + EDGE_MARGIN_POINTS;
  const pointsBelow = layout.size.height - layout.dwellAnchor.y + EDGE_MARGIN_POINTS;
  return getZoomForWorldSize(Math.max(pointsAbove / Math.abs(y), pointsBelow / Math.abs(1 - y)));
}

/** A move pulls out from the dwell's push-in, and starts the next push-in from its middle. */
function listMoveKeyframes(storyboard: Storyboard, move: MoveSegment, segmentIndex: number) {
  const path = storyboard.movePaths.get(segmentIndex)!;
  const { max } = getMoveZoomRange(path);
  const minZoom = Math.max(
    getMinDwellZoom(storyboard, move.fromStopIndex),
    getMinDwellZoom(storyboard, move.toStopIndex),
  );
  const halfSeconds = getDuration(move) / 2;
  const dwellSeconds = getDuration(storyboard.segments[segmentIndex - 1]!);
  const getZoom = (driftSeconds: number) =>
    Math.min(Math.max(getMoveZoom(path), minZoom) + DRIFT_RATE * driftSeconds, max);
  return [
    { timeSeconds: move.startSeconds, zoom: getZoom(halfSeconds + dwellSeconds) },
    { timeSeconds: move.startSeconds + halfSeconds, zoom: getZoom(0) },
    { timeSeconds: move.endSeconds, zoom: getZoom(halfSeconds) },
  ];
}

function listKeyframes(storyboard: Storyboard): Keyframe[] {
  const { segments, opening, closing, durationSeconds } = storyboard;
  const closingSeconds = segments.at(-1)!.startSeconds;
  const settledSeconds = closingSeconds + CLOSING_TRAVEL_SECONDS;
  const keyframes = [
    { timeSeconds: 0, zoom: opening.zoom - DRIFT_RATE * OPENING_HOLD_SECONDS },
    { timeSeconds: OPENING_HOLD_SECONDS, zoom: opening.zoom },
    ...segments.flatMap((segment, segmentIndex) =>
      segment.kind === 'move' ? listMoveKeyframes(storyboard, segment, segmentIndex) : [],
    ),
  ];
  const arrival = keyframes.at(-1)!;
  const lastDwellZoom = arrival.zoom + DRIFT_RATE * (closingSeconds - arrival.timeSeconds);
  return [
    ...keyframes,
    { timeSeconds: closingSeconds, zoom: lastDwellZoom },
    { timeSeconds: settledSeconds, zoom: closing.zoom },
    {
      timeSeconds: durationSeconds,
      zoom: closing.zoom - CLOSING_DRIFT_RATE * (durationSeconds - settledSeconds),
    },
  ];
}

/** The zoom of each sample before the speed limits apply. It changes vehicle range during dwells. */
export function buildTargetZooms(storyboard: Storyboard, sampleCount: number): number[] {
  const keyframes = listKeyframes(storyboard);
  let nextIndex = 1;
  return Array.from({ length: sampleCount }, (_, sampleIndex) => {
    const timeSeconds = Math.min(sampleIndex / SAMPLE_RATE, storyboard.durationSeconds);
    while (keyframes[nextIndex]!.timeSeconds < timeSeconds) nextIndex++;
    const from = keyframes[nextIndex - 1]!;
    const to = keyframes[nextIndex]!;
    const fraction = getFraction(timeSeconds, from.timeSeconds, to.timeSeconds);
    return interpolateNumber(from.zoom, to.zoom, fraction);
  });
}
