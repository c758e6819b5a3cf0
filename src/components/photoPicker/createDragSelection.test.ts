import { createSelectionStore } from '@/stores/selectionStore';

import { createDragSelection } from './createDragSelection';
import { buildGridLayout, DAY_HEADER_HEIGHT } from './gridLayout';

const CELL_SIZE = 100;
const VIEWPORT_HEIGHT = 600;
const assets = Array.from({ length: 60 }, (_, index) => ({
  assetUri: `${index}`,
  creationTime: 0,
}));
const layout = buildGridLayout([{ date: 0, assets }], 4 * CELL_SIZE);
let frameCallbacks = [];

function getCellCentre(index) {
  return {
    x: ((index % 4) + 0.5) * CELL_SIZE,
    y: DAY_HEADER_HEIGHT + (Math.floor(index / 4) + 0.5) * CELL_SIZE,
  };
}

function createGrid({ capacity = 200, importedUris = [] } = {}) {
  const store = createSelectionStore(capacity, new Set(importedUris));
  const onChange = jest.fn();
  const drag = createDragSelection(store, onChange);
  let scrollOffset = 0;
  const grid = {
    layout,
    viewportHeight: VIEWPORT_HEIGHT,
    getScrollOffset: () => scrollOffset,
    scrollTo: (offset) => (scrollOffset = offset),
  };

  function dragOver(firstIndex, ...laterIndexes) {
    drag.startDrag(grid, getCellCentre(firstIndex));
    laterIndexes.forEach((index) => drag.moveDrag(getCellCentre(index)));
  }

  const listSelected = () => [...store.getState().selection.keys()].map(Number);
  return { drag, dragOver, listSelected, onChange };
}

beforeEach(() => {
  frameCallbacks = [];
  globalThis.requestAnimationFrame = (callback) => frameCallbacks.push(callback);
});

test('selects every photo between the first one and the pointer', () => {
  const { dragOver, listSelected } = createGrid();

  dragOver(2, 5);

  expect(listSelected()).toEqual([2, 3, 4, 5]);
});

test('releases photos when the pointer moves back', () => {
  const { dragOver, listSelected } = createGrid();

  dragOver(2, 9, 3);

  expect(listSelected()).toEqual([2, 3]);
});

test('deselects when the drag starts on a selected photo', () => {
  const { dragOver, listSelected } = createGrid();
  dragOver(0, 5);

  dragOver(4, 2);

  expect(listSelected()).toEqual([0, 1, 5]);
});

test('skips photos that the project holds', () => {
  const { dragOver, listSelected } = createGrid({ importedUris: ['1'] });

  dragOver(0, 2);

  expect(listSelected()).toEqual([0, 2]);
});

test('stops at the capacity and reports it', () => {
  const { dragOver, listSelected, onChange } = createGrid({ capacity: 3 });

  dragOver(0, 7);

  expect(listSelected()).toEqual([0, 1, 2]);
  expect(onChange).toHaveBeenLastCalledWith(true);
});

test('scrolls to the last photo while the pointer rests at the bottom edge', () => {
  const { drag, dragOver, listSelected } = createGrid();
  dragOver(0);

  drag.moveDrag({ x: 4 * CELL_SIZE - 1, y: VIEWPORT_HEIGHT - 1 });
  for (let frameIndex = 0; frameIndex < 200; frameIndex++) frameCallbacks.shift()();

  expect(listSelected()).toHaveLength(assets.length);
});
