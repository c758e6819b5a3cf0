import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import type { Coordinates, LocalTime } from '@/types';

import { getUtcOffsetMs } from '../localTime';

export function isValidOffset(offsetMs: number): boolean {
  return offsetMs >= -12 * millisecondsInHour && offsetMs <= 14 * millisecondsInHour;
}

/**
 * The UTC offset of a clock at `coordinates` that shows `localTime`. A time that a change of offset
 * skips or repeats gets the offset from before the change.
 */
export function getWallClockOffsetMs(coordinates: Coordinates, localTime: LocalTime): number {
  const offsetBeforeMs = getUtcOffsetMs(coordinates, localTime - millisecondsInDay);
  if (getUtcOffsetMs(coordinates, localTime - offsetBeforeMs) === offsetBeforeMs) {
    return offsetBeforeMs;
  }
  const offsetAfterMs = getUtcOffsetMs(coordinates, localTime + millisecondsInDay);
  const isAfterChange = getUtcOffsetMs(coordinates, localTime - offsetAfterMs) === offsetAfterMs;
  return isAfterChange ? offsetAfterMs : offsetBeforeMs;
}
