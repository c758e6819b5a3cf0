import type { SkColor, SkPaint } from '@shopify/react-native-skia';

import { CAP_ROUND, JOIN_ROUND, PAINT_STROKE } from './skiaEnums';
import type { SkiaApi } from './types';

export function createColor(skia: SkiaApi, color: string, opacity: number): SkColor {
  const [red, green, blue] = skia.Color(color);
  return Float32Array.of(red!, green!, blue!, opacity);
}

export function createFillPaint(skia: SkiaApi, color: string, opacity = 1): SkPaint {
  const paint = skia.Paint();
  paint.setColor(createColor(skia, color, opacity));
  return paint;
}

export function createStrokePaint(skia: SkiaApi, color: string, width: number): SkPaint {
  const paint = createFillPaint(skia, color);
  paint.setStyle(PAINT_STROKE);
  paint.setStrokeWidth(width);
  paint.setStrokeCap(CAP_ROUND);
  paint.setStrokeJoin(JOIN_ROUND);
  return paint;
}
