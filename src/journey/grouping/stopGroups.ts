import type { Coordinates, Journey, Photo, Stop } from '@/types';

import type { SourceRange } from '../legs/rebuildLegs';
import { groupPhotosByStop } from '../photoSelectors';

/** A stop with its ordered photos: the form in which edits rearrange a journey. */
export interface StopGroup {
  stop: Stop;
  photos: Photo[];
  /** Null for a stop that continues no stop of the journey before the edit. */
  sourceRange: SourceRange | null;
}

export type LocatedPhoto = Photo & Coordinates;

export function listStopGroups(journey: Journey): StopGroup[] {
  const photosByStopId = groupPhotosByStop(journey);
  return journey.stops.map((stop) => ({
    stop,
    photos: photosByStopId.get(stop.id) ?? [],
    sourceRange: { firstIndex: stop.index, lastIndex: stop.index },
  }));
}

/** `assembleJourney` sets the index, the name and the times. */
export function createStop(id: string, { lat, lon }: Coordinates, source: Stop['source']): Stop {
  return {
    id,
    index: 0,
    lat,
    lon,
    placeName: '',
    nameSource: 'pending',
    city: null,
    area: null,
    spot: null,
    caption: '',
    arrivedAt: null,
    departedAt: null,
    markerOverride: null,
    source,
    isPinnedByUser: false,
  };
}

export function hasLocation(photo: Photo): photo is LocatedPhoto {
  return photo.lat !== null && photo.lon !== null;
}

/** The grouping rule places this photo, so its location and time describe its stop. */
export function isGroupedByRule(photo: Photo): photo is LocatedPhoto {
  return hasLocation(photo) && !photo.isMovedByUser;
}

/** The stop holds something that the user entered, so no automatic step may remove it. */
export function hasUserEdits(stop: Stop): boolean {
  return (
    stop.source === 'manual' ||
    stop.isPinnedByUser ||
    stop.nameSource === 'user' ||
    stop.caption !== '' ||
    stop.markerOverride !== null
  );
}
