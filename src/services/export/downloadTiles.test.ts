import { createFakeTileSource } from '../../../dev/fakes/createFakeTileSource';
import { createNodeGraphics } from '../../../test/graphics/createNodeGraphics';
import { encodeSolidImage } from '../../../test/graphics/solidImages';
import { downloadTiles } from './downloadTiles';

const TILES = Array.from({ length: 40 }, (_, x) => ({ z: 8, x, y: 0 }));
const LAST_TILE_KEY = 'light/8/39/0';
const CORRUPT_BYTES = new Uint8Array([1, 2, 3]);

const graphicsPromise = createNodeGraphics();

async function createOptions() {
  const graphics = await graphicsPromise;
  const imageBytes = encodeSolidImage(graphics.skia, 'teal', 8);
  const tileSource = createFakeTileSource({ drawTile: () => imageBytes });
  return { skia: graphics.skia, tileSource, theme: 'light' as const, tiles: TILES, imageBytes };
}

test('reports progress up to 1', async () => {
  const onProgress = jest.fn();

  await downloadTiles({ ...(await createOptions()), tiles: TILES.slice(0, 2), onProgress });

  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('downloads a corrupt cached tile again', async () => {
  const options = await createOptions();
  options.tileSource.cachedTiles.set(LAST_TILE_KEY, CORRUPT_BYTES);

  expect(await downloadTiles(options)).toEqual([]);
  expect(options.tileSource.cachedTiles.get(LAST_TILE_KEY)).toBe(options.imageBytes);
});

test('counts a download that is not an image as missing', async () => {
  const tileSource = createFakeTileSource({ drawTile: () => CORRUPT_BYTES });

  expect(await downloadTiles({ ...(await createOptions()), tileSource })).toHaveLength(40);
  expect(tileSource.cachedTiles.size).toBe(0);
});

test('uses only the cache after a run of failures', async () => {
  const options = await createOptions();
  options.tileSource.cachedTiles.set(LAST_TILE_KEY, options.imageBytes);
  options.tileSource.setFailure('timeout');

  expect(await downloadTiles(options)).toHaveLength(39);
  expect(options.tileSource.calls.length).toBeLessThan(20);
});

test('downloads a truncated cached tile again', async () => {
  const options = await createOptions();
  options.tileSource.cachedTiles.set(LAST_TILE_KEY, options.imageBytes.slice(0, -20));

  await downloadTiles(options);

  expect(options.tileSource.cachedTiles.get(LAST_TILE_KEY)).toBe(options.imageBytes);
});
