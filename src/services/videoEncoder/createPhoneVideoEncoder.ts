import { File } from 'expo-file-system';
import PQueue, { TimeoutError } from 'p-queue';

import type { NativeVideoEncoder } from '../../../modules/video-encoder';
import { deleteIfExists } from '../deleteIfExists';
import { getNativeErrorCode } from '../getNativeErrorCode';
import {
  type EncoderSession,
  type VideoEncoder,
  VideoEncoderError,
  type VideoEncoderErrorCode,
} from './VideoEncoder';

/** Longer than every native timeout. It covers driver calls, which cannot be given one. */
const CALL_TIMEOUT_MS = 45_000;

const CODES_BY_NATIVE_CODE: Record<string, VideoEncoderErrorCode> = {
  ERR_STORAGE_FULL: 'storageFull',
  ERR_INTERRUPTED: 'interrupted',
  ERR_UNSUPPORTED: 'unsupported',
  ERR_TIMEOUT: 'timeout',
};

function toEncoderError(error: unknown): VideoEncoderError {
  const nativeCode = error instanceof TimeoutError ? 'ERR_TIMEOUT' : getNativeErrorCode(error);
  return new VideoEncoderError(CODES_BY_NATIVE_CODE[nativeCode ?? ''] ?? 'failed', String(error));
}

export function createPhoneVideoEncoder(nativeEncoder: NativeVideoEncoder): VideoEncoder {
  const timedCalls = new PQueue({ timeout: CALL_TIMEOUT_MS });
  let latestSessionId = 0;

  async function callNative<Result>(call: () => Promise<Result>): Promise<Result> {
    try {
      return await timedCalls.add(call);
    } catch (error) {
      throw toEncoderError(error);
    }
  }

  function createSession(outputUri: string) {
    const sessionId = ++latestSessionId;
    // The native module holds one session, so a call from an older one must not reach it.
    const isLatest = () => sessionId === latestSessionId;

    async function cancelSession() {
      if (isLatest()) await callNative(() => nativeEncoder.cancel()).catch(console.warn);
      try {
        // Native code keeps a file that it finished before the cancellation arrived.
        if (isLatest()) deleteIfExists(new File(outputUri));
      } catch (error) {
        console.warn(error);
      }
    }

    async function runStep(call: () => Promise<void>) {
      if (!isLatest()) {
        throw new VideoEncoderError('interrupted', `session ${sessionId} was replaced`);
      }
      try {
        await callNative(call);
      } catch (error) {
        await cancelSession();
        throw error;
      }
    }

    const session: EncoderSession = {
      appendFrame: (pixels) => runStep(() => nativeEncoder.appendFrame(pixels)),
      finish: () => runStep(() => nativeEncoder.finish()),
      cancel: cancelSession,
    };
    return { session, runStep };
  }

  return {
    isFormatSupported: (format) => callNative(() => nativeEncoder.isFormatSupported(format)),

    async startSession(outputUri, format) {
      const { session, runStep } = createSession(outputUri);
      await runStep(() => nativeEncoder.start(outputUri, format));
      return session;
    },
  };
}
