import { MARKER_PHOTO_SIZE_PX } from '@/rendering/photoUsage';
import type { PhotoLibrary } from '@/services/photoLibrary/PhotoLibrary';
import { MAX_STOP_COUNT } from '@/types';

const MAX_CACHED_JPEG_COUNT = 2 * MAX_STOP_COUNT;

/** By assetUri, oldest first. */
const jpegsByLibrary = new WeakMap<PhotoLibrary, Map<string, Promise<Uint8Array>>>();

/** Downscaling an original is slow, so every map of the app shares the small result. */
export function loadMarkerJpeg(photoLibrary: PhotoLibrary, assetUri: string): Promise<Uint8Array> {
  const jpegs = jpegsByLibrary.get(photoLibrary) ?? new Map<string, Promise<Uint8Array>>();
  jpegsByLibrary.set(photoLibrary, jpegs);
  const cachedJpeg = jpegs.get(assetUri);
  if (cachedJpeg) return cachedJpeg;

  const jpeg = photoLibrary.loadJpeg(assetUri, MARKER_PHOTO_SIZE_PX);
  jpeg.catch(() => jpegs.delete(assetUri));
  jpegs.set(assetUri, jpeg);
  const [oldestAssetUri] = jpegs.keys();
  if (jpegs.size > MAX_CACHED_JPEG_COUNT) jpegs.delete(oldestAssetUri!);
  return jpeg;
}
