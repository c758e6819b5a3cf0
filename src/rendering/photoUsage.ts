import type { FlyoverPlan, FrameState } from '@/flyover/types';

import { OVERLAY_LAYOUTS } from './overlay/overlayLayout';
import { countLandedCards } from './overlay/placeStackCards';

/** The long side to decode a photo at: a card is at most 960 pixels, plus its push-in. */
export const PHOTO_SIZE_PX = 1080;

/** A marker shows a square of 92 pixels, cut from the photo's short side. */
export const MARKER_PHOTO_SIZE_PX = 256;

const COVER_PHOTO_COUNT = 3;

/** Photos from the start, the middle and the end of the trip. */
export function listCoverPhotos({ segments }: FlyoverPlan): string[] {
  const dwells = segments.filter((segment) => segment.kind === 'dwell');
  const firstUris = dwells.flatMap((dwell) => dwell.assetUris.slice(0, 1));
  const assetUris =
    firstUris.length >= COVER_PHOTO_COUNT ? firstUris : dwells.flatMap((dwell) => dwell.assetUris);
  const coverCount = Math.min(COVER_PHOTO_COUNT, assetUris.length);
  return Array.from(
    { length: coverCount },
    (_, coverIndex) => assetUris[Math.floor(((coverIndex + 0.5) * assetUris.length) / coverCount)]!,
  );
}

/** The photos that the overlay draws in this frame. */
export function listFramePhotos(plan: FlyoverPlan, state: FrameState): string[] {
  const segment = plan.segments[state.segmentIndex]!;
  if (segment.kind === 'move') return [];
  if (segment.kind === 'dwell') {
    return segment.assetUris.slice(0, countLandedCards(segment, state.timeSeconds));
  }
  return OVERLAY_LAYOUTS[plan.orientation][segment.kind].coverSize ? listCoverPhotos(plan) : [];
}
