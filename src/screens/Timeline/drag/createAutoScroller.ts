/** A drag from the tray crosses the bottom edge on its way in, which must not scroll. */
const START_DELAY_MS = 200;

/** In points per millisecond. The speed rises, so that a list of 100 stops takes seconds. */
const MIN_SPEED = 0.3;
const MAX_SPEED = 2.4;
const ACCELERATION_MS = 2500;

/** A slow frame must not jump past rows. */
const MAX_STEP_MS = 50;

export interface Scroller {
  getScrollOffset(): number;
  scrollToOffset(offset: number): void;
}

/** Returns the function to call on each frame of a drag. */
export function createAutoScroller(scroller: Scroller) {
  // Scroll events lag behind `scrollToOffset`, so a run of frames keeps its own offset.
  let run: { direction: number; startMs: number; previousMs: number; offset: number } | null = null;

  return function scrollFrame(pressure: number, timeMs: number) {
    const direction = Math.sign(pressure);
    if (run?.direction !== direction) {
      run = { direction, startMs: timeMs, previousMs: timeMs, offset: scroller.getScrollOffset() };
    }
    const stepMs = Math.min(timeMs - run.previousMs, MAX_STEP_MS);
    const scrollingMs = timeMs - run.startMs - START_DELAY_MS;
    run.previousMs = timeMs;
    if (direction === 0 || scrollingMs < 0) return;

    const speed = MIN_SPEED + (MAX_SPEED - MIN_SPEED) * Math.min(1, scrollingMs / ACCELERATION_MS);
    run.offset = Math.max(0, run.offset + pressure * speed * stepMs);
    scroller.scrollToOffset(run.offset);
  };
}
