import { FlashList } from '@shopify/flash-list';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/styles/tokens';
import type { Photo } from '@/types';

import { UnplacedPhoto } from './UnplacedPhoto';

const PHOTO_SIZE = 66;
const PHOTO_GAP = 6;

/** A second row needs more photos than this, and a window that still leaves room for the stops. */
const MAX_SINGLE_ROW_COUNT = 8;
const MIN_TWO_ROW_WINDOW_HEIGHT = 760;

interface TrayStripProps {
  photos: Photo[];
  selectedPhotos: Photo[];
  canDrag: boolean;
  onToggle: (photo: Photo) => void;
}

/** Scrolls sideways, which leaves vertical moves free for dragging a photo out. */
export function TrayStrip({ photos, ...photoProps }: TrayStripProps) {
  const { height } = useWindowDimensions();
  const hasTwoRows = photos.length > MAX_SINGLE_ROW_COUNT && height >= MIN_TWO_ROW_WINDOW_HEIGHT;
  const rowCount = hasTwoRows ? 2 : 1;
  const columns = Array.from({ length: Math.ceil(photos.length / rowCount) }, (_, columnIndex) =>
    photos.slice(columnIndex * rowCount, (columnIndex + 1) * rowCount),
  );

  return (
    <View style={{ height: rowCount * (PHOTO_SIZE + PHOTO_GAP) - PHOTO_GAP }}>
      <FlashList
        horizontal
        data={columns}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.content}
        renderItem={({ item: column, index: columnIndex }) => (
          <View style={styles.column}>
            {column.map((photo, rowIndex) => (
              <UnplacedPhoto
                key={rowIndex}
                photo={photo}
                index={columnIndex * rowCount + rowIndex}
                size={PHOTO_SIZE}
                {...photoProps}
              />
            ))}
          </View>
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingLeft: spacing.md, paddingRight: spacing.md - PHOTO_GAP },
  column: { gap: PHOTO_GAP, paddingRight: PHOTO_GAP },
});
