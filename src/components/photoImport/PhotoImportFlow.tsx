import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { ImportResult } from '@/services/photoImport/importPhotos';
import { useApp } from '@/stores/AppContext';
import { createSelectionStore } from '@/stores/selectionStore';
import { type AssetReading, MAX_PHOTO_COUNT, type PhotoMetadata } from '@/types';

import { PhotoPicker } from '../photoPicker/PhotoPicker';
import { useBackButton } from '../useBackButton';
import { ImportProgress } from './ImportProgress';
import { LocationAccessRequest } from './LocationAccessRequest';
import { PermissionRequest } from './PermissionRequest';
import { usePhotoImport } from './usePhotoImport';

interface PhotoImportFlowProps {
  /** The photos that the project holds. They count towards its limit. */
  knownPhotos: PhotoMetadata[];
  /** Precedes the photo count on the picker's main button, such as "Add". */
  confirmVerb: string;
  /** Saves the photos and leaves the flow. After a rejection the picker returns. */
  onImport: (result: ImportResult) => Promise<void> | void;
  onClose: () => void;
}

/** Permission, picker and progress, filling a screen. */
export function PhotoImportFlow(props: PhotoImportFlowProps) {
  const { knownPhotos, confirmVerb, onImport, onClose } = props;
  const permission = useStore(useApp().libraryStore, (state) => state.permission);
  const { step, startImport, readPhotos, cancelImport } = usePhotoImport(onImport);
  const [selectionStore] = useState(() =>
    createSelectionStore(
      MAX_PHOTO_COUNT - knownPhotos.length,
      new Set(knownPhotos.map((photo) => photo.assetUri)),
    ),
  );

  useBackButton(() => {
    if (step.kind === 'choosing') onClose();
    else if (step.kind !== 'saving') cancelImport();
  });

  function handleConfirm(pickedReadings: AssetReading[]) {
    const assets = [...selectionStore.getState().selection.values()];
    startImport({ assets, pickedReadings, knownPhotos });
  }

  if (permission.access === 'none') {
    return <PermissionRequest canAskAgain={permission.canAskAgain} onClose={onClose} />;
  }

  // The picker stays mounted under the later steps, so that Cancel returns to the same photos.
  const isChoosing = step.kind === 'choosing';
  return (
    <View style={styles.layer}>
      <View aria-hidden={!isChoosing} style={styles.layer}>
        <PhotoPicker
          selectionStore={selectionStore}
          isLimited={permission.access === 'limited'}
          confirmVerb={confirmVerb}
          onConfirm={handleConfirm}
          onClose={onClose}
        />
      </View>
      {!isChoosing && (
        <View style={StyleSheet.absoluteFill}>
          {step.kind === 'askingForLocations' ? (
            <LocationAccessRequest
              onContinue={() => readPhotos(step.request)}
              onClose={cancelImport}
            />
          ) : (
            <ImportProgress
              assets={[...step.request.assets, ...step.request.pickedReadings]}
              readCount={step.readCount}
              onCancel={step.kind === 'reading' ? cancelImport : undefined}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
});
