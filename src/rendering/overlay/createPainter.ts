import type { SkCanvas } from '@shopify/react-native-skia';

import type { Rectangle } from '@/flyover/types';

import type { ResourceScope } from '../createResourceScope';
import { createFillPaint, createStrokePaint } from '../paints';
import { expandRectangle, roundCorners } from '../rectangles';
import { renderImage } from '../renderImage';
import { BLUR_NORMAL, CLIP_DIFFERENCE, CLIP_INTERSECT, FILTER_LINEAR } from '../skiaEnums';
import type { SkiaApi } from '../types';
import { SHADOW_COLOR, type VideoColors } from '../videoColors';

const PANEL_RADIUS = 30;
const PANEL_SHADOW_STRENGTH = 0.7;

const SHADOW_SIGMA = 7;
const SHADOW_SPREAD = 14;
const SHADOW_OFFSET = 6;
const SHADOW_OPACITY = 0.26;
const SHADOW_CORNER_RADIUS = 24;

/** The side of a corner of the shadow's nine-patch image. */
const SHADOW_CORNER_SIZE = SHADOW_SPREAD + SHADOW_CORNER_RADIUS + SHADOW_SIGMA;

export interface Painter {
  drawShadow(canvas: SkCanvas, bounds: Rectangle, opacity: number): void;
  drawPanel(canvas: SkCanvas, bounds: Rectangle, opacity: number): void;
  /** Calls `draw` clipped to `bounds`. Only a partial opacity costs a layer. */
  drawWithOpacity(canvas: SkCanvas, bounds: Rectangle, opacity: number, draw: () => void): void;
}

/** Excludes the part of a rounded rectangle that its fill is sure to cover, to save fill time. */
export function clipOutInterior(canvas: SkCanvas, bounds: Rectangle, radius: number): void {
  // A corner's arc passes 1 − 1 / √2 of the radius inside both edges.
  canvas.clipRect(expandRectangle(bounds, -radius * 0.3 - 1), CLIP_DIFFERENCE, false);
}

/** Blurred once and stretched to any size, since a blur per frame is slow. */
function renderShadow(skia: SkiaApi) {
  const size = { width: 2 * SHADOW_CORNER_SIZE + 2, height: 2 * SHADOW_CORNER_SIZE + 2 };
  return renderImage(skia, size, 1, (canvas, scope) => {
    const paint = scope.add(createFillPaint(skia, SHADOW_COLOR, SHADOW_OPACITY));
    paint.setMaskFilter(scope.add(skia.MaskFilter.MakeBlur(BLUR_NORMAL, SHADOW_SIGMA, true)));
    const bounds = expandRectangle({ x: 0, y: 0, ...size }, -SHADOW_SPREAD - 2);
    canvas.drawRRect(roundCorners(bounds, SHADOW_CORNER_RADIUS), paint);
  });
}

export function createPainter(skia: SkiaApi, scope: ResourceScope, colors: VideoColors): Painter {
  const shadow = scope.add(renderShadow(skia));
  const shadowCentre = { x: SHADOW_CORNER_SIZE, y: SHADOW_CORNER_SIZE, width: 2, height: 2 };
  const opacityPaint = scope.add(skia.Paint());
  const panelPaints = [scope.add(createFillPaint(skia, colors.panel))];
  if (colors.panelOutline) {
    panelPaints.push(scope.add(createStrokePaint(skia, colors.panelOutline, 1)));
  }

  function drawShadow(canvas: SkCanvas, bounds: Rectangle, opacity: number) {
    const shadowBounds = expandRectangle({ ...bounds, y: bounds.y + SHADOW_OFFSET }, SHADOW_SPREAD);
    opacityPaint.setAlphaf(opacity);
    canvas.drawImageNine(shadow, shadowCentre, shadowBounds, FILTER_LINEAR, opacityPaint);
  }

  return {
    drawShadow,
    drawPanel(canvas, bounds, opacity) {
      const shape = roundCorners(bounds, Math.min(PANEL_RADIUS, bounds.height / 2));
      canvas.save();
      canvas.clipRRect(roundCorners(expandRectangle(bounds, -1), shape.rx), CLIP_DIFFERENCE, false);
      drawShadow(canvas, bounds, opacity * PANEL_SHADOW_STRENGTH);
      canvas.restore();
      for (const paint of panelPaints) {
        paint.setAlphaf(opacity);
        canvas.drawRRect(shape, paint);
      }
    },
    drawWithOpacity(canvas, bounds, opacity, draw) {
      if (opacity <= 0) return;
      const saveCount = canvas.save();
      canvas.clipRect(bounds, CLIP_INTERSECT, false);
      if (opacity < 1) {
        opacityPaint.setAlphaf(opacity);
        // The clip sizes the layer: native Skia frees a plain `bounds` argument before using it.
        canvas.saveLayer(opacityPaint);
      }
      draw();
      canvas.restoreToCount(saveCount);
    },
  };
}
