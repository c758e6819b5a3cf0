import type { SkCanvas } from '@shopify/react-native-skia';

import { FRAME_LAYOUTS } from '@/flyover/frameLayout';
import type { FrameState } from '@/flyover/types';

import { createMapRenderer } from './createMapRenderer';
import { createOverlayRenderer } from './createOverlayRenderer';
import type { OverlayOptions } from './overlay/types';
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
      mapRenderer.drawMap(canvas, state.map, viewport, getTileImage);
      overlayRenderer.drawOverlay(canvas, state, getPhotoImage);
    },
    dispose() {
      mapRenderer.dispose();
      overlayRenderer.dispose();
    },
  };
}
