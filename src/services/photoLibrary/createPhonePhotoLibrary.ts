import { Asset, presentPermissionsPicker } from 'expo-media-library';
import PQueue from 'p-queue';
import { AppState, Platform } from 'react-native';

import { hasAsset, listAssets, readAsset } from './assets';
import { convertToJpeg } from './convertToJpeg';
import { createLibraryObserver } from './createLibraryObserver';
import {
  getReadPermission,
  hasLocationAccess,
  requestLocationAccess,
  requestReadPermission,
  requestSavePermission,
} from './permissions';
import type { PhotoLibrary, PhotoPermission } from './PhotoLibrary';
import { pickFromAlbums } from './pickFromAlbums';

/** An iCloud download has no timeout of its own, and would block every conversion behind it. */
const CONVERSION_TIMEOUT_MS = 60_000;

export function createPhonePhotoLibrary(): PhotoLibrary {
  const observer = createLibraryObserver();
  // A conversion can hold a full-size bitmap, so only one runs at a time.
  const conversionQueue = new PQueue({ concurrency: 1, timeout: CONVERSION_TIMEOUT_MS });

  function recordPermission(permission: PhotoPermission) {
    observer.setAccess(permission.access);
    return permission;
  }

  const getPermission = () => getReadPermission().then(recordPermission);
  const refreshPermission = () => void getPermission().catch(console.warn);

  // The grant can change in the system settings, and no event reports that.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') refreshPermission();
  });

  return {
    getPermission,
    requestPermission: () => requestReadPermission().then(recordPermission),
    hasLocationAccess,
    requestLocationAccess,
    listAssets,
    readAsset,
    hasAsset,
    pickFromAlbums: Platform.OS === 'ios' ? pickFromAlbums : null,

    async extendLimitedAccess() {
      await presentPermissionsPicker(['photo']);
      // Android resolves when the user has chosen, and sends no event. iOS does the opposite.
      if (Platform.OS === 'android') observer.notifyListeners();
    },

    loadJpeg: (assetUri, maxSizePx) =>
      conversionQueue.add(() => convertToJpeg(assetUri, maxSizePx)),

    subscribe(listener) {
      refreshPermission();
      return observer.subscribe(listener);
    },

    async saveVideo(fileUri) {
      if (!(await requestSavePermission())) return 'denied';
      await Asset.create(fileUri);
      return 'saved';
    },
  };
}
