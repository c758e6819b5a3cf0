import { fetchPublicFile } from '../publicFiles';

/** `createImageBitmap` applies the EXIF orientation, so the result is upright. */
export async function loadJpeg(assetUri: string, maxSizePx: number): Promise<Uint8Array> {
  const response = await fetchPublicFile(assetUri);
  const bitmap = await createImageBitmap(await response.blob());
  const scale = Math.min(1, maxSizePx / Math.max(bitmap.width, bitmap.height));
  const scaleLength = (lengthPx: number) => Math.max(1, Math.round(lengthPx * scale));

  const canvas = new OffscreenCanvas(scaleLength(bitmap.width), scaleLength(bitmap.height));
  const context = canvas.getContext('2d', { willReadFrequently: true })!;
  context.imageSmoothingQuality = 'high';
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  bitmap.close();

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.92 });
  return new Uint8Array(await jpeg.arrayBuffer());
}
