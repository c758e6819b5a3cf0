import type { GroupingLevel, Journey } from '@/types';

import { clusterItems, clusterItemsToFit, GROUPING_LIMITS } from './clusterItems';
import { getMaxClusterCount } from './groupPhotos';
import { planRegrouping } from './planGrouping';
import { listStopGroups } from './stopGroups';

export interface GroupingSummary {
  /** The stop count that `regroupJourney` gives at each level. */
  stopCounts: Record<GroupingLevel, number>;
  /** The journey's level gives too many stops, so its limits were widened. */
  isWidened: boolean;
  /** Null when Area suits the trip. It can equal the journey's level. */
  recommendedLevel: GroupingLevel | null;
}

/** 85 s hold this many stops at 0.7 s with legs at 0.8 s; further stops are passed through. */
const MAX_SHOWN_STOP_COUNT = 57;

function recommendLevel({ spot, area, city }: GroupingSummary['stopCounts']): GroupingLevel | null {
  if (area === 1 && spot > 1) return 'spot';
  if (area > MAX_SHOWN_STOP_COUNT && city > 1 && city < area) return 'city';
  return null;
}

export function summarizeGrouping(journey: Journey): GroupingSummary {
  const plan = planRegrouping(listStopGroups(journey), journey.photos);
  const maxCount = getMaxClusterCount(plan);

  function countStops(level: GroupingLevel): number {
    const clusters =
      level !== journey.groupingLevel &&
      clusterItemsToFit(plan.items, GROUPING_LIMITS[level], maxCount);
    return clusters ? clusters.length + plan.fixedGroups.length : journey.stops.length;
  }

  const stopCounts = {
    city: countStops('city'),
    area: countStops('area'),
    spot: countStops('spot'),
  };
  return {
    stopCounts,
    isWidened: clusterItems(plan.items, GROUPING_LIMITS[journey.groupingLevel], maxCount) === null,
    recommendedLevel: recommendLevel(stopCounts),
  };
}
