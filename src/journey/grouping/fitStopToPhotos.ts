import { millisecondsInDay } from 'date-fns/constants';

import type { Photo, Stop } from '@/types';

import { getMeanCoordinates } from '../geometry/meanCoordinates';
import { hasSameCoordinateKey } from '../legs/legPath';
import { applyChanges } from '../structuralSharing';
import { isGroupedByRule } from './stopGroups';

/** A moved photo that is further than this from all grouped photos is not of this trip. */
const MAX_TRIP_GAP_MS = 30 * millisecondsInDay;

export const PENDING_NAME = { nameSource: 'pending', city: null, area: null, spot: null } as const;

export function listPhotoTimes(photos: Photo[]): number[] {
  return photos.map((photo) => photo.takenAt).filter((takenAt) => takenAt !== null);
}

/** Moved photos never extend a visit that has grouped photos; they date a stop that has none. */
function listVisitTimes(stop: Stop, photos: Photo[], tripTimes: number[]): number[] {
  const groupedTimes = listPhotoTimes(photos.filter(isGroupedByRule));
  if (groupedTimes.length === photos.length) return groupedTimes;

  const { arrivedAt, departedAt } = stop;
  const isWithinVisit = (time: number) =>
    arrivedAt !== null && departedAt !== null && time >= arrivedAt && time <= departedAt;
  const isWithinTrip = (time: number) =>
    tripTimes.length === 0 ||
    tripTimes.some((tripTime) => Math.abs(time - tripTime) <= MAX_TRIP_GAP_MS);
  const times = listPhotoTimes(photos);
  return groupedTimes.length > 0
    ? [...groupedTimes, ...times.filter(isWithinVisit)]
    : times.filter((time) => isWithinVisit(time) || isWithinTrip(time));
}

/** Sets the position and times from `photos`. `tripTimes` are those of all grouped photos. */
export function fitStopToPhotos(stop: Stop, photos: Photo[], tripTimes: number[]): Stop {
  const mean = stop.isPinnedByUser ? null : getMeanCoordinates(photos.filter(isGroupedByRule));
  const isNameStale = mean && stop.nameSource === 'lookup' && !hasSameCoordinateKey(stop, mean);
  const times = listVisitTimes(stop, photos, tripTimes);
  return applyChanges(stop, {
    ...mean,
    ...(isNameStale ? PENDING_NAME : null),
    arrivedAt: times.length > 0 ? Math.min(...times) : null,
    departedAt: times.length > 0 ? Math.max(...times) : null,
  });
}
