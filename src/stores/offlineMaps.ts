import { buildSchedule } from '@/flyover/buildSchedule';
import { buildRouteLayout } from '@/flyover/routeLayout';
import { getTileKey, planTiles } from '@/flyover/tiles';
import type { TileId } from '@/flyover/types';
import { downloadTiles } from '@/services/export/downloadTiles';
import type { Services } from '@/services/Services';
import type { Journey, Orientation, ProjectDocument } from '@/types';

type MapServices = Pick<Services, 'graphics' | 'mapProvider' | 'tileSource'>;

const ORIENTATIONS: Orientation[] = ['vertical', 'horizontal'];

/** Every frame of a 30 fps video is also a frame at this rate. */
const HIGHEST_FPS = 60;

/** The tiles' share of the progress. The live map's pack, which reports none, is the rest. */
const TILE_PROGRESS_SHARE = 0.9;

function listExportTiles(journey: Journey): TileId[] {
  const tiles = ORIENTATIONS.flatMap((orientation) =>
    planTiles(buildSchedule(journey, orientation), HIGHEST_FPS),
  );
  return [...new Map(tiles.map((tile) => [getTileKey(tile), tile])).values()];
}

/**
 * Saves the tiles of every export of the project, and a pack for the live map, in place of earlier
 * ones. Resolves to whether all of it is saved; never rejects. `onProgress` gets a fraction.
 */
export async function saveOfflineMaps(
  { graphics, mapProvider, tileSource }: MapServices,
  { project, journey }: ProjectDocument,
  onProgress: (fraction: number) => void,
): Promise<boolean> {
  if (journey.stops.length === 0) return false;
  const theme = project.mapTheme;
  const tiles = listExportTiles(journey);
  try {
    const missingTiles = await downloadTiles({
      skia: graphics.skia,
      tileSource,
      theme,
      tiles,
      onProgress: (fraction) => onProgress(fraction * TILE_PROGRESS_SHARE),
    });
    // An attempt that fails, such as one made offline, must not replace maps that were saved.
    if (missingTiles.length > 0) return false;
    await tileSource.retainTiles(project.id, theme, tiles);
    await mapProvider.saveOfflinePack(project.id, theme, buildRouteLayout(journey));
  } catch {
    return false;
  }
  onProgress(1);
  return true;
}

/** Never rejects, so that a map service that fails cannot block the deletion of a project. */
export async function deleteOfflineMaps(
  { mapProvider, tileSource }: MapServices,
  projectId: string,
): Promise<void> {
  await Promise.allSettled([
    tileSource.releaseTiles(projectId),
    mapProvider.deleteOfflinePack(projectId),
  ]);
}
