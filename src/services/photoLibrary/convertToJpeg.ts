import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, type ImageManipulatorContext, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { deleteIfExists } from '../deleteIfExists';

const JPEG_QUALITY = 0.9;

/** Registers a native object for release, and returns it. */
type TrackObject = <NativeObject extends { release(): void }>(object: NativeObject) => NativeObject;

async function createContext(
  assetUri: string,
  maxSizePx: number,
  trackObject: TrackObject,
): Promise<ImageManipulatorContext> {
  // iOS ignores loadAsync's bounds, and refuses to retry a URI that has failed once.
  if (Platform.OS !== 'android') return ImageManipulator.manipulate(assetUri);
  try {
    // Android downscales while decoding, which spares a full-size bitmap.
    const bounds = { maxWidth: maxSizePx, maxHeight: maxSizePx };
    const image = trackObject(await Image.loadAsync({ uri: assetUri }, bounds));
    return ImageManipulator.manipulate(image);
  } catch {
    // manipulate throws for an image that is not a bitmap, such as an animated GIF.
    return ImageManipulator.manipulate(assetUri);
  }
}

async function writeJpegFile(assetUri: string, maxSizePx: number, trackObject: TrackObject) {
  const context = trackObject(await createContext(assetUri, maxSizePx, trackObject));
  let image = trackObject(await context.renderAsync());

  const scale = maxSizePx / Math.max(image.width, image.height);
  if (scale < 1) {
    // Both sides are whole pixels: on iOS a fractional side leaves a pale line along that edge.
    context.resize({
      width: Math.max(1, Math.round(image.width * scale)),
      height: Math.max(1, Math.round(image.height * scale)),
    });
    image = trackObject(await context.renderAsync());
  }
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return new File(uri);
}

/** Skia reads neither library URIs nor HEIC, so the platform decodes the photo. */
export async function convertToJpeg(assetUri: string, maxSizePx: number): Promise<Uint8Array> {
  // The garbage collector would free these bitmaps, up to 200 MB each, far too late.
  const nativeObjects: { release(): void }[] = [];
  const trackObject: TrackObject = (object) => {
    nativeObjects.push(object);
    return object;
  };

  let file: File | undefined;
  try {
    file = await writeJpegFile(assetUri, maxSizePx, trackObject);
    return await file.bytes();
  } finally {
    for (const object of nativeObjects) object.release();
    if (file) deleteIfExists(file);
  }
}
