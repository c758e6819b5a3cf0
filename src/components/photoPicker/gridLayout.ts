import { clampNumber, findFloorIndex } from '@/flyover/interpolation';
import type { Point } from '@/flyover/types';
import type { LibraryDay } from '@/services/photoImport/groupAssetsByDay';
import type { LibraryAsset } from '@/services/photoLibrary/PhotoLibrary';

const COLUMN_COUNT = 4;
export const DAY_HEADER_HEIGHT = 52;

/** `top` is the distance from the top of the list's content. */
export type GridRow = { top: number; day: LibraryDay } & (
  { kind: 'day' } | { kind: 'photos'; startIndex: number; endIndex: number; indexInDay: number }
);

export interface GridLayout {
  /** In display order. A row's `startIndex` and exclusive `endIndex` refer to this array. */
  assets: LibraryAsset[];
  rows: GridRow[];
  cellSize: number;
  height: number;
}

export function buildGridLayout(days: LibraryDay[], width: number): GridLayout {
  const cellSize = width / COLUMN_COUNT;
  const rows: GridRow[] = [];
  let top = 0;
  let dayStartIndex = 0;
  for (const day of days) {
    rows.push({ kind: 'day', top, day });
    top += DAY_HEADER_HEIGHT;
    const dayEndIndex = dayStartIndex + day.assets.length;
    for (let startIndex = dayStartIndex; startIndex < dayEndIndex; startIndex += COLUMN_COUNT) {
      const endIndex = Math.min(startIndex + COLUMN_COUNT, dayEndIndex);
      rows.push({
        kind: 'photos',
        top,
        day,
        startIndex,
        endIndex,
        indexInDay: startIndex - dayStartIndex,
      });
      top += cellSize;
    }
    dayStartIndex = dayEndIndex;
  }
  return { assets: days.flatMap((day) => day.assets), rows, cellSize, height: top };
}

/** The index of the asset nearest to a point of the content, or null over a day's header. */
export function findAssetIndex({ rows, cellSize }: GridLayout, { x, y }: Point): number | null {
  const row = rows[findFloorIndex(rows.length, (index) => rows[index]!.top, y)];
  if (row?.kind !== 'photos') return null;
  return clampNumber(row.startIndex + Math.floor(x / cellSize), row.startIndex, row.endIndex - 1);
}

/** The assets from one index to the other, both included, starting at `fromIndex`. */
export function listAssetsBetween(layout: GridLayout, fromIndex: number, toIndex: number) {
  return fromIndex <= toIndex
    ? layout.assets.slice(fromIndex, toIndex + 1)
    : layout.assets.slice(toIndex, fromIndex + 1).reverse();
}
