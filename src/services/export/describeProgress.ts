import type { Segment } from '@/flyover/types';
import type { Stop } from '@/types';

import type { FrameSubject } from './ExportStep';

/** The first frames are slower than the rest, because they decode the first images. */
const MIN_ESTIMATE_SECONDS = 2;

export function getFrameSubject(segment: Segment, stops: Stop[]): FrameSubject {
  switch (segment.kind) {
    case 'move':
      return { kind: 'move', placeName: stops[segment.toStopIndex]!.placeName };
    case 'dwell':
      return { kind: 'dwell', placeName: stops[segment.stopIndex]!.placeName };
    default:
      return { kind: segment.kind };
  }
}

export function estimateRemainingSeconds(elapsedSeconds: number, progress: number): number | null {
  if (elapsedSeconds < MIN_ESTIMATE_SECONDS || progress === 0) return null;
  return (elapsedSeconds * (1 - progress)) / progress;
}
