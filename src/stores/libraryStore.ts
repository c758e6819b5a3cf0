import { createStore } from 'zustand';

import type { PhotoLibrary, PhotoPermission } from '@/services/photoLibrary/PhotoLibrary';

export interface LibraryState {
  permission: PhotoPermission;
  /** False while Android removes the locations from the photos that it hands to the app. */
  hasLocationAccess: boolean;
  /** Increases whenever the library or the permission may have changed. */
  revision: number;
  refreshPermission(): Promise<void>;
  requestPermission(): Promise<void>;
}

export async function loadLibraryStore(photoLibrary: PhotoLibrary) {
  let unsubscribe: (() => void) | null = null;

  const libraryStore = createStore<LibraryState>((set, get) => {
    async function applyPermission(permission: PhotoPermission) {
      const hasLocationAccess = await photoLibrary.hasLocationAccess();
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
      refreshPermission: async () => applyPermission(await photoLibrary.getPermission()),
      requestPermission: async () => applyPermission(await photoLibrary.requestPermission()),
    };
  });

  await libraryStore.getState().refreshPermission();
  return libraryStore;
}

export type LibraryStore = Awaited<ReturnType<typeof loadLibraryStore>>;
