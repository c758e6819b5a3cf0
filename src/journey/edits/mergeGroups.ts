import { MAX_CAPTION_LENGTH, MAX_NAME_LENGTH, type Stop } from '@/types';

import { getVisitRange } from '../grouping/fitStopToPhotos';
import { orderStopPhotos } from '../grouping/photoOrder';
import type { StopGroup } from '../grouping/stopGroups';
import { countCharacters } from '../text';
import { MergedTextLimitError } from './MergedTextLimitError';
import { markPhotoMoved } from './photoLists';

const TEXT_FORMATS = {
  caption: { separator: ' · ', maxLength: MAX_CAPTION_LENGTH },
  name: { separator: ' & ', maxLength: MAX_NAME_LENGTH },
};

/** Throws instead of truncating, so that a merge loses nothing that the user typed. */
function joinTexts(field: MergedTextLimitError['field'], texts: string[]): string {
  const { separator, maxLength } = TEXT_FORMATS[field];
  const joinedText = [...new Set(texts)].filter((text) => text !== '').join(separator);
  const length = countCharacters(joinedText);
  if (length > maxLength) throw new MergedTextLimitError(field, length, maxLength);
  return joinedText;
}

function combineStops(keptStop: Stop, stops: Stop[]): Stop {
  const typedNames = stops.map((stop) => (stop.nameSource === 'user' ? stop.placeName : ''));
  const placeName = joinTexts('name', typedNames);
  const captions = stops.map((stop) => stop.caption);
  const times = stops
    .flatMap((stop) => [stop.arrivedAt, stop.departedAt])
    .filter((time) => time !== null);
  return {
    ...keptStop,
    ...(placeName === '' ? null : { nameSource: 'user', placeName }),
    caption: joinTexts('caption', captions),
    markerOverride:
      [keptStop, ...stops].find((stop) => stop.markerOverride)?.markerOverride ?? null,
    ...getVisitRange(times),
  };
}

/**
 * The merged stop stays at a pinned stop, else at the one with the most photos: the mean of two
 * towns is in neither. The other photos count as moved, so regrouping keeps the merge.
 */
export function mergeGroups(groups: StopGroup[]): StopGroup {
  const keptGroup = [...groups].sort(
    (first, second) =>
      Number(second.stop.isPinnedByUser) - Number(first.stop.isPinnedByUser) ||
      second.photos.length - first.photos.length,
  )[0]!;
  const stops = groups.map((group) => group.stop);
  const photos = groups.flatMap((group) =>
    group === keptGroup ? group.photos : group.photos.map(markPhotoMoved),
  );
  return {
    stop: combineStops(keptGroup.stop, stops),
    photos: orderStopPhotos(photos, keptGroup.photos),
    sourceRange: { firstIndex: stops[0]!.index, lastIndex: stops[stops.length - 1]!.index },
  };
}
