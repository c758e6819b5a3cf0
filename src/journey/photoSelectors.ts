import type { Journey, Photo } from '@/types';

/** The stop's photos in their order, missing ones included. */
export function getStopPhotos(journey: Journey, stopId: string): Photo[] {
  return journey.photos
    .filter((photo) => photo.stopId === stopId)
    .sort((first, second) => first.orderInStop - second.orderInStop);
}

/** Each stop's photos in their order, missing ones included. A stop without photos has no entry. */
export function groupPhotosByStop(journey: Journey): Map<string, Photo[]> {
  const photosByStopId = new Map<string, Photo[]>();
  for (const photo of journey.photos) {
    if (photo.stopId === null) continue;
    const stopPhotos = photosByStopId.get(photo.stopId) ?? [];
    stopPhotos[photo.orderInStop] = photo;
    photosByStopId.set(photo.stopId, stopPhotos);
  }
  return photosByStopId;
}

export function getUnplacedPhotos(journey: Journey): Photo[] {
  return journey.photos.filter((photo) => photo.stopId === null);
}
