import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { LibraryAsset } from '@/services/photoLibrary/PhotoLibrary';
import type { SelectionStore } from '@/stores/selectionStore';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';

import { PhotoThumbnail } from '../PhotoThumbnail';
import { SelectionBadge } from '../SelectionBadge';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface PhotoCellProps {
  asset: LibraryAsset;
  label: string;
  size: number;
  selectionStore: SelectionStore;
  onToggle: (asset: LibraryAsset) => void;
}

export const PhotoCell = memo(function PhotoCell({
  asset,
  label,
  size,
  selectionStore,
  onToggle,
}: PhotoCellProps) {
  const { assetUri } = asset;
  const isSelected = useStore(selectionStore, (state) => state.selection.has(assetUri));
  const isImported = selectionStore.getState().importedUris.has(assetUri);

  return (
    <Touchable
      role="checkbox"
      aria-label={isImported ? `${label}, already added` : label}
      aria-checked={isSelected}
      disabled={isImported}
      onPress={() => onToggle(asset)}
      style={[styles.cell, { width: size, height: size }]}
    >
      <PhotoThumbnail assetUri={assetUri} style={[styles.photo, isSelected && styles.selected]} />
      {isImported ? (
        <View style={styles.importedBadge}>
          <Text variant="captionStrong" color="textInverse">
            Added
          </Text>
        </View>
      ) : (
        <SelectionBadge isSelected={isSelected} />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { padding: 1 },
  photo: { flex: 1, borderRadius: 0 },
  // A transform instead of a smaller box, so that the photo is not requested again in a new size.
  selected: { borderRadius: radii.thumbnail, transform: [{ scale: 0.9 }] },
  importedBadge: {
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.backgroundDark,
  },
});
