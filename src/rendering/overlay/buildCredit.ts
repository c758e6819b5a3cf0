import type { SkCanvas } from '@shopify/react-native-skia';

import { FRAME_LAYOUTS } from '@/flyover/frameLayout';

import type { ResourceScope } from '../createResourceScope';
import { createFillPaint } from '../paints';
import { getCentre, roundCorners } from '../rectangles';
import { drawCentredText, layOutLine } from '../text/layOutText';
import type { OverlayContext } from './types';

const HEIGHT = 20;
const HORIZONTAL_PADDING = 8;
const BACKGROUND_OPACITY = 0.78;

/** The map's attribution, in the bottom right corner of the safe area. */
export function buildCredit(context: OverlayContext, scope: ResourceScope) {
  const { skia, colors, plan, credit } = context;
  const { safeArea } = FRAME_LAYOUTS[plan.orientation];
  const style = { fontSize: 11, weight: 500, color: colors.textSecondary } as const;
  const text = layOutLine(context, scope, credit, style);
  const paint = scope.add(createFillPaint(skia, colors.panel, BACKGROUND_OPACITY));
  const width = text.width + 2 * HORIZONTAL_PADDING;
  const x = safeArea.x + safeArea.width - width;
  const bounds = { x, y: safeArea.y + safeArea.height - HEIGHT, width, height: HEIGHT };

  return function drawCredit(canvas: SkCanvas) {
    canvas.drawRRect(roundCorners(bounds, HEIGHT / 2), paint);
    drawCentredText(canvas, text, getCentre(bounds));
  };
}
