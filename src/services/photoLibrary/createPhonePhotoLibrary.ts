import { addListener, Asset, presentPermissionsPicker } from 'expo-media-library';
import PQueue from 'p-queue';
import { Platform } from 'react-native';

import { hasAsset, listAssets, readAsset } from './assets';
import { convertToJpeg } from './convertToJpeg';
import {
  getReadPermission,
  hasLocationAccess,
  requestLocationAccess,
  requestReadPermission,
  requestSavePermission,
} from './permissions';
import type { PhotoLibrary } from './PhotoLibrary';
import { pickFromAlbums } from './pickFromAlbums';

/** An iCloud download has no timeout of its own, and would block every conversion behind it. */
const CONVERSION_TIMEOUT_MS = 60_000;

export function createPhonePhotoLibrary(): PhotoLibrary {
  // A conversion can hold a full-size bitmap, so only one runs at a time.
  const conversionQueue = new PQueue({ concurrency: 1, timeout: CONVERSION_TIMEOUT_MS });

  return {
    getPermission: getReadPermission,
    requestPermission: requestReadPermission,
    hasLocationAccess,
    requestLocationAccess,
    listAssets,
    readAsset,
    hasAsset,
    pickFromAlbums: Platform.OS === 'ios' ? pickFromAlbums : null,

    extendLimitedAccess: () => presentPermissionsPicker(['photo']),

    loadJpeg: (assetUri, maxSizePx) =>
      conversionQueue.add(() => convertToJpeg(assetUri, maxSizePx)),

    subscribe(listener) {
      const subscription = addListener(listener);
      return () => subscription.remove();
    },

    async saveVideo(fileUri) {
      if (!(await requestSavePermission())) return 'denied';
      await Asset.create(fileUri);
      return 'saved';
    },
  };
}
