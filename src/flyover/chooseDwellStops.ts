import type { Journey } from '@/types';

/**
 * The ascending indexes of the `dwellCount` stops at which the video dwells. The first and the last
 * stop always do. Stops without a caption are omitted first, and of those the ones with the fewest
 * photos. A tie omits the stop whose joined move is shortest, which keeps distinct locations.
 */
export function chooseDwellStops(
  { stops, legs }: Journey,
  photoCounts: number[],
  dwellCount: number,
): number[] {
  const candidates = stops.map((stop, stopIndex) => ({
    stopIndex,
    captionCount: stop.caption === '' ? 0 : 1,
    photoCount: photoCounts[stopIndex]!,
    arrivalDistanceM: legs[stopIndex - 1]?.distanceM ?? 0,
  }));
  const getJoinedDistanceM = (index: number) =>
    candidates[index]!.arrivalDistanceM + candidates[index + 1]!.arrivalDistanceM;
  const compareCandidates = (first: number, second: number) =>
    candidates[first]!.captionCount - candidates[second]!.captionCount ||
    candidates[first]!.photoCount - candidates[second]!.photoCount ||
    getJoinedDistanceM(first) - getJoinedDistanceM(second);

  while (candidates.length > dwellCount) {
    let omittedIndex = 1;
    for (let index = 2; index < candidates.length - 1; index++) {
      if (compareCandidates(index, omittedIndex) < 0) omittedIndex = index;
    }
    candidates[omittedIndex + 1]!.arrivalDistanceM = getJoinedDistanceM(omittedIndex);
    candidates.splice(omittedIndex, 1);
  }
  return candidates.map(({ stopIndex }) => stopIndex);
}
