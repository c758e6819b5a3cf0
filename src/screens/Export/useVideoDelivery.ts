import { useRef, useState } from 'react';

import { useApp } from '@/stores/AppContext';

export type DeliveryProblem = 'saveDenied' | 'saveFailed' | 'shareFailed';

export interface VideoDelivery {
  isSaving: boolean;
  isSaved: boolean;
  /** The outcome of the latest attempt, when it did not succeed. */
  problem: DeliveryProblem | null;
  saveVideo(): Promise<void>;
  shareVideo(): Promise<void>;
}

/** Saves or shares the video at `fileUri`, one action at a time, and reports each success. */
export function useVideoDelivery(fileUri: string, onDelivered: () => void): VideoDelivery {
  const { photoLibrary, exportFiles, device } = useApp().services;
  const [isSaving, setIsSaving] = useState(false);
  const [isSaved, setIsSaved] = useState(false);
  const [problem, setProblem] = useState<DeliveryProblem | null>(null);
  // A second tap can arrive before the render that follows the first.
  const isBusyRef = useRef(false);

  async function deliverVideo(deliver: () => Promise<DeliveryProblem | null>) {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setProblem(null);
    const latestProblem = await deliver();
    isBusyRef.current = false;
    if (latestProblem) setProblem(latestProblem);
    else onDelivered();
  }

  async function saveToLibrary() {
    setIsSaving(true);
    const outcome = await photoLibrary.saveVideo(fileUri).catch(() => 'failed');
    setIsSaving(false);
    if (outcome !== 'saved') return outcome === 'denied' ? 'saveDenied' : 'saveFailed';
    setIsSaved(true);
    device.playHaptic('success');
    return null;
  }

  const openShareSheet = () =>
    exportFiles.shareVideo(fileUri).then(
      () => null,
      () => 'shareFailed' as const,
    );

  return {
    isSaving,
    isSaved,
    problem,
    saveVideo: () => deliverVideo(saveToLibrary),
    shareVideo: () => deliverVideo(openShareSheet),
  };
}
