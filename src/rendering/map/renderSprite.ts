import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import { colors } from '@/styles/colors';

import type { ResourceScope } from '../createResourceScope';
import { SPRITE_MARGIN, SPRITE_PIXEL_RATIO } from '../mapStyle';
import { createColor, createFillPaint } from '../paints';
import { renderImage } from '../renderImage';
import { TILE_CLAMP } from '../skiaEnums';
import type { SkiaApi } from '../types';
import { SHADOW_COLOR } from '../videoColors';

export const ORIGIN = { x: 0, y: 0 };
export const DISC_BORDER_WIDTH = 3;

const SHADOW_OFFSET = 2;
const SHADOW_SPREAD = 5;
const SHADOW_OPACITY = 0.3;

type DrawSprite = (canvas: SkCanvas, scope: ResourceScope) => void;

/** `draw` has its origin at the centre of a transparent square. */
export function renderSprite(skia: SkiaApi, diameter: number, draw: DrawSprite): SkImage {
  const side = diameter + 2 * SPRITE_MARGIN;
  return renderImage(skia, { width: side, height: side }, SPRITE_PIXEL_RATIO, (canvas, scope) => {
    canvas.translate(side / 2, side / 2);
    draw(canvas, scope);
  });
}

/** A white-bordered disc with a shadow, under whatever `drawContent` adds. */
export function renderDiscSprite(
  skia: SkiaApi,
  { diameter, color }: { diameter: number; color: string },
  drawContent?: DrawSprite,
): SkImage {
  return renderSprite(skia, diameter, (canvas, scope) => {
    const radius = diameter / 2;
    const shadowRadius = radius + SHADOW_SPREAD;
    const shadowShader = skia.Shader.MakeRadialGradient(
      { x: 0, y: SHADOW_OFFSET },
      shadowRadius,
      [1, 0.3, 0].map((share) => createColor(skia, SHADOW_COLOR, share * SHADOW_OPACITY)),
      [(radius - SHADOW_SPREAD) / shadowRadius, (radius + 1) / shadowRadius, 1],
      TILE_CLAMP,
    );
    const shadowPaint = scope.add(skia.Paint());
    shadowPaint.setShader(scope.add(shadowShader));
    canvas.drawCircle(0, SHADOW_OFFSET, shadowRadius, shadowPaint);
    canvas.drawCircle(0, 0, radius, scope.add(createFillPaint(skia, colors.background)));
    canvas.drawCircle(0, 0, radius - DISC_BORDER_WIDTH, scope.add(createFillPaint(skia, color)));
    drawContent?.(canvas, scope);
  });
}
