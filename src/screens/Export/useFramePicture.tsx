import { useCallback, useRef, useState } from 'react';

import type { FrameDrawer } from '@/services/export/runExport';
import type { PictureViewHandle } from '@/services/graphics/Graphics';
import { recordPicture } from '@/services/images/recordPicture';
import { useApp } from '@/stores/AppContext';
import type { Orientation } from '@/types';

import { getScaledFrameSize } from './FrameBox';

/** A view of the video's shape, and the function that shows a frame in it without a React render. */
export function useFramePicture(orientation: Orientation, scale: number) {
  const { skia, PictureView } = useApp().services.graphics;
  const [recorder] = useState(() => skia.PictureRecorder());
  const viewRef = useRef<PictureViewHandle>(null);

  const showFrame = useCallback(
    (drawFrame: FrameDrawer) => {
      const size = getScaledFrameSize(orientation, scale);
      viewRef.current?.showPicture(recordPicture(recorder, size, scale, drawFrame));
    },
    [recorder, orientation, scale],
  );

  const view = <PictureView ref={viewRef} size={getScaledFrameSize(orientation, scale)} />;
  return { view, showFrame };
}
