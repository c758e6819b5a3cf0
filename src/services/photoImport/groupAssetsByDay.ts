import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import type { LocalTime } from '@/types';

import type { LibraryAsset } from '../photoLibrary/PhotoLibrary';

export interface LibraryDay {
  /** Midnight in the phone's zone, or null for the photos without a date. */
  date: LocalTime | null;
  /** Oldest first. */
  assets: LibraryAsset[];
}

/** Groups assets, given newest first, into days, newest first. The undated ones come last. */
export function groupAssetsByDay(assets: LibraryAsset[]): LibraryDay[] {
  const assetsByDate = new Map<LocalTime, LibraryAsset[]>();
  const undatedAssets: LibraryAsset[] = [];
  let day = { from: 0, to: 0, assets: undatedAssets };

  // Zone conversions are slow on a phone, so this runs once per day instead of once per photo.
  function findDay(creationTime: number) {
    const start = startOfDay(creationTime);
    const date = Date.UTC(start.getFullYear(), start.getMonth(), start.getDate());
    const dayAssets = assetsByDate.get(date) ?? [];
    assetsByDate.set(date, dayAssets);
    return {
      from: start.getTime(),
      to: startOfDay(addDays(start, 1)).getTime(),
      assets: dayAssets,
    };
  }

  for (const asset of assets) {
    const { creationTime } = asset;
    if (creationTime === null) {
      undatedAssets.push(asset);
      continue;
    }
    if (creationTime < day.from || creationTime >= day.to) day = findDay(creationTime);
    day.assets.push(asset);
  }

  const days = [...assetsByDate]
    .map(([date, dayAssets]) => ({ date, assets: dayAssets.reverse() }))
    .sort((first, second) => second.date - first.date);
  return undatedAssets.length > 0 ? [...days, { date: null, assets: undatedAssets }] : days;
}
