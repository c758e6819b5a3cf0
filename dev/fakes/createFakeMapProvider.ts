import type { RouteLayout } from '@/flyover/types';
import type { Observable } from '@/services/device/Device';
import type { MapProvider } from '@/services/map/MapProvider';
import type { MapTheme } from '@/types';

import { createCallRecorder } from './createCallRecorder';

export type MapProviderCall =
  | { method: 'setTelemetryEnabled'; isEnabled: boolean }
  | { method: 'saveOfflinePack' | 'deleteOfflinePack'; projectId: string };

export function createFakeMapProvider(
  MapView: MapProvider['MapView'],
  { isOnline }: { isOnline?: Observable<boolean> } = {},
) {
  const { control, recordCallOrThrow } = createCallRecorder<MapProviderCall, Error>();
  /** By project id. */
  const offlinePacks = new Map<string, { theme: MapTheme; route: RouteLayout }>();

  const mapProvider: MapProvider = {
    MapView,
    setTelemetryEnabled: (isEnabled) =>
      recordCallOrThrow({ method: 'setTelemetryEnabled', isEnabled }),
    async saveOfflinePack(projectId, theme, route) {
      await recordCallOrThrow({ method: 'saveOfflinePack', projectId });
      if (isOnline?.getValue() === false) {
        throw new Error(`The pack of projectId ${projectId} cannot be downloaded offline`);
      }
      offlinePacks.set(projectId, { theme, route });
    },
    async deleteOfflinePack(projectId) {
      await recordCallOrThrow({ method: 'deleteOfflinePack', projectId });
      offlinePacks.delete(projectId);
    },
  };
  return { ...mapProvider, ...control, offlinePacks };
}
