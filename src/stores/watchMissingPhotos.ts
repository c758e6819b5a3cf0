import PQueue from 'p-queue';
import pTimeout from 'p-timeout';

import { setMissingPhotos } from '@/journey/edits/photoEdits';
import type { PhotoLibrary } from '@/services/photoLibrary/PhotoLibrary';

import type { LibraryStore } from './libraryStore';
import type { ProjectStore } from './projectStore';
import { subscribeToUndo } from './subscribeToUndo';

export const CHECK_TIMEOUT_MS = 10_000;

interface WatchOptions {
  projectStore: ProjectStore;
  libraryStore: LibraryStore;
  photoLibrary: PhotoLibrary;
}

/**
 * Keeps the active project's missing flags equal to the library, whenever a project opens, an
 * edit is undone or the library changes. Returns the stop function.
 */
export function watchMissingPhotos({ projectStore, libraryStore, photoLibrary }: WatchOptions) {
  const queue = new PQueue({ concurrency: 1 });

  async function updateMissingFlags() {
    const { activeProjectId, documents, syncJourney } = projectStore.getState();
    const document = activeProjectId === null ? undefined : documents[activeProjectId];
    // Without access every photo would look deleted.
    if (!document || libraryStore.getState().permission.access === 'none') return;

    const missingAssetUris = new Set<string>();
    await Promise.all(
      document.journey.photos.map(async ({ assetUri, isMissing }) => {
        const isPresent = await pTimeout(photoLibrary.hasAsset(assetUri), {
          milliseconds: CHECK_TIMEOUT_MS,
        }).catch(() => !isMissing);
        if (!isPresent) missingAssetUris.add(assetUri);
      }),
    );
    await syncJourney(document.project.id, (journey) =>
      setMissingPhotos(journey, missingAssetUris),
    );
  }

  function scheduleUpdate() {
    // One waiting update covers a burst of changes. A failed save is repeated on the next change.
    if (queue.size === 0) queue.add(updateMissingFlags).catch(() => undefined);
  }

  const unsubscribers = [
    libraryStore.subscribe(scheduleUpdate),
    subscribeToUndo(projectStore, scheduleUpdate),
    projectStore.subscribe((state, previous) => {
      if (state.activeProjectId !== previous.activeProjectId) scheduleUpdate();
    }),
  ];
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
