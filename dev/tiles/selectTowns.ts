import { getWorldSize, TILE_SIZE_POINTS } from '@/flyover/mercator';
import type { TileId } from '@/flyover/types';

import type { WorldTown } from './loadMapLayers';

/** The free space around a label, in points. */
const LABEL_CLEARANCE = { x: 120, y: 56 };

/** By zoom level; deeper levels have no minimum. */
const MIN_POPULATIONS = [9e6, 5e6, 2e6, 7e5, 2e5, 6e4, 2e4, 5e3];

/** The towns within `margin` points of `tile`, in points from its top left corner. */
export function listNearbyTowns(towns: WorldTown[], tile: TileId, margin: number): WorldTown[] {
  const worldSize = getWorldSize(tile.z);
  const minPopulation = MIN_POPULATIONS[tile.z] ?? 0;
  const centre = TILE_SIZE_POINTS / 2;
  const nearbyTowns: WorldTown[] = [];
  for (const town of towns) {
    if (town.population < minPopulation) break;
    const offsetX = town.x * worldSize - (tile.x + 0.5) * TILE_SIZE_POINTS;
    const offsetY = town.y * worldSize - (tile.y + 0.5) * TILE_SIZE_POINTS;
    // The nearest copy of the world, so that a label continues across the antimeridian.
    const wrappedX = offsetX - worldSize * Math.round(offsetX / worldSize);
    if (Math.max(Math.abs(wrappedX), Math.abs(offsetY)) < centre + margin) {
      nearbyTowns.push({ ...town, x: centre + wrappedX, y: centre + offsetY });
    }
  }
  return nearbyTowns;
}

/**
 * The towns with no larger town inside their clearance. The rule does not depend on the tile, so
 * adjacent tiles agree on every label that crosses their edge.
 */
export function selectLabelledTowns(towns: WorldTown[], tile: TileId): WorldTown[] {
  const candidates = listNearbyTowns(towns, tile, 3 * LABEL_CLEARANCE.x);
  return candidates.filter(
    (town) =>
      town ===
      candidates.find(
        ({ x, y }) =>
          Math.abs(x - town.x) < LABEL_CLEARANCE.x && Math.abs(y - town.y) < LABEL_CLEARANCE.y,
      ),
  );
}
