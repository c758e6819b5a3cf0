import { type GroupingLevel, MAX_STOP_COUNT, type Photo, type Stop } from '@/types';

import { JourneyLimitError } from '../JourneyLimitError';
import { type ClusterItem, clusterItems, clusterItemsToFit, GROUPING_LIMITS } from './clusterItems';
import { orderStopPhotos } from './photoOrder';
import { type GroupingPlan, planAddition, planRegrouping } from './planGrouping';
import { createStop, type StopGroup } from './stopGroups';

export interface GroupingInput {
  /** The stops before the edit. */
  groups: StopGroup[];
  /** Every photo of the project, the added ones included. */
  photos: Photo[];
  level: GroupingLevel;
  createId: () => string;
}

export function getMaxClusterCount(plan: GroupingPlan): number {
  return MAX_STOP_COUNT - plan.fixedGroups.length;
}

/** Once a visit is divided, its former times no longer say which moved photos date it. */
function continueStop({ stop, photos: previousPhotos }: StopGroup, photos: Photo[]): Stop {
  const isDivided = previousPhotos.some((photo) => !photos.includes(photo));
  return isDivided ? { ...stop, arrivedAt: null, departedAt: null } : stop;
}

function createGroup(cluster: ClusterItem[], { groups, createId }: GroupingInput): StopGroup {
  const anchor = cluster.find((item) => item.isExclusive) ?? cluster.find((item) => item.isAnchor);
  const continuedGroup = anchor?.sourceStop ? groups[anchor.sourceStop.index] : undefined;
  const photos = cluster.flatMap((item) => item.photos);
  const sourceIndexes = cluster.flatMap((item) => item.sourceStop?.index ?? []);
  return {
    stop: continuedGroup
      ? continueStop(continuedGroup, photos)
      : createStop(createId(), cluster[0]!.coordinates, 'auto'),
    photos: orderStopPhotos(photos, continuedGroup?.photos ?? []),
    sourceRange:
      sourceIndexes.length === 0
        ? null
        : { firstIndex: Math.min(...sourceIndexes), lastIndex: Math.max(...sourceIndexes) },
  };
}

/** Keeps the order of the existing stops; a new stop follows its predecessor in time. */
function arrangeGroups(groupsInTimeOrder: StopGroup[], fixedGroups: StopGroup[]): StopGroup[] {
  const earliestRange = groupsInTimeOrder.find((group) => group.sourceRange)?.sourceRange;
  let newStopRank = earliestRange ? earliestRange.firstIndex - 0.5 : MAX_STOP_COUNT;
  return [...groupsInTimeOrder, ...fixedGroups]
    .map((group, sequence) => {
      const rank = group.sourceRange?.firstIndex ?? newStopRank;
      if (group.sourceRange) newStopRank = group.sourceRange.firstIndex;
      return { group, rank, sequence };
    })
    .sort((first, second) => first.rank - second.rank || first.sequence - second.sequence)
    .map(({ group }) => group);
}

function createGroups(clusters: ClusterItem[][], plan: GroupingPlan, input: GroupingInput) {
  const clusteredGroups = clusters.map((cluster) => createGroup(cluster, input));
  return arrangeGroups(clusteredGroups, plan.fixedGroups);
}

/** Groups all photos again, and widens the level's limits if the stops would exceed the limit. */
export function regroupPhotos(input: GroupingInput): StopGroup[] {
  const plan = planRegrouping(input.groups, input.photos);
  const limits = GROUPING_LIMITS[input.level];
  const clusters = clusterItemsToFit(plan.items, limits, getMaxClusterCount(plan));
  if (!clusters) throw new JourneyLimitError('stops', MAX_STOP_COUNT + 1);
  return createGroups(clusters, plan, input);
}

/** Leaves the existing stops whole, unless the new stops would exceed the limit. */
export function groupAddedPhotos(input: GroupingInput): StopGroup[] {
  const plan = planAddition(input.groups, input.photos);
  const clusters = clusterItems(plan.items, GROUPING_LIMITS[input.level], getMaxClusterCount(plan));
  return clusters ? createGroups(clusters, plan, input) : regroupPhotos(input);
}
