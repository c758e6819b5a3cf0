import type { Size } from '@/flyover/types';
import type { FrameRate } from '@/types';

export interface VideoFormat extends Size {
  fps: FrameRate;
  bitsPerSecond: number;
}

/** After a rejection the session is released and its file is deleted. */
export interface EncoderSession {
  /**
   * Appends the next frame: RGBA, top row first, without row padding. The pixels are copied before
   * the call returns. Await each call before the next.
   */
  appendFrame(pixels: Uint8Array): Promise<void>;
  finish(): Promise<void>;
  /** Deletes the file. Safe to call at any time, and never rejects. */
  cancel(): Promise<void>;
}

/** Writes H.264 MP4 files, one at a time. Methods reject with a `VideoEncoderError`. */
export interface VideoEncoder {
  isFormatSupported(format: VideoFormat): Promise<boolean>;
  startSession(outputUri: string, format: VideoFormat): Promise<EncoderSession>;
}

export type VideoEncoderErrorCode =
  'storageFull' | 'interrupted' | 'unsupported' | 'timeout' | 'failed';

export class VideoEncoderError extends Error {
  constructor(
    readonly code: VideoEncoderErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'VideoEncoderError';
  }
}
