import type { ResourceScope } from '../createResourceScope';
import { drawText, fitText, layOutLine, type TextBlock } from '../text/layOutText';
import { placeBanner, type Banner } from './Banner';
import { EYEBROW_STYLE, getStopLabel, HEADING_STYLE } from './labels';
import type { OverlayContext } from './types';

const HORIZONTAL_PADDING = 28;
const VERTICAL_PADDING = 17;
const LINE_GAP = 3;

/** The stop's day and date, its name and its caption. */
export function buildStopBanner(
  context: OverlayContext,
  scope: ResourceScope,
  stopIndex: number,
): Banner {
  const { layout, colors } = context;
  const { placeName, caption } = context.document.journey.stops[stopIndex]!;
  const isCentred = layout.isBannerCentred;
  const maxWidth = layout.bannerArea.width - 2 * HORIZONTAL_PADDING;

  const label = getStopLabel(context, stopIndex).toUpperCase();
  const eyebrow = layOutLine(context, scope, label, { ...EYEBROW_STYLE, color: colors.accent });
  const nameStyle = { ...HEADING_STYLE, fontSize: 40, color: colors.text, isCentred };
  const nameBox = { width: maxWidth, height: layout.maxNameHeight };
  const name = fitText(context, scope, placeName, nameStyle, nameBox);
  const captionStyle = {
    fontSize: 19,
    weight: 500,
    color: colors.textSecondary,
    isCentred,
  } as const;
  const captionBox = { width: maxWidth, height: layout.maxCaptionHeight };
  const captionBlock = caption ? fitText(context, scope, caption, captionStyle, captionBox) : null;

  const blocks = captionBlock ? [eyebrow, name, captionBlock] : [eyebrow, name];
  const bounds = placeBanner(layout, {
    width: Math.max(...blocks.map(({ width }) => width)) + 2 * HORIZONTAL_PADDING,
    height: blocks.reduce(
      (sum, { height }) => sum + height + LINE_GAP,
      2 * VERTICAL_PADDING - LINE_GAP,
    ),
  });

  function placeBlock({ width, height }: TextBlock, y: number) {
    const inset = isCentred ? (bounds.width - width) / 2 : HORIZONTAL_PADDING;
    return { x: bounds.x + inset, y, width, height };
  }
  const eyebrowBounds = placeBlock(eyebrow, bounds.y + VERTICAL_PADDING);
  const nameBounds = placeBlock(name, eyebrowBounds.y + eyebrow.height + LINE_GAP);

  return {
    bounds,
    caption: captionBlock && {
      block: captionBlock,
      bounds: placeBlock(captionBlock, nameBounds.y + name.height + LINE_GAP),
    },
    drawContent(canvas) {
      drawText(canvas, eyebrow, eyebrowBounds);
      drawText(canvas, name, nameBounds);
    },
  };
}
