import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { Inter_900Black } from '@expo-google-fonts/inter/900Black';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Skia } from '@shopify/react-native-skia';

import { createVideoFonts, ICON_FAMILY, TEXT_FAMILY } from '@/rendering/createVideoFonts';
import type { VideoFonts } from '@/rendering/types';

import type { Graphics } from './Graphics';
import { PictureView } from './PictureView';

interface FontAsset {
  family: string;
  assetModule: number;
}

interface SkiaGraphicsOptions {
  loadFontBytes: (assetModule: number) => Promise<Uint8Array>;
  /** For a platform without system fonts. */
  fallbackFonts?: FontAsset[];
}

const FONT_ASSETS: FontAsset[] = [
  { family: TEXT_FAMILY, assetModule: Inter_500Medium },
  { family: TEXT_FAMILY, assetModule: Inter_700Bold },
  { family: TEXT_FAMILY, assetModule: Inter_800ExtraBold },
  { family: TEXT_FAMILY, assetModule: Inter_900Black },
  { family: ICON_FAMILY, assetModule: MaterialCommunityIcons.font['material-community'] as number },
];

export function createSkiaGraphics({
  loadFontBytes,
  fallbackFonts = [],
}: SkiaGraphicsOptions): Graphics {
  let fontsPromise: Promise<VideoFonts> | null = null;

  async function readFonts() {
    const fontFiles = await Promise.all(
      [...FONT_ASSETS, ...fallbackFonts].map(async ({ family, assetModule }) => ({
        family,
        bytes: await loadFontBytes(assetModule),
      })),
    );
    return createVideoFonts(Skia, fontFiles, MaterialCommunityIcons.glyphMap);
  }

  return {
    skia: Skia,
    PictureView,
    loadFonts() {
      fontsPromise ??= readFonts().catch((error: unknown) => {
        // A failure is not cached, so that Retry reads the files again.
        fontsPromise = null;
        throw error;
      });
      return fontsPromise;
    },
    createFrameSurface({ width, height }) {
      const surface = Skia.Surface.MakeOffscreen(width, height);
      if (!surface) throw new Error(`Cannot allocate a frame surface of ${width}×${height} pixels`);
      return surface;
    },
  };
}
