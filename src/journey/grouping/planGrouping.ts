import type { Photo, Stop } from '@/types';

import type { ClusterItem } from './clusterItems';
import { sortPhotosByTime } from './photoOrder';
import { hasUserEdits, isGroupedByRule, type LocatedPhoto, type StopGroup } from './stopGroups';

export interface GroupingPlan {
  /** In time order. */
  items: ClusterItem[];
  /** Stops that take no part in clustering, and stay as they are. */
  fixedGroups: StopGroup[];
}

function createPhotoItem(photo: LocatedPhoto, time: number, sourceStop: Stop | null): ClusterItem {
  return {
    coordinates: photo,
    startTime: time,
    endTime: time,
    photos: [photo],
    sourceStop,
    isAnchor: false,
    isExclusive: false,
    waypoints: [],
  };
}

function isFixedGroup({ stop, photos }: StopGroup): boolean {
  return stop.source === 'manual' || stop.isPinnedByUser || !photos.some(isGroupedByRule);
}

/** Keeps every stop whole, and clusters only the located photos that have no stop yet. */
export function planAddition(groups: StopGroup[], photos: Photo[]): GroupingPlan {
  const unlistedGroups = new Map(groups.map((group) => [group.stop.id, group]));
  const items: ClusterItem[] = [];
  for (const { photo, sortTime } of sortPhotosByTime(photos)) {
    if (photo.stopId === null) {
      if (isGroupedByRule(photo)) items.push(createPhotoItem(photo, sortTime, null));
      continue;
    }
    const group = unlistedGroups.get(photo.stopId);
    // A photo that the user moved in can be older than the visit.
    if (!group || sortTime < (group.stop.arrivedAt ?? sortTime)) continue;
    unlistedGroups.delete(photo.stopId);
    items.push({
      coordinates: group.stop,
      startTime: sortTime,
      endTime: group.stop.departedAt ?? sortTime,
      photos: group.photos,
      sourceStop: group.stop,
      isAnchor: true,
      isExclusive: true,
      waypoints: [],
    });
  }
  return { items, fixedGroups: [...unlistedGroups.values()] };
}

/**
 * Clusters the located photos again. The earliest one of each stop is its anchor: the stop's
 * edits and the photos that the user moved into it follow that photo.
 */
export function planRegrouping(groups: StopGroup[], photos: Photo[]): GroupingPlan {
  const fixedGroups: StopGroup[] = [];
  const sources = new Map<string, { group: StopGroup; waypoints: Stop[]; hasAnchor: boolean }>();
  let waypoints: Stop[] = [];
  for (const group of groups) {
    if (isFixedGroup(group)) {
      fixedGroups.push(group);
      waypoints.push(group.stop);
    } else {
      sources.set(group.stop.id, { group, waypoints, hasAnchor: false });
      waypoints = [];
    }
  }

  const items: ClusterItem[] = [];
  for (const { photo, sortTime } of sortPhotosByTime(photos)) {
    const source = photo.stopId === null ? null : sources.get(photo.stopId);
    if (source === undefined || !isGroupedByRule(photo)) continue;
    const item = createPhotoItem(photo, sortTime, source?.group.stop ?? null);
    if (source && !source.hasAnchor) {
      source.hasAnchor = true;
      item.isAnchor = true;
      item.isExclusive = hasUserEdits(source.group.stop);
      item.waypoints = source.waypoints;
      item.photos.push(...source.group.photos.filter((other) => !isGroupedByRule(other)));
    }
    items.push(item);
  }
  return { items, fixedGroups };
}
