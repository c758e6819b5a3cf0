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

function parseRational(value: unknown, componentIndex: number): number {
  if (typeof value === 'number') return value;
  const text = readText(value);
  // Some cameras write unused minutes or seconds as 0/0.
  if (text === '0/0' && componentIndex > 0) return 0;
  const [numerator = '', denominator = '1'] = text.split('/');
  return numerator === '' ? NaN : Number(numerator) / Number(denominator);
}

function splitComponents(value: unknown): unknown[] {
  if (Array.isArray(value)) return value;
  return typeof value === 'string' ? readText(value).split(/[,:\s]+/) : [value];
}

/**
 * Reads degrees or hours, with optional minutes and seconds, from a number, an array or text such
 * as "56/1,9/1,1400/100" and "19:25:24". NaN when `value` is absent or malformed.
 */
export function parseSexagesimal(value: unknown): number {
  const components = splitComponents(value);
  if (components.length === 0 || components.length > 3) return NaN;
  return components.map(parseRational).reduce((sum, part, index) => sum + part / 60 ** index);
}
