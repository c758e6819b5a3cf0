import type { SkCanvas } from '@shopify/react-native-skia';

import type { Rectangle } from '@/flyover/types';

import type { ResourceScope } from '../createResourceScope';
import { createFillPaint, createStrokePaint } from '../paints';
import { expandRectangle, roundCorners } from '../rectangles';
import { CLIP_DIFFERENCE, CLIP_INTERSECT } from '../skiaEnums';
import type { SkiaApi } from '../types';
import type { VideoColors } from '../videoColors';
import { createShadowPainter } from './createShadowPainter';

const PANEL_RADIUS = 30;
const PANEL_SHADOW_STRENGTH = 0.7;

export interface Painter {
  drawShadow(canvas: SkCanvas, bounds: Rectangle, opacity: number): void;
  drawPanel(canvas: SkCanvas, bounds: Rectangle, opacity: number): void;
  /** Calls `draw` clipped to `bounds`. Only a partial opacity costs a layer. */
  drawWithOpacity(canvas: SkCanvas, bounds: Rectangle, opacity: number, draw: () => void): void;
}

export function createPainter(skia: SkiaApi, scope: ResourceScope, colors: VideoColors): Painter {
  const drawShadow = createShadowPainter(skia, scope);
  const opacityPaint = scope.add(skia.Paint());
  const panelPaints = [scope.add(createFillPaint(skia, colors.panel))];
  if (colors.panelOutline) {
    panelPaints.push(scope.add(createStrokePaint(skia, colors.panelOutline, 1)));
  }

  return {
    drawShadow,
    drawPanel(canvas, bounds, opacity) {
      const shape = roundCorners(bounds, Math.min(PANEL_RADIUS, bounds.height / 2));
      canvas.save();
      if (opacity < 1) {
        const interior = roundCorners(expandRectangle(bounds, -1), shape.rx);
        canvas.clipRRect(interior, CLIP_DIFFERENCE, false);
      }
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
