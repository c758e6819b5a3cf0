import { clampNumber } from '@/flyover/interpolation';
import type { Point } from '@/flyover/types';
import type { Selection, SelectionStore } from '@/stores/selectionStore';

import { getEdgePressure } from '../getEdgePressure';
import { findAssetIndex, type GridLayout, listAssetsBetween } from './gridLayout';

const MAX_SCROLL_STEP = 14;
const RELEASE_WINDOW_MS = 100;

export interface DraggedGrid {
  layout: GridLayout;
  viewportHeight: number;
  getScrollOffset: () => number;
  scrollTo: (offset: number) => void;
}

interface Drag {
  grid: DraggedGrid;
  anchorIndex: number;
  currentIndex: number | null;
  /** The selection before the drag, so that dragging back restores it. */
  base: Selection;
  isSelecting: boolean;
  pointer: Point;
}

function findIndex(grid: DraggedGrid, { x, y }: Point) {
  return findAssetIndex(grid.layout, { x, y: y + grid.getScrollOffset() });
}

/**
 * Selects every photo between the first one touched and the pointer, or deselects them when the
 * first one was selected. Points are relative to the visible part of the grid.
 */
export function createDragSelection(
  selectionStore: SelectionStore,
  onChange: (hasReachedLimit: boolean) => void,
) {
  const { selectAssets, deselectAssets } = selectionStore.getState();
  let drag: Drag | null = null;
  let endedAt = 0;

  function moveDrag(pointer: Point) {
    if (!drag) return;
    drag.pointer = pointer;
    const index = findIndex(drag.grid, pointer);
    if (index === null || index === drag.currentIndex) return;
    drag.currentIndex = index;
    const assets = listAssetsBetween(drag.grid.layout, drag.anchorIndex, index);
    if (drag.isSelecting) return onChange(!selectAssets(assets, drag.base));
    deselectAssets(assets, drag.base);
    onChange(false);
  }

  function scrollAtEdge() {
    if (!drag) return;
    const { layout, viewportHeight, getScrollOffset, scrollTo } = drag.grid;
    const step =
      getEdgePressure(drag.pointer.y, { top: 0, bottom: viewportHeight }) * MAX_SCROLL_STEP;
    if (step !== 0) {
      scrollTo(clampNumber(getScrollOffset() + step, 0, layout.height - viewportHeight));
      moveDrag(drag.pointer);
    }
    requestAnimationFrame(scrollAtEdge);
  }

  function startDrag(grid: DraggedGrid, pointer: Point) {
    const anchorIndex = findIndex(grid, pointer);
    if (anchorIndex === null) return;
    const base = selectionStore.getState().selection;
    const isSelecting = !base.has(grid.layout.assets[anchorIndex]!.assetUri);
    drag = { grid, anchorIndex, currentIndex: null, base, isSelecting, pointer };
    moveDrag(pointer);
    requestAnimationFrame(scrollAtEdge);
  }

  function endDrag() {
    if (!drag) return;
    drag = null;
    endedAt = Date.now();
  }

  /** The release that ends a drag can also arrive as a press on its first photo. */
  function ownsPress() {
    return drag !== null || Date.now() - endedAt < RELEASE_WINDOW_MS;
  }

  return { startDrag, moveDrag, endDrag, ownsPress };
}
