import type { FlyoverPlan, FrameState } from '@/flyover/types';
import { listFramePhotos } from '@/rendering/photoUsage';

/** About five seconds of photos at the usual pace. */
export const PRELOAD_PHOTO_COUNT = 4;

/** The assetUris that the frame draws, then the next ones to play. */
export function listPreloadPhotos(plan: FlyoverPlan, state: FrameState): string[] {
  const assetUris = new Set(listFramePhotos(plan, state));
  const maxCount = assetUris.size + PRELOAD_PHOTO_COUNT;
  for (let segmentIndex = state.segmentIndex; segmentIndex < plan.segments.length; segmentIndex++) {
    const timeSeconds = plan.segments[segmentIndex]!.endSeconds;
    for (const assetUri of listFramePhotos(plan, { ...state, segmentIndex, timeSeconds })) {
      if (assetUris.size === maxCount) return [...assetUris];
      assetUris.add(assetUri);
    }
  }
  return [...assetUris];
}
