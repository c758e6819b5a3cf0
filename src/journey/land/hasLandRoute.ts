import type { Coordinates } from '@/types';

import { getDistanceM } from '../geometry/sphere';
import { createLegGrid } from './legGrid';

export interface RouteLimits {
  /** The path via any point of the route exceeds the direct distance by at most this much. */
  maxDetourM: number;
  /** The total over all crossings. */
  maxWaterM: number;
}

/** The search area is about this many cells long, so a long leg costs no more than a short one. */
const AREA_LENGTH_CELLS = 32;
// A cell is `row * GRID_WIDTH + column`, offset so that the area lies inside the grid.
const GRID_WIDTH = 3 * AREA_LENGTH_CELLS;
const FROM_CELL = AREA_LENGTH_CELLS * GRID_WIDTH + AREA_LENGTH_CELLS;

/** The step towards `to` is last, so the stack returns it first. */
const NEIGHBOUR_OFFSETS = [-1, GRID_WIDTH, -GRID_WIDTH, 1];

/** Flood-fills the land from `from`, then again after each further cell of water, up to `to`. */
export function hasLandRoute(from: Coordinates, to: Coordinates, limits: RouteLimits): boolean {
  const distanceM = getDistanceM(from, to);
  const maxLengthM = distanceM + limits.maxDetourM;
  const endColumn = Math.ceil((AREA_LENGTH_CELLS * distanceM) / maxLengthM);
  const cellSizeM = distanceM / endColumn;
  const isLandAt = createLegGrid(from, to, endColumn);
  const isVisited = new Uint8Array(GRID_WIDTH * 2 * AREA_LENGTH_CELLS);
  isVisited[FROM_CELL] = 1;

  let stack = [FROM_CELL];
  for (let waterM = 0; waterM <= limits.maxWaterM; waterM += cellSizeM) {
    const waterCells: number[] = [];
    while (stack.length > 0) {
      const cell = stack.pop()!;
      for (let index = 0; index < NEIGHBOUR_OFFSETS.length; index++) {
        const neighbour = cell + NEIGHBOUR_OFFSETS[index]!;
        if (isVisited[neighbour]) continue;
        if (neighbour === FROM_CELL + endColumn) return true;
        isVisited[neighbour] = 1;
        const column = (neighbour % GRID_WIDTH) - AREA_LENGTH_CELLS;
        const row = Math.floor(neighbour / GRID_WIDTH) - AREA_LENGTH_CELLS;
        const lengthCells = Math.hypot(column, row) + Math.hypot(endColumn - column, row);
        if (lengthCells * cellSizeM > maxLengthM) continue;
        (isLandAt(column, row) ? stack : waterCells).push(neighbour);
      }
    }
    stack = waterCells;
  }
  return false;
}
