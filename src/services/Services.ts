import type { Device } from './device/Device';
import type { ExportFiles } from './exportFiles/ExportFiles';
import type { Geocoder } from './geocoder/Geocoder';
import type { Graphics } from './graphics/Graphics';
import type { MapProvider } from './map/MapProvider';
import type { PhotoLibrary } from './photoLibrary/PhotoLibrary';
import type { Router } from './router/Router';
import type { SettingsStorage } from './settings/SettingsStorage';
import type { Storage } from './storage/Storage';
import type { TileSource } from './tiles/TileSource';
import type { VideoEncoder } from './videoEncoder/VideoEncoder';

/** Everything that the app needs from outside. An entry point creates it and passes it to `App`. */
export interface Services {
  createId: () => string;
  device: Device;
  exportFiles: ExportFiles;
  geocoder: Geocoder;
  graphics: Graphics;
  mapProvider: MapProvider;
  /** Opens and migrates the database. After a rejection it can be called again. */
  openStorage: () => Promise<Storage>;
  photoLibrary: PhotoLibrary;
  router: Router;
  settingsStorage: SettingsStorage;
  tileSource: TileSource;
  videoEncoder: VideoEncoder;
}
