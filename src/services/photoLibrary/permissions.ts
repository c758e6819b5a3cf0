import {
  getPermissionsAsync,
  type PermissionResponse,
  requestPermissionsAsync,
} from 'expo-media-library';
import { type Permission, PermissionsAndroid, Platform } from 'react-native';

import type { PhotoPermission } from './PhotoLibrary';

const ANDROID_10_API_LEVEL = 29;
const ANDROID_11_API_LEVEL = 30;
const ANDROID_13_API_LEVEL = 33;

const ACCESS_MEDIA_LOCATION = 'android.permission.ACCESS_MEDIA_LOCATION';

function isAndroidAtLeast(apiLevel: number): boolean {
  return Platform.OS === 'android' && Platform.Version >= apiLevel;
}

async function requestAndroidPermission(permission: Permission): Promise<boolean> {
  return (await PermissionsAndroid.request(permission)) === 'granted';
}

/**
 * expo-media-library reports full access only together with ACCESS_MEDIA_LOCATION, although the
 * photos are readable without it.
 */
async function hasFullAndroidAccess(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  return PermissionsAndroid.check(
    isAndroidAtLeast(ANDROID_13_API_LEVEL)
      ? 'android.permission.READ_MEDIA_IMAGES'
      : 'android.permission.READ_EXTERNAL_STORAGE',
  );
}

async function toPhotoPermission(response: PermissionResponse): Promise<PhotoPermission> {
  const { granted, accessPrivileges, canAskAgain } = response;
  if (await hasFullAndroidAccess()) return { access: 'all', canAskAgain };
  if (!granted) return { access: 'none', canAskAgain };
  return { access: accessPrivileges === 'limited' ? 'limited' : 'all', canAskAgain };
}

export async function getReadPermission(): Promise<PhotoPermission> {
  return toPhotoPermission(await getPermissionsAsync(false, ['photo']));
}

export async function requestReadPermission(): Promise<PhotoPermission> {
  return toPhotoPermission(await requestPermissionsAsync(false, ['photo']));
}

export async function hasLocationAccess(): Promise<boolean> {
  return !isAndroidAtLeast(ANDROID_10_API_LEVEL) || PermissionsAndroid.check(ACCESS_MEDIA_LOCATION);
}

export async function requestLocationAccess(): Promise<boolean> {
  return (await hasLocationAccess()) || requestAndroidPermission(ACCESS_MEDIA_LOCATION);
}

export async function requestSavePermission(): Promise<boolean> {
  if (Platform.OS === 'android') {
    // expo-media-library's write-only request would also ask for ACCESS_MEDIA_LOCATION.
    return (
      isAndroidAtLeast(ANDROID_11_API_LEVEL) ||
      requestAndroidPermission('android.permission.WRITE_EXTERNAL_STORAGE')
    );
  }
  // A read-write grant covers saving; otherwise ask for add-only access.
  return (
    (await getPermissionsAsync(false)).granted || (await requestPermissionsAsync(true)).granted
  );
}
