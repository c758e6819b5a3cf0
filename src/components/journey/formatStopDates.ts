import type { Formatter } from '@/formatting/createFormatter';
import { getStopDateRange } from '@/journey/totals';
import type { Stop } from '@/types';

/** Null for a stop without a time. */
export function formatStopDates(stop: Stop, formatter: Formatter): string | null {
  const dateRange = getStopDateRange(stop);
  return dateRange && formatter.formatDateRange(dateRange, 'weekday');
}
