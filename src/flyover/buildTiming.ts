import { groupPhotosByStop } from '@/journey/photoSelectors';
import { type FrameRate, type Journey, MAX_VIDEO_SECONDS } from '@/types';

import { allocateTime, CLOSING_SECONDS, OPENING_SECONDS } from './allocateTime';
import { findFloorIndex } from './interpolation';
import type { Segment, Timing } from './types';

function listAvailableAssetUris(journey: Journey): string[][] {
  const photosByStopId = groupPhotosByStop(journey);
  return journey.stops.map((stop) =>
    (photosByStopId.get(stop.id) ?? [])
      .filter((photo) => !photo.isMissing)
      .map((photo) => photo.assetUri),
  );
}

/** A journey without stops has no segments. */
export function buildTiming(journey: Journey): Timing {
  if (journey.stops.length === 0) return { segments: [], durationSeconds: 0, isCondensed: false };

  const assetUrisByStop = listAvailableAssetUris(journey);
  const { dwellStopIndexes, slotCounts, slotSeconds, moveSeconds, isCondensed } = allocateTime(
    journey,
    assetUrisByStop.map((assetUris) => assetUris.length),
  );

  let elapsedSeconds = 0;
  function appendTimeSpan(durationSeconds: number) {
    const startSeconds = elapsedSeconds;
    // Rounding errors must not carry a full-length video past the cap.
    elapsedSeconds = Math.min(startSeconds + durationSeconds, MAX_VIDEO_SECONDS);
    return { startSeconds, endSeconds: elapsedSeconds };
  }

  const segments: Segment[] = [{ kind: 'opening', ...appendTimeSpan(OPENING_SECONDS) }];
  dwellStopIndexes.forEach((stopIndex, dwellIndex) => {
    const slotCount = slotCounts[dwellIndex]!;
    segments.push({
      kind: 'dwell',
      stopIndex,
      assetUris: assetUrisByStop[stopIndex]!.slice(0, slotCount),
      ...appendTimeSpan(slotCount * slotSeconds),
    });
    const toStopIndex = dwellStopIndexes[dwellIndex + 1];
    if (toStopIndex === undefined) return;
    segments.push({
      kind: 'move',
      fromStopIndex: stopIndex,
      toStopIndex,
      ...appendTimeSpan(moveSeconds[dwellIndex]!),
    });
  });
  segments.push({ kind: 'closing', ...appendTimeSpan(CLOSING_SECONDS) });

  return { segments, durationSeconds: elapsedSeconds, isCondensed };
}

export function findSegmentIndex({ segments }: Timing, timeSeconds: number): number {
  return findFloorIndex(segments.length, (index) => segments[index]!.startSeconds, timeSeconds);
}

/** Frame `index` shows the time `index / fps`. */
export function getFrameCount({ durationSeconds }: Timing, fps: FrameRate): number {
  return Math.round(durationSeconds * fps);
}
