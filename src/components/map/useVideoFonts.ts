import { useEffect, useState } from 'react';

import type { VideoFonts } from '@/rendering/types';
import { useApp } from '@/stores/AppContext';

interface VideoFontsState {
  /** Null while the fonts load, and after a failure. */
  fonts: VideoFonts | null;
  hasFailed: boolean;
}

export function useVideoFonts(): VideoFontsState {
  const { graphics } = useApp().services;
  const [state, setState] = useState<VideoFontsState>({ fonts: null, hasFailed: false });

  useEffect(() => {
    graphics.loadFonts().then(
      (fonts) => setState({ fonts, hasFailed: false }),
      () => setState({ fonts: null, hasFailed: true }),
    );
  }, [graphics]);

  return state;
}
