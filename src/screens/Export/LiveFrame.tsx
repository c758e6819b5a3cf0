import { useEffect } from 'react';

import { useApp } from '@/stores/AppContext';
import type { Orientation } from '@/types';

import { useFramePicture } from './useFramePicture';

/** The frame that the running job rendered last. */
export function LiveFrame({ orientation, scale }: { orientation: Orientation; scale: number }) {
  const { exportStore } = useApp();
  const { view, showFrame } = useFramePicture(orientation, scale);

  useEffect(() => exportStore.getState().subscribeToFrames(showFrame), [exportStore, showFrame]);

  return view;
}
