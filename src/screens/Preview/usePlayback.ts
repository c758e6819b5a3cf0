import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/stores/AppContext';

import { createPlayback, type Playback } from './createPlayback';

/** A photo that is slow or unreadable delays the start by no more than this. */
const MAX_BUFFERING_MS = 1500;

interface PlaybackOptions {
  durationSeconds: number;
  /** Playback starts when this becomes true. */
  isReady: boolean;
  isFocused: boolean;
}

/** A playback clock that pauses while it is hidden, and keeps the screen awake while it runs. */
export function usePlayback({ durationSeconds, isReady, isFocused }: PlaybackOptions): Playback {
  const { device } = useApp().services;
  const [playback] = useState(() => createPlayback(durationSeconds));
  const { play, pause, endBuffering, setDuration } = playback.getState();
  const isPlaying = useStore(playback, (state) => state.isPlaying);

  useLayoutEffect(() => setDuration(durationSeconds), [setDuration, durationSeconds]);

  useEffect(() => {
    if (!isReady) return;
    play();
    const timer = setTimeout(endBuffering, MAX_BUFFERING_MS);
    return () => {
      clearTimeout(timer);
      pause();
    };
  }, [isReady, play, pause, endBuffering]);

  useEffect(() => {
    if (!isPlaying) return;
    const pauseWhenHidden = () => {
      if (!isFocused || !device.isForeground.getValue()) pause();
    };
    pauseWhenHidden();
    return device.isForeground.subscribe(pauseWhenHidden);
  }, [device, isPlaying, isFocused, pause]);

  useEffect(() => {
    if (!isPlaying) return;
    device.setKeepAwake(true);
    return () => device.setKeepAwake(false);
  }, [device, isPlaying]);

  return playback;
}
