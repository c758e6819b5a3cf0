import { useApp } from '../AppContext';

/** Returns the function that lets the user add photos to a limited grant. */
export function useExtendPhotoAccess(): () => void {
  const { services, libraryStore, snackbarStore } = useApp();
  return () => {
    services.photoLibrary
      .extendLimitedAccess()
      .then(libraryStore.getState().refreshPermission)
      .catch(() => {
        const message = 'To share more photos, open Milereel in your phone’s Settings.';
        snackbarStore.getState().showMessage(message);
      });
  };
}
