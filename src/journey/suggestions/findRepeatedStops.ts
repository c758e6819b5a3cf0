import type { GroupingLevel, Journey, Stop } from '@/types';

import { getDistanceM } from '../geometry/sphere';
import type { MergeStopsSuggestion } from './Suggestion';

const SAME_LOCATION_M: Record<GroupingLevel, number> = { spot: 100, area: 1000, city: 1000 };

function hasUserLabel(stop: Stop): boolean {
  return stop.caption !== '' || stop.nameSource === 'user' || stop.markerOverride !== null;
}

function isSplitStop(stop: Stop): boolean {
  return stop.source === 'manual' && !stop.isPinnedByUser;
}

/** Stops that the user split, or told apart with their own text or marker, are not repeats. */
function continuesRun(run: Stop[], stop: Stop, level: GroupingLevel): boolean {
  const firstStop = run[0]!;
  return (
    getDistanceM(firstStop, stop) <= SAME_LOCATION_M[level] &&
    !isSplitStop(firstStop) &&
    !isSplitStop(stop) &&
    !(hasUserLabel(stop) && run.some(hasUserLabel))
  );
}

export function findRepeatedStops({ stops, groupingLevel }: Journey): MergeStopsSuggestion[] {
  const runs: Stop[][] = [];
  for (const stop of stops) {
    const run = runs[runs.length - 1];
    if (run && continuesRun(run, stop, groupingLevel)) run.push(stop);
    else runs.push([stop]);
  }
  return runs
    .filter((run) => run.length > 1)
    .map((run) => run.map((stop) => stop.id))
    .map((stopIds) => ({ kind: 'mergeStops', id: `mergeStops:${stopIds[0]}`, stopIds }));
}
