import { BufferTarget, Mp4OutputFormat, Output, VideoSample, VideoSampleSource } from 'mediabunny';

import type { VideoFormat } from '@/services/videoEncoder/VideoEncoder';

import type { VideoWriter } from '../fakes/createFakeVideoEncoder';
import { BT709_LIMITED_RANGE, convertToI420 } from './convertToI420';

/** Encodes H.264 with WebCodecs. */
export async function createMp4Writer(format: VideoFormat): Promise<VideoWriter> {
  const { width, height, fps, bitsPerSecond } = format;
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: 'in-memory' }), target });
  const source = new VideoSampleSource({ codec: 'avc', bitrate: bitsPerSecond });
  output.addVideoTrack(source, { frameRate: fps });
  await output.start();

  const planes = new Uint8Array(width * height * 1.5);
  let frameCount = 0;

  return {
    async writeFrame(pixels) {
      convertToI420(pixels, format, planes);
      const sample = new VideoSample(planes, {
        format: 'I420',
        codedWidth: width,
        codedHeight: height,
        colorSpace: BT709_LIMITED_RANGE,
        timestamp: frameCount++ / fps,
        duration: 1 / fps,
      });
      await source.add(sample).finally(() => sample.close());
    },
    async finish() {
      await output.finalize();
      return new Uint8Array(target.buffer!);
    },
    cancel: () => output.cancel(),
  };
}
