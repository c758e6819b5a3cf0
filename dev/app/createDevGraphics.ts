import { NotoColorEmoji_400Regular } from '@expo-google-fonts/noto-color-emoji/400Regular';
import { NotoSansArabic_700Bold } from '@expo-google-fonts/noto-sans-arabic/700Bold';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import { Asset } from 'expo-asset';

import { createSkiaGraphics } from '@/services/graphics/createSkiaGraphics';
import type { Graphics } from '@/services/graphics/Graphics';

import { fetchPublicFile } from '../publicFiles';
import { trackCalls } from './pendingCalls';

export function createDevGraphics(): Graphics {
  return createSkiaGraphics({
    loadFontBytes: trackCalls(async (assetModule: number) => {
      const response = await fetchPublicFile(Asset.fromModule(assetModule).uri);
      return new Uint8Array(await response.arrayBuffer());
    }),
    // CanvasKit cannot use the system's fonts.
    fallbackFonts: [
      { family: 'Noto Color Emoji', assetModule: NotoColorEmoji_400Regular },
      { family: 'Noto Sans JP', assetModule: NotoSansJP_700Bold },
      { family: 'Noto Sans Arabic', assetModule: NotoSansArabic_700Bold },
    ],
  });
}
