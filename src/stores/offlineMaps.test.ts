import { buildSchedule } from '@/flyover/buildSchedule';
import { planTiles } from '@/flyover/tiles';
import type { Graphics } from '@/services/graphics/Graphics';

import { createFakeMapProvider } from '../../dev/fakes/createFakeMapProvider';
import { createFakeTileSource } from '../../dev/fakes/createFakeTileSource';
import { buildDocument } from '../../test/builders';
import { createNodeGraphics } from '../../test/graphics/createNodeGraphics';
import { encodeSolidImage } from '../../test/graphics/solidImages';
import { deleteOfflineMaps, saveOfflineMaps } from './offlineMaps';

const DOCUMENT = buildDocument();
const PROJECT_ID = DOCUMENT.project.id;

let graphics: Graphics;
beforeAll(async () => {
  graphics = await createNodeGraphics();
});

function createServices() {
  const bytes = encodeSolidImage(graphics.skia, 'teal', 1);
  return {
    graphics,
    mapProvider: createFakeMapProvider(() => null),
    tileSource: createFakeTileSource({ drawTile: () => bytes }),
  };
}

describe('saveOfflineMaps', () => {
  test.each([
    ['vertical', 30],
    ['horizontal', 60],
  ] as const)('retains the tiles of a %s export at %d fps', async (orientation, fps) => {
    const services = createServices();

    await saveOfflineMaps(services, DOCUMENT, jest.fn());

    const expectedTiles = planTiles(buildSchedule(DOCUMENT.journey, orientation), fps);
    const { tiles } = services.tileSource.retainedTiles.get(PROJECT_ID)!;
    expect(tiles).toEqual(expect.arrayContaining(expectedTiles));
  });

  test('saves a pack for the live map and ends its progress at 1', async () => {
    const services = createServices();
    const onProgress = jest.fn();

    expect(await saveOfflineMaps(services, DOCUMENT, onProgress)).toBe(true);
    expect(services.mapProvider.offlinePacks.get(PROJECT_ID)?.theme).toBe('light');
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('keeps the saved maps when the tiles of a later attempt are missing', async () => {
    const services = createServices();
    await saveOfflineMaps(services, DOCUMENT, jest.fn());
    services.tileSource.setFailure('offline');

    const darkDocument = buildDocument(undefined, { mapTheme: 'dark', keepsOfflineMaps: true });

    expect(await saveOfflineMaps(services, darkDocument, jest.fn())).toBe(false);
    expect(services.tileSource.retainedTiles.get(PROJECT_ID)?.theme).toBe('light');
  });

  test('resolves to false and retains nothing when the first pack fails', async () => {
    const services = createServices();
    services.mapProvider.setFailure(new Error('Tile pack limit exceeded'));

    expect(await saveOfflineMaps(services, DOCUMENT, jest.fn())).toBe(false);
    expect(services.tileSource.retainedTiles.size).toBe(0);
  });
});

describe('deleteOfflineMaps', () => {
  test('removes the pack and releases the tiles', async () => {
    const services = createServices();
    await saveOfflineMaps(services, DOCUMENT, jest.fn());

    await deleteOfflineMaps(services, PROJECT_ID);

    expect(services.mapProvider.offlinePacks.size).toBe(0);
    expect(services.tileSource.retainedTiles.size).toBe(0);
  });

  test('stops a save that is still downloading', async () => {
    const services = createServices();
    const save = saveOfflineMaps(services, DOCUMENT, jest.fn());

    await deleteOfflineMaps(services, PROJECT_ID);

    expect(await save).toBe(false);
    expect(services.tileSource.retainedTiles.size).toBe(0);
    expect(services.mapProvider.offlinePacks.size).toBe(0);
  });

  test('removes a pack that completes after the deletion', async () => {
    const services = createServices();
    const { mapProvider } = services;
    const { saveOfflinePack } = mapProvider;
    jest.spyOn(mapProvider, 'saveOfflinePack').mockImplementation(async (...parameters) => {
      await deleteOfflineMaps(services, PROJECT_ID);
      await saveOfflinePack(...parameters);
    });

    await saveOfflineMaps(services, DOCUMENT, jest.fn());

    expect(mapProvider.offlinePacks.size).toBe(0);
  });

  test('resolves when the map service fails', async () => {
    const services = createServices();
    services.mapProvider.setFailure(new Error('Tile store is unavailable'));

    await expect(deleteOfflineMaps(services, PROJECT_ID)).resolves.toBeUndefined();
  });
});
