import { useMemo } from 'react';
import { useStore } from 'zustand';

import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { SelectionBadge } from '@/components/SelectionBadge';
import { Touchable } from '@/components/Touchable';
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
        {selectedPhotos.length > 0 && <SelectionBadge isSelected={isSelected} />}
      </Touchable>
    </DragSource>
  );
}
