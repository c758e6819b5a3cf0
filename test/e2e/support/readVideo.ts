import { BufferSource, Input, MP4 } from 'mediabunny';
import { readFile } from 'node:fs/promises';
import type { Download } from 'playwright-core';

/** Reads back the MP4 that "Save to Photos" or "Share" downloaded. */
export async function readVideo(download: Download) {
  const source = new BufferSource(await readFile(await download.path()));
  const track = await new Input({ source, formats: [MP4] }).getPrimaryVideoTrack();
  if (!track) throw new Error(`${download.suggestedFilename()} has no video track`);
  const { packetCount, averagePacketRate } = await track.computePacketStats();
  return {
    codec: await track.getCodec(),
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    colorSpace: await track.getColorSpace(),
    fps: averagePacketRate,
    frameCount: packetCount,
    durationSeconds: await track.computeDuration(),
  };
}
