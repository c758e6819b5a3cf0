import type { DateRange, Journey, Stop } from '@/types';

import { getDayNumber, toLocalTime } from './localTime';

export interface JourneyTotals {
  distanceM: number;
  stopCount: number;
  /** Null when no stop has a time. */
  dateRange: DateRange | null;
  /** Calendar days, the first and the last included. */
  dayCount: number | null;
}

/** Stops are immutable, and a zone lookup through `Intl` is slow on a phone. */
const dateRangeCache = new WeakMap<Stop, DateRange>();

/** The visit in the stop's own time zone, or null for a stop without a time. */
export function getStopDateRange(stop: Stop): DateRange | null {
  if (stop.arrivedAt === null) return null;
  const dateRange = dateRangeCache.get(stop) ?? {
    start: toLocalTime(stop, stop.arrivedAt),
    end: toLocalTime(stop, stop.departedAt ?? stop.arrivedAt),
  };
  dateRangeCache.set(stop, dateRange);
  return dateRange;
}

function getJourneyDateRange(stops: Stop[]): DateRange | null {
  const ranges = stops.map(getStopDateRange).filter((range) => range !== null);
  if (ranges.length === 0) return null;
  return {
    start: Math.min(...ranges.map((range) => range.start)),
    end: Math.max(...ranges.map((range) => range.end)),
  };
}

export function getJourneyTotals({ stops, legs }: Journey): JourneyTotals {
  const dateRange = getJourneyDateRange(stops);
  return {
    distanceM: legs.reduce((sum, leg) => sum + leg.distanceM, 0),
    stopCount: stops.length,
    dateRange,
    dayCount: dateRange && getDayNumber(dateRange.end) - getDayNumber(dateRange.start) + 1,
  };
}
