import { useEffect } from 'react';
import type { StoreApi } from 'zustand';

import type { MapFrame } from '@/flyover/types';

/** The frame on screen. The camera and the layers subscribe to it instead of rendering. */
export type FrameStore = StoreApi<{ frame: MapFrame }>;

/**
 * Calls `send` with the current frame's value, and again whenever a frame changes that value.
 * Both functions must be memoized.
 */
export function useFrameValue<Value>(
  frameStore: FrameStore,
  getValue: (frame: MapFrame) => Value,
  send: (value: Value) => void,
): void {
  useEffect(() => {
    let sentJson: string | undefined;
    function sendChangedValue({ frame }: { frame: MapFrame }) {
      const value = getValue(frame);
      const json = JSON.stringify(value);
      if (json !== sentJson) send(value);
      sentJson = json;
    }
    sendChangedValue(frameStore.getState());
    return frameStore.subscribe(sendChangedValue);
  }, [frameStore, getValue, send]);
}
