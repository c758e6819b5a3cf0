import type { Graphics } from '@/services/graphics/Graphics';
import { createFallbackMapView } from '@/services/map/createFallbackMapView';
import type { Locale } from '@/types';

import { createFakeDevice } from '../fakes/createFakeDevice';
import { createFakeExportFiles } from '../fakes/createFakeExportFiles';
import { createFakeGeocoder, type Town } from '../fakes/createFakeGeocoder';
import { createFakeMapProvider } from '../fakes/createFakeMapProvider';
import { createFakePhotoLibrary, type FakeAsset } from '../fakes/createFakePhotoLibrary';
import { createFakeRouter } from '../fakes/createFakeRouter';
import { createFakeTileSource } from '../fakes/createFakeTileSource';
import { createFakeVideoEncoder } from '../fakes/createFakeVideoEncoder';
import { fetchPublicJson, PUBLIC_FILES } from '../publicFiles';
import { SAMPLE_PLACES } from '../sampleLibrary/sampleTrips';
import { createTileRenderer, TILE_CREDIT } from '../tiles/createTileRenderer';
import { createMp4Writer } from './createMp4Writer';
import { loadJpeg } from './loadJpeg';
import { trackCalls } from './pendingCalls';

export type Fakes = Awaited<ReturnType<typeof createFakes>>;

function getBrowserLocale(): Locale {
  const languageTag = navigator.language;
  return languageTag === 'en-US'
    ? { languageTag, distanceUnit: 'mi', firstWeekday: 0 }
    : { languageTag, distanceUnit: 'km', firstWeekday: 1 };
}

/** The fakes, connected to the browser: real photos, drawn tiles and a downloadable MP4. */
export async function createFakes(graphics: Graphics) {
  const drawTile = trackCalls(createTileRenderer());
  const [assets, towns] = await Promise.all([
    fetchPublicJson<FakeAsset[]>(PUBLIC_FILES.photos),
    fetchPublicJson<Town[]>(PUBLIC_FILES.towns),
  ]);

  const device = createFakeDevice({
    locale: getBrowserLocale(),
    onOpenUrl: (url) => window.open(url, '_blank', 'noopener'),
  });
  const { isOnline } = device;
  const tileSource = createFakeTileSource({ drawTile, credit: TILE_CREDIT, isOnline });
  const MapView = createFallbackMapView({ graphics, tileSource });
  const exportFiles = createFakeExportFiles({ onShare: downloadVideo });

  function downloadVideo(fileUri: string) {
    const video = new Blob([exportFiles.files.get(fileUri)!], { type: 'video/mp4' });
    const link = document.createElement('a');
    link.href = URL.createObjectURL(video);
    link.download = decodeURIComponent(fileUri.slice(fileUri.lastIndexOf('/') + 1));
    link.click();
    URL.revokeObjectURL(link.href);
  }

  return {
    device,
    exportFiles,
    tileSource,
    geocoder: createFakeGeocoder({ places: SAMPLE_PLACES, towns, isOnline }),
    mapProvider: createFakeMapProvider(MapView, { isOnline }),
    photoLibrary: createFakePhotoLibrary({
      assets,
      loadJpeg: trackCalls(loadJpeg),
      onSave: downloadVideo,
    }),
    router: createFakeRouter({ isOnline }),
    videoEncoder: createFakeVideoEncoder(exportFiles, createMp4Writer),
  };
}
