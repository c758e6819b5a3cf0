import type { SkiaApi, VideoFonts } from './types';

export const TEXT_FAMILY = 'Inter';
export const ICON_FAMILY = 'MaterialCommunityIcons';

export interface FontFile {
  family: string;
  bytes: Uint8Array;
}

/** Each family of `fontFiles` other than the text and icon families becomes a fallback, in order. */
export function createVideoFonts(
  skia: SkiaApi,
  fontFiles: FontFile[],
  iconCodePoints: VideoFonts['iconCodePoints'],
): VideoFonts {
  const provider = skia.TypefaceFontProvider.Make();
  for (const { family, bytes } of fontFiles) {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(skia.Data.fromBytes(bytes));
    if (!typeface) throw new Error(`The font file of family "${family}" does not decode`);
    provider.registerFont(typeface, family);
  }
  const fallbackFamilies = fontFiles
    .map(({ family }) => family)
    .filter((family) => family !== TEXT_FAMILY && family !== ICON_FAMILY);
  return { provider, fallbackFamilies, iconCodePoints };
}
