import { millisecondsInHour } from 'date-fns/constants';

import type { Journey, Stop } from '@/types';

import { getDistanceM } from '../geometry/sphere';
import { hasUserEdits, listStopGroups, type StopGroup } from '../grouping/stopGroups';
import { getElapsedMs } from '../legs/legEvidence';
import type { FixLocationSuggestion } from './Suggestion';

/** A smaller error hardly shows in the video. */
const MIN_ERROR_M = 10_000;

/** A misplaced stop is this many times farther from each neighbour than they are from each other. */
const MIN_DETOUR_RATIO = 2;

const GROUND_SPEED_KMH = 250;
const FLIGHT_SPEED_KMH = 1000;
/** Taxiing, the climb and the descent. */
const FLIGHT_OVERHEAD_HOURS = 0.5;

function isReachable(from: Stop, to: Stop): boolean {
  const elapsedMs = getElapsedMs(from, to);
  if (elapsedMs === null || elapsedMs < 0) return true;
  const hours = elapsedMs / millisecondsInHour;
  const reachKm = Math.max(
    GROUND_SPEED_KMH * hours,
    FLIGHT_SPEED_KMH * (hours - FLIGHT_OVERHEAD_HOURS),
  );
  return getDistanceM(from, to) <= reachKm * 1000;
}

function isImpossible(previous: StopGroup, { stop, photos }: StopGroup, next: StopGroup): boolean {
  const errorM = Math.min(getDistanceM(previous.stop, stop), getDistanceM(stop, next.stop));
  return (
    !hasUserEdits(stop) &&
    photos.length <= previous.photos.length + next.photos.length &&
    errorM >= Math.max(MIN_ERROR_M, MIN_DETOUR_RATIO * getDistanceM(previous.stop, next.stop)) &&
    !(isReachable(previous.stop, stop) && isReachable(stop, next.stop))
  );
}

/** The photos belong to the neighbour that is nearer in time. */
function selectTargetStop(previous: Stop, stop: Stop, next: Stop): Stop {
  const getGapMs = (from: Stop, to: Stop) => Math.abs(getElapsedMs(from, to) ?? Infinity);
  return getGapMs(previous, stop) <= getGapMs(stop, next) ? previous : next;
}

export function findImpossibleStops(journey: Journey): FixLocationSuggestion[] {
  const groups = listStopGroups(journey);
  const suggestions: FixLocationSuggestion[] = [];
  for (let index = 1; index < groups.length - 1; index++) {
    const [previous, group, next] = [groups[index - 1]!, groups[index]!, groups[index + 1]!];
    // A stop between two misplaced stops only looks misplaced.
    const isAfterSuggestion = suggestions[suggestions.length - 1]?.stopId === previous.stop.id;
    if (isAfterSuggestion || !isImpossible(previous, group, next)) continue;
    const stopId = group.stop.id;
    const targetStopId = selectTargetStop(previous.stop, group.stop, next.stop).id;
    suggestions.push({ kind: 'fixLocation', id: `fixLocation:${stopId}`, stopId, targetStopId });
  }
  return suggestions;
}
