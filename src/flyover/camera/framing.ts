import { easeInOut, getFraction, interpolatePoint } from '../interpolation';
import { getMoveProgress, getPathPoint, type MovePath } from '../movePath';
import { blurSignal, SAMPLE_RATE } from '../signal';
import type { MoveSegment, Point } from '../types';
import { CLOSING_TRAVEL_SECONDS, OPENING_HOLD_SECONDS, type Storyboard } from './storyboard';

/** The camera averages the bends of a road over this many samples before and after. */
const BEND_RADIUS = 14;
/** The shift to `moveAnchor` grows between these move durations; a short move would bounce. */
const ANCHOR_SHIFT_SECONDS = { none: 0.8, full: 2.6 };
/** World widths per second that the widest zoom can follow within the pan limit. */
const MAX_FOCUS_SPEED = 0.75;

/** What one sample shows, whatever its zoom. */
export interface Framing {
  /** The vehicle or the stop, in world units. */
  subject: Point;
  /** The smoothed subject, in world units. */
  focus: Point;
  /** The position of `focus` on screen. */
  anchor: Point;
}

/** The focus follows the straight line between the stops, plus the road's blurred deviation. */
function frameMove({ layout }: Storyboard, move: MoveSegment, path: MovePath, times: number[]) {
  const start = getPathPoint(path, 0);
  const end = getPathPoint(path, 1);
  const progresses = times.map((timeSeconds) => getMoveProgress(move, timeSeconds));
  const subjects = progresses.map((progress) => getPathPoint(path, progress));
  const bases = progresses.map((progress) => interpolatePoint(start, end, progress));
  const blurDeviations = (axis: keyof Point) =>
    blurSignal(
      subjects.map((subject, index) => subject[axis] - bases[index]![axis]),
      BEND_RADIUS,
    );
  const xDeviations = blurDeviations('x');
  const yDeviations = blurDeviations('y');
  const durationSeconds = move.endSeconds - move.startSeconds;
  const shift = getFraction(durationSeconds, ANCHOR_SHIFT_SECONDS.none, ANCHOR_SHIFT_SECONDS.full);

  return times.map((timeSeconds, index): Framing => {
    const fraction = getFraction(timeSeconds, move.startSeconds, move.endSeconds);
    // 1 halfway, and 0 with zero slope at both stops, so that the velocity is continuous there.
    const weight = Math.sin(Math.PI * fraction) ** 2;
    const base = bases[index]!;
    return {
      subject: subjects[index]!,
      focus: { x: base.x + weight * xDeviations[index]!, y: base.y + weight * yDeviations[index]! },
      anchor: interpolatePoint(layout.dwellAnchor, layout.moveAnchor, weight * shift),
    };
  });
}

function frameSegment(storyboard: Storyboard, segmentIndex: number, times: number[]): Framing[] {
  const { layout, stopPoints, opening, closing } = storyboard;
  const segment = storyboard.segments[segmentIndex]!;
  const { startSeconds, endSeconds } = segment;
  const frameStop = (stop: Point, overviewAnchor: Point, overviewShare: number): Framing => ({
    subject: stop,
    focus: stop,
    anchor: interpolatePoint(layout.dwellAnchor, overviewAnchor, easeInOut(overviewShare)),
  });

  switch (segment.kind) {
    case 'opening':
      return times.map((time) => {
        const fraction = getFraction(time, OPENING_HOLD_SECONDS, endSeconds);
        return frameStop(stopPoints[0]!, opening.anchor, 1 - fraction);
      });
    case 'dwell':
      return times.map(() => frameStop(stopPoints[segment.stopIndex]!, layout.dwellAnchor, 0));
    case 'move':
      return frameMove(storyboard, segment, storyboard.movePaths.get(segmentIndex)!, times);
    case 'closing':
      return times.map((time) => {
        const fraction = getFraction(time, startSeconds, startSeconds + CLOSING_TRAVEL_SECONDS);
        return frameStop(stopPoints.at(-1)!, closing.anchor, fraction);
      });
  }
}

/** Only a condensed video that crosses half the world in one move is this fast; the focus lags. */
function limitFocusSpeed(framings: Framing[]): Framing[] {
  let focus = framings[0]!.focus;
  return framings.map((framing) => {
    const distance = Math.hypot(framing.focus.x - focus.x, framing.focus.y - focus.y);
    const reachableShare = Math.min(1, MAX_FOCUS_SPEED / SAMPLE_RATE / distance);
    focus = interpolatePoint(focus, framing.focus, reachableShare);
    return reachableShare < 1 ? { ...framing, focus } : framing;
  });
}

export function buildFramings(storyboard: Storyboard): Framing[] {
  const framings = storyboard.segments.flatMap((segment, segmentIndex) => {
    const startIndex = Math.ceil(segment.startSeconds * SAMPLE_RATE);
    const endIndex =
      Math.ceil(segment.endSeconds * SAMPLE_RATE) + (segment.kind === 'closing' ? 1 : 0);
    const times = Array.from(
      { length: endIndex - startIndex },
      (_, index) => (startIndex + index) / SAMPLE_RATE,
    );
    return frameSegment(storyboard, segmentIndex, times);
  });
  return limitFocusSpeed(framings);
}
