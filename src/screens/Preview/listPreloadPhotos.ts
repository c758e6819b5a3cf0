import type { FlyoverPlan, FrameState } from '@/flyover/types';
import { listFramePhotos } from '@/rendering/photoUsage';

/** About five seconds of photos at the usual pace. */
export const PRELOAD_PHOTO_COUNT = 4;

/** The assetUris that the frame draws, then the next ones to play. */
export function listPreloadPhotos(plan: FlyoverPlan, state: FrameState): string[] {
  const assetUris = new Set(listFramePhotos(plan, state));
  const maxCount = assetUris.size + PRELOAD_PHOTO_COUNT;
  for (const segment of plan.segments.slice(state.segmentIndex)) {
    if (segment.kind !== 'dwell') continue;
    for (const assetUri of segment.assetUris) {
      if (assetUris.size === maxCount) return [...assetUris];
      assetUris.add(assetUri);
    }
  }
  return [...assetUris];
}
