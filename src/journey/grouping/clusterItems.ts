import { millisecondsInHour } from 'date-fns/constants';

import type { Coordinates, GroupingLevel, Photo, Stop } from '@/types';

import { interpolateLinearly } from '../geometry/meanCoordinates';
import { getDistanceM } from '../geometry/sphere';

export interface GroupingLimits {
  radiusM: number;
  maxGapMs: number;
}

export const GROUPING_LIMITS: Record<GroupingLevel, GroupingLimits> = {
  spot: { radiusM: 200, maxGapMs: 12 * millisecondsInHour },
  area: { radiusM: 2000, maxGapMs: 12 * millisecondsInHour },
  city: { radiusM: 25_000, maxGapMs: Infinity },
};

/** At this scale every level spans the globe and the history of photography. */
const MAX_WIDENING_SCALE = 2 ** 20;
const BISECTION_COUNT = 4;

/** What is clustered: one located photo, or a whole stop that must stay together. */
export interface ClusterItem {
  coordinates: Coordinates;
  startTime: number;
  endTime: number;
  photos: Photo[];
  /** The stop that the photos are in now. */
  sourceStop: Stop | null;
  /** This item stands for `sourceStop`, so its cluster can continue that stop. */
  isAnchor: boolean;
  /** `sourceStop` must survive, so a cluster holds at most one such item. */
  isExclusive: boolean;
  /** Stops that are not clustered, and that the route visits just before this item. */
  waypoints: Coordinates[];
}

interface Cluster {
  items: ClusterItem[];
  centroid: Coordinates;
  photoCount: number;
  endTime: number;
  hasExclusiveItem: boolean;
}

function canJoinCluster(item: ClusterItem, cluster: Cluster, limits: GroupingLimits): boolean {
  const isWithinRadius = (point: Coordinates) =>
    getDistanceM(cluster.centroid, point) <= limits.radiusM;
  return (
    !(item.isExclusive && cluster.hasExclusiveItem) &&
    item.startTime - cluster.endTime <= limits.maxGapMs &&
    isWithinRadius(item.coordinates) &&
    item.waypoints.every(isWithinRadius)
  );
}

function joinCluster(item: ClusterItem, cluster: Cluster): void {
  cluster.items.push(item);
  cluster.photoCount += item.photos.length;
  const itemShare = item.photos.length / cluster.photoCount;
  cluster.centroid = interpolateLinearly(cluster.centroid, item.coordinates, itemShare);
  cluster.endTime = Math.max(cluster.endTime, item.endTime);
  cluster.hasExclusiveItem ||= item.isExclusive;
}

/** `items` must be in time order. Returns null as soon as the clusters exceed `maxCount`. */
export function clusterItems(
  items: ClusterItem[],
  limits: GroupingLimits,
  maxCount: number,
): ClusterItem[][] | null {
  const clusters: Cluster[] = [];
  for (const item of items) {
    const currentCluster = clusters[clusters.length - 1];
    if (currentCluster && canJoinCluster(item, currentCluster, limits)) {
      joinCluster(item, currentCluster);
      continue;
    }
    if (clusters.length >= maxCount) return null;
    clusters.push({
      items: [item],
      centroid: item.coordinates,
      photoCount: item.photos.length,
      endTime: item.endTime,
      hasExclusiveItem: item.isExclusive,
    });
  }
  return clusters.map((cluster) => cluster.items);
}

/** Widens both limits by about the smallest factor that fits `maxCount`. Null if none does. */
export function clusterItemsToFit(
  items: ClusterItem[],
  { radiusM, maxGapMs }: GroupingLimits,
  maxCount: number,
): ClusterItem[][] | null {
  const clusterAtScale = (scale: number) =>
    clusterItems(items, { radiusM: radiusM * scale, maxGapMs: maxGapMs * scale }, maxCount);

  let scale = 1;
  let clusters = clusterAtScale(scale);
  while (!clusters && scale < MAX_WIDENING_SCALE) {
    scale *= 2;
    clusters = clusterAtScale(scale);
  }
  if (scale === 1) return clusters;

  let failedScale = scale / 2;
  for (let bisection = 0; bisection < BISECTION_COUNT; bisection++) {
    const middleScale = (failedScale + scale) / 2;
    const middleClusters = clusterAtScale(middleScale);
    if (middleClusters) [scale, clusters] = [middleScale, middleClusters];
    else failedScale = middleScale;
  }
  return clusters;
}
