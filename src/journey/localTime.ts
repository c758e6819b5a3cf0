import { tzOffset } from '@date-fns/tz';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { Coordinates, LocalTime } from '@/types';

const DEGREES_PER_HOUR = 15;

/** The UTC offset in force at `coordinates` at `instant` (Unix milliseconds). */
export function getUtcOffsetMs({ lat, lon }: Coordinates, instant: number): number {
  const offsetMinutes = tzOffset(lookUpTimeZone(lat, lon), new Date(instant));
  // The offset is NaN when the phone's zone database lacks the zone's name.
  const nauticalOffsetMinutes = Math.round(lon / DEGREES_PER_HOUR) * 60;
  return (
    (Number.isNaN(offsetMinutes) ? nauticalOffsetMinutes : offsetMinutes) * millisecondsInMinute
  );
}

export function toLocalTime(coordinates: Coordinates, instant: number): LocalTime {
  return instant + getUtcOffsetMs(coordinates, instant);
}

/** The number of the calendar day, counted from 1 January 1970. */
export function getDayNumber(localTime: LocalTime): number {
  return Math.floor(localTime / millisecondsInDay);
}
