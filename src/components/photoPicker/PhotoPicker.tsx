import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { formatCount } from '@/formatting/text';
import type { LibraryDay } from '@/services/photoImport/groupAssetsByDay';
import { useApp } from '@/stores/AppContext';
import { LIMIT_MESSAGES } from '@/stores/describeSaveError';
import { useExtendPhotoAccess } from '@/stores/hooks/useExtendPhotoAccess';
import type { SelectionStore } from '@/stores/selectionStore';
import { spacing } from '@/styles/tokens';
import { type AssetReading, MAX_PHOTO_COUNT } from '@/types';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { Screen } from '../Screen';
import { ScreenFooter } from '../ScreenFooter';
import { DateRangeSheet } from './DateRangeSheet';
import { LibraryPlaceholder } from './LibraryPlaceholder';
import { PhotoGrid, type PhotoGridHandle } from './PhotoGrid';
import { PickerHeader } from './PickerHeader';
import { PickerToolbar } from './PickerToolbar';
import { useLibraryDays } from './useLibraryDays';
import { useSelectionActions } from './useSelectionActions';

interface PhotoPickerProps {
  selectionStore: SelectionStore;
  isLimited: boolean;
  /** Precedes the photo count on the main button, such as "Add". */
  confirmVerb: string;
  /** `pickedReadings` come from the system picker, in addition to the selection. */
  onConfirm: (pickedReadings: AssetReading[]) => void;
  onClose: () => void;
}

export function PhotoPicker(props: PhotoPickerProps) {
  const { selectionStore, isLimited, confirmVerb, onConfirm, onClose } = props;
  const { services, snackbarStore } = useApp();
  const { pickFromAlbums } = services.photoLibrary;
  const { showMessage } = snackbarStore.getState();
  const { capacity, clearSelection } = selectionStore.getState();
  const selectedCount = useStore(selectionStore, (state) => state.selection.size);
  const { selectDateRange } = useSelectionActions(selectionStore);
  const { status, days } = useLibraryDays();
  const extendPhotoAccess = useExtendPhotoAccess();
  const gridRef = useRef<PhotoGridHandle>(null);
  const [isPickingDates, setIsPickingDates] = useState(false);
  const [isInAlbums, setIsInAlbums] = useState(false);

  async function openAlbums() {
    if (!pickFromAlbums || isInAlbums) return;
    if (selectedCount >= capacity) return showMessage(LIMIT_MESSAGES.photos);
    setIsInAlbums(true);
    try {
      const { readings, unreadableCount } = await pickFromAlbums(capacity - selectedCount);
      if (readings.length > 0) onConfirm(readings);
      if (unreadableCount > 0) {
        const photos = formatCount(unreadableCount, 'photo');
        showMessage(`We left out ${photos} that your library couldn’t open.`);
      }
    } catch {
      showMessage(
        'Some of those photos couldn’t be fetched from iCloud. Choose them here instead.',
      );
    }
    setIsInAlbums(false);
  }

  function handleDateRange(rangeDays: LibraryDay[]) {
    setIsPickingDates(false);
    selectDateRange(rangeDays);
    gridRef.current?.scrollToDay(rangeDays.at(-1)!);
  }

  const subtitle =
    capacity === MAX_PHOTO_COUNT
      ? `${selectedCount} of ${MAX_PHOTO_COUNT} selected`
      : `${selectedCount} selected · room for ${capacity - selectedCount} more`;
  const hasDatedPhotos = days.some((day) => day.date !== null);
  const photoCount = days.reduce((sum, day) => sum + day.assets.length, 0);
  const canSelectAll =
    selectedCount === 0 && photoCount > 0 && photoCount <= capacity && status === 'complete';

  return (
    <Screen
      isScrollable={false}
      header={<PickerHeader title="Choose photos" subtitle={subtitle} onClose={onClose} />}
      footer={
        days.length > 0 && (
          <ScreenFooter>
            <Button
              label={
                selectedCount === 0
                  ? 'Tap or drag to select'
                  : `${confirmVerb} ${formatCount(selectedCount, 'photo')}`
              }
              disabled={selectedCount === 0}
              isBusy={isInAlbums}
              onPress={() => onConfirm([])}
            />
          </ScreenFooter>
        )
      }
    >
      <PickerToolbar
        isLoading={status === 'loading'}
        onPickDates={hasDatedPhotos ? () => setIsPickingDates(true) : undefined}
        onOpenAlbums={pickFromAlbums && !isLimited && days.length > 0 ? openAlbums : undefined}
        onSelectAll={canSelectAll ? () => selectDateRange([...days].reverse()) : undefined}
        onClear={selectedCount > 0 ? clearSelection : undefined}
      />
      {isLimited && (
        <View style={styles.notice}>
          <Notice
            icon="lock-outline"
            message="Milereel sees only the photos you’ve shared with it."
            action={{ label: 'Choose more', onPress: extendPhotoAccess }}
          />
        </View>
      )}
      {days.length > 0 ? (
        <PhotoGrid ref={gridRef} days={days} selectionStore={selectionStore} />
      ) : (
        <LibraryPlaceholder status={status} isLimited={isLimited} />
      )}
      {isPickingDates && hasDatedPhotos && (
        <DateRangeSheet
          days={days}
          onSelect={handleDateRange}
          onClose={() => setIsPickingDates(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
