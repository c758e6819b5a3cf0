import type { SkCanvas } from '@shopify/react-native-skia';

import { FRAME_LAYOUTS } from '@/flyover/frameLayout';
import { easeInOut } from '@/flyover/interpolation';

import type { ResourceScope } from '../createResourceScope';
import { createColor } from '../paints';
import { listCoverPhotos } from '../photoUsage';
import { expandRectangle } from '../rectangles';
import { TILE_CLAMP } from '../skiaEnums';
import { drawText, fitText, type TextBlock } from '../text/layOutText';
import type { PhotoImageLookup } from '../types';
import { createCardPainter } from './createCardPainter';
import { EYEBROW_STYLE, HEADING_STYLE } from './labels';
import type { TitleLayout } from './overlayLayout';
import { placeCoverCards } from './placeCoverCards';
import type { OverlayContext } from './types';

const EYEBROW_HEIGHT = 26;
const COVER_GAP = 24;
const BACKDROP_OPACITY = 0.94;
const BACKDROP_STOPS = [0, 0.2, 0.4, 0.6, 0.8, 1];
const FADE_DISTANCE = 10;
const COVER_PUSH_IN_PER_SECOND = 0.03;

function createBackdropPaint(context: OverlayContext, scope: ResourceScope, layout: TitleLayout) {
  const { skia, colors } = context;
  const { from, to } = layout.backdrop;
  const stopColors = BACKDROP_STOPS.map((fraction) =>
    createColor(skia, colors.backdrop, BACKDROP_OPACITY * (1 - easeInOut(fraction))),
  );
  const shader = skia.Shader.MakeLinearGradient(from, to, stopColors, BACKDROP_STOPS, TILE_CLAMP);
  const paint = scope.add(skia.Paint());
  paint.setShader(scope.add(shader));
  return paint;
}

/** The trip's dates, its title and its cover photos, on a backdrop that fades into the map. */
export function buildTitle(context: OverlayContext, scope: ResourceScope, layout: TitleLayout) {
  const { colors, painter, plan, totals, formatter } = context;
  const { area, fontSize, isCentred, coverSize, backdrop } = layout;
  const frameSize = FRAME_LAYOUTS[plan.orientation].size;
  const backdropPaint = createBackdropPaint(context, scope, layout);
  const backdropBounds = {
    x: 0,
    y: 0,
    width: backdrop.to.x || frameSize.width,
    height: backdrop.to.y || frameSize.height,
  };
  const drawCards = createCardPainter(context.skia, scope, painter);
  const coverUris = coverSize ? listCoverPhotos(plan) : [];

  const dates = totals.dateRange ? formatter.formatDateRange(totals.dateRange, 'longYear') : '';
  const eyebrowStyle = { ...EYEBROW_STYLE, fontSize: 16, color: colors.accent };
  const eyebrowBox = { width: area.width, height: EYEBROW_HEIGHT };
  const eyebrow = fitText(context, scope, dates.toUpperCase(), eyebrowStyle, eyebrowBox);
  const titleStyle = { ...HEADING_STYLE, fontSize, color: colors.text, isCentred };
  const titleBox = { width: area.width, height: area.height - EYEBROW_HEIGHT };
  const title = fitText(context, scope, context.document.project.title, titleStyle, titleBox);
  const textBounds = { ...area, height: EYEBROW_HEIGHT + title.height };
  const getLeft = ({ width }: TextBlock) => area.x + (isCentred ? (area.width - width) / 2 : 0);

  return function drawTitle(
    canvas: SkCanvas,
    { opacity, elapsedSeconds }: { opacity: number; elapsedSeconds: number },
    getPhotoImage: PhotoImageLookup,
  ) {
    backdropPaint.setAlphaf(opacity);
    canvas.drawRect(backdropBounds, backdropPaint);
    const top = area.y + FADE_DISTANCE * (1 - opacity);
    painter.drawWithOpacity(canvas, expandRectangle(textBounds, 2 * FADE_DISTANCE), opacity, () => {
      drawText(canvas, eyebrow, { x: getLeft(eyebrow), y: top });
      drawText(canvas, title, { x: getLeft(title), y: top + EYEBROW_HEIGHT });
    });
    if (!coverSize) return;
    const images = coverUris.flatMap((assetUri) => getPhotoImage(assetUri) ?? []);
    const coverArea = { x: area.x, y: top + textBounds.height + COVER_GAP, ...coverSize };
    const zoom = 1 + COVER_PUSH_IN_PER_SECOND * elapsedSeconds;
    drawCards(canvas, placeCoverCards(images, coverArea, { opacity, zoom }));
  };
}
