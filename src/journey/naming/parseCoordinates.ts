import type { Coordinates } from '@/types';

import { type Angle, parseAngles } from './parseAngles';

export type ParsedCoordinates =
  | { kind: 'coordinates'; coordinates: Coordinates }
  | { kind: 'invalid'; message: string }
  | { kind: 'text' };

const EXAMPLE = 'like 48.858, 2.294';
const MESSAGES = {
  ambiguousComma: `That comma could be a decimal mark or a separator. Use full stops, ${EXAMPLE}.`,
  oneNumber: `That’s only one number. Add the longitude too, ${EXAMPLE}.`,
  unreadable: `We can’t tell where the latitude ends and the longitude starts. Write them ${EXAMPLE}.`,
  hemispheres: 'Give one number N or S, and the other E or W.',
  signAndHemisphere: 'Use a minus sign or a compass letter, but not both.',
  minutes: 'Minutes and seconds must be less than 60.',
  swapped: 'Latitude comes first and must be between −90 and 90. Try swapping the two numbers.',
  latitude: 'Latitude must be between −90 and 90.',
  longitude: 'Longitude must be between −180 and 180.',
};

const MAX_ENTRY_LENGTH = 80;
const COORDINATE_CHARACTERS = /^[\dNSEW°'".,;+\- ]+$/;
/** Postcodes, dates and house numbers, such as "100-0001", "12.05.2026" and "114 55". */
const OTHER_NUMBERS = /\d-\d|\.\d+\.\d|^[\d ]+$/;

function normalizeEntry(text: string): string {
  // The degree and quote variants come first, because NFKC decomposes some of them.
  return text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″“”]|''/g, '"')
    .normalize('NFKC')
    .replace(/[−‐‒–—]/g, '-')
    .replace(/[、،]/g, ',')
    .replace(/[\s()[\]\u200e\u200f\u202a-\u202e]+/g, ' ')
    .replace(/([+-]) /g, '$1')
    .trim()
    .toUpperCase();
}

/** Converts decimal commas to points. Null when a comma can be read in two ways. */
function resolveCommas(text: string): string | null {
  // Beside a decimal point, a comma between digits must be the only separator.
  if (text.includes('.')) return /^[+-]?\d+,\d+[ ,;]|[ ,;][+-]?\d+,\d+$/.test(text) ? null : text;
  if (/^[+-]?\d+,\d+$/.test(text)) return null;
  const resolvedText = text
    .replace(/^([+-]?\d+,\d+),(\d+,\d+)$/, '$1 $2')
    .replace(/(\d),(?=\d)/g, '$1.');
  return /\.\d+\.\d/.test(resolvedText) ? null : resolvedText;
}

function toDegrees({ components, isNegative, hemisphere }: Angle): number {
  const magnitude = components.reduce((sum, value, index) => sum + value / 60 ** index, 0);
  return isNegative || hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
}

function createInvalidResult(cause: keyof typeof MESSAGES): ParsedCoordinates {
  return { kind: 'invalid', message: MESSAGES[cause] };
}

function convertAngles(angles: [Angle, Angle]): ParsedCoordinates {
  const hemispheres = angles.map((angle) => angle.hemisphere ?? '').join('');
  if (!/^([NS][EW]|[EW][NS]|)$/.test(hemispheres)) return createInvalidResult('hemispheres');
  if (hemispheres && angles.some((angle) => angle.isNegative))
    return createInvalidResult('signAndHemisphere');
  if (angles.some((angle) => angle.components.slice(1).some((value) => value >= 60))) {
    return createInvalidResult('minutes');
  }

  const [latitudeAngle, longitudeAngle] = /^[EW]/.test(hemispheres)
    ? [angles[1], angles[0]]
    : angles;
  const lat = toDegrees(latitudeAngle);
  const lon = toDegrees(longitudeAngle);
  if (Math.abs(lat) > 90) {
    const fitsWhenSwapped = !hemispheres && Math.abs(lon) <= 90 && Math.abs(lat) <= 180;
    return createInvalidResult(fitsWhenSwapped ? 'swapped' : 'latitude');
  }
  if (Math.abs(lon) > 180) return createInvalidResult('longitude');
  return { kind: 'coordinates', coordinates: { lat, lon } };
}

/** Classifies a search entry as coordinates, a faulty attempt at coordinates, or ordinary text. */
export function parseCoordinates(text: string): ParsedCoordinates {
  const entry = normalizeEntry(text);
  const isNumeric =
    entry.length <= MAX_ENTRY_LENGTH && COORDINATE_CHARACTERS.test(entry) && /\d/.test(entry);
  if (!isNumeric || OTHER_NUMBERS.test(entry)) return { kind: 'text' };

  const resolvedEntry = resolveCommas(entry)?.replace(';', ',').replace(/,$/, '');
  if (resolvedEntry === undefined) return createInvalidResult('ambiguousComma');

  const angles = parseAngles(resolvedEntry);
  const hasCoordinateNotation = /°|\d\.\d/.test(resolvedEntry);
  if (!angles) {
    if (!hasCoordinateNotation) return { kind: 'text' };
    const hasOneAngle = /^[NSEW ]*[+-]?[\d.]+ ?(°[\d.'" ]*)?[NSEW]?$/.test(resolvedEntry);
    return createInvalidResult(hasOneAngle ? 'oneNumber' : 'unreadable');
  }

  const result = convertAngles(angles);
  // Whole numbers with letters that form no valid pair are road names or postcodes: "E6 E18".
  const isRoadName = !hasCoordinateNotation && /[NSEW]/.test(resolvedEntry);
  return result.kind === 'invalid' && isRoadName ? { kind: 'text' } : result;
}
