const FALLBACK_NAME = 'Milereel';

/** At 4 bytes a code point, the name stays under the file systems' limit of 255 bytes. */
const MAX_CODE_POINT_COUNT = 50;

/**
 * Keeps letters, digits and hyphens in any script. Punctuation can form a path, and Android finds
 * no MIME type for a URI that contains some of it, such as an apostrophe.
 */
export function getVideoFileName(title: string): string {
  const words = title.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{N}\p{M}-]*/gu) ?? [];
  const name = [...words.join(' ')].slice(0, MAX_CODE_POINT_COUNT).join('').trim();
  return `${name || FALLBACK_NAME}.mp4`;
}
