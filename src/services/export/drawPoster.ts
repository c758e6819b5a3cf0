import { buildSchedule } from '@/flyover/buildSchedule';
import { FRAME_LAYOUTS } from '@/flyover/frameLayout';
import { getFrameState } from '@/flyover/getFrameState';
import { listFrameTiles } from '@/flyover/tiles';
import { listMarkerAssetUris } from '@/rendering/buildMapContent';
import { listFramePhotos } from '@/rendering/photoUsage';
import type { Orientation, ProjectDocument } from '@/types';

import { throwIfAborted } from '../abort';
import { createScene, type SceneOptions } from './createScene';
import { downloadTiles } from './downloadTiles';
import type { FrameDrawer } from './runExport';

interface DrawPosterOptions {
  services: SceneOptions['services'];
  document: ProjectDocument;
  orientation: Orientation;
  /** A poster is small, so all its photos are of a marker's size. */
  loadMarkerJpeg: (assetUri: string) => Promise<Uint8Array>;
  signal: AbortSignal;
  onFrame: (drawFrame: FrameDrawer) => void;
}

/** Leaves out the photos that fail. */
async function loadSmallJpegs(assetUris: string[], { loadMarkerJpeg, signal }: DrawPosterOptions) {
  const jpegs = new Map<string, Uint8Array>();
  for (const assetUri of assetUris) {
    const jpeg = await loadMarkerJpeg(assetUri).catch(() => null);
    throwIfAborted(signal);
    if (jpeg) jpegs.set(assetUri, jpeg);
  }
  return jpegs;
}

/** Delivers the video's last frame twice: on plain land and water at once, then on its tiles. */
export async function drawPoster(options: DrawPosterOptions): Promise<void> {
  const { services, document, orientation, signal, onFrame } = options;
  const schedule = buildSchedule(document.journey, orientation);
  const state = getFrameState(schedule, schedule.durationSeconds);
  const jpegs = {
    markers: await loadSmallJpegs(listMarkerAssetUris(document.journey, document.project), options),
    cards: await loadSmallJpegs(listFramePhotos(schedule, state), options),
  };
  const scene = await createScene({ services, document, plan: schedule, jpegs });

  function deliverFrame() {
    throwIfAborted(signal);
    onFrame((canvas) => scene.drawFrame(canvas, state));
  }

  try {
    deliverFrame();
    await downloadTiles({
      skia: services.graphics.skia,
      tileSource: services.tileSource,
      theme: document.project.mapTheme,
      tiles: listFrameTiles(state.map, FRAME_LAYOUTS[orientation].size),
      signal,
    });
    throwIfAborted(signal);
    await scene.loadFrame(state);
    deliverFrame();
  } finally {
    scene.dispose();
  }
}
