import type { SkImage } from '@shopify/react-native-skia';

import { VIDEO_PIXEL_RATIO } from '@/flyover/frameLayout';
import { colors } from '@/styles/colors';

import { getStopIconName } from '../map/markerSprites';
import { createFillPaint } from '../paints';
import { renderImage } from '../renderImage';
import { drawCentredText, layOutIcon, layOutLine } from '../text/layOutText';
import { getDistanceToStopM, HEADING_STYLE } from './labels';
import type { OverlayContext } from './types';

const SIZE = { width: 440, height: 280 };
const ICON_CENTRE = { x: 220, y: 104 };
const RIPPLE_RADII = [250, 185, 125];

function getPostcardText(context: OverlayContext, stopIndex: number): string {
  if (stopIndex === 0) return 'Setting off';
  return `${context.formatter.formatDistance(getDistanceToStopM(context, stopIndex))} travelled`;
}

/** The picture on the card of a stop without photos. */
export function renderPostcard(context: OverlayContext, stopIndex: number): SkImage {
  const { skia } = context;
  return renderImage(skia, SIZE, VIDEO_PIXEL_RATIO, (canvas, scope) => {
    canvas.drawColor(skia.Color(colors.accent));
    const paint = scope.add(createFillPaint(skia, colors.background, 0.07));
    for (const radius of RIPPLE_RADII)
      canvas.drawCircle(ICON_CENTRE.x, ICON_CENTRE.y, radius, paint);
    paint.setAlphaf(1);
    canvas.drawCircle(ICON_CENTRE.x, ICON_CENTRE.y, 56, paint);

    const iconName = getStopIconName(context.document.journey, stopIndex);
    const icon = layOutIcon(context, scope, iconName, { fontSize: 64, color: colors.accent });
    drawCentredText(canvas, icon, ICON_CENTRE);
    const style = { ...HEADING_STYLE, fontSize: 32, color: colors.textInverse };
    const text = layOutLine(context, scope, getPostcardText(context, stopIndex), style);
    drawCentredText(canvas, text, { x: ICON_CENTRE.x, y: 212 });
  });
}
