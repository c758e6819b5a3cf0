import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { Coordinates, LocalTime } from '@/types';

import type { ExifTimes } from './readExifTimes';
import { getWallClockOffsetMs, isValidOffset } from './utcOffset';

/** GPS time is the time of the last fix, so it lags the shutter. */
const LOCAL_ZONE_TOLERANCE_MS = 10 * millisecondsInMinute;
/** Stricter, because a stale fix can resemble the offset of another zone by chance. */
const OTHER_ZONE_TOLERANCE_MS = 5 * millisecondsInMinute;
/** Stricter again, because a fix that is half an hour old is more common than such a home zone. */
const FRACTIONAL_ZONE_TOLERANCE_MS = millisecondsInMinute;

const FRACTIONAL_OFFSETS_MS = [
  -9.5, -3.5, -2.5, 3.5, 4.5, 5.5, 5.75, 6.5, 8.75, 9.5, 10.5, 12.75, 13.75,
].map((hours) => hours * millisecondsInHour);

function roundToMultiple(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** Camera time minus GPS time. Without a GPS date, the value nearest to `expectedOffsetMs`. */
function measureOffsetMs(captureTime: LocalTime, times: ExifTimes, expectedOffsetMs: number) {
  if (times.gpsInstant !== null) return captureTime - times.gpsInstant;
  const differenceMs = captureTime - (times.gpsTimeOfDayMs ?? NaN);
  return differenceMs - roundToMultiple(differenceMs - expectedOffsetMs, millisecondsInDay);
}

/** The camera clock's UTC offset according to GPS time. Null when that is absent or stale. */
export function confirmGpsOffset(times: ExifTimes, coordinates: Coordinates | null): number | null {
  const { captureTime, gpsInstant, gpsTimeOfDayMs } = times;
  if (captureTime === null || (gpsInstant === null && gpsTimeOfDayMs === null)) return null;

  const zoneOffsetMs = coordinates && getWallClockOffsetMs(coordinates, captureTime);
  const measuredMs = measureOffsetMs(captureTime, times, zoneOffsetMs ?? 0);
  const isWithin = (offsetMs: number, toleranceMs: number) =>
    isValidOffset(offsetMs) && Math.abs(measuredMs - offsetMs) <= toleranceMs;
  if (zoneOffsetMs !== null && isWithin(zoneOffsetMs, LOCAL_ZONE_TOLERANCE_MS)) return zoneOffsetMs;

  // The clock is on home time, or is wrong by whole hours (daylight saving, AM for PM).
  const candidatesMs = [
    roundToMultiple(measuredMs, millisecondsInHour),
    ...(zoneOffsetMs === null
      ? FRACTIONAL_OFFSETS_MS
      : [zoneOffsetMs + roundToMultiple(measuredMs - zoneOffsetMs, millisecondsInHour)]),
  ];
  return (
    candidatesMs.find((offsetMs) => isWithin(offsetMs, OTHER_ZONE_TOLERANCE_MS)) ??
    FRACTIONAL_OFFSETS_MS.find((offsetMs) => isWithin(offsetMs, FRACTIONAL_ZONE_TOLERANCE_MS)) ??
    null
  );
}
