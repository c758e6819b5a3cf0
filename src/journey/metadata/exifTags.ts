export type ExifTags = Record<string, unknown>;

function getDictionary(exif: ExifTags, key: string): ExifTags {
  const dictionary = exif[key];
  return typeof dictionary === 'object' && dictionary !== null ? (dictionary as ExifTags) : {};
}

/** Converts the nested dictionaries of iOS to the flat tags of Android and the iOS picker. */
export function flattenExif(exif: ExifTags | null): ExifTags {
  if (exif === null) return {};
  const tags = { ...exif, ...getDictionary(exif, '{Exif}') };
  for (const [name, value] of Object.entries(getDictionary(exif, '{GPS}'))) {
    tags[`GPS${name}`] = value;
  }
  return tags;
}

/** Empty when `value` is not a string. EXIF strings can be padded with spaces or NUL characters. */
export function readText(value: unknown): string {
  return typeof value === 'string' ? value.replace(/\0/g, '').trim() : '';
}

function parseRational(value: unknown): number {
  if (typeof value === 'number') return value;
  const [numerator = '', denominator = '1'] = readText(value).split('/');
  // Some cameras write an unused component as 0/0.
  if (numerator === '0') return 0;
  return numerator === '' ? NaN : Number(numerator) / Number(denominator);
}

/**
 * Reads degrees or hours, with optional minutes and seconds, from a number, an array or text such
 * as "56/1,9/1,1400/100" and "19:25:24". NaN when `value` is absent or malformed.
 */
export function parseSexagesimal(value: unknown): number {
  const components: unknown[] = Array.isArray(value)
    ? value
    : typeof value === 'string'
      ? readText(value).split(/[,:\s]+/)
      : [value];
  if (components.length === 0 || components.length > 3) return NaN;
  return components.map(parseRational).reduce((sum, part, index) => sum + part / 60 ** index);
}
