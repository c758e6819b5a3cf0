import { millisecondsInDay } from 'date-fns/constants';

import type { Coordinates, Photo, Stop } from '@/types';

import { getMeanCoordinates } from '../geometry/meanCoordinates';
import { hasSameCoordinateKey } from '../naming/coordinateText';
import { applyChanges } from '../structuralSharing';
import { isGroupedByRule } from './stopGroups';

/** A moved photo that is further than this from all grouped photos is not of this trip. */
const MAX_TRIP_GAP_MS = 30 * millisecondsInDay;

export const PENDING_NAME = { nameSource: 'pending', city: null, area: null, spot: null } as const;

export function listPhotoTimes(photos: Photo[]): number[] {
  return photos.map((photo) => photo.takenAt).filter((takenAt) => takenAt !== null);
}

export function getVisitRange(times: number[]): Pick<Stop, 'arrivedAt' | 'departedAt'> {
  if (times.length === 0) return { arrivedAt: null, departedAt: null };
  return { arrivedAt: Math.min(...times), departedAt: Math.max(...times) };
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

/** A looked-up name stays while the rounded coordinates do. A pinned stop does not move. */
export function relocateStop(stop: Stop, coordinates: Coordinates | null): Stop {
  if (!coordinates || stop.isPinnedByUser) return stop;
  const isNameStale = stop.nameSource === 'lookup' && !hasSameCoordinateKey(stop, coordinates);
  return applyChanges(stop, { ...coordinates, ...(isNameStale ? PENDING_NAME : null) });
}

/** Sets the position and times from `photos`. `tripTimes` are those of all grouped photos. */
export function fitStopToPhotos(stop: Stop, photos: Photo[], tripTimes: number[]): Stop {
  const mean = getMeanCoordinates(photos.filter(isGroupedByRule));
  const times = listVisitTimes(stop, photos, tripTimes);
  return applyChanges(relocateStop(stop, mean), getVisitRange(times));
}
