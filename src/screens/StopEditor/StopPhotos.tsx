import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { sizes, spacing } from '@/styles/tokens';
import { MAX_PLAYED_PHOTO_COUNT, type PhotoMetadata } from '@/types';

import { PhotoViewer } from './PhotoViewer';
import { StopPhotoGrid } from './StopPhotoGrid';

interface StopPhotosProps {
  photos: PhotoMetadata[];
  missingUris: ReadonlySet<string>;
  /** In the order of selection; null outside selection mode. */
  selectedUris: string[] | null;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onSelectionChange: (selectedUris: string[] | null) => void;
  onReorder: (photos: PhotoMetadata[]) => void;
  onAdd: () => void;
}

/** The stop's photos: tap to view, hold to reorder, or select several. */
export function StopPhotos({ onSelectionChange, ...gridProps }: StopPhotosProps) {
  const { photos, missingUris, selectedUris } = gridProps;
  const [viewedUri, setViewedUri] = useState<string | null>(null);
  const viewableUris = photos.map((photo) => photo.assetUri).filter((uri) => !missingUris.has(uri));
  const viewedIndex = viewedUri === null ? -1 : viewableUris.indexOf(viewedUri);

  function handlePressPhoto({ assetUri }: PhotoMetadata) {
    if (!selectedUris && !missingUris.has(assetUri)) return setViewedUri(assetUri);
    const otherUris = selectedUris?.filter((uri) => uri !== assetUri) ?? [];
    onSelectionChange(selectedUris?.includes(assetUri) ? otherUris : [...otherUris, assetUri]);
  }

  return (
    <View>
      <View style={styles.header}>
        <Text role="heading" variant="label" color="textTertiary" style={styles.title}>
          {photos.length > MAX_PLAYED_PHOTO_COUNT ? 'Photos · first four play' : 'Photos'}
        </Text>
        {photos.length > 0 && (
          <Button
            label={selectedUris ? 'Cancel' : 'Select'}
            variant="link"
            size="compact"
            onPress={() => onSelectionChange(selectedUris ? null : [])}
            style={styles.selectButton}
          />
        )}
      </View>
      <StopPhotoGrid {...gridProps} onPressPhoto={handlePressPhoto} />
      {viewedIndex >= 0 && (
        <PhotoViewer
          assetUris={viewableUris}
          initialIndex={viewedIndex}
          onClose={() => setViewedUri(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.sm,
  },
  title: { flex: 1 },
  selectButton: { marginRight: -spacing.sm },
});
