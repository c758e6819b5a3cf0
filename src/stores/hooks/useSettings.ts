import { useStore } from 'zustand';

import type { Settings } from '@/types';

import { useApp } from '../AppContext';
import { describeSaveError } from '../describeSaveError';

/** `updateSettings` reports a failure in the snackbar. */
export function useSettings() {
  const { settingsStore, snackbarStore } = useApp();
  const settings = useStore(settingsStore, (state) => state.settings);

  function updateSettings(changes: Partial<Settings>) {
    settingsStore
      .getState()
      .updateSettings(changes)
      .catch((error) => snackbarStore.getState().showMessage(describeSaveError(error)));
  }

  return { settings, updateSettings };
}
