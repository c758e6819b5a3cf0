import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useCallback, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { LibraryDay } from '@/services/photoImport/groupAssetsByDay';
import type { LibraryAsset } from '@/services/photoLibrary/PhotoLibrary';
import { useApp } from '@/stores/AppContext';
import type { SelectionStore } from '@/stores/selectionStore';

import { useLayoutSize } from '../map/useLayoutSize';
import { createDragSelection, type DraggedGrid } from './createDragSelection';
import { DayHeader } from './DayHeader';
import { buildGridLayout, type GridRow } from './gridLayout';
import { PhotoCell } from './PhotoCell';
import { useSelectionActions } from './useSelectionActions';

/** A drag that starts sideways selects, and one that starts up or down scrolls. */
const DRAG_THRESHOLD = 10;

export interface PhotoGridHandle {
  scrollToDay(day: LibraryDay): void;
}

interface PhotoGridProps {
  ref: Ref<PhotoGridHandle>;
  days: LibraryDay[];
  selectionStore: SelectionStore;
}

export function PhotoGrid({ ref, days, selectionStore }: PhotoGridProps) {
  const { formatter } = useApp();
  const { toggleAsset, selectDay, reportChange } = useSelectionActions(selectionStore);
  const { size, onLayout } = useLayoutSize();
  const layout = useMemo(() => buildGridLayout(days, size.width), [days, size.width]);
  const [list, setList] = useState<FlashListRef<GridRow> | null>(null);
  const [dragSelection] = useState(() => createDragSelection(selectionStore, reportChange));
  const handleToggle = useCallback(
    (asset: LibraryAsset) => {
      if (!dragSelection.ownsPress()) toggleAsset(asset);
    },
    [dragSelection, toggleAsset],
  );

  useImperativeHandle(ref, () => ({
    scrollToDay(day) {
      const index = layout.rows.findIndex((row) => row.kind === 'day' && row.day.date === day.date);
      if (index >= 0) void list?.scrollToIndex({ index });
    },
  }));

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onStart((event) => {
      if (!list) return;
      const grid: DraggedGrid = {
        layout,
        viewportHeight: size.height,
        getScrollOffset: () => list.getAbsoluteLastScrollOffset(),
        scrollTo: (offset) => list.scrollToOffset({ offset, animated: false }),
      };
      // The gesture starts only past the threshold, which can already be over the next photo.
      const offsetX = Math.sign(event.velocityX) * DRAG_THRESHOLD;
      dragSelection.startDrag(grid, { x: event.x - offsetX, y: event.y });
    })
    .onUpdate(dragSelection.moveDrag)
    .onFinalize(dragSelection.endDrag);

  function getDayTitle({ date }: LibraryDay) {
    return date === null ? 'No date' : formatter.formatDate(date, 'weekdayYear');
  }

  function renderRow({ item: row }: { item: GridRow }) {
    const title = getDayTitle(row.day);
    if (row.kind === 'day') {
      return (
        <DayHeader
          day={row.day}
          title={title}
          selectionStore={selectionStore}
          onSelectDay={selectDay}
        />
      );
    }
    return (
      <View style={styles.row}>
        {layout.assets.slice(row.startIndex, row.endIndex).map((asset, columnIndex) => (
          <PhotoCell
            // The column is the key, so that FlashList reuses the cells of a recycled row.
            key={columnIndex}
            asset={asset}
            label={`Photo ${row.indexInDay + columnIndex + 1} of ${row.day.assets.length}, ${title}`}
            size={layout.cellSize}
            selectionStore={selectionStore}
            onToggle={handleToggle}
          />
        ))}
      </View>
    );
  }

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View collapsable={false} onLayout={onLayout} style={styles.grid}>
        <FlashList
          ref={setList}
          data={layout.rows}
          getItemType={(row) => row.kind}
          renderItem={renderRow}
          maintainVisibleContentPosition={{ disabled: true }}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1 },
  row: { flexDirection: 'row' },
});
