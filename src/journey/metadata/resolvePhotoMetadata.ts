import { millisecondsInWeek } from 'date-fns/constants';

import type { AssetReading, Coordinates, PhotoMetadata } from '@/types';

import { confirmGpsOffset } from './confirmGpsOffset';
import { flattenExif } from './exifTags';
import { isNewYearsDay, isPlausibleTime } from './plausibleTime';
import { type ExifTimes, readExifTimes } from './readExifTimes';
import { resolveLocation } from './resolveLocation';
import { getWallClockOffsetMs } from './utcOffset';
import { findNearestOffsetMs, listLocatedReferences, type ZoneReference } from './zoneReferences';

/** What one photo's own data establishes. */
interface PhotoEvidence {
  metadata: PhotoMetadata;
  times: ExifTimes;
  /** The camera clock's offset, from the offset tag or from GPS time. */
  clockOffsetMs: number | null;
}

function resolveOwnTime(
  { captureTime, gpsInstant }: ExifTimes,
  clockOffsetMs: number | null,
  libraryTime: number | null,
  coordinates: Coordinates | null,
): number | null {
  if (captureTime !== null && clockOffsetMs !== null) return captureTime - clockOffsetMs;
  if (libraryTime !== null) return libraryTime;
  if (captureTime !== null && coordinates !== null) {
    return captureTime - getWallClockOffsetMs(coordinates, captureTime);
  }
  return gpsInstant;
}

function readEvidence(reading: AssetReading, now: number): PhotoEvidence {
  const { assetUri, location, creationTime, exif } = reading;
  const tags = flattenExif(exif);
  const coordinates = resolveLocation(location, tags);
  const times = readExifTimes(tags, now);
  const clockOffsetMs = times.captureOffsetMs ?? confirmGpsOffset(times, coordinates);
  const libraryTime =
    creationTime !== null && isPlausibleTime(creationTime, now) ? creationTime : null;
  const takenAt = resolveOwnTime(times, clockOffsetMs, libraryTime, coordinates);
  return {
    metadata: { assetUri, takenAt, lat: coordinates?.lat ?? null, lon: coordinates?.lon ?? null },
    times,
    clockOffsetMs,
  };
}

function needsTripZone({ metadata, times }: PhotoEvidence): boolean {
  return metadata.takenAt === null && times.captureTime !== null;
}

function listOffsetReferences(photos: PhotoEvidence[]): ZoneReference[] {
  return photos.flatMap(({ metadata, times: { captureTime }, clockOffsetMs }) =>
    metadata.lat === null && captureTime !== null && clockOffsetMs !== null
      ? { localTime: captureTime, offsetMs: clockOffsetMs }
      : [],
  );
}

function resolveTripTime({ captureTime, fileOffsetMs }: ExifTimes, references: ZoneReference[]) {
  if (captureTime === null) return null;
  const offsetMs = findNearestOffsetMs(references, captureTime) ?? fileOffsetMs;
  return offsetMs === null ? null : captureTime - offsetMs;
}

/** Distinguishes a camera that was reset to 1 January from a New Year photo of this trip. */
function isResetClock(takenAt: number, tripPhotos: PhotoMetadata[]): boolean {
  if (!isNewYearsDay(takenAt)) return false;
  const tripTimes = tripPhotos.flatMap((photo) =>
    photo.lat === null ? [] : (photo.takenAt ?? []),
  );
  return (
    tripTimes.length > 0 && tripTimes.every((time) => Math.abs(time - takenAt) > millisecondsInWeek)
  );
}

/**
 * Resolves each photo's location and UTC time, in the order of `readings`. `knownPhotos` are the
 * project's existing photos, which can supply the zone of a new photo without a location.
 */
export function resolvePhotoMetadata(
  readings: AssetReading[],
  { now, knownPhotos = [] }: { now: number; knownPhotos?: PhotoMetadata[] },
): PhotoMetadata[] {
  const photos = readings.map((reading) => readEvidence(reading, now));
  const tripPhotos = [...knownPhotos, ...photos.map((photo) => photo.metadata)];
  // Each reference costs a zone lookup, and most imports need none.
  const references = photos.some(needsTripZone)
    ? [...listLocatedReferences(tripPhotos), ...listOffsetReferences(photos)]
    : [];

  return photos.map(({ metadata, times, clockOffsetMs }) => {
    if (metadata.lat !== null || clockOffsetMs !== null) return metadata;
    const takenAt = metadata.takenAt ?? resolveTripTime(times, references);
    const isUnset = takenAt !== null && isResetClock(takenAt, tripPhotos);
    return { ...metadata, takenAt: isUnset ? null : takenAt };
  });
}
