import { hasSameCoordinates } from '@/journey/geometry/sphere';
import type { Journey, Leg, Stop } from '@/types';

import { areListsEqual } from './useStableValue';

function isSameStopOnMap(first: Stop, second: Stop): boolean {
  return (
    first.id === second.id &&
    hasSameCoordinates(first, second) &&
    first.markerOverride === second.markerOverride
  );
}

function isSameLegOnMap(first: Leg, second: Leg): boolean {
  return first.geometry === second.geometry && first.vehicle === second.vehicle;
}

/** Names and captions are not on the map, and the backfill changes them once a second. */
export function isSameJourneyOnMap(first: Journey, second: Journey): boolean {
  return (
    areListsEqual(first.stops, second.stops, isSameStopOnMap) &&
    areListsEqual(first.legs, second.legs, isSameLegOnMap) &&
    areListsEqual(first.photos, second.photos)
  );
}
