import { StyleSheet } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useApp } from '@/stores/AppContext';
import { colors } from '@/styles/colors';
import { radii } from '@/styles/tokens';
import { MAX_PLAYED_PHOTO_COUNT, type PhotoMetadata } from '@/types';

import { DRAG_DELAY_MS, StopPhotoTile } from './StopPhotoTile';

const COLUMN_COUNT = 4;
const TILE_GAP = 6;

/** The grid's last item. It cannot be dragged. */
const ADD_TILE = { assetUri: 'add' };

interface StopPhotoGridProps {
  photos: PhotoMetadata[];
  missingUris: ReadonlySet<string>;
  /** Null outside selection mode. */
  selectedUris: string[] | null;
  scrollRef: AnimatedRef<Animated.ScrollView>;
  onPressPhoto: (photo: PhotoMetadata) => void;
  onReorder: (photos: PhotoMetadata[]) => void;
  onAdd: () => void;
}

function isPhoto(item: PhotoMetadata | typeof ADD_TILE): item is PhotoMetadata {
  return item.assetUri !== ADD_TILE.assetUri;
}

export function StopPhotoGrid(props: StopPhotoGridProps) {
  const { photos, missingUris, selectedUris, scrollRef, onPressPhoto, onReorder, onAdd } = props;
  const { device } = useApp().services;
  const playedPhotos = photos
    .filter(({ assetUri }) => !missingUris.has(assetUri))
    .slice(0, MAX_PLAYED_PHOTO_COUNT);

  function renderItem({ item, index }: { item: PhotoMetadata | typeof ADD_TILE; index: number }) {
    if (!isPhoto(item)) {
      return (
        <Sortable.Handle mode="fixed-order">
          <Touchable aria-label="Add photos" onPress={onAdd} style={styles.addTile}>
            <Icon name="plus" size={26} color="textSecondary" />
          </Touchable>
        </Sortable.Handle>
      );
    }
    return (
      <Sortable.Handle>
        <StopPhotoTile
          assetUri={item.assetUri}
          label={`Photo ${index + 1} of ${photos.length}`}
          isMissing={missingUris.has(item.assetUri)}
          playNumber={playedPhotos.indexOf(item) + 1 || undefined}
          isSelected={selectedUris?.includes(item.assetUri)}
          onPress={() => onPressPhoto(item)}
        />
      </Sortable.Handle>
    );
  }

  return (
    <Sortable.Grid
      data={[...photos, ADD_TILE]}
      keyExtractor={(item) => item.assetUri}
      renderItem={renderItem}
      columns={COLUMN_COUNT}
      rowGap={TILE_GAP}
      columnGap={TILE_GAP}
      customHandle
      dragActivationDelay={DRAG_DELAY_MS}
      scrollableRef={scrollRef}
      onDragStart={() => device.playHaptic('selection')}
      onDragEnd={({ data, fromIndex, toIndex }) => {
        device.playHaptic('drop');
        if (fromIndex !== toIndex) onReorder(data.filter(isPhoto));
      }}
    />
  );
}

const styles = StyleSheet.create({
  addTile: {
    width: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.control,
  },
});
