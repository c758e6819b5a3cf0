import type { ImageFormat } from '@shopify/react-native-skia';

import type { Graphics } from '@/services/graphics/Graphics';

const FORMAT_PNG: ImageFormat.PNG = 4;

export function encodeSolidImage({ skia }: Graphics, sizePx: number): Uint8Array {
  const surface = skia.Surface.Make(sizePx, sizePx)!;
  surface.getCanvas().clear(skia.Color('teal'));
  const bytes = surface.makeImageSnapshot().encodeToBytes(FORMAT_PNG);
  surface.dispose();
  return bytes;
}
