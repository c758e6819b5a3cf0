import type { SkCanvas } from '@shopify/react-native-skia';

import { FRAME_LAYOUTS } from '@/flyover/frameLayout';
import type { FrameState } from '@/flyover/types';

import { createMapRenderer } from './createMapRenderer';
import { createOverlayRenderer } from './createOverlayRenderer';
import type { OverlayOptions } from './overlay/types';
import { CLIP_DIFFERENCE } from './skiaEnums';
import type { MapContent, PhotoImageLookup, TileImageLookup } from './types';

export interface FrameImages {
  getTileImage: TileImageLookup;
  getPhotoImage: PhotoImageLookup;
}

export interface FrameRenderer {
  /** Draws a whole video frame in points. The caller scales the canvas to pixels. */
  drawFrame(canvas: SkCanvas, state: FrameState, images: FrameImages): void;
  dispose(): void;
}

export function createFrameRenderer(
  options: OverlayOptions & { content: MapContent },
): FrameRenderer {
  const mapRenderer = createMapRenderer(options.skia, options.content);
  const overlayRenderer = createOverlayRenderer(options);
  const viewport = FRAME_LAYOUTS[options.plan.orientation].size;
  return {
    drawFrame(canvas, state, { getTileImage, getPhotoImage }) {
      // Without a GPU a frame costs what its pixels cost, so hidden ones are skipped.
      const coveredArea = overlayRenderer.findCoveredArea(state, getPhotoImage);
      canvas.save();
      if (coveredArea) canvas.clipRect(coveredArea, CLIP_DIFFERENCE, false);
      mapRenderer.drawMap(canvas, state.map, viewport, getTileImage);
      canvas.restore();
      overlayRenderer.drawOverlay(canvas, state, getPhotoImage);
    },
    dispose() {
      mapRenderer.dispose();
      overlayRenderer.dispose();
    },
  };
}
