import type { Photo, PhotoMetadata } from '@/types';

import type { StopGroup } from '../grouping/stopGroups';
import { assertWithinLimit } from '../JourneyLimitError';
import { applyChanges } from '../structuralSharing';

/** Appends, as Unplaced, each asset that `photos` lacks. */
export function appendPhotos(
  photos: Photo[],
  additions: PhotoMetadata[],
  createId: () => string,
): Photo[] {
  const newAssets = new Map(additions.map((addition) => [addition.assetUri, addition]));
  for (const photo of photos) newAssets.delete(photo.assetUri);
  assertWithinLimit('photos', photos.length + newAssets.size);

  const firstImportOrder = Math.max(-1, ...photos.map((photo) => photo.importOrder)) + 1;
  const newPhotos = [...newAssets.values()].map(({ assetUri, takenAt, lat, lon }, index) => ({
    id: createId(),
    assetUri,
    takenAt,
    lat,
    lon,
    stopId: null,
    orderInStop: 0,
    importOrder: firstImportOrder + index,
    isMissing: false,
    isMovedByUser: false,
  }));
  return [...photos, ...newPhotos];
}

export function markPhotoMoved(photo: Photo): Photo {
  return applyChanges(photo, { isMovedByUser: true });
}

export function markPhotosMoved(photos: Photo[], isMoved: (photo: Photo) => boolean): Photo[] {
  return photos.map((photo) => (isMoved(photo) ? markPhotoMoved(photo) : photo));
}

export function omitPhotos(groups: StopGroup[], photoIds: ReadonlySet<string>): StopGroup[] {
  return groups.map((group) => ({
    ...group,
    photos: group.photos.filter((photo) => !photoIds.has(photo.id)),
  }));
}
