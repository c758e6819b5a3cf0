import { createStore } from 'zustand';

import { getEdgePressure, type Viewport } from '@/components/getEdgePressure';
import { clampNumber } from '@/flyover/interpolation';
import type { Device } from '@/services/device/Device';
import type { Photo, Stop } from '@/types';

import { createAutoScroller, type Scroller } from './createAutoScroller';
import { findGapIndex, findRowIndex, type RowBounds } from './dropTarget';

export type DragItem = { kind: 'stop'; stop: Stop } | { kind: 'photos'; photos: Photo[] };

export interface DragList extends Scroller {
  getViewport(): Viewport;
  listRowBounds(): RowBounds[];
}

export interface DragState {
  item: DragItem | null;
  /** The gap that a stop would drop into, or the row that photos would drop onto. */
  targetIndex: number | null;
  /** `pointerY` is in window coordinates. */
  startDrag(item: DragItem, pointerY: number): void;
  movePointer(pointerY: number): void;
  endDrag(outcome: 'dropped' | 'cancelled'): void;
}

interface DragOptions {
  list: DragList;
  playHaptic: Device['playHaptic'];
  onDrop(item: DragItem, targetIndex: number): void;
}

/** Tracks one drag at a time: on each frame it scrolls the list and finds the drop target. */
export function createDragStore({ list, playHaptic, onDrop }: DragOptions) {
  let pointerY = 0;
  let outcome: 'dropped' | 'cancelled' | null = null;

  /** Photos outside the list have no target, so moving them back to the tray cancels the drag. */
  function isInRange(item: DragItem, { top, bottom }: Viewport) {
    return item.kind === 'stop' || (pointerY >= top && pointerY <= bottom);
  }

  function findTargetIndex(item: DragItem, { top, bottom }: Viewport) {
    const contentY = clampNumber(pointerY, top, bottom) + list.getScrollOffset();
    return item.kind === 'stop'
      ? findGapIndex(list.listRowBounds(), contentY, item.stop.index)
      : findRowIndex(list.listRowBounds(), contentY);
  }

  return createStore<DragState>((set, get) => {
    function trackDrag(item: DragItem) {
      const scrollFrame = createAutoScroller(list);

      function runFrame(timeMs: number) {
        const viewport = list.getViewport();
        const isOverList = isInRange(item, viewport);
        const targetIndex = isOverList ? findTargetIndex(item, viewport) : null;
        if (outcome !== null) {
          set({ item: null, targetIndex: null });
          if (outcome === 'cancelled' || targetIndex === null) return;
          playHaptic('drop');
          onDrop(item, targetIndex);
          return;
        }
        if (targetIndex !== get().targetIndex) {
          set({ targetIndex });
          if (targetIndex !== null) playHaptic('selection');
        }
        scrollFrame(isOverList ? getEdgePressure(pointerY, viewport) : 0, timeMs);
        requestAnimationFrame(runFrame);
      }

      requestAnimationFrame(runFrame);
    }

    return {
      item: null,
      targetIndex: null,
      startDrag(item, startY) {
        if (get().item) return;
        pointerY = startY;
        outcome = null;
        set({ item });
        playHaptic('selection');
        trackDrag(item);
      },
      movePointer(y) {
        if (outcome === null) pointerY = y;
      },
      // The next frame makes the drop, after any press that the same release triggers.
      endDrag(endOutcome) {
        outcome ??= endOutcome;
      },
    };
  });
}

export type DragStore = ReturnType<typeof createDragStore>;
