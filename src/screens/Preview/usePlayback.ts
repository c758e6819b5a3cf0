import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/stores/AppContext';

import { createPlayback, type Playback } from './createPlayback';

interface PlaybackOptions {
  durationSeconds: number;
  /** Playback starts when this becomes true. */
  isReady: boolean;
  isFocused: boolean;
}

/** A playback clock that pauses out of sight, and keeps the screen awake while it runs. */
export function usePlayback({ durationSeconds, isReady, isFocused }: PlaybackOptions): Playback {
  const { device } = useApp().services;
  const [playback] = useState(() => createPlayback(durationSeconds));
  const { play, pause, setDuration } = playback.getState();
  const isPlaying = useStore(playback, (state) => state.isPlaying);

  useLayoutEffect(() => setDuration(durationSeconds), [setDuration, durationSeconds]);

  useEffect(() => {
    if (isReady) play();
    return pause;
  }, [isReady, play, pause]);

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
