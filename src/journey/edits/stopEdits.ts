import type { Coordinates, Journey, JourneyContext, Photo, Stop } from '@/types';

import { getMeanCoordinates } from '../geometry/meanCoordinates';
import { listPhotoTimes, relocateStop } from '../grouping/fitStopToPhotos';
import { createStop, hasLocation, isGroupedByRule, listStopGroups } from '../grouping/stopGroups';
import { assembleJourney } from './assembleJourney';
import { mergeGroups } from './mergeGroups';
import { markPhotoMoved, markPhotosMoved } from './photoLists';

// These edits ignore an unknown stopId, because a double tap repeats an edit that removed it.

/** The stop's photos move to Unplaced. */
export function deleteStop(journey: Journey, stopId: string, context: JourneyContext): Journey {
  const groups = listStopGroups(journey).filter(({ stop }) => stop.id !== stopId);
  const photos = markPhotosMoved(journey.photos, (photo) => photo.stopId === stopId);
  return assembleJourney(journey, { groups, photos }, { ...context, newLegVehicle: 'default' });
}

/** `toIndex` is the stop's index after the move, clamped to the list. */
export function moveStop(
  journey: Journey,
  stopId: string,
  toIndex: number,
  context: JourneyContext,
): Journey {
  const groups = listStopGroups(journey);
  const fromIndex = groups.findIndex(({ stop }) => stop.id === stopId);
  if (fromIndex === -1) return journey;
  groups.splice(Math.max(0, toIndex), 0, ...groups.splice(fromIndex, 1));
  const { photos } = journey;
  return assembleJourney(journey, { groups, photos }, { ...context, newLegVehicle: 'default' });
}

/**
 * Has no effect unless `stopIds` are two or more consecutive stops, in their order. Throws
 * `MergedTextLimitError` if their captions or typed names do not fit in one.
 */
export function mergeStops(
  journey: Journey,
  stopIds: readonly string[],
  context: JourneyContext,
): Journey {
  const groups = listStopGroups(journey);
  const index = groups.findIndex(({ stop }) => stop.id === stopIds[0]);
  const isConsecutive = stopIds.every((id, offset) => groups[index + offset]?.stop.id === id);
  if (stopIds.length < 2 || !isConsecutive) return journey;
  groups.splice(index, stopIds.length, mergeGroups(groups.slice(index, index + stopIds.length)));
  const { photos } = journey;
  return assembleJourney(journey, { groups, photos }, { ...context, newLegVehicle: 'inferred' });
}

export function mergeWithNextStop(
  journey: Journey,
  stopId: string,
  context: JourneyContext,
): Journey {
  const leg = journey.legs.find(({ fromStopId }) => fromStopId === stopId);
  return leg ? mergeStops(journey, [stopId, leg.toStopId], context) : journey;
}

/** The photos of an earlier merge or split all count as moved, and still locate their part. */
function getPartCoordinates(photos: Photo[]): Coordinates | null {
  return (
    getMeanCoordinates(photos.filter(isGroupedByRule)) ??
    getMeanCoordinates(photos.filter(hasLocation))
  );
}

/** The user made the stop, so it is manual and regrouping keeps it. */
function createSplitStop(id: string, original: Stop, photos: Photo[]): Stop {
  const coordinates = getPartCoordinates(photos) ?? original;
  const { arrivedAt, departedAt } = original;
  return { ...createStop(id, coordinates, 'manual'), arrivedAt, departedAt };
}

/**
 * Moves `photoIds` to a new stop at their mean location: before the stop if they start earlier
 * than its other photos, else after it. At least one photo must move, and one must stay.
 */
export function splitStop(
  journey: Journey,
  stopId: string,
  photoIds: readonly string[],
  context: JourneyContext,
): Journey {
  const groups = listStopGroups(journey);
  const group = groups.find(({ stop }) => stop.id === stopId);
  if (!group) return journey;
  const splitPhotos = group.photos.filter((photo) => photoIds.includes(photo.id));
  const keptPhotos = group.photos.filter((photo) => !photoIds.includes(photo.id));
  if (splitPhotos.length === 0 || keptPhotos.length === 0) return journey;

  const parts = [
    {
      ...group,
      stop: relocateStop(group.stop, getPartCoordinates(keptPhotos)),
      photos: keptPhotos,
    },
    {
      ...group,
      stop: createSplitStop(context.createId(), group.stop, splitPhotos),
      photos: splitPhotos.map(markPhotoMoved),
    },
  ];
  if (Math.min(...listPhotoTimes(splitPhotos)) < Math.min(...listPhotoTimes(keptPhotos))) {
    parts.reverse();
  }
  groups.splice(group.stop.index, 1, ...parts);
  const { photos } = journey;
  return assembleJourney(journey, { groups, photos }, { ...context, newLegVehicle: 'inferred' });
}
