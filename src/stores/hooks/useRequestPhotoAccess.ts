import { useApp } from '../AppContext';

/** Returns the function that shows the system's photo permission prompt. */
export function useRequestPhotoAccess(): () => void {
  const { libraryStore, snackbarStore } = useApp();
  return () => {
    libraryStore
      .getState()
      .requestPermission()
      .catch(() => snackbarStore.getState().showMessage('That didn’t work. Please try again.'));
  };
}
