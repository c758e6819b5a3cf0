import type { SkImage } from '@shopify/react-native-skia';

import { isTruncatedPng } from './isTruncatedPng';
import type { SkiaApi } from './types';

/** Reads only both ends of the file, and leaves the pixels encoded. The caller disposes the image. */
export function openEncodedImage(skia: SkiaApi, bytes: Uint8Array): SkImage | null {
  if (isTruncatedPng(bytes)) return null;
  const data = skia.Data.fromBytes(bytes);
  const image = skia.Image.MakeImageFromEncoded(data);
  data.dispose();
  return image;
}

/** Returns a raster image, or null for bytes that do not decode. The caller disposes it. */
export function decodeImage(skia: SkiaApi, bytes: Uint8Array): SkImage | null {
  const encodedImage = openEncodedImage(skia, bytes);
  if (!encodedImage) return null;

  // Skia would otherwise decode at draw time, and again after each eviction from its own cache.
  try {
    return encodedImage.makeNonTextureImage();
  } catch {
    // For a valid header with corrupt pixels CanvasKit throws, where native Skia returns null.
    return null;
  } finally {
    encodedImage.dispose();
  }
}
