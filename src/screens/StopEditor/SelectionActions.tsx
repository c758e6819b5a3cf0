import { useState } from 'react';

import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { StopPickerSheet } from '@/components/journey/StopPickerSheet';
import { formatCount } from '@/formatting/text';
import { movePhotos } from '@/journey/edits/photoEdits';
import { splitStop } from '@/journey/edits/stopEdits';
import type { Journey, JourneyEdit, PhotoMetadata } from '@/types';

interface SelectionActionsProps {
  journey: Journey;
  /** Null for a stop that has not been saved. */
  stopId: string | null;
  photos: PhotoMetadata[];
  selectedUris: string[];
  onChangePhotos: (photos: PhotoMetadata[]) => void;
  /** Saves the stop and applies `edit` as one step. */
  onSaveWithEdit: (edit: JourneyEdit, doneMessage: string) => void;
}

/** The footer's button in selection mode, and the sheets that it opens. */
export function SelectionActions(props: SelectionActionsProps) {
  const { journey, stopId, photos, selectedUris, onChangePhotos, onSaveWithEdit } = props;
  const [openSheet, setOpenSheet] = useState<'actions' | 'stops' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const selectedPhotos = selectedUris.flatMap((uri) =>
    photos.filter((photo) => photo.assetUri === uri),
  );
  const otherPhotos = photos.filter((photo) => !selectedPhotos.includes(photo));
  const selectionName = formatCount(selectedUris.length, 'photo');

  // A photo that is new to the project gets its id only when the stop is saved.
  const listPhotoIds = (current: Journey) =>
    current.photos.filter((photo) => selectedUris.includes(photo.assetUri)).map(({ id }) => id);

  function moveToStop(targetStopId: string) {
    onSaveWithEdit(
      (current, context) => movePhotos(current, listPhotoIds(current), targetStopId, context),
      `Moved ${selectionName}`,
    );
  }

  function splitIntoNewStop() {
    onSaveWithEdit(
      (current, context) => splitStop(current, stopId!, listPhotoIds(current), context),
      `Made a new stop from ${selectionName}`,
    );
  }

  return (
    <>
      <Button
        label={selectedUris.length === 0 ? 'Tap photos to select' : `Arrange ${selectionName}`}
        disabled={selectedUris.length === 0}
        onPress={() => setOpenSheet('actions')}
      />
      {openSheet === 'actions' && (
        <ActionSheet
          title={selectionName}
          onClose={closeSheet}
          actions={[
            {
              icon: 'play-outline',
              label: 'Play first',
              description: 'In the order you tapped them',
              onPress: () => onChangePhotos([...selectedPhotos, ...otherPhotos]),
            },
            {
              icon: 'map-marker-right-outline',
              label: 'Move to another stop',
              description: 'Saves this stop too',
              disabled: stopId === null || journey.stops.length < 2,
              onPress: () => setOpenSheet('stops'),
            },
            {
              icon: 'call-split',
              label: 'Split into a new stop',
              description: 'At least one photo stays here',
              disabled: stopId === null || otherPhotos.length === 0,
              onPress: splitIntoNewStop,
            },
            {
              icon: 'tray-arrow-down',
              label: 'Remove from this stop',
              description: 'You’ll find them in Unplaced',
              isDestructive: true,
              onPress: () => onChangePhotos(otherPhotos),
            },
          ]}
        />
      )}
      {openSheet === 'stops' && (
        <StopPickerSheet
          journey={journey}
          excludedStopId={stopId ?? undefined}
          onSelect={moveToStop}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
