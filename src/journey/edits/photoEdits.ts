import type { Journey, JourneyContext, Photo, PhotoMetadata } from '@/types';

import { groupAddedPhotos } from '../grouping/groupPhotos';
import { sortPhotosByTime } from '../grouping/photoOrder';
import { hasLocation, listStopGroups } from '../grouping/stopGroups';
import { applyChanges, reuseArray } from '../structuralSharing';
import { assembleJourney } from './assembleJourney';
import { appendPhotos, markPhotoMoved, markPhotosMoved, omitPhotos } from './photoLists';

/** Android withholds locations until it has a permission, so a second reading can supply one. */
function fillMissingLocations(photos: Photo[], readings: PhotoMetadata[]): Photo[] {
  const readingsByAssetUri = new Map(readings.map((reading) => [reading.assetUri, reading]));
  return photos.map((photo) => {
    const reading = readingsByAssetUri.get(photo.assetUri);
    if (!reading || reading.lat === null || hasLocation(photo)) return photo;
    const { lat, lon, takenAt } = reading;
    return { ...photo, lat, lon, takenAt: takenAt ?? photo.takenAt };
  });
}

/** Each located photo joins a stop by the grouping rule, or starts a stop in time order. */
export function addPhotos(
  journey: Journey,
  additions: PhotoMetadata[],
  context: JourneyContext,
): Journey {
  const { createId } = context;
  const photos = appendPhotos(fillMissingLocations(journey.photos, additions), additions, createId);
  if (reuseArray(journey.photos, photos) === journey.photos) return journey;
  const groups = groupAddedPhotos({
    groups: listStopGroups({ ...journey, photos }),
    photos,
    level: journey.groupingLevel,
    createId,
  });
  return assembleJourney(journey, { groups, photos }, { ...context, newLegVehicle: 'inferred' });
}

/** Appends each photo to its target stop, in time order. A null target is Unplaced. */
export function assignPhotos(
  journey: Journey,
  stopIdByPhotoId: ReadonlyMap<string, string | null>,
  context: JourneyContext,
): Journey {
  const validTargets = new Set<string | null | undefined>([null]);
  for (const stop of journey.stops) validTargets.add(stop.id);
  const movedPhotos = journey.photos.filter((photo) => {
    const target = stopIdByPhotoId.get(photo.id);
    return validTargets.has(target) && target !== photo.stopId;
  });
  const movedIds = new Set(movedPhotos.map((photo) => photo.id));
  const groups = omitPhotos(listStopGroups(journey), movedIds);
  for (const { photo } of sortPhotosByTime(movedPhotos)) {
    const targetGroup = groups.find(({ stop }) => stop.id === stopIdByPhotoId.get(photo.id));
    targetGroup?.photos.push(markPhotoMoved(photo));
  }
  const photos = markPhotosMoved(journey.photos, (photo) => movedIds.has(photo.id));
  return assembleJourney(journey, { groups, photos }, { ...context, newLegVehicle: 'inferred' });
}

/** A null `stopId` moves the photos to Unplaced. */
export function movePhotos(
  journey: Journey,
  photoIds: readonly string[],
  stopId: string | null,
  context: JourneyContext,
): Journey {
  return assignPhotos(journey, new Map(photoIds.map((photoId) => [photoId, stopId])), context);
}

/** Removes the photos from the project. */
export function removePhotos(
  journey: Journey,
  photoIds: readonly string[],
  context: JourneyContext,
): Journey {
  const removedIds = new Set(photoIds);
  const groups = omitPhotos(listStopGroups(journey), removedIds);
  const photos = journey.photos.filter((photo) => !removedIds.has(photo.id));
  return assembleJourney(journey, { groups, photos }, { ...context, newLegVehicle: 'inferred' });
}

/** A missing photo keeps its stop, because the asset can be restored. */
export function setMissingPhotos(journey: Journey, missingAssetUris: ReadonlySet<string>): Journey {
  const photos = journey.photos.map((photo) =>
    applyChanges(photo, { isMissing: missingAssetUris.has(photo.assetUri) }),
  );
  return applyChanges(journey, { photos: reuseArray(journey.photos, photos) });
}
