import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import type { LocalTime } from '@/types';

import { type ExifTags, parseSexagesimal, readText } from './exifTags';
import { isPlausibleTime } from './plausibleTime';
import { isValidOffset } from './utcOffset';

/** Each value is null when its tag is absent, malformed or implausible. */
export interface ExifTimes {
  captureTime: LocalTime | null;
  captureOffsetMs: number | null;
  /** The offset of the clock that last wrote the file. */
  fileOffsetMs: number | null;
  gpsInstant: number | null;
  /** Milliseconds since UTC midnight. Set only when the GPS time has no date. */
  gpsTimeOfDayMs: number | null;
}

// Cameras and editors vary the separators, and pad with spaces instead of zeros.
const DATE_PATTERN = /^(\d{4})[:./-] ?(\d{1,2})[:./-] ?(\d{1,2})/;
const TIME_PATTERN = /^[ T:]+(\d{1,2})[:.] ?(\d{1,2})(?:[:.] ?(\d{1,2}))?(?: ?([AP])M)?/i;
const OFFSET_PATTERN = /([+-])(\d{1,2})(?::?([0-5]\d))?$/;
/** Midnight on 1 January, and the constant that some Android camera drivers write. */
const PLACEHOLDER_PATTERN = /^\d{4}:01:01 00:00:00$|^2002:12:08 12:00:00$/;

/** UTC midnight of the date at the start of `text`, or NaN. */
function parseDate(text: string): number {
  const [, year = NaN, month = NaN, day = NaN] = DATE_PATTERN.exec(text)?.map(Number) ?? [];
  const date = new Date(Date.UTC(year, month - 1, day));
  // `Date.UTC` accepts 30 February and maps the years 0 to 99 to the 1900s.
  const exists = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
  return exists ? date.getTime() : NaN;
}

function parseTimeOfDayMs(text: string): number {
  const match = TIME_PATTERN.exec(text.replace(DATE_PATTERN, ''));
  if (!match) return NaN;
  const [hours, minutes, seconds] = [Number(match[1]), Number(match[2]), Number(match[3] ?? 0)];
  if (hours > 24 || minutes > 59 || seconds > 60) return NaN;
  const meridiem = match[4]?.toUpperCase();
  // Some phones write the first hour of the day as 24.
  const hourOfDay = meridiem ? (hours % 12) + (meridiem === 'P' ? 12 : 0) : hours % 24;
  return ((hourOfDay * 60 + minutes) * 60 + seconds) * 1000;
}

/** EXIF has a date, a fraction and an offset tag for each of these events. */
type CaptureEvent = 'Original' | 'Digitized';

function parseCaptureTime(tags: ExifTags, event: CaptureEvent): LocalTime {
  const text = readText(tags[`DateTime${event}`]);
  if (PLACEHOLDER_PATTERN.test(text)) return NaN;
  // Android and iOS spell the tag differently. It orders the photos of a burst.
  const fraction = readText(tags[`SubSecTime${event}`] ?? tags[`SubsecTime${event}`]);
  const fractionMs = /^\d+$/.test(fraction) ? Number(fraction.padEnd(3, '0').slice(0, 3)) : 0;
  return parseDate(text) + parseTimeOfDayMs(text) + fractionMs;
}

function parseOffsetMs(value: unknown): number | null {
  const text = readText(value);
  if (text.endsWith('Z')) return 0;
  const match = OFFSET_PATTERN.exec(text);
  if (!match) return null;
  const magnitudeMs = (Number(match[2]) * 60 + Number(match[3] ?? 0)) * millisecondsInMinute;
  const offsetMs = match[1] === '-' ? -magnitudeMs : magnitudeMs;
  return isValidOffset(offsetMs) ? offsetMs : null;
}

export function readExifTimes(tags: ExifTags, now: number): ExifTimes {
  const keepPlausible = (time: number) => (isPlausibleTime(time, now) ? time : null);
  // A camera digitises at the moment of capture, and some write only that date.
  const event = Number.isNaN(parseCaptureTime(tags, 'Original')) ? 'Digitized' : 'Original';
  const gpsDate = readText(tags.GPSDateStamp);
  const gpsHours = parseSexagesimal(tags.GPSTimeStamp);
  const gpsTimeMs =
    gpsHours >= 0 && gpsHours < 24 ? Math.round(gpsHours * millisecondsInHour) : NaN;
  return {
    captureTime: keepPlausible(parseCaptureTime(tags, event)),
    // Some editors append the offset to the date.
    captureOffsetMs:
      parseOffsetMs(tags[`OffsetTime${event}`]) ??
      parseOffsetMs(tags.OffsetTimeOriginal) ??
      parseOffsetMs(tags[`DateTime${event}`]),
    fileOffsetMs: parseOffsetMs(tags.OffsetTime),
    gpsInstant: keepPlausible(parseDate(gpsDate) + gpsTimeMs),
    // A receiver without a fix writes 00:00:00.
    gpsTimeOfDayMs: gpsDate === '' && gpsTimeMs > 0 ? gpsTimeMs : null,
  };
}
