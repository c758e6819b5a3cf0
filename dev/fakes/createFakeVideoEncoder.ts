import {
  type EncoderSession,
  type VideoEncoder,
  VideoEncoderError,
  type VideoEncoderErrorCode,
  type VideoFormat,
} from '@/services/videoEncoder/VideoEncoder';
import type { FrameRate } from '@/types';

import { createCallRecorder } from './createCallRecorder';
import type { FakeExportFiles } from './createFakeExportFiles';
import { createObservable } from './createObservable';

/** Turns frames into the contents of a file. */
export interface VideoWriter {
  /** Copies `pixels` before it returns. */
  writeFrame(pixels: Uint8Array): Promise<void>;
  finish(): Promise<Uint8Array<ArrayBuffer>>;
  cancel(): Promise<void>;
}

export interface RecordedSession {
  outputUri: string;
  format: VideoFormat;
  frameCount: number;
  status: 'open' | 'finished' | 'cancelled' | 'failed';
}

export interface VideoEncoderCall {
  method: 'startSession' | 'appendFrame' | 'finish';
}

const createDiscardingWriter = async (): Promise<VideoWriter> => ({
  writeFrame: async () => {},
  finish: async () => new Uint8Array(1),
  cancel: async () => {},
});

/** Counts frames and keeps the session's file in `exportFiles`. By default it encodes nothing. */
export function createFakeVideoEncoder(
  { files, isStorageFull }: FakeExportFiles,
  createWriter: (format: VideoFormat) => Promise<VideoWriter> = createDiscardingWriter,
) {
  const { control, recordCall } = createCallRecorder<VideoEncoderCall, VideoEncoderErrorCode>();
  const sessions: RecordedSession[] = [];
  const maxFrameRate = createObservable<FrameRate>(60);

  async function checkFailure(method: VideoEncoderCall['method']) {
    const failure = await recordCall({ method });
    const code = isStorageFull.getValue() ? 'storageFull' : failure;
    if (code) throw new VideoEncoderError(code, `${method} failed with the simulated code ${code}`);
  }

  function createSession(session: RecordedSession, writer: VideoWriter): EncoderSession {
    async function releaseSession(status: 'cancelled' | 'failed') {
      files.delete(session.outputUri);
      if (session.status !== 'open') return;
      session.status = status;
      await writer.cancel();
    }

    async function runStep<Result>(
      method: VideoEncoderCall['method'],
      step: () => Promise<Result>,
    ) {
      try {
        if (session.status !== 'open') throw new Error(`the session is ${session.status}`);
        // The step starts synchronously, because the caller may reuse its pixels after the call.
        const [result] = await Promise.all([step(), checkFailure(method)]);
        return result;
      } catch (error) {
        await releaseSession('failed');
        throw error instanceof VideoEncoderError
          ? error
          : new VideoEncoderError('failed', `${method} failed: ${String(error)}`);
      }
    }

    return {
      async appendFrame(pixels) {
        await runStep('appendFrame', () => writer.writeFrame(pixels));
        session.frameCount += 1;
      },
      async finish() {
        const contents = await runStep('finish', () => writer.finish());
        if (session.status !== 'open') return;
        files.set(session.outputUri, contents);
        session.status = 'finished';
      },
      cancel: () => releaseSession('cancelled'),
    };
  }

  const videoEncoder: VideoEncoder = {
    isFormatSupported: async ({ fps }) => fps <= maxFrameRate.getValue(),
    async startSession(outputUri, format) {
      await checkFailure('startSession');
      const writer = await createWriter(format);
      const session: RecordedSession = { outputUri, format, frameCount: 0, status: 'open' };
      sessions.push(session);
      files.set(outputUri, new Uint8Array());
      return createSession(session, writer);
    },
  };
  return { ...videoEncoder, ...control, sessions, maxFrameRate };
}
