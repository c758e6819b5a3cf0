import type { Journey } from '@/types';

import { findImplausibleVehicles } from './findImplausibleVehicles';
import { findImpossibleStops } from './findImpossibleStops';
import { findPlaceablePhotos } from './findPlaceablePhotos';
import { findRepeatedStops } from './findRepeatedStops';
import type { Suggestion } from './Suggestion';

/** Wrong locations come first, because correcting one can resolve the other kinds. */
export function findSuggestions(journey: Journey): Suggestion[] {
  const locationSuggestions = findImpossibleStops(journey);
  const misplacedStopIds = new Set(locationSuggestions.map(({ stopId }) => stopId));
  const misplacedLegIds = new Set(
    journey.legs
      .filter((leg) => misplacedStopIds.has(leg.fromStopId) || misplacedStopIds.has(leg.toStopId))
      .map((leg) => leg.id),
  );
  return [
    ...locationSuggestions,
    ...findPlaceablePhotos(journey),
    ...findImplausibleVehicles(journey).filter(({ legId }) => !misplacedLegIds.has(legId)),
    ...findRepeatedStops(journey),
  ];
}
