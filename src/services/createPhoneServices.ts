import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { nativeVideoEncoder } from '../../modules/video-encoder';
import { createPhoneDevice } from './device/createPhoneDevice';
import type { Environment } from './environment';
import { phoneExportFiles } from './exportFiles/phoneExportFiles';
import { createNominatimGeocoder } from './geocoder/createNominatimGeocoder';
import { createSkiaGraphics } from './graphics/createSkiaGraphics';
import { readAssetBytes } from './graphics/readAssetBytes';
import { createMapProvider } from './map/createMapProvider';
import { createPhonePhotoLibrary } from './photoLibrary/createPhonePhotoLibrary';
import { createOsrmRouter } from './router/createOsrmRouter';
import type { Services } from './Services';
import { asyncSettingsStorage } from './settings/asyncSettingsStorage';
import { openSqliteStorage } from './storage/openSqliteStorage';
import { createMapboxTileSource } from './tiles/createMapboxTileSource';
import { createPhoneVideoEncoder } from './videoEncoder/createPhoneVideoEncoder';

export function createPhoneServices(environment: Environment): Services {
  const { mapboxAccessToken: accessToken, nominatimUrl, osrmUrl } = environment;
  const device = createPhoneDevice();
  // Both lookup services refuse a request that does not name its app.
  const userAgent = `Milereel/${device.appVersion} (${Platform.OS})`;
  const graphics = createSkiaGraphics({ loadFontBytes: readAssetBytes });
  const tileSource = createMapboxTileSource({ accessToken });

  return {
    createId: randomUUID,
    device,
    exportFiles: phoneExportFiles,
    geocoder: createNominatimGeocoder({
      baseUrl: nominatimUrl,
      userAgent,
      language: device.locale.languageTag,
    }),
    graphics,
    mapProvider: createMapProvider({ accessToken, graphics, tileSource }),
    openStorage: openSqliteStorage,
    photoLibrary: createPhonePhotoLibrary(),
    router: createOsrmRouter({ baseUrl: osrmUrl, userAgent }),
    settingsStorage: asyncSettingsStorage,
    tileSource,
    videoEncoder: createPhoneVideoEncoder(nativeVideoEncoder),
  };
}
