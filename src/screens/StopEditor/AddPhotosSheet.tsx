import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { LIMIT_MESSAGES } from '@/stores/describeSaveError';
import type { Photo } from '@/types';

import { StopPhotoTile } from './StopPhotoTile';

interface AddPhotosSheetProps {
  unplacedPhotos: Photo[];
  /** The URIs of the stop's photos. */
  addedUris: string[];
  isProjectFull: boolean;
  onToggle: (photo: Photo) => void;
  onOpenLibrary: () => void;
  onClose: () => void;
}

export function AddPhotosSheet(props: AddPhotosSheetProps) {
  const { unplacedPhotos, addedUris, isProjectFull, onToggle, onOpenLibrary, onClose } = props;
  return (
    <Sheet title="Add photos" onClose={onClose}>
      <ListRow
        icon="image-multiple-outline"
        label="From your library"
        description={isProjectFull ? LIMIT_MESSAGES.photos : undefined}
        disabled={isProjectFull}
        onPress={onOpenLibrary}
      />
      {unplacedPhotos.length > 0 && (
        <Section title="From Unplaced">
          <View style={styles.grid}>
            {unplacedPhotos.map((photo, index) => (
              <View key={photo.id} style={styles.tile}>
                <StopPhotoTile
                  assetUri={photo.assetUri}
                  label={`Unplaced photo ${index + 1}`}
                  isSelected={addedUris.includes(photo.assetUri)}
                  onPress={() => onToggle(photo)}
                />
              </View>
            ))}
          </View>
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  tile: { width: '25%', padding: 3 },
});
