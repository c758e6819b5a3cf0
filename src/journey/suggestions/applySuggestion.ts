import type { Journey, JourneyContext } from '@/types';

import { setLegVehicle } from '../edits/legEdits';
import { assignPhotos, movePhotos } from '../edits/photoEdits';
import { mergeStops } from '../edits/stopEdits';
import { getStopPhotos } from '../photoSelectors';
import { findRepeatedStops } from './findRepeatedStops';
import type { FixLocationSuggestion, Suggestion } from './Suggestion';

/** A misplaced photo cuts one visit in two, so the two halves are merged again. */
function fixLocation(
  journey: Journey,
  { stopId, targetStopId }: FixLocationSuggestion,
  context: JourneyContext,
): Journey {
  const index = journey.stops.findIndex((stop) => stop.id === stopId);
  const photoIds = getStopPhotos(journey, stopId).map((photo) => photo.id);
  const fixedJourney = movePhotos(journey, photoIds, targetStopId, context);
  if (fixedJourney === journey) return journey;
  const neighbours = fixedJourney.stops.slice(Math.max(0, index - 1), index + 1);
  const [repeat] = findRepeatedStops({ ...fixedJourney, stops: neighbours });
  return repeat ? mergeStops(fixedJourney, repeat.stopIds, context) : fixedJourney;
}

/** Applying a suggestion again changes nothing. */
export function applySuggestion(
  journey: Journey,
  suggestion: Suggestion,
  context: JourneyContext,
): Journey {
  switch (suggestion.kind) {
    case 'placePhotos': {
      const targets = new Map(
        suggestion.placements.map(({ photoId, stopId }) => [photoId, stopId]),
      );
      return assignPhotos(journey, targets, context);
    }
    case 'fixLocation':
      return fixLocation(journey, suggestion, context);
    case 'mergeStops':
      return mergeStops(journey, suggestion.stopIds, context);
    case 'changeVehicle':
      return setLegVehicle(journey, suggestion.legId, suggestion.vehicle);
  }
}
