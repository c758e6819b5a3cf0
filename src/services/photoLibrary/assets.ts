import { Asset, AssetField, MediaType, Query } from 'expo-media-library';
import { Platform } from 'react-native';

import type { AssetReading } from '@/types';

import { getNativeErrorCode } from '../getNativeErrorCode';
import type { AssetQuery, LibraryAsset } from './PhotoLibrary';

/** Android 10 ids name the primary volume even for a photo on an SD card; `external` covers both. */
function toAssetUri(id: string): string {
  return id.replace('content://media/external_primary/', 'content://media/external/');
}

export async function listAssets({ offset, limit }: AssetQuery): Promise<LibraryAsset[]> {
  const query = new Query()
    .eq(AssetField.MEDIA_TYPE, MediaType.IMAGE)
    .orderBy({ key: AssetField.CREATION_TIME, ascending: false })
    .limit(limit)
    .offset(offset);
  const rows = await query.exeForMetadata();
  return rows.map((row) => ({ assetUri: toAssetUri(row.id), creationTime: row.creationTime }));
}

export async function readAsset(assetUri: string): Promise<AssetReading> {
  const asset = new Asset(assetUri);
  const [location, creationTime, exif] = await Promise.all([
    asset.getLocation(),
    asset.getCreationTime(),
    // On iOS getExif downloads the iCloud original.
    Platform.OS === 'android' ? asset.getExif() : null,
  ]);
  return { assetUri, location, creationTime, exif };
}

export async function hasAsset(assetUri: string): Promise<boolean> {
  try {
    // Only getShape reports a deletion on both platforms, and on iOS only on a new Asset.
    await new Asset(assetUri).getShape();
    return true;
  } catch (error) {
    if (getNativeErrorCode(error) === 'ERR_ASSET_NOT_FOUND') return false;
    throw error;
  }
}
