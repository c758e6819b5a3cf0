import { buildPhoto, buildStop } from '../../../../test/builders';
import { createDragStore, type DragItem } from './createDragStore';

const ROW_HEIGHT = 100;
const VIEWPORT = { top: 100, bottom: 700 };
const STOP: DragItem = { kind: 'stop', stop: buildStop({ index: 2 }) };
const PHOTOS: DragItem = { kind: 'photos', photos: [buildPhoto()] };

function createDrag(initialOffset = 0) {
  let scrollOffset = initialOffset;
  const list = {
    getScrollOffset: () => scrollOffset,
    scrollToOffset: (offset: number) => void (scrollOffset = offset),
    getViewport: () => VIEWPORT,
    listRowBounds: () =>
      Array.from({ length: 100 }, (_, index) => ({ y: index * ROW_HEIGHT, height: ROW_HEIGHT })),
  };
  const onDrop = jest.fn();
  const playHaptic = jest.fn();
  const store = createDragStore({ list, onDrop, playHaptic });

  function holdAt(pointerY: number, durationMs = 50) {
    store.getState().movePointer(pointerY);
    jest.advanceTimersByTime(durationMs);
  }

  function endDrag(outcome: 'dropped' | 'cancelled') {
    store.getState().endDrag(outcome);
    jest.advanceTimersByTime(50);
  }

  const { startDrag } = store.getState();
  return { store, startDrag, holdAt, endDrag, list, onDrop, playHaptic };
}

beforeEach(() => {
  jest.useFakeTimers();
  // React Native's Jest set-up runs frames without a delay, which would never let time pass.
  jest
    .spyOn(globalThis, 'requestAnimationFrame')
    .mockImplementation((runFrame) => Number(setTimeout(() => runFrame(jest.now()), 16)));
});

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('drops a stop into the gap under the pointer, with a haptic', () => {
  const drag = createDrag();
  drag.startDrag(STOP, 250);

  drag.holdAt(510);
  drag.endDrag('dropped');

  expect(drag.onDrop.mock.calls).toEqual([[STOP, 5]]);
  expect(drag.playHaptic).toHaveBeenLastCalledWith('drop');
});

test('adds the scroll offset to find the row under photos', () => {
  const drag = createDrag(1000);
  drag.startDrag(PHOTOS, 750);

  drag.holdAt(350);
  drag.endDrag('dropped');

  expect(drag.onDrop.mock.calls).toEqual([[PHOTOS, 13]]);
});

test('drops at the release point even if another touch moves before the next frame', () => {
  const drag = createDrag();
  drag.startDrag(STOP, 250);
  drag.holdAt(510);

  drag.store.getState().endDrag('dropped');
  drag.holdAt(120);

  expect(drag.onDrop.mock.calls).toEqual([[STOP, 5]]);
});

test('drops nothing when the system cancels the gesture', () => {
  const drag = createDrag();
  drag.startDrag(STOP, 250);

  drag.holdAt(510);
  drag.endDrag('cancelled');

  expect(drag.onDrop).not.toHaveBeenCalled();
});

test('drops nothing when photos return to the tray', () => {
  const drag = createDrag();
  drag.startDrag(PHOTOS, 750);

  drag.holdAt(350);
  drag.holdAt(750);
  drag.endDrag('dropped');

  expect(drag.onDrop).not.toHaveBeenCalled();
});

test('scrolls down while the pointer stays at the bottom edge', () => {
  const drag = createDrag();
  drag.startDrag(STOP, 250);

  drag.holdAt(VIEWPORT.bottom, 1000);

  expect(drag.list.getScrollOffset()).toBeGreaterThan(3 * ROW_HEIGHT);
});

test('scrolls up no further than the start of the list', () => {
  const drag = createDrag(300);
  drag.startDrag(STOP, 250);

  drag.holdAt(VIEWPORT.top, 3000);

  expect(drag.list.getScrollOffset()).toBe(0);
});

test('does not scroll when photos only cross the bottom edge', () => {
  const drag = createDrag();
  drag.startDrag(PHOTOS, 750);

  drag.holdAt(750, 500);
  drag.holdAt(690, 100);
  drag.holdAt(400, 500);

  expect(drag.list.getScrollOffset()).toBe(0);
});

test('requests no frame after the drag ends', () => {
  const drag = createDrag();
  drag.startDrag(STOP, 250);

  drag.endDrag('dropped');

  expect(jest.getTimerCount()).toBe(0);
});
