import type { Position } from '@/types';

import { wrapLongitude } from '../geometry/sphere';
import { getLandPolygons } from './landPolygons';

/**
 * The points at which coasts cross one parallel of latitude, from west to east. A crossing is
 * packed into one number that orders by longitude, because without a JIT only the native sort of a
 * typed array is fast enough for 170,000 crossings. From high to low: longitude, landmass, side.
 */
export type CoastRow = Float64Array;

/** About 2 km, a little finer than the data. */
export const ROW_HEIGHT_DEGREES = 0.02;
const ROW_COUNT = Math.round(180 / ROW_HEIGHT_DEGREES) + 1;

/** Holds twice the landmass count. */
const TAG_RANGE = 4096;
const LONGITUDE_STEPS_PER_DEGREE = 1e9;

/** The lowest crossing value at `lon`. */
export function packLongitude(lon: number): number {
  return Math.round((lon + 180) * LONGITUDE_STEPS_PER_DEGREE) * TAG_RANGE;
}

export function getCrossingLongitude(crossing: number): number {
  return crossing / TAG_RANGE / LONGITUDE_STEPS_PER_DEGREE - 180;
}

/** The index of the crossed polygon in `getLandPolygons()`. */
export function getCrossingLandmassId(crossing: number): number {
  return (crossing % TAG_RANGE) >> 1;
}

export function hasLandToWest(crossing: number): boolean {
  return crossing % 2 === 1;
}

/** A whole number at each row's own latitude. */
export function getRowPosition(lat: number): number {
  return (lat + 90) / ROW_HEIGHT_DEGREES;
}

function addRingCrossings(rows: number[][], ring: Position[], landmassId: number): void {
  let startLon = ring[0]![0];
  let startRow = getRowPosition(ring[0]![1]);
  for (let index = 1; index < ring.length; index++) {
    const endLon = ring[index]![0];
    const endRow = getRowPosition(ring[index]![1]);
    // Land is to the right of a ring's direction, so to the west of a southbound edge.
    const isSouthbound = endRow < startRow;
    const tag = 2 * landmassId + (isSouthbound ? 1 : 0);
    const rowLimit = isSouthbound ? startRow : endRow;
    const slope = wrapLongitude(endLon - startLon) / (endRow - startRow);
    for (let row = Math.ceil(isSouthbound ? endRow : startRow); row < rowLimit; row++) {
      rows[row]!.push(packLongitude(wrapLongitude(startLon + slope * (row - startRow))) + tag);
    }
    startLon = endLon;
    startRow = endRow;
  }
}

let coastRows: CoastRow[] | undefined;

/** The rows from the South Pole to the North Pole, built on the first call. */
export function getCoastRows(): CoastRow[] {
  if (coastRows) return coastRows;
  const rows = Array.from({ length: ROW_COUNT }, (): number[] => []);
  getLandPolygons().forEach((polygon, landmassId) => {
    for (const ring of polygon) addRingCrossings(rows, ring, landmassId);
  });
  coastRows = rows.map((row) => new Float64Array(row).sort());
  return coastRows;
}
