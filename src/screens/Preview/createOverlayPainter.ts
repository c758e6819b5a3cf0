import type { SkPicture } from '@shopify/react-native-skia';

import type { FlyoverPlan, FrameState, Size } from '@/flyover/types';
import type { OverlayRenderer } from '@/rendering/createOverlayRenderer';
import { decodeImage } from '@/rendering/decodeImage';
import { listFramePhotos, PHOTO_SIZE_PX } from '@/rendering/photoUsage';
import { createImageCache } from '@/services/images/createImageCache';
import { recordPicture } from '@/services/images/recordPicture';
import type { Services } from '@/services/Services';

import { listPreloadPhotos } from './listPreloadPhotos';

const MAX_PHOTO_BYTES = 48_000_000;
const PHOTO_LOAD_CONCURRENCY = 2;

export interface OverlayScene {
  renderer: OverlayRenderer;
  plan: FlyoverPlan;
  size: Size;
  scale: number;
  showPicture: (picture: SkPicture) => void;
}

export interface OverlayPainter {
  /** Draws the frame, and again whenever a photo arrives, until `clearScene`. */
  paintFrame(scene: OverlayScene, state: FrameState): void;
  /** Call it before `scene.renderer` is disposed. The decoded photos stay. */
  clearScene(): void;
  dispose(): void;
}

/** Draws the export's overlay as screen pictures, and loads its photos ahead of the frame. */
export function createOverlayPainter(
  { graphics: { skia }, photoLibrary }: Pick<Services, 'graphics' | 'photoLibrary'>,
  /** Called after each frame that had all of its photos. */
  onCompleteFrame: () => void,
): OverlayPainter {
  const recorder = skia.PictureRecorder();
  let current: { scene: OverlayScene; state: FrameState } | null = null;

  const photos = createImageCache({
    // The overlay draws a frame without a photo that cannot be loaded.
    loadImage: (assetUri) =>
      photoLibrary.loadJpeg(assetUri, PHOTO_SIZE_PX).then(
        (jpeg) => decodeImage(skia, jpeg),
        () => null,
      ),
    maxBytes: MAX_PHOTO_BYTES,
    concurrency: PHOTO_LOAD_CONCURRENCY,
    onLoad: paintCurrentFrame,
  });

  function paintCurrentFrame() {
    if (!current) return;
    const { scene, state } = current;
    const picture = recordPicture(recorder, scene.size, scene.scale, (canvas) =>
      scene.renderer.drawOverlay(canvas, state, photos.getImage),
    );
    scene.showPicture(picture);
    if (listFramePhotos(scene.plan, state).every(photos.getImage)) onCompleteFrame();
  }

  return {
    paintFrame(scene, state) {
      current = { scene, state };
      void photos.loadImages(listPreloadPhotos(scene.plan, state));
      paintCurrentFrame();
    },
    clearScene() {
      current = null;
    },
    dispose: photos.dispose,
  };
}
