import { createStore } from 'zustand';

import type { PhotoLibrary, PhotoPermission } from '@/services/photoLibrary/PhotoLibrary';

export interface LibraryState {
  permission: PhotoPermission;
  /** False while Android removes the locations from the photos that it hands to the app. */
  hasLocationAccess: boolean;
  /** Increases whenever the library or the permission may have changed. */
  revision: number;
  /** Never rejects. A permission that cannot be read keeps its last value. */
  refreshPermission(): Promise<void>;
  requestPermission(): Promise<void>;
}

export async function loadLibraryStore(photoLibrary: PhotoLibrary) {
  let unsubscribe: (() => void) | null = null;
  let startedReadCount = 0;
  let appliedReadIndex = -1;

  const libraryStore = createStore<LibraryState>((set, get) => {
    async function applyPermission(permissionRead: PhotoPermission | Promise<PhotoPermission>) {
      const readIndex = startedReadCount++;
      const permission = await permissionRead;
      const hasLocationAccess = await photoLibrary.hasLocationAccess();
      // Reads can resolve out of order.
      if (readIndex < appliedReadIndex) return;
      appliedReadIndex = readIndex;

      // On iOS a subscription without access would open the permission prompt.
      if (permission.access === 'none') {
        unsubscribe?.();
        unsubscribe = null;
      } else {
        unsubscribe ??= photoLibrary.subscribe(() => void get().refreshPermission());
      }
      set({ permission, hasLocationAccess, revision: get().revision + 1 });
    }

    return {
      permission: { access: 'none', canAskAgain: true },
      hasLocationAccess: false,
      revision: 0,
      refreshPermission: () =>
        applyPermission(photoLibrary.getPermission()).catch(() =>
          set({ revision: get().revision + 1 }),
        ),
      requestPermission: async () => applyPermission(await photoLibrary.requestPermission()),
    };
  });

  await libraryStore.getState().refreshPermission();
  return libraryStore;
}

export type LibraryStore = Awaited<ReturnType<typeof loadLibraryStore>>;
