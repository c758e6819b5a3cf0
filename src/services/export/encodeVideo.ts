import type { SkSurface } from '@shopify/react-native-skia';

import type { Schedule } from '@/flyover/buildSchedule';
import { getFrameCount } from '@/flyover/buildTiming';
import { VIDEO_PIXEL_RATIO } from '@/flyover/frameLayout';
import { getFrameState } from '@/flyover/getFrameState';
import type { FrameState } from '@/flyover/types';
import { ALPHA_PREMULTIPLIED, COLOR_RGBA_8888 } from '@/rendering/skiaEnums';
import type { FrameRate } from '@/types';

import { rejectOnAbort } from '../abort';
import type { Services } from '../Services';
import type { EncoderSession } from '../videoEncoder/VideoEncoder';
import type { Scene } from './createScene';
import { getVideoFormat } from './videoFormat';

/** The loop reports progress and lets the UI handle touches this often. */
const YIELD_INTERVAL_MS = 150;

export interface EncodeVideoOptions {
  services: Pick<Services, 'graphics' | 'videoEncoder'>;
  scene: Scene;
  schedule: Schedule;
  fps: FrameRate;
  outputUri: string;
  signal: AbortSignal;
  /** During the call, `scene` can still draw `state`. */
  onProgress: (progress: number, state: FrameState) => void;
}

function createFrameTarget(surface: SkSurface, scene: Scene) {
  const canvas = surface.getCanvas();
  canvas.scale(VIDEO_PIXEL_RATIO, VIDEO_PIXEL_RATIO);
  const pixelInfo = {
    width: surface.width(),
    height: surface.height(),
    colorType: COLOR_RGBA_8888,
    alphaType: ALPHA_PREMULTIPLIED,
  };

  /** Returns once the GPU has the frame's commands, before it has run them. */
  function submitFrame(state: FrameState) {
    scene.drawFrame(canvas, state);
    surface.flush();
  }

  /** Blocks until the GPU has drawn the frame. */
  function readPixels(state: FrameState): Uint8Array {
    const pixels = canvas.readPixels(0, 0, pixelInfo);
    if (!pixels) throw new Error(`readPixels failed at timeSeconds ${state.timeSeconds}`);
    return pixels as Uint8Array;
  }

  return { submitFrame, readPixels };
}

async function appendFrames(
  session: EncoderSession,
  surface: SkSurface,
  { scene, schedule, fps, signal, onProgress }: EncodeVideoOptions,
) {
  const frameCount = getFrameCount(schedule, fps);
  const { submitFrame, readPixels } = createFrameTarget(surface, scene);
  let previousAppend = Promise.resolve();
  let previousPixels: Uint8Array | null = null;
  let lastYieldTime = 0;

  /** Resolves once the append has started, so the encoder works while the loop goes on. */
  async function startAppend(pixels: Uint8Array) {
    await rejectOnAbort(previousAppend, signal);
    previousAppend = session.appendFrame(pixels);
    // The next `await previousAppend` throws the error; until then it must not count as unhandled.
    previousAppend.catch(() => {});
  }

  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const state = getFrameState(schedule, frameIndex / fps);
    await rejectOnAbort(scene.loadFrame(state), signal);
    submitFrame(state);

    // This thread's other work runs while the GPU draws.
    if (Date.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      onProgress(frameIndex / frameCount, state);
      await new Promise((resolve) => setTimeout(resolve, 0));
      lastYieldTime = Date.now();
    }
    if (previousPixels) await startAppend(previousPixels);
    previousPixels = readPixels(state);
  }
  if (previousPixels) await startAppend(previousPixels);
  await rejectOnAbort(previousAppend, signal);
}

/** Renders each frame from its index into `outputUri`. After a rejection no file is left. */
export async function encodeVideo(options: EncodeVideoOptions): Promise<void> {
  const { services, schedule, fps, outputUri, signal } = options;
  const format = getVideoFormat(schedule.orientation, fps);
  const surface = services.graphics.createFrameSurface(format);
  const sessionPromise = services.videoEncoder.startSession(outputUri, format);
  let session: EncoderSession | undefined;
  try {
    session = await rejectOnAbort(sessionPromise, signal);
    await appendFrames(session, surface, options);
    await rejectOnAbort(session.finish(), signal);
  } catch (error) {
    // A session that is still starting is cancelled as soon as it exists.
    if (session) await session.cancel();
    else sessionPromise.then((lateSession) => lateSession.cancel()).catch(() => {});
    throw error;
  } finally {
    surface.dispose();
  }
}
