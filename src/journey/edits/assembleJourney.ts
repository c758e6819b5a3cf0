import type { Journey, Photo, Stop } from '@/types';

import { fitStopToPhotos, listPhotoTimes } from '../grouping/fitStopToPhotos';
import { hasUserEdits, isGroupedByRule, type StopGroup } from '../grouping/stopGroups';
import { assertWithinLimit } from '../JourneyLimitError';
import { type LegOptions, rebuildLegs } from '../legs/rebuildLegs';
import { assignStopNames } from '../naming/assignStopNames';
import { groupPhotosByStop } from '../photoSelectors';
import { applyChanges, reuseArray } from '../structuralSharing';

export interface Arrangement {
  /** The stops in their new order. */
  groups: StopGroup[];
  /** Every photo of the project. One that no group holds is Unplaced. */
  photos: Photo[];
}

function placePhotos({ groups, photos }: Arrangement): Photo[] {
  const placedPhotos = new Map<string, Photo>();
  for (const group of groups) {
    group.photos.forEach((photo, orderInStop) => {
      placedPhotos.set(photo.id, applyChanges(photo, { stopId: group.stop.id, orderInStop }));
    });
  }
  return photos.map(
    (photo) => placedPhotos.get(photo.id) ?? applyChanges(photo, { stopId: null, orderInStop: 0 }),
  );
}

/**
 * Turns an arrangement of stops and photos into a journey: the last step of every structural edit.
 * It updates only the stops whose photos changed, and the legs that those stops affect.
 */
export function assembleJourney(
  previous: Journey,
  arrangement: Arrangement,
  options: LegOptions,
): Journey {
  const previousPhotosByStopId = groupPhotosByStop(previous);
  const tripTimes = listPhotoTimes(arrangement.photos.filter(isGroupedByRule));

  function hasChangedPhotos({ stop, photos }: StopGroup): boolean {
    const previousCount = previousPhotosByStopId.get(stop.id)?.length ?? 0;
    return photos.length !== previousCount || photos.some((photo) => photo.stopId !== stop.id);
  }

  function isEmptied(group: StopGroup): boolean {
    return group.photos.length === 0 && hasChangedPhotos(group);
  }

  function updateStop(group: StopGroup, index: number): Stop {
    const { stop, photos } = group;
    const fittedStop = hasChangedPhotos(group) ? fitStopToPhotos(stop, photos, tripTimes) : stop;
    return applyChanges(fittedStop, { index, source: isEmptied(group) ? 'manual' : stop.source });
  }

  const groups = arrangement.groups.filter(
    (group) => !isEmptied(group) || hasUserEdits(group.stop),
  );
  assertWithinLimit('stops', groups.length);
  const stops = assignStopNames(groups.map(updateStop));
  const sourceRanges = groups.map((group) => group.sourceRange);
  return applyChanges(previous, {
    photos: reuseArray(previous.photos, placePhotos(arrangement)),
    stops: reuseArray(previous.stops, stops),
    legs: reuseArray(previous.legs, rebuildLegs(previous, stops, sourceRanges, options)),
  });
}
