import { MAX_PLAYED_PHOTO_COUNT, type Photo } from '@/types';

export interface TimedPhoto {
  photo: Photo;
  /** `takenAt`, or for a photo without a time, that of the photo before it in import order. */
  sortTime: number;
}

export function sortPhotosByTime(photos: Photo[]): TimedPhoto[] {
  const importedPhotos = [...photos].sort(
    (first, second) => first.importOrder - second.importOrder,
  );
  let sortTime = importedPhotos.find((photo) => photo.takenAt !== null)?.takenAt ?? 0;
  return importedPhotos
    .map((photo) => {
      sortTime = photo.takenAt ?? sortTime;
      return { photo, sortTime };
    })
    .sort((a, b) => a.sortTime - b.sortTime || a.photo.importOrder - b.photo.importOrder);
}

/** Time order, except that the photos that play come first and are spread over the visit. */
function spreadPhotos(photos: Photo[]): Photo[] {
  const timedPhotos = sortPhotosByTime(photos);
  const sortedPhotos = timedPhotos.map(({ photo }) => photo);
  if (photos.length <= MAX_PLAYED_PHOTO_COUNT) return sortedPhotos;

  // Adding the index as milliseconds spreads photos that share one time.
  const startTime = timedPhotos[0]!.sortTime;
  const offsets = timedPhotos.map(({ sortTime }, index) => sortTime - startTime + index);
  const stepMs = offsets[offsets.length - 1]! / (MAX_PLAYED_PHOTO_COUNT - 1);
  const playedIndexes = new Set<number>();
  for (let step = 0; step < MAX_PLAYED_PHOTO_COUNT; step++) {
    const errors = offsets.map((offset, index) =>
      playedIndexes.has(index) ? Infinity : Math.abs(offset - step * stepMs),
    );
    playedIndexes.add(errors.indexOf(Math.min(...errors)));
  }
  return [
    ...sortedPhotos.filter((_, index) => playedIndexes.has(index)),
    ...sortedPhotos.filter((_, index) => !playedIndexes.has(index)),
  ];
}

/** Orders a stop's new `photos`. If the user arranged its `previousPhotos`, they stay in front. */
export function orderStopPhotos(photos: Photo[], previousPhotos: Photo[]): Photo[] {
  const isArrangedByUser = spreadPhotos(previousPhotos).some(
    (photo, index) => photo !== previousPhotos[index],
  );
  if (!isArrangedByUser) return spreadPhotos(photos);
  return [
    ...previousPhotos.filter((photo) => photos.includes(photo)),
    ...spreadPhotos(photos.filter((photo) => !previousPhotos.includes(photo))),
  ];
}
