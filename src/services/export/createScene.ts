import type { SkCanvas } from '@shopify/react-native-skia';

import { FRAME_LAYOUTS } from '@/flyover/frameLayout';
import { getTileKey, listFrameTiles } from '@/flyover/tiles';
import type { FlyoverPlan, FrameState, TileId } from '@/flyover/types';
import { createFormatter } from '@/formatting/createFormatter';
import { buildMapContent, createSpriteCache } from '@/rendering/buildMapContent';
import { createFrameRenderer } from '@/rendering/createFrameRenderer';
import { decodeImage } from '@/rendering/decodeImage';
import { listFramePhotos } from '@/rendering/photoUsage';
import type { SkiaApi, VideoFonts } from '@/rendering/types';
import type { ProjectDocument } from '@/types';

import { createImageCache } from '../images/createImageCache';
import type { Services } from '../Services';
import type { VideoJpegs } from './loadVideoPhotos';

/** A cache exceeds its budget only by the images of the current frame. */
const TILE_CACHE_BYTES = 16 * 1024 * 1024 * 4;
const PHOTO_CACHE_BYTES = 16_000_000;

export interface SceneOptions {
  services: Pick<Services, 'device' | 'graphics' | 'tileSource'>;
  document: ProjectDocument;
  plan: FlyoverPlan;
  jpegs: VideoJpegs;
}

/** Draws a video's frames from cached tiles and loaded JPEGs. It sends no request. */
export interface Scene {
  /** Decodes the frame's images. Await it before `drawFrame`. */
  loadFrame(state: FrameState): Promise<void>;
  /** Draws in points. */
  drawFrame(canvas: SkCanvas, state: FrameState): void;
  /** The size of the decoded tiles and photos that the scene holds. */
  getDecodedBytes(): number;
  dispose(): void;
}

function buildContent(skia: SkiaApi, fonts: VideoFonts, { document, plan, jpegs }: SceneOptions) {
  const spriteCache = createSpriteCache();
  const markerImages = new Map(
    [...jpegs.markers].map(([assetUri, jpeg]) => [assetUri, decodeImage(skia, jpeg)]),
  );
  try {
    const content = buildMapContent({
      skia,
      fonts,
      journey: document.journey,
      route: plan.route,
      appearance: document.project,
      getPhotoImage: (assetUri) => markerImages.get(assetUri) ?? null,
      spriteCache,
    });
    return { content, spriteCache };
  } finally {
    markerImages.forEach((image) => image?.dispose());
  }
}

export async function createScene(options: SceneOptions): Promise<Scene> {
  const { services, document, plan, jpegs } = options;
  const { graphics, tileSource, device } = services;
  const { skia } = graphics;
  const { mapTheme } = document.project;
  const fonts = await graphics.loadFonts();
  const { content, spriteCache } = buildContent(skia, fonts, options);
  const renderer = createFrameRenderer({
    skia,
    fonts,
    document,
    plan,
    content,
    formatter: createFormatter(device.locale),
    credit: tileSource.credit,
  });

  let frameTiles = new Map<string, TileId>();
  const tileCache = createImageCache({
    maxBytes: TILE_CACHE_BYTES,
    async loadImage(tileKey) {
      const tile = frameTiles.get(tileKey)!;
      const bytes = await tileSource.readTile(mapTheme, tile);
      const image = bytes && decodeImage(skia, bytes);
      if (bytes && !image) await tileSource.deleteTile(mapTheme, tile);
      return image;
    },
  });
  const photoCache = createImageCache({
    maxBytes: PHOTO_CACHE_BYTES,
    async loadImage(assetUri) {
      const jpeg = jpegs.cards.get(assetUri);
      return jpeg ? decodeImage(skia, jpeg) : null;
    },
  });

  return {
    async loadFrame(state) {
      const tiles = listFrameTiles(state.map, FRAME_LAYOUTS[plan.orientation].size);
      frameTiles = new Map(tiles.map((tile) => [getTileKey(tile), tile]));
      await Promise.all([
        tileCache.loadImages([...frameTiles.keys()]),
        photoCache.loadImages(listFramePhotos(plan, state)),
      ]);
    },
    drawFrame: (canvas, state) =>
      renderer.drawFrame(canvas, state, {
        getTileImage: (tile) => tileCache.getImage(getTileKey(tile)),
        getPhotoImage: photoCache.getImage,
      }),
    getDecodedBytes: () => tileCache.getDecodedBytes() + photoCache.getDecodedBytes(),
    dispose() {
      renderer.dispose();
      spriteCache.dispose();
      tileCache.dispose();
      photoCache.dispose();
    },
  };
}
