import { getDayNumber } from '@/journey/localTime';
import type { DateRange, Locale, LocalTime } from '@/types';

const METRES_PER_UNIT = { km: 1000, mi: 1609.344 };
const METRES_PER_FOOT = 0.3048;

const DATE_STYLES = {
  /** Thu 11 Jun */
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thu 11 Jun 2026 */
  weekdayYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** Thu 11 Jun, 18:12 */
  weekdayTime: {
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  },
  /** 11 Jun */
  short: { day: 'numeric', month: 'short' },
  /** 11 Jun 2026 */
  shortYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** 11 June */
  long: { day: 'numeric', month: 'long' },
  /** 11 June 2026 */
  longYear: { day: 'numeric', month: 'long', year: 'numeric' },
  /** June 2026 */
  month: { month: 'long', year: 'numeric' },
  /** T */
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

/** The start of a range omits the year when the end states the same one. */
const STYLES_WITHOUT_YEAR: Partial<Record<DateStyle, DateStyle>> = {
  weekdayYear: 'weekday',
  shortYear: 'short',
  longYear: 'long',
};

export interface Formatter {
  formatNumber(value: number): string;
  /** A distance as number and unit, such as `{ amount: '5,940', unit: 'km' }`. */
  splitDistance(distanceM: number): { amount: string; unit: string };
  formatDistance(distanceM: number): string;
  formatDate(localTime: LocalTime, style: DateStyle): string;
  formatDateRange(range: DateRange, style: DateStyle): string;
}

/** Formats numbers, distances and dates in the phone's locale and units. */
export function createFormatter({
  languageTag,
  distanceUnit,
}: Pick<Locale, 'languageTag' | 'distanceUnit'>): Formatter {
  const integerFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 0 });
  const decimalFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });
  const dateFormats: Partial<Record<DateStyle, Intl.DateTimeFormat>> = {};

  function splitDistance(distanceM: number) {
    const distance = distanceM / METRES_PER_UNIT[distanceUnit];
    if (distanceUnit === 'km' && distanceM < 995) {
      return { amount: integerFormat.format(Math.round(distanceM / 10) * 10), unit: 'm' };
    }
    if (distanceUnit === 'mi' && distance < 0.1) {
      const distanceFeet = Math.round(distanceM / METRES_PER_FOOT / 10) * 10;
      return { amount: integerFormat.format(distanceFeet), unit: 'ft' };
    }
    const numberFormat = distance < 10 ? decimalFormat : integerFormat;
    return { amount: numberFormat.format(distance), unit: distanceUnit };
  }

  function formatDate(localTime: LocalTime, style: DateStyle) {
    const dateFormat = (dateFormats[style] ??= new Intl.DateTimeFormat(languageTag, {
      ...DATE_STYLES[style],
      timeZone: 'UTC',
    }));
    return dateFormat.format(localTime);
  }

  // Hermes lacks Intl.DateTimeFormat.prototype.formatRange.
  function formatDateRange({ start, end }: DateRange, style: DateStyle) {
    if (getDayNumber(start) === getDayNumber(end)) return formatDate(start, style);
    const [startDate, endDate] = [new Date(start), new Date(end)];
    const isSameYear = startDate.getUTCFullYear() === endDate.getUTCFullYear();
    const isSameMonth = isSameYear && startDate.getUTCMonth() === endDate.getUTCMonth();
    const endText = formatDate(end, style);
    // Where the locale puts the day first, a shared month is stated once: 3 – 5 Apr.
    if (isSameMonth && endText.startsWith(`${endDate.getUTCDate()} `)) {
      return `${startDate.getUTCDate()} – ${endText}`;
    }
    const startStyle = isSameYear ? (STYLES_WITHOUT_YEAR[style] ?? style) : style;
    return `${formatDate(start, startStyle)} – ${endText}`;
  }

  return {
    formatNumber: (value) => integerFormat.format(value),
    splitDistance,
    formatDistance(distanceM) {
      const { amount, unit } = splitDistance(distanceM);
      return `${amount} ${unit}`;
    },
    formatDate,
    formatDateRange,
  };
}
