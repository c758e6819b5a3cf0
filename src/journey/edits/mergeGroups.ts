import { MAX_CAPTION_LENGTH, MAX_NAME_LENGTH, type Stop } from '@/types';

import { orderStopPhotos } from '../grouping/photoOrder';
import type { StopGroup } from '../grouping/stopGroups';
import { normalizeText } from '../text';
import { markPhotoMoved } from './photoLists';

function joinTexts(texts: string[], separator: string, maxLength: number): string {
  const distinctTexts = new Set(texts.filter((text) => text !== ''));
  return normalizeText([...distinctTexts].join(separator), maxLength);
}

function mergeStops(keptStop: Stop, stops: Stop[]): Stop {
  const typedNames = stops.map((stop) => (stop.nameSource === 'user' ? stop.placeName : ''));
  const placeName = joinTexts(typedNames, ' & ', MAX_NAME_LENGTH);
  const captions = stops.map((stop) => stop.caption);
  const times = stops
    .flatMap((stop) => [stop.arrivedAt, stop.departedAt])
    .filter((time) => time !== null);
  return {
    ...keptStop,
    ...(placeName === '' ? null : { nameSource: 'user', placeName }),
    caption: joinTexts(captions, ' · ', MAX_CAPTION_LENGTH),
    markerOverride:
      [keptStop, ...stops].find((stop) => stop.markerOverride)?.markerOverride ?? null,
    arrivedAt: times.length > 0 ? Math.min(...times) : null,
    departedAt: times.length > 0 ? Math.max(...times) : null,
  };
}

/**
 * The merged stop stays at the pinned stop, else at the one with more photos: the mean of two
 * towns is in neither. The other stop's photos count as moved, so regrouping keeps the merge.
 */
export function mergeGroups(first: StopGroup, second: StopGroup): StopGroup {
  const keepsSecond =
    first.stop.isPinnedByUser === second.stop.isPinnedByUser
      ? second.photos.length > first.photos.length
      : second.stop.isPinnedByUser;
  const [kept, absorbed] = keepsSecond ? [second, first] : [first, second];
  return {
    stop: mergeStops(kept.stop, [first.stop, second.stop]),
    photos: orderStopPhotos([...kept.photos, ...absorbed.photos.map(markPhotoMoved)], kept.photos),
    sourceRange: { firstIndex: first.stop.index, lastIndex: second.stop.index },
  };
}
