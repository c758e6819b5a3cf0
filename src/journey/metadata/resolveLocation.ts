import type { AssetReading, Coordinates } from '@/types';

import { type ExifTags, parseSexagesimal, readText } from './exifTags';

/** Null unless both numbers are finite, in range and not both zero. */
function validateCoordinates(lat: number, lon: number): Coordinates | null {
  const isFinitePair = Number.isFinite(lat) && Number.isFinite(lon);
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isFinitePair && isInRange && (lat !== 0 || lon !== 0) ? { lat, lon } : null;
}

/** NaN without a valid reference, because the hemisphere is then unknown. */
function readExifDegrees(value: unknown, reference: unknown, [positive, negative]: string): number {
  const degrees = parseSexagesimal(value);
  const hemisphere = readText(reference).charAt(0).toUpperCase();
  if (hemisphere === negative) return -Math.abs(degrees);
  return hemisphere === positive ? degrees : NaN;
}

/** The library's location comes first, because it includes the user's corrections. */
export function resolveLocation(
  location: AssetReading['location'],
  tags: ExifTags,
): Coordinates | null {
  return (
    (location && validateCoordinates(location.latitude, location.longitude)) ??
    validateCoordinates(
      readExifDegrees(tags.GPSLatitude, tags.GPSLatitudeRef, 'NS'),
      readExifDegrees(tags.GPSLongitude, tags.GPSLongitudeRef, 'EW'),
    )
  );
}
