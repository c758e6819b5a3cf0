import { millisecondsInMinute } from 'date-fns/constants';

import type { Journey, Stop } from '@/types';

import { getUnplacedPhotos } from '../photoSelectors';
import type { PlacePhotosSuggestion } from './Suggestion';

/** A visit starts before its first photo and ends after its last. */
const VISIT_MARGIN_MS = 30 * millisecondsInMinute;

function findVisitedStop(stops: Stop[], time: number): Stop | null {
  let nearestStop: Stop | null = null;
  let nearestGapMs = VISIT_MARGIN_MS;
  for (const stop of stops) {
    if (stop.arrivedAt === null || stop.departedAt === null) continue;
    const gapMs = Math.max(0, stop.arrivedAt - time, time - stop.departedAt);
    if (gapMs <= nearestGapMs) [nearestStop, nearestGapMs] = [stop, gapMs];
  }
  return nearestStop;
}

/** Leaves out the photos that the user took off the route. */
export function findPlaceablePhotos(journey: Journey): PlacePhotosSuggestion[] {
  const placements = getUnplacedPhotos(journey).flatMap(({ id, takenAt, isMovedByUser }) => {
    const stop = takenAt === null || isMovedByUser ? null : findVisitedStop(journey.stops, takenAt);
    return stop ? { photoId: id, stopId: stop.id } : [];
  });
  // The id changes with a later import, so a dismissal does not hide that import's photos.
  const lastPhotoId = placements[placements.length - 1]?.photoId;
  return lastPhotoId ? [{ kind: 'placePhotos', id: `placePhotos:${lastPhotoId}`, placements }] : [];
}
