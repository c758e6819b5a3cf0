import type { SkImage } from '@shopify/react-native-skia';

import { SPRITE_PIXEL_RATIO } from '@/rendering/mapStyle';
import { createFillPaint } from '@/rendering/paints';
import { renderImage } from '@/rendering/renderImage';
import type { SkiaApi } from '@/rendering/types';
import { colors, mapColors } from '@/styles/colors';
import type { MapTheme } from '@/types';

// Lengths are in points, from the pin's tip. A sprite is centred on its location, so the pin
// fills the upper half.
const SPRITE_SIZE = { width: 36, height: 96 };
const HEAD_Y = -29;
const HEAD_HOLE_RADIUS = 5.5;
const PIN_OUTLINE = 'M0 0C-4 -8 -15 -17 -15 -29A15 15 0 0 1 15 -29C15 -17 4 -8 0 0Z';
const SHADOW_BOUNDS = { x: -7, y: -2.5, width: 14, height: 5 };
const SHADOW_OPACITY = 0.22;

export function createPinSprite(skia: SkiaApi, theme: MapTheme): SkImage {
  return renderImage(skia, SPRITE_SIZE, SPRITE_PIXEL_RATIO, (canvas, scope) => {
    const createPaint = (color: string) => scope.add(createFillPaint(skia, color));
    const outline = scope.add(skia.Path.MakeFromSVGString(PIN_OUTLINE)!);
    const shadowPaint = createPaint(colors.backgroundDark);
    shadowPaint.setAlphaf(SHADOW_OPACITY);

    canvas.translate(SPRITE_SIZE.width / 2, SPRITE_SIZE.height / 2);
    canvas.drawOval(SHADOW_BOUNDS, shadowPaint);
    canvas.drawPath(outline, createPaint(mapColors[theme].route));
    canvas.drawCircle(0, HEAD_Y, HEAD_HOLE_RADIUS, createPaint(colors.background));
  });
}
