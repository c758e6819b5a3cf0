import { useMemo } from 'react';

import { formatCount } from '@/formatting/text';
import type { LibraryDay } from '@/services/photoImport/groupAssetsByDay';
import type { LibraryAsset } from '@/services/photoLibrary/PhotoLibrary';
import { useApp } from '@/stores/AppContext';
import { LIMIT_MESSAGES } from '@/stores/describeSaveError';
import type { SelectionStore } from '@/stores/selectionStore';

/** Changes to the selection, each with its haptic and its message at the limit. */
export function useSelectionActions(selectionStore: SelectionStore) {
  const { services, snackbarStore } = useApp();

  return useMemo(() => {
    const { selectAssets, deselectAssets, selectDays } = selectionStore.getState();
    const { showMessage } = snackbarStore.getState();

    function reportChange(hasReachedLimit: boolean) {
      if (!hasReachedLimit) return services.device.playHaptic('selection');
      const isShown = snackbarStore.getState().message?.text === LIMIT_MESSAGES.photos;
      if (!isShown) showMessage(LIMIT_MESSAGES.photos);
    }

    function toggleAsset(asset: LibraryAsset) {
      const isSelected = selectionStore.getState().selection.has(asset.assetUri);
      if (isSelected) deselectAssets([asset]);
      reportChange(!isSelected && !selectAssets([asset]));
    }

    function addDays(days: LibraryDay[], period: string) {
      const previousCount = selectionStore.getState().selection.size;
      const hasRoomForAll = selectDays(days.map((day) => day.assets));
      const addedCount = selectionStore.getState().selection.size - previousCount;
      if (hasRoomForAll || addedCount === 0) return reportChange(!hasRoomForAll);
      const added = formatCount(addedCount, 'photo');
      showMessage(`That’s more than a reel holds, so we chose ${added} spread over ${period}.`);
    }

    return {
      reportChange,
      toggleAsset,
      selectDay: (day: LibraryDay) => addDays([day], 'the day'),
      /** Replaces the selection. `days` are oldest first. */
      selectDateRange(days: LibraryDay[]) {
        selectionStore.getState().clearSelection();
        addDays(days, 'those days');
      },
    };
  }, [services, snackbarStore, selectionStore]);
}
