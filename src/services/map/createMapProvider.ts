import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

import type { Graphics } from '../graphics/Graphics';
import type { TileSource } from '../tiles/TileSource';
import { createFallbackMapView } from './createFallbackMapView';
import { createLiveMapView } from './mapbox/createLiveMapView';
import { deleteOfflinePack, saveOfflinePack } from './mapbox/offlinePacks';
import type { MapProvider } from './MapProvider';

interface MapProviderOptions {
  accessToken: string | null;
  graphics: Graphics;
  tileSource: TileSource;
}

/** The phone's maps. Without `accessToken` it never calls Mapbox, which would throw on Android. */
export function createMapProvider({ accessToken, ...options }: MapProviderOptions): MapProvider {
  const FallbackMapView = createFallbackMapView(options);
  if (!accessToken) {
    return {
      MapView: FallbackMapView,
      setTelemetryEnabled: () => Promise.resolve(),
      saveOfflinePack: () => Promise.reject(new Error('An offline pack needs an accessToken')),
      deleteOfflinePack: () => Promise.resolve(),
    };
  }

  let tokenRequest: Promise<unknown> | undefined;
  let isTelemetryApplied = false;
  const applyToken = () => (tokenRequest ??= setAccessToken(accessToken));

  return {
    MapView: createLiveMapView({ FallbackMapView, isMapboxReady: () => isTelemetryApplied }),
    async setTelemetryEnabled(isEnabled) {
      await applyToken();
      setTelemetryEnabled(isEnabled);
      isTelemetryApplied = true;
    },
    async saveOfflinePack(projectId, theme, route) {
      await applyToken();
      await saveOfflinePack(projectId, theme, route);
    },
    async deleteOfflinePack(projectId) {
      await applyToken();
      await deleteOfflinePack(projectId);
    },
  };
}
