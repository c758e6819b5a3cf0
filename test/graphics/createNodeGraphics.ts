import { readFileSync } from 'node:fs';

import iconCodePoints from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';
import { JsiSkApi } from '@shopify/react-native-skia/lib/commonjs/skia/web';
import initializeCanvasKit from 'canvaskit-wasm/bin/full/canvaskit';

import {
  createVideoFonts,
  type FontFile,
  ICON_FAMILY,
  TEXT_FAMILY,
} from '@/rendering/createVideoFonts';
import type { SkiaApi, VideoFonts } from '@/rendering/types';
import type { Graphics } from '@/services/graphics/Graphics';

const FONT_MODULES = [
  [TEXT_FAMILY, '@expo-google-fonts/inter/500Medium/Inter_500Medium.ttf'],
  [TEXT_FAMILY, '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf'],
  [TEXT_FAMILY, '@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf'],
  [TEXT_FAMILY, '@expo-google-fonts/inter/900Black/Inter_900Black.ttf'],
  [
    ICON_FAMILY,
    '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
  ],
  [
    'Noto Color Emoji',
    '@expo-google-fonts/noto-color-emoji/400Regular/NotoColorEmoji_400Regular.ttf',
  ],
  ['Noto Sans JP', '@expo-google-fonts/noto-sans-jp/700Bold/NotoSansJP_700Bold.ttf'],
  ['Noto Sans Arabic', '@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf'],
] as const;

export function readFontFiles(): FontFile[] {
  return FONT_MODULES.map(([family, modulePath]) => ({
    family,
    bytes: new Uint8Array(readFileSync(require.resolve(modulePath))),
  }));
}

/** Skia on the CPU through CanvasKit. It loads in plain Node, not under jest-expo. */
export async function createNodeGraphics(): Promise<Graphics> {
  const skia = JsiSkApi(await initializeCanvasKit()) as unknown as SkiaApi;
  let fonts: VideoFonts | undefined;
  return {
    skia,
    loadFonts: async () => (fonts ??= createVideoFonts(skia, readFontFiles(), iconCodePoints)),
    createFrameSurface: ({ width, height }) => skia.Surface.Make(width, height)!,
    PictureView: () => null,
  };
}
