import type { SkCanvas } from '@shopify/react-native-skia';

import { pluralizeNoun } from '@/formatting/text';

import type { ResourceScope } from '../createResourceScope';
import { drawCentredText, layOutLine } from '../text/layOutText';
import { getFade, getSettle } from './easing';
import { EYEBROW_STYLE, HEADING_STYLE } from './labels';
import type { OverlayContext } from './types';

const DELAY_SECONDS = 0.9;
const FADE_SECONDS = 0.35;
const RISE_SECONDS = 0.7;
const RISE_DISTANCE = 12;

function listTotals({ totals, formatter }: OverlayContext) {
  const describeCount = (count: number, noun: string) => ({
    amount: formatter.formatNumber(count),
    unit: pluralizeNoun(count, noun),
  });
  return [
    formatter.splitDistance(totals.distanceM),
    describeCount(totals.stopCount, 'stop'),
    ...(totals.dayCount === null ? [] : [describeCount(totals.dayCount, 'day')]),
  ];
}

/** The closing panel with the trip's distance, stops and days. */
export function buildTotals(context: OverlayContext, scope: ResourceScope) {
  const { layout, colors, painter } = context;
  const amountStyle = { ...HEADING_STYLE, fontSize: 36, color: colors.text };
  const unitStyle = { ...EYEBROW_STYLE, color: colors.accent };
  const columns = listTotals(context).map(({ amount, unit }) => {
    const amountBlock = layOutLine(context, scope, amount, amountStyle);
    const unitBlock = layOutLine(context, scope, unit.toUpperCase(), unitStyle);
    return { amountBlock, unitBlock, width: Math.max(amountBlock.width, unitBlock.width) };
  });
  const freeWidth = columns.reduce((rest, { width }) => rest - width, layout.totalsArea.width);
  const gap = freeWidth / (columns.length + 1);

  return function drawTotals(canvas: SkCanvas, elapsedSeconds: number) {
    const opacity = getFade(elapsedSeconds, DELAY_SECONDS, FADE_SECONDS);
    if (opacity === 0) return;
    const rise = RISE_DISTANCE * (1 - getSettle(elapsedSeconds, DELAY_SECONDS, RISE_SECONDS));
    const bounds = { ...layout.totalsArea, y: layout.totalsArea.y + rise };
    painter.drawPanel(canvas, bounds, opacity);
    painter.drawWithOpacity(canvas, bounds, opacity, () => {
      let left = bounds.x + gap;
      for (const { amountBlock, unitBlock, width } of columns) {
        const x = left + width / 2;
        drawCentredText(canvas, amountBlock, { x, y: bounds.y + bounds.height * 0.39 });
        drawCentredText(canvas, unitBlock, { x, y: bounds.y + bounds.height * 0.72 });
        left += width + gap;
      }
    });
  };
}
