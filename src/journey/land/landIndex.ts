import type { Coordinates, Position } from '@/types';

import { METRES_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude } from '../geometry/sphere';
import { getLandPolygons } from './landPolygons';

/** Where a coast crosses a row, which is a parallel of latitude. */
interface Crossing {
  lon: number;
  /** The index of the land polygon. */
  landmassId: number;
  hasLandToWest: boolean;
}

/** About 2 km, finer than the accuracy of the data. d3's `geoContains` takes milliseconds for one point. */
const ROW_HEIGHT_DEGREES = 0.02;
const ROW_COUNT = Math.round(180 / ROW_HEIGHT_DEGREES);

let crossingRows: Crossing[][] | undefined;

function getRowPosition(lat: number): number {
  return (lat + 90) / ROW_HEIGHT_DEGREES;
}

function addRingCrossings(rows: Crossing[][], ring: Position[], landmassId: number): void {
  let startLon = ring[0]![0];
  let startRow = getRowPosition(ring[0]![1]);
  for (let index = 1; index < ring.length; index++) {
    const endLon = ring[index]![0];
    const endRow = getRowPosition(ring[index]![1]);
    // Land is to the right of a ring's direction.
    const hasLandToWest = endRow < startRow;
    const rowLimit = hasLandToWest ? startRow : endRow;
    const slope = wrapLongitude(endLon - startLon) / (endRow - startRow);
    for (let row = Math.ceil(hasLandToWest ? endRow : startRow); row < rowLimit; row++) {
      const lon = wrapLongitude(startLon + slope * (row - startRow));
      rows[row]!.push({ lon, landmassId, hasLandToWest });
    }
    startLon = endLon;
    startRow = endRow;
  }
}

/** Each row's crossings from west to east, built on the first call. */
export function getCrossingRows(): Crossing[][] {
  if (crossingRows) return crossingRows;
  const rows = Array.from({ length: ROW_COUNT + 1 }, (): Crossing[] => []);
  getLandPolygons().forEach((polygon, landmassId) => {
    for (const ring of polygon) addRingCrossings(rows, ring, landmassId);
  });
  for (const row of rows) row.sort((first, second) => first.lon - second.lon);
  crossingRows = rows;
  return rows;
}

/** The index of the first crossing east of `lon`, continuing across the antimeridian. */
function findEastIndex(row: Crossing[], lon: number): number {
  let low = 0;
  let high = row.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (row[middle]!.lon < lon) low = middle + 1;
    else high = middle;
  }
  return low === row.length ? 0 : low;
}

export function isOnLand(lon: number, lat: number): boolean {
  const row = getCrossingRows()[Math.round(getRowPosition(lat))];
  return row?.[findEastIndex(row, lon)]?.hasLandToWest ?? false;
}

/** The landmass at `point` or nearest to it, or null if none is within `maxDistanceM`. */
export function findLandmassId({ lat, lon }: Coordinates, maxDistanceM: number): number | null {
  const rows = getCrossingRows();
  const centreRow = Math.round(getRowPosition(lat));
  const longitudeScale = Math.cos(lat * RADIANS_PER_DEGREE);
  let nearestId: number | null = null;
  let nearestDegrees = maxDistanceM / METRES_PER_DEGREE;

  function searchRow(rowOffset: number): void {
    const row = rows[centreRow + rowOffset];
    if (!row?.length) return;
    const eastIndex = findEastIndex(row, lon);
    const east = row[eastIndex]!;
    const west = row[(eastIndex || row.length) - 1]!;
    for (const crossing of [east, west]) {
      const lonDegrees = east.hasLandToWest ? 0 : wrapLongitude(crossing.lon - lon);
      const degrees = Math.hypot(lonDegrees * longitudeScale, rowOffset * ROW_HEIGHT_DEGREES);
      if (degrees < nearestDegrees) [nearestId, nearestDegrees] = [crossing.landmassId, degrees];
    }
  }

  searchRow(0);
  for (let rowOffset = 1; rowOffset * ROW_HEIGHT_DEGREES < nearestDegrees; rowOffset++) {
    searchRow(rowOffset);
    searchRow(-rowOffset);
  }
  return nearestId;
}
