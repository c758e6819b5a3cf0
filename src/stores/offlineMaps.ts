import { buildSchedule } from '@/flyover/buildSchedule';
import { buildRouteLayout } from '@/flyover/routeLayout';
import { getTileKey, planTiles } from '@/flyover/tiles';
import type { TileId } from '@/flyover/types';
import { throwIfAborted } from '@/services/abort';
import { downloadTiles } from '@/services/export/downloadTiles';
import type { Services } from '@/services/Services';
import { type Journey, ORIENTATIONS, type ProjectDocument } from '@/types';

type MapServices = Pick<Services, 'graphics' | 'mapProvider' | 'tileSource'>;

/** Every frame of a 30 fps video is also a frame at this rate. */
const HIGHEST_FPS = 60;

/** The tiles' share of the progress. The live map's pack, which reports none, is the rest. */
const TILE_PROGRESS_SHARE = 0.9;

/** By project id. A save outlives its screen, and must stop when the project is deleted. */
const latestSaves = new Map<string, AbortController>();

function listExportTiles(journey: Journey): TileId[] {
  const tiles = ORIENTATIONS.flatMap((orientation) =>
    planTiles(buildSchedule(journey, orientation), HIGHEST_FPS),
  );
  return [...new Map(tiles.map((tile) => [getTileKey(tile), tile])).values()];
}

async function downloadMaps(
  { graphics, mapProvider, tileSource }: MapServices,
  { project, journey }: ProjectDocument,
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const theme = project.mapTheme;
  const tiles = listExportTiles(journey);
  const missingTiles = await downloadTiles({
    skia: graphics.skia,
    tileSource,
    theme,
    tiles,
    signal,
    onProgress: (fraction) => onProgress(fraction * TILE_PROGRESS_SHARE),
  });
  throwIfAborted(signal);
  // An attempt made offline must not replace the maps that were saved.
  if (missingTiles.length > 0) throw new Error(`${missingTiles.length} tiles are missing`);
  await tileSource.retainTiles(project.id, theme, tiles);
  throwIfAborted(signal);
  await mapProvider.saveOfflinePack(project.id, theme, buildRouteLayout(journey));
  throwIfAborted(signal);
  onProgress(1);
}

/**
 * Saves the tiles of every export of the project, and a pack for the live map, in place of earlier
 * ones. Resolves to whether all of it is saved; never rejects. `onProgress` gets a fraction.
 */
export async function saveOfflineMaps(
  services: MapServices,
  document: ProjectDocument,
  onProgress: (fraction: number) => void,
): Promise<boolean> {
  const { id: projectId, keepsOfflineMaps } = document.project;
  const controller = new AbortController();
  latestSaves.get(projectId)?.abort();
  latestSaves.set(projectId, controller);
  try {
    await downloadMaps(services, document, controller.signal, onProgress);
    return true;
  } catch {
    // A step that was running during a deletion has written its result after it.
    const isDeleted = !latestSaves.has(projectId);
    // The switch stays off, so the user could not remove what was saved so far.
    const isFailedFirstSave = !keepsOfflineMaps && !controller.signal.aborted;
    if (isDeleted || isFailedFirstSave) await deleteOfflineMaps(services, projectId);
    return false;
  }
}

/** Never rejects, so that a map service that fails cannot block the deletion of a project. */
export async function deleteOfflineMaps(
  { mapProvider, tileSource }: MapServices,
  projectId: string,
): Promise<void> {
  latestSaves.get(projectId)?.abort();
  latestSaves.delete(projectId);
  await Promise.allSettled([
    tileSource.releaseTiles(projectId),
    mapProvider.deleteOfflinePack(projectId),
  ]);
}
