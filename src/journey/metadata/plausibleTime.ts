import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

/** Where device clocks restart, with a day's margin for the zone: Unix, FAT and GPS, cameras, Apple. */
const UNSET_CLOCK_RANGES = [
  { start: -Infinity, end: Date.UTC(1971, 0, 1) },
  { start: Date.UTC(1979, 11, 31), end: Date.UTC(1980, 1, 1) },
  { start: Date.UTC(1999, 11, 31), end: Date.UTC(2000, 1, 1) },
  { start: Date.UTC(2000, 11, 31), end: Date.UTC(2001, 0, 2) },
];

/** A wall clock is up to 14 hours ahead of UTC. */
const FUTURE_TOLERANCE_MS = millisecondsInDay;

/** False for NaN, for the date of an unset clock and for a future date. */
export function isPlausibleTime(time: number, now: number): boolean {
  return (
    time <= now + FUTURE_TOLERANCE_MS &&
    !UNSET_CLOCK_RANGES.some(({ start, end }) => time >= start && time < end)
  );
}

/** True while it is 1 January anywhere on Earth. Most cameras restart on that day of some year. */
export function isNewYearsDay(instant: number): boolean {
  const year = new Date(instant + millisecondsInDay).getUTCFullYear();
  const noon = Date.UTC(year, 0, 1, 12);
  return Math.abs(instant - noon) <= 26 * millisecondsInHour;
}
