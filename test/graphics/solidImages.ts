import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/flyover/types';
import { renderImage } from '@/rendering/renderImage';
import type { SkiaApi } from '@/rendering/types';

export function createSolidImage(skia: SkiaApi, color: string, size: Size): SkImage {
  return renderImage(skia, size, 1, (canvas) => canvas.drawColor(skia.Color(color)));
}

/** A square PNG. */
export function encodeSolidImage(skia: SkiaApi, color: string, sizePx: number): Uint8Array {
  const image = createSolidImage(skia, color, { width: sizePx, height: sizePx });
  const bytes = image.encodeToBytes();
  image.dispose();
  return bytes;
}
