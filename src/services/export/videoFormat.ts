import { FRAME_LAYOUTS, VIDEO_PIXEL_RATIO } from '@/flyover/frameLayout';
import type { FrameRate, Orientation } from '@/types';

import type { VideoFormat } from '../videoEncoder/VideoEncoder';

const BITS_PER_SECOND: Record<FrameRate, number> = { 30: 10_000_000, 60: 15_000_000 };

export function getVideoFormat(orientation: Orientation, fps: FrameRate): VideoFormat {
  const { width, height } = FRAME_LAYOUTS[orientation].size;
  return {
    width: width * VIDEO_PIXEL_RATIO,
    height: height * VIDEO_PIXEL_RATIO,
    fps,
    bitsPerSecond: BITS_PER_SECOND[fps],
  };
}

export function estimateVideoBytes(durationSeconds: number, fps: FrameRate): number {
  return (durationSeconds * BITS_PER_SECOND[fps]) / 8;
}

/** Twice the video's size: iOS rewrites the file to finish it, and saving to Photos copies it. */
export function getRequiredBytes(durationSeconds: number, fps: FrameRate): number {
  return 2 * estimateVideoBytes(durationSeconds, fps);
}
