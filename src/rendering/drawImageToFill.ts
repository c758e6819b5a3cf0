import type { SkCanvas, SkImage, SkPaint } from '@shopify/react-native-skia';

import type { Rectangle, Size } from '@/flyover/types';

import { getCentre } from './rectangles';
import { FILTER_LINEAR, MIPMAP_NEAREST } from './skiaEnums';

export interface SizedImage extends Size {
  image: SkImage;
}

/** Reading the size of an image takes two native calls, so it is read once. */
const imageSizes = new WeakMap<SkImage, Size>();

export function measureImage(image: SkImage): SizedImage {
  const size = imageSizes.get(image) ?? { width: image.width(), height: image.height() };
  imageSizes.set(image, size);
  return { image, ...size };
}

/**
 * Covers `bounds` without distortion. The caller clips the overflow and restores the matrix.
 * `drawImageRectOptions` is avoided: it ignores mipmaps, so a reduced photo would shimmer.
 */
export function drawImageToFill(
  canvas: SkCanvas,
  { image, width, height }: SizedImage,
  bounds: Rectangle,
  paint: SkPaint,
  zoom = 1,
): void {
  const { x, y } = getCentre(bounds);
  const scale = zoom * Math.max(bounds.width / width, bounds.height / height);
  canvas.scale(scale, scale);
  const left = x / scale - width / 2;
  const top = y / scale - height / 2;
  canvas.drawImageOptions(image, left, top, FILTER_LINEAR, MIPMAP_NEAREST, paint);
}
