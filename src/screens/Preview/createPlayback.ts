import { createStore } from 'zustand';

import { clampNumber } from '@/flyover/interpolation';

/** After a longer stall the video resumes where it was instead of skipping ahead. */
const MAX_FRAME_SECONDS = 0.25;

export interface PlaybackState {
  timeSeconds: number;
  durationSeconds: number;
  isPlaying: boolean;
  /** Holds the clock while a finger is on the scrubber, without changing `isPlaying`. */
  isScrubbing: boolean;
  /** Holds the clock from the start until `endBuffering`, while the first photos load. */
  isBuffering: boolean;
  /** Restarts a video that has ended. */
  play(): void;
  pause(): void;
  togglePlaying(): void;
  /** Applies at the next animation frame, so that a burst of seeks draws once. */
  seek(timeSeconds: number): void;
  setScrubbing(isScrubbing: boolean): void;
  endBuffering(): void;
  setDuration(durationSeconds: number): void;
}

export function hasEnded({ timeSeconds, durationSeconds }: PlaybackState): boolean {
  return timeSeconds >= durationSeconds;
}

/** The preview's clock. It changes each frame, so components select only slow values from it. */
export function createPlayback(initialDurationSeconds: number) {
  let frameRequest: number | null = null;
  let previousFrameMs: number | null = null;
  let seekSeconds: number | null = null;

  return createStore<PlaybackState>((set, get) => {
    function requestFrame() {
      frameRequest ??= requestAnimationFrame(advanceClock);
    }

    function advanceClock(frameMs: number) {
      const { timeSeconds, durationSeconds, isPlaying, isScrubbing, isBuffering } = get();
      const isRunning = isPlaying && !isScrubbing && !isBuffering;
      const elapsedSeconds = isRunning ? (frameMs - (previousFrameMs ?? frameMs)) / 1000 : 0;
      const targetSeconds =
        seekSeconds ?? timeSeconds + Math.min(elapsedSeconds, MAX_FRAME_SECONDS);
      const isFinished = isRunning && targetSeconds >= durationSeconds;
      const shouldContinue = isRunning && !isFinished;

      frameRequest = null;
      seekSeconds = null;
      previousFrameMs = shouldContinue ? frameMs : null;
      if (shouldContinue) requestFrame();
      set({
        timeSeconds: clampNumber(targetSeconds, 0, durationSeconds),
        isPlaying: isPlaying && !isFinished,
      });
    }

    return {
      timeSeconds: 0,
      durationSeconds: initialDurationSeconds,
      isPlaying: false,
      isScrubbing: false,
      isBuffering: true,
      play() {
        set({ isPlaying: true, timeSeconds: hasEnded(get()) ? 0 : get().timeSeconds });
        requestFrame();
      },
      pause() {
        previousFrameMs = null;
        set({ isPlaying: false });
      },
      togglePlaying: () => (get().isPlaying ? get().pause() : get().play()),
      seek(timeSeconds) {
        seekSeconds = timeSeconds;
        requestFrame();
      },
      setScrubbing(isScrubbing) {
        set({ isScrubbing });
        requestFrame();
      },
      endBuffering() {
        if (!get().isBuffering) return;
        set({ isBuffering: false });
        requestFrame();
      },
      setDuration(durationSeconds) {
        const timeSeconds = hasEnded(get()) ? durationSeconds : get().timeSeconds;
        set({ durationSeconds, timeSeconds: Math.min(timeSeconds, durationSeconds) });
      },
    };
  });
}

export type Playback = ReturnType<typeof createPlayback>;
