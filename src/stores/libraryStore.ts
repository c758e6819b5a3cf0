import { createStore } from 'zustand';

import type { PhotoLibrary, PhotoPermission } from '@/services/photoLibrary/PhotoLibrary';

export interface LibraryState {
  /** Null until the first check has finished. */
  permission: PhotoPermission | null;
  /** Increases whenever the library or the permission may have changed. */
  revision: number;
  refreshPermission(): Promise<void>;
  requestPermission(): Promise<void>;
}

export function createLibraryStore(photoLibrary: PhotoLibrary) {
  let unsubscribe: (() => void) | null = null;

  return createStore<LibraryState>((set, get) => {
    function applyPermission(permission: PhotoPermission) {
      // On iOS a subscription without access would open the permission prompt.
      if (permission.access === 'none') {
        unsubscribe?.();
        unsubscribe = null;
      } else {
        unsubscribe ??= photoLibrary.subscribe(() => void get().refreshPermission());
      }
      set({ permission, revision: get().revision + 1 });
    }

    return {
      permission: null,
      revision: 0,
      refreshPermission: async () => applyPermission(await photoLibrary.getPermission()),
      requestPermission: async () => applyPermission(await photoLibrary.requestPermission()),
    };
  });
}

export type LibraryStore = ReturnType<typeof createLibraryStore>;
