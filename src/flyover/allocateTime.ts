import { type Journey, MAX_PLAYED_PHOTO_COUNT, MAX_VIDEO_SECONDS } from '@/types';

import { chooseDwellStops } from './chooseDwellStops';
import { clampNumber, getFraction, interpolateNumber } from './interpolation';

export const OPENING_SECONDS = 2;
export const CLOSING_SECONDS = 3;

const AVAILABLE_SECONDS = MAX_VIDEO_SECONDS - OPENING_SECONDS - CLOSING_SECONDS;
const PHOTO_SECONDS = 1.2;
const MIN_PHOTO_SECONDS = 0.7;
const MIN_MOVE_SECONDS = 0.8;
const MAX_DWELL_COUNT = Math.floor(
  (AVAILABLE_SECONDS + MIN_MOVE_SECONDS) / (MIN_PHOTO_SECONDS + MIN_MOVE_SECONDS),
);

export interface TimeAllocation {
  dwellStopIndexes: number[];
  /** For each dwell, its length in photos. A stop without photos has one slot. */
  slotCounts: number[];
  slotSeconds: number;
  /** For each dwell but the last, the duration of the move that follows it. */
  moveSeconds: number[];
  isCondensed: boolean;
}

const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

function getMoveSeconds(distanceM: number): number {
  return clampNumber(1.5 + 0.4 * Math.log10(distanceM / 1000 + 1), 1.5, 4);
}

/** Takes slots from the longest dwells, and among those from the stops with the fewest photos. */
function limitSlotCounts(photoCounts: number[], maxTotalCount: number): number[] {
  const slotCounts = photoCounts.map((count) => clampNumber(count, 1, MAX_PLAYED_PHOTO_COUNT));
  const dwellIndexes = [...photoCounts.keys()].sort((a, b) => photoCounts[a]! - photoCounts[b]!);
  let excessCount = sumValues(slotCounts) - maxTotalCount;
  for (let slotCount = MAX_PLAYED_PHOTO_COUNT; slotCount > 1; slotCount--) {
    for (const dwellIndex of dwellIndexes) {
      if (excessCount <= 0 || slotCounts[dwellIndex] !== slotCount) continue;
      slotCounts[dwellIndex] = slotCount - 1;
      excessCount--;
    }
  }
  return slotCounts;
}

function limitMoveSeconds(moveSeconds: number[], maxTotalSeconds: number): number[] {
  const minTotalSeconds = moveSeconds.length * MIN_MOVE_SECONDS;
  const fraction = getFraction(maxTotalSeconds, minTotalSeconds, sumValues(moveSeconds));
  return moveSeconds.map((seconds) => interpolateNumber(MIN_MOVE_SECONDS, seconds, fraction));
}

/**
 * Fits the dwells and moves into the video's cap. Each measure applies only once those before it
 * are exhausted: shorter photos, fewer photos, shorter moves, fewer dwells.
 */
export function allocateTime(journey: Journey, photoCounts: number[]): TimeAllocation {
  const dwellStopIndexes = chooseDwellStops(journey, photoCounts, MAX_DWELL_COUNT);
  const fullMoveSeconds = dwellStopIndexes.slice(1).map((toStopIndex, moveIndex) => {
    const legs = journey.legs.slice(dwellStopIndexes[moveIndex], toStopIndex);
    return getMoveSeconds(sumValues(legs.map((leg) => leg.distanceM)));
  });
  const totalDwellSeconds = AVAILABLE_SECONDS - sumValues(fullMoveSeconds);

  const dwellPhotoCounts = dwellStopIndexes.map((stopIndex) => photoCounts[stopIndex]!);
  const fullSlotCount = sumValues(limitSlotCounts(dwellPhotoCounts, Infinity));
  const slotSeconds = clampNumber(
    totalDwellSeconds / fullSlotCount,
    MIN_PHOTO_SECONDS,
    PHOTO_SECONDS,
  );
  const slotCounts = limitSlotCounts(dwellPhotoCounts, totalDwellSeconds / MIN_PHOTO_SECONDS);
  const totalMoveSeconds = AVAILABLE_SECONDS - sumValues(slotCounts) * slotSeconds;

  return {
    dwellStopIndexes,
    slotCounts,
    slotSeconds,
    moveSeconds: limitMoveSeconds(fullMoveSeconds, totalMoveSeconds),
    isCondensed: slotSeconds < PHOTO_SECONDS,
  };
}
