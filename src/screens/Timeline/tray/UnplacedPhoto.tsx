import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/Icon';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';
import type { Photo } from '@/types';

import { DragSource } from '../drag/DragSource';
import { useTimeline } from '../TimelineContext';

interface UnplacedPhotoProps {
  photo: Photo;
  /** The photo's index in the tray. */
  index: number;
  size: number;
  /** Dragging a selected photo drags all of these. */
  selectedPhotos: Photo[];
  canDrag: boolean;
  onToggle: (photo: Photo) => void;
}

/** A tap selects the photo, and a vertical move drags it out of the tray. */
export function UnplacedPhoto({
  photo,
  index,
  size,
  selectedPhotos,
  canDrag,
  onToggle,
}: UnplacedPhotoProps) {
  const isSelected = selectedPhotos.includes(photo);
  const isDragged = useStore(
    useTimeline().drag.store,
    ({ item }) => item?.kind === 'photos' && item.photos.includes(photo),
  );
  const dragItem = useMemo(
    () => ({ kind: 'photos' as const, photos: isSelected ? selectedPhotos : [photo] }),
    [photo, isSelected, selectedPhotos],
  );

  return (
    <DragSource item={dragItem} trigger="verticalMove" isEnabled={canDrag}>
      <Touchable
        role="checkbox"
        aria-label={`Unplaced photo ${index + 1}${photo.isMissing ? ', missing' : ''}`}
        aria-checked={isSelected}
        disabled={isDragged}
        onPress={() => onToggle(photo)}
      >
        <PhotoThumbnail
          assetUri={photo.assetUri}
          isMissing={photo.isMissing}
          style={{ width: size, height: size }}
        />
        {isSelected && (
          <View style={styles.selection}>
            <View style={styles.check}>
              <Icon name="check-bold" size={14} color="textInverse" />
            </View>
          </View>
        )}
      </Touchable>
    </DragSource>
  );
}

const styles = StyleSheet.create({
  selection: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    padding: 2,
    borderWidth: 3,
    borderColor: colors.accent,
    borderRadius: radii.thumbnail,
    pointerEvents: 'none',
  },
  check: { padding: spacing.xs - 1, borderRadius: radii.full, backgroundColor: colors.accent },
});
