import { offlineManager, OfflinePackDownloadState } from '@rnmapbox/maps';
import pTimeout from 'p-timeout';

import type { RouteLayout } from '@/flyover/types';
import type { MapTheme } from '@/types';

import { getStyleUrl } from '../../tiles/mapboxStyles';
import { planOfflineRegions } from './planOfflineRegions';

/** Without a network Mapbox retries instead of failing, so a download ends when it stalls. */
export const STALL_TIMEOUT_MS = 45_000;
export const DELETE_TIMEOUT_MS = 3000;

type PackOptions = Parameters<typeof offlineManager.createPack>[0];

/** A project has one Mapbox pack for each of its regions. */
function getNamePrefix(projectId: string): string {
  return `${projectId}:`;
}

/** `createPack` resolves when the download starts; its listeners report the end. */
async function downloadPack(options: PackOptions): Promise<void> {
  const { name } = options;
  let stallTimer: ReturnType<typeof setTimeout> | undefined;
  let downloadedBytes = 0;

  const download = new Promise<void>((resolve, reject) => {
    function restartStallTimer() {
      clearTimeout(stallTimer);
      stallTimer = setTimeout(
        () => reject(new Error(`Pack ${name} made no progress for ${STALL_TIMEOUT_MS} ms`)),
        STALL_TIMEOUT_MS,
      );
    }

    restartStallTimer();
    offlineManager
      .createPack(
        options,
        (_pack, { state, completedResourceSize }) => {
          if (state === OfflinePackDownloadState.Complete) resolve();
          else if (completedResourceSize > downloadedBytes) restartStallTimer();
          downloadedBytes = completedResourceSize;
        },
        // The native message can contain a URL with the token.
        () => reject(new Error(`Pack ${name} failed to download`)),
      )
      .catch(reject);
  });

  try {
    await download;
  } finally {
    clearTimeout(stallTimer);
    offlineManager.unsubscribe(name);
  }
}

async function deleteProjectPacks(projectId: string): Promise<void> {
  for (const { name } of await offlineManager.getPacks()) {
    if (name?.startsWith(getNamePrefix(projectId))) await offlineManager.deletePack(name);
  }
}

export function deleteOfflinePack(projectId: string): Promise<void> {
  return pTimeout(deleteProjectPacks(projectId), { milliseconds: DELETE_TIMEOUT_MS });
}

export async function saveOfflinePack(projectId: string, theme: MapTheme, route: RouteLayout) {
  const { regions, maxZoom } = planOfflineRegions(route);
  const styleURL = getStyleUrl(theme);
  await deleteOfflinePack(projectId);
  try {
    for (const [regionIndex, bounds] of regions.entries()) {
      const name = `${getNamePrefix(projectId)}${regionIndex}`;
      await downloadPack({ name, styleURL, bounds, minZoom: 0, maxZoom });
    }
  } catch (error) {
    // Deleting a pack also cancels its download.
    await deleteOfflinePack(projectId);
    throw error;
  }
}
