import { clampNumber, getFraction } from '@/flyover/interpolation';
import type { MoveSegment } from '@/flyover/types';

import type { ResourceScope } from '../createResourceScope';
import { MAP_VEHICLE_ICONS } from '../map/routeSprites';
import { createFillPaint, createStrokePaint } from '../paints';
import { placeAround } from '../rectangles';
import { drawCentredText, drawText, fitText, layOutIcon, layOutLine } from '../text/layOutText';
import { placeBanner, type Banner } from './Banner';
import { createCounter } from './createCounter';
import { getDayLabel, getDistanceToStopM } from './labels';
import type { OverlayContext } from './types';

const PADDING = 13;
const TRAILING_PADDING = 22;
const BADGE_SIZE = { width: 48, height: 48 };
const TEXT_INSET = PADDING + BADGE_SIZE.width + 14;
const MAX_HEADING_HEIGHT = 60;
const DETAIL_HEIGHT = 22;

/** Returns the builder of a move's banner: the vehicle, the destination, the day and the distance. */
export function createMoveBannerBuilder(context: OverlayContext, sharedScope: ResourceScope) {
  const { skia, layout, colors, formatter } = context;
  const { stops, legs } = context.document.journey;
  const detailStyle = { fontSize: 16, weight: 500, color: colors.textSecondary } as const;
  const counter = createCounter(context, sharedScope, detailStyle);
  const badgePaint = sharedScope.add(createFillPaint(skia, colors.accentContainer));
  const progressPaint = sharedScope.add(createStrokePaint(skia, colors.accent, 3));
  const iconStyle = { fontSize: 26, color: colors.accent };
  const icons = new Map(
    [...new Set(legs.map((leg) => leg.vehicle))].map((vehicle) => [
      vehicle,
      layOutIcon(context, sharedScope, MAP_VEHICLE_ICONS[vehicle], iconStyle),
    ]),
  );

  function splitDistanceLabel(distanceM: number) {
    const { amount, unit } = formatter.splitDistance(distanceM);
    return [...amount, ` ${unit} so far`];
  }

  return function buildMoveBanner(scope: ResourceScope, move: MoveSegment): Banner {
    const heading = fitText(
      context,
      scope,
      `To ${stops[move.toStopIndex]!.placeName}`,
      { fontSize: 23, weight: 800, tracking: -0.025, lineHeight: 1.15, color: colors.text },
      {
        width: layout.bannerArea.width - TEXT_INSET - TRAILING_PADDING,
        height: MAX_HEADING_HEIGHT,
      },
    );
    const dayLabel = getDayLabel(context, move.toStopIndex);
    const day = layOutLine(context, scope, dayLabel ? `${dayLabel} · ` : '', detailStyle);
    const startDistanceM = getDistanceToStopM(context, move.fromStopIndex);
    const endDistanceM = getDistanceToStopM(context, move.toStopIndex);
    // A short distance can be wider than the last one, such as `990 m` before `1 km`.
    const detailWidth = day.width + counter.measureWidth(splitDistanceLabel(endDistanceM)) + 12;

    const bounds = placeBanner(layout, {
      width: TEXT_INSET + Math.max(heading.width, detailWidth) + TRAILING_PADDING,
      height: heading.height + DETAIL_HEIGHT + 2 * PADDING,
    });
    const badgeCentre = {
      x: bounds.x + PADDING + BADGE_SIZE.width / 2,
      y: bounds.y + bounds.height / 2,
    };
    const textLeft = bounds.x + TEXT_INSET;
    const detailTop = bounds.y + PADDING + heading.height + 1;

    return {
      bounds,
      caption: null,
      drawContent(canvas, { map, travelledDistanceM }) {
        const { vehicle } =
          legs[clampNumber(map.legIndex, move.fromStopIndex, move.toStopIndex - 1)]!;
        const sweepDegrees = 360 * getFraction(travelledDistanceM, startDistanceM, endDistanceM);
        canvas.drawCircle(badgeCentre.x, badgeCentre.y, BADGE_SIZE.width / 2, badgePaint);
        canvas.drawArc(
          placeAround(badgeCentre, BADGE_SIZE),
          -90,
          sweepDegrees,
          false,
          progressPaint,
        );
        drawCentredText(canvas, icons.get(vehicle)!, badgeCentre);
        drawText(canvas, heading, { x: textLeft, y: bounds.y + PADDING });
        drawText(canvas, day, { x: textLeft, y: detailTop });
        const counterPosition = { x: textLeft + day.width, y: detailTop };
        counter.drawPieces(canvas, splitDistanceLabel(travelledDistanceM), counterPosition);
      },
    };
  };
}
