import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useApp } from '@/stores/AppContext';
import type { Stop } from '@/types';

import { CONNECTOR_HEIGHT } from '../layout';
import type { TimelineEdits } from '../useTimelineEdits';
import { createDragStore, type DragList, type DragStore } from './createDragStore';
import { getIndexAfterDrop } from './dropTarget';

export interface TimelineDrag {
  store: DragStore;
  /** In window coordinates. Written on the UI thread, so that the preview keeps up with the finger. */
  pointer: SharedValue<{ x: number; y: number }>;
}

/** The list starts at the top of the window, and the top bar covers `topBarHeight` of it. */
function createDragList(list: FlashListRef<Stop> | null, topBarHeight: number): DragList {
  return {
    getScrollOffset: () => list?.getAbsoluteLastScrollOffset() ?? 0,
    scrollToOffset: (offset) => list?.scrollToOffset({ offset, animated: false }),
    getViewport: () => ({ top: topBarHeight, bottom: list?.getWindowSize().height ?? 0 }),
    listRowBounds: () =>
      (list?.props.data ?? []).flatMap((_, index) => {
        const layout = list?.getLayout(index);
        if (!list || !layout) return [];
        // A row ends with its connector. Shifting by half of it centres the bounds on the card.
        const y = list.getFirstItemOffset() + layout.y - CONNECTOR_HEIGHT / 2;
        return { y, height: layout.height };
      }),
  };
}

/** Drags stops between rows, and Unplaced photos onto rows. */
export function useTimelineDrag(
  list: FlashListRef<Stop> | null,
  topBarHeight: number,
  edits: TimelineEdits,
): TimelineDrag {
  const { device } = useApp().services;
  const pointer = useSharedValue({ x: 0, y: 0 });

  const drag = useMemo(() => {
    const store = createDragStore({
      list: createDragList(list, topBarHeight),
      playHaptic: (kind) => device.playHaptic(kind),
      onDrop(item, targetIndex) {
        if (item.kind === 'stop') {
          edits.moveStop(item.stop, getIndexAfterDrop(item.stop.index, targetIndex));
          return;
        }
        const targetStop = list?.props.data?.[targetIndex];
        if (targetStop) edits.movePhotos(item.photos, targetStop);
      },
    });
    return { store, pointer };
  }, [list, topBarHeight, device, edits, pointer]);

  useEffect(() => () => drag.store.getState().endDrag('cancelled'), [drag]);

  return drag;
}
