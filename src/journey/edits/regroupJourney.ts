import type { GroupingLevel, Journey, JourneyContext } from '@/types';

import { regroupPhotos } from '../grouping/groupPhotos';
import { listStopGroups } from '../grouping/stopGroups';
import { assembleJourney } from './assembleJourney';

/** Groups the photos at another level, and keeps the user's edits. */
export function regroupJourney(
  journey: Journey,
  level: GroupingLevel,
  context: JourneyContext,
): Journey {
  if (level === journey.groupingLevel) return journey;
  const { photos } = journey;
  const { createId } = context;
  const groups = regroupPhotos({ groups: listStopGroups(journey), photos, level, createId });
  return assembleJourney(
    { ...journey, groupingLevel: level },
    { groups, photos },
    { ...context, newLegVehicle: 'inferred' },
  );
}
