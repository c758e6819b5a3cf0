import type { SkCanvas } from '@shopify/react-native-skia';

import type { ResourceScope } from '../createResourceScope';
import { listCoverPhotos } from '../photoUsage';
import { expandRectangle } from '../rectangles';
import { drawText, fitText, type TextBlock } from '../text/layOutText';
import type { PhotoImageLookup } from '../types';
import { buildBackdrop } from './buildBackdrop';
import { createCardPainter } from './createCardPainter';
import { EYEBROW_STYLE, HEADING_STYLE } from './labels';
import type { TitleLayout } from './overlayLayout';
import { placeCoverCards } from './placeCoverCards';
import type { OverlayContext } from './types';

const EYEBROW_HEIGHT = 26;
const COVER_GAP = 24;
const FADE_DISTANCE = 10;
const COVER_PUSH_IN_PER_SECOND = 0.03;

/** The trip's dates, its title and its cover photos, on a backdrop that fades into the map. */
export function buildTitle(context: OverlayContext, scope: ResourceScope, layout: TitleLayout) {
  const { colors, painter, plan, totals, formatter } = context;
  const { area, fontSize, isCentred, coverSize, backdrop } = layout;
  const drawBackdrop = buildBackdrop(context, scope, backdrop);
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
    if (opacity === 0) return;
    drawBackdrop(canvas, opacity);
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
