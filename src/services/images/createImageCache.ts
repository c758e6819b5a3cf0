import type { SkImage } from '@shopify/react-native-skia';
import PQueue from 'p-queue';

import { measureImage } from '@/rendering/drawImageToFill';

const BYTES_PER_PIXEL = 4;

export interface ImageCacheOptions {
  /** Resolves to null when `key` has no image. The cache disposes the images that it returns. */
  loadImage: (key: string) => Promise<SkImage | null>;
  maxBytes: number;
  /** The number of `loadImage` calls in flight at once. */
  concurrency?: number;
  /** Called after each image is added. */
  onLoad?: () => void;
}

export interface ImageCache {
  /** Draw the image at once: the next load or `dispose` can dispose it. */
  getImage(key: string): SkImage | null;
  /**
   * Loads the keys in order and replaces the previous request, whose queued loads are dropped.
   * A key that failed is tried again only after a request without it.
   */
  loadImages(keys: readonly string[]): Promise<void>;
  getDecodedBytes(): number;
  dispose(): void;
}

function getByteCount(image: SkImage): number {
  const { width, height } = measureImage(image);
  return width * height * BYTES_PER_PIXEL;
}

/** Decoded images, evicted in least-recently-requested order. The latest request is never evicted. */
export function createImageCache(options: ImageCacheOptions): ImageCache {
  const { loadImage, maxBytes, concurrency = 4, onLoad } = options;
  const queue = new PQueue({ concurrency });
  /** Insertion order is the eviction order. */
  const images = new Map<string, SkImage>();
  const pendingLoads = new Map<string, Promise<void>>();
  const failedKeys = new Set<string>();
  let requestedKeys = new Set<string>();
  let decodedBytes = 0;
  let isDisposed = false;

  function evictImages(limitBytes: number) {
    for (const [key, image] of images) {
      if (decodedBytes <= limitBytes) return;
      if (requestedKeys.has(key)) continue;
      decodedBytes -= getByteCount(image);
      images.delete(key);
      image.dispose();
    }
  }

  function addImage(key: string, image: SkImage) {
    images.set(key, image);
    decodedBytes += getByteCount(image);
    evictImages(isDisposed ? 0 : maxBytes);
    if (!isDisposed) onLoad?.();
  }

  async function runLoad(key: string) {
    let image: SkImage | null = null;
    try {
      if (requestedKeys.has(key)) image = await loadImage(key);
    } finally {
      pendingLoads.delete(key);
      if (!image && requestedKeys.has(key)) failedKeys.add(key);
    }
    if (image) addImage(key, image);
  }

  function requestImage(key: string): Promise<void> | undefined {
    const image = images.get(key);
    if (image) {
      images.delete(key);
      images.set(key, image);
    } else if (!failedKeys.has(key) && !pendingLoads.has(key)) {
      pendingLoads.set(
        key,
        queue.add(() => runLoad(key)),
      );
    }
    return pendingLoads.get(key);
  }

  return {
    getImage: (key) => images.get(key) ?? null,
    async loadImages(keys) {
      if (isDisposed) return;
      requestedKeys = new Set(keys);
      for (const key of failedKeys) {
        if (!requestedKeys.has(key)) failedKeys.delete(key);
      }
      evictImages(maxBytes);
      await Promise.all(keys.map(requestImage));
    },
    getDecodedBytes: () => decodedBytes,
    dispose() {
      isDisposed = true;
      requestedKeys = new Set();
      evictImages(0);
    },
  };
}
