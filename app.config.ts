import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APPLICATION_ID = process.env.APPLICATION_ID || 'app.milereel';

// Expo evaluates this file alone, so it cannot import src/styles/colors.ts.
const ACCENT_COLOR = '#2563EB';
const BACKGROUND_COLOR = '#FFFFFF';

const PHOTOS_PERMISSION_TEXT =
  'Milereel reads where and when your chosen photos were taken to draw your route. Your photos never leave your phone.';
const SAVE_PERMISSION_TEXT = 'Milereel saves your finished video to Photos.';

const config: ExpoConfig = {
  name: 'Milereel',
  slug: 'milereel',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  // The app locks itself to portrait at run time; iOS can only unlock what is declared here.
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: BACKGROUND_COLOR,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // The database holds photo locations.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: ACCENT_COLOR,
    },
    // Expo's template and the manifests of libraries declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_VIDEO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    '@rnmapbox/maps',
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_PERMISSION_TEXT,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    // The interface is in English, so it is not mirrored on a right-to-left phone.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_PERMISSION_TEXT,
        savePhotosPermission: SAVE_PERMISSION_TEXT,
        isAccessMediaLocationEnabled: true,
        granularPermissions: ['photo'],
        preventAutomaticLimitedAccessAlert: true,
      },
    ],
    ['expo-screen-orientation', { initialOrientation: 'PORTRAIT_UP' }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 96, backgroundColor: BACKGROUND_COLOR },
    ],
  ],
};

export default config;
