import { useEffect, useState } from 'react';

import { getVideoFormat } from '@/services/export/videoFormat';
import { useApp } from '@/stores/AppContext';
import type { Orientation } from '@/types';

/** Whether the encoder can write 60 fps in `orientation`; null until it has answered. */
export function useSupportsHighFrameRate(orientation: Orientation): boolean | null {
  const { videoEncoder } = useApp().services;
  const [answers, setAnswers] = useState<Partial<Record<Orientation, boolean>>>({});

  useEffect(() => {
    void videoEncoder
      .isFormatSupported(getVideoFormat(orientation, 60))
      .catch(() => false)
      .then((isSupported) => setAnswers((known) => ({ ...known, [orientation]: isSupported })));
  }, [videoEncoder, orientation]);

  return answers[orientation] ?? null;
}
