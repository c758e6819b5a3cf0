import type { Coordinates, LocalTime, PhotoMetadata } from '@/types';

import { toLocalTime } from '../localTime';
import { getWallClockOffsetMs } from './utcOffset';

/** A photo whose zone is known, from its coordinates or else from its clock's offset. */
export type ZoneReference = { localTime: LocalTime } & (
  { coordinates: Coordinates } | { offsetMs: number }
);

export function listLocatedReferences(photos: PhotoMetadata[]): ZoneReference[] {
  return photos.flatMap(({ lat, lon, takenAt }) => {
    if (lat === null || lon === null || takenAt === null) return [];
    const coordinates = { lat, lon };
    return { coordinates, localTime: toLocalTime(coordinates, takenAt) };
  });
}

/** The UTC offset at `localTime` in the zone of the reference that is nearest in time. */
export function findNearestOffsetMs(
  references: ZoneReference[],
  localTime: LocalTime,
): number | null {
  let nearest: ZoneReference | null = null;
  let nearestGapMs = Infinity;
  for (const reference of references) {
    const gapMs = Math.abs(reference.localTime - localTime);
    if (gapMs >= nearestGapMs) continue;
    nearest = reference;
    nearestGapMs = gapMs;
  }
  if (nearest === null) return null;
  return 'coordinates' in nearest
    ? getWallClockOffsetMs(nearest.coordinates, localTime)
    : nearest.offsetMs;
}
