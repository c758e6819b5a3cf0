import { Directory, File, Paths } from 'expo-file-system';
import {
  type ImagePickerAsset,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { AssetReading } from '@/types';

import { deleteIfExists } from '../deleteIfExists';
import { readAsset } from './assets';
import type { PickedAssets } from './PhotoLibrary';

/** Where expo-image-picker copies each original, inside the cache directory. */
const COPY_DIRECTORY_NAME = 'ImagePicker';

async function launchPicker(selectionLimit: number): Promise<ImagePickerAsset[]> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      selectionLimit,
      exif: true,
      // With these two values the picker copies the original instead of decoding it.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    });
    return assets ?? [];
  } catch (error) {
    // One failed photo rejects the selection, and the copies made before it are not reported.
    deleteIfExists(new Directory(Paths.cache, COPY_DIRECTORY_NAME));
    throw error;
  }
}

/** Null without a library id or a readable asset, since the video could not load that photo. */
async function readPickedAsset({ assetId, exif }: ImagePickerAsset): Promise<AssetReading | null> {
  if (!assetId) return null;
  const reading = await readAsset(`ph://${assetId}`).catch(() => null);
  return reading && { ...reading, exif: exif ?? null };
}

/** iOS only. The app keeps the library id and the EXIF of each photo, not the picker's copy. */
export async function pickFromAlbums(selectionLimit: number): Promise<PickedAssets> {
  // The picker reads a selectionLimit of 0 as unlimited.
  const pickedAssets = selectionLimit > 0 ? await launchPicker(selectionLimit) : [];
  for (const { uri } of pickedAssets) deleteIfExists(new File(uri));

  const results = await Promise.all(pickedAssets.map(readPickedAsset));
  const readings = results.filter((reading) => reading !== null);
  return { readings, unreadableCount: pickedAssets.length - readings.length };
}
