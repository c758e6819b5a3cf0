import type { Graphics } from '@/services/graphics/Graphics';
import type { SettingsStorage } from '@/services/settings/SettingsStorage';
import { DEFAULT_SETTINGS, type ProjectDocument, type Settings } from '@/types';

import { createFakeDevice } from '../dev/fakes/createFakeDevice';
import { createFakeExportFiles } from '../dev/fakes/createFakeExportFiles';
import { createFakeGeocoder } from '../dev/fakes/createFakeGeocoder';
import { createFakeMapProvider } from '../dev/fakes/createFakeMapProvider';
import {
  createFakePhotoLibrary,
  type FakeAsset,
  type FakeLibraryState,
} from '../dev/fakes/createFakePhotoLibrary';
import { createFakeRouter } from '../dev/fakes/createFakeRouter';
import { createFakeTileSource } from '../dev/fakes/createFakeTileSource';
import { createFakeVideoEncoder } from '../dev/fakes/createFakeVideoEncoder';
import { createIdSequence, LISBON, MADRID, PORTO } from './builders';
import { createNodeGraphics } from './graphics/createNodeGraphics';
import { encodeSolidImage } from './graphics/solidImages';
import { createMemoryStorage } from './storage/createMemoryStorage';

const TOWNS = [
  { name: 'Madrid', region: 'Spain', ...MADRID },
  { name: 'Lisbon', region: 'Portugal', ...LISBON },
  { name: 'Porto', region: 'Portugal', ...PORTO },
];

export interface TestServiceOptions {
  /** Saved before the app starts. Their photos are in the library. */
  documents?: ProjectDocument[];
  /** More photos for the library. */
  assets?: FakeAsset[];
  library?: Partial<FakeLibraryState> & { hasAlbums?: boolean };
  settings?: Partial<Settings>;
  MapView?: Parameters<typeof createFakeMapProvider>[0];
}

let graphicsPromise: Promise<Graphics> | undefined;

function createMemorySettingsStorage(settings: Settings): SettingsStorage {
  return {
    loadSettings: async () => settings,
    saveSettings: async (nextSettings) => void (settings = nextSettings),
  };
}

/** Every service as a fake, with the real repositories in memory. The export draws a corner of each frame. */
export async function createTestServices(options: TestServiceOptions = {}) {
  const { documents = [], assets = [], library, settings, MapView = () => null } = options;
  const graphics = await (graphicsPromise ??= createNodeGraphics());
  const imageBytes = encodeSolidImage(graphics.skia, 'teal', 8);
  const storage = await createMemoryStorage();
  for (const document of documents) await storage.projects.saveDocument(document, null);
  const projectAssets = documents
    .flatMap((document) => document.journey.photos)
    .map(({ assetUri, takenAt }) => ({
      assetUri,
      creationTime: takenAt,
      location: null,
      exif: null,
    }));
  const device = createFakeDevice();
  const { isOnline } = device;
  const exportFiles = createFakeExportFiles();

  return {
    storage,
    createId: createIdSequence(),
    device,
    exportFiles,
    geocoder: createFakeGeocoder({ towns: TOWNS, isOnline }),
    graphics: { ...graphics, createFrameSurface: () => graphics.skia.Surface.Make(16, 16)! },
    mapProvider: createFakeMapProvider(MapView, { isOnline }),
    openStorage: async () => storage,
    photoLibrary: createFakePhotoLibrary({
      assets: [...projectAssets, ...assets],
      loadJpeg: async () => imageBytes,
      ...library,
    }),
    router: createFakeRouter({ isOnline }),
    settingsStorage: createMemorySettingsStorage({ ...DEFAULT_SETTINGS, ...settings }),
    tileSource: createFakeTileSource({ drawTile: () => imageBytes, isOnline }),
    videoEncoder: createFakeVideoEncoder(exportFiles),
  };
}
