import { getDayNumber } from '@/journey/localTime';
import { getStopDateRange } from '@/journey/totals';

import type { TextStyle } from '../text/buildParagraph';
import type { OverlayContext } from './types';

/** The small capitals above a name or a title. */
export const EYEBROW_STYLE: Omit<TextStyle, 'color'> = {
  fontSize: 14,
  weight: 800,
  tracking: 0.13,
};

export const HEADING_STYLE = { weight: 900, tracking: -0.035, lineHeight: 1.06 } as const;

/** Such as `Day 6`, or null for a stop without a time. */
export function getDayLabel(context: OverlayContext, stopIndex: number): string | null {
  const visit = getStopDateRange(context.document.journey.stops[stopIndex]!);
  const trip = context.totals.dateRange;
  if (!visit || !trip) return null;
  const dayNumber = getDayNumber(visit.start) - getDayNumber(trip.start) + 1;
  return `Day ${context.formatter.formatNumber(dayNumber)}`;
}

/** Such as `Stop 3 of 17`. */
function getStopNumberLabel({ formatter, totals }: OverlayContext, stopIndex: number) {
  const stopNumber = formatter.formatNumber(stopIndex + 1);
  return `Stop ${stopNumber} of ${formatter.formatNumber(totals.stopCount)}`;
}

/** Such as `Day 6 · 16 June`, or the stop's number when it has no time. */
export function getStopLabel(context: OverlayContext, stopIndex: number): string {
  const visit = getStopDateRange(context.document.journey.stops[stopIndex]!);
  if (!visit) return getStopNumberLabel(context, stopIndex);
  return `${getDayLabel(context, stopIndex)} · ${context.formatter.formatDate(visit.start, 'long')}`;
}

export function getDistanceToStopM({ document }: OverlayContext, stopIndex: number): number {
  return document.journey.legs.slice(0, stopIndex).reduce((sum, leg) => sum + leg.distanceM, 0);
}
