import type { Coordinates } from '@/types';

import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude } from '../geometry/sphere';
import {
  type CoastRow,
  getCoastRows,
  getCrossingLandmassId,
  getCrossingLongitude,
  getRowPosition,
  hasLandToWest,
  packLongitude,
  ROW_HEIGHT_DEGREES,
} from './coastRows';

/** The index of the first crossing east of `lon`, continuing across the antimeridian. */
function findEastIndex(row: CoastRow, lon: number): number {
  const target = packLongitude(lon);
  let low = 0;
  let high = row.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (row[middle]! < target) low = middle + 1;
    else high = middle;
  }
  return low === row.length ? 0 : low;
}

/** Lakes count as land. This is a binary search, where d3's `geoContains` visits every edge. */
export function isOnLand(lon: number, lat: number): boolean {
  const row = getCoastRows()[Math.round(getRowPosition(lat))];
  return row !== undefined && row.length > 0 && hasLandToWest(row[findEastIndex(row, lon)]!);
}

export interface NearestLand {
  landmassId: number;
  /** 0 for a point on land. */
  distanceM: number;
}

/** Null if no land is within `maxDistanceM`. */
export function findNearestLand(
  { lat, lon }: Coordinates,
  maxDistanceM: number,
): NearestLand | null {
  const rows = getCoastRows();
  const centreRow = Math.round(getRowPosition(lat));
  const longitudeScale = Math.cos(lat * RADIANS_PER_DEGREE);
  let nearestId: number | null = null;
  let nearestDegrees = maxDistanceM / METRES_PER_DEGREE;

  function searchRow(rowOffset: number): void {
    const row = rows[centreRow + rowOffset];
    if (!row?.length) return;
    const eastIndex = findEastIndex(row, lon);
    const eastCrossing = row[eastIndex]!;
    const westCrossing = row[(eastIndex || row.length) - 1]!;
    for (const crossing of [eastCrossing, westCrossing]) {
      const lonDegrees = hasLandToWest(eastCrossing)
        ? 0
        : wrapLongitude(getCrossingLongitude(crossing) - lon);
      const degrees = Math.hypot(lonDegrees * longitudeScale, rowOffset * ROW_HEIGHT_DEGREES);
      if (degrees >= nearestDegrees) continue;
      nearestId = getCrossingLandmassId(crossing);
      nearestDegrees = degrees;
    }
  }

  searchRow(0);
  for (let rowOffset = 1; rowOffset * ROW_HEIGHT_DEGREES < nearestDegrees; rowOffset++) {
    searchRow(rowOffset);
    searchRow(-rowOffset);
  }
  if (nearestId === null) return null;
  return { landmassId: nearestId, distanceM: nearestDegrees * METRES_PER_DEGREE };
}
