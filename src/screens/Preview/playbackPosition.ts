import { findSegmentIndex } from '@/flyover/buildTiming';
import type { DwellSegment, Timing } from '@/flyover/types';
import type { ProjectDocument } from '@/types';

/** By then a stop's name and first photo have landed. */
const ARRIVAL_SECONDS = 0.6;

export function listDwells({ segments }: Timing): DwellSegment[] {
  return segments.filter((segment) => segment.kind === 'dwell');
}

/** The time of the next or the previous stop; past the last or the first, the end or the start. */
export function findAdjacentStopTime(timing: Timing, timeSeconds: number, step: 1 | -1): number {
  const stopTimes = listDwells(timing).map(({ startSeconds }) => startSeconds + ARRIVAL_SECONDS);
  if (step === 1) return stopTimes.find((time) => time > timeSeconds) ?? timing.durationSeconds;
  return Math.max(0, ...stopTimes.filter((time) => time < timeSeconds));
}

/** What the video shows at a time, for a screen reader. */
export function describeTime(
  { project, journey }: ProjectDocument,
  timing: Timing,
  timeSeconds: number,
): string {
  const segment = timing.segments[findSegmentIndex(timing, timeSeconds)]!;
  switch (segment.kind) {
    case 'opening':
      return project.title;
    case 'move':
      return `On the way to ${journey.stops[segment.toStopIndex]!.placeName}`;
    case 'dwell': {
      const { placeName, caption } = journey.stops[segment.stopIndex]!;
      return caption ? `${placeName}: ${caption}` : placeName;
    }
    case 'closing':
      return 'The whole route';
  }
}
