import type { SkPicture } from '@shopify/react-native-skia';

import { createOverviewFrame } from '@/flyover/overviewFrame';
import type { Camera } from '@/flyover/types';
import { renderImage } from '@/rendering/renderImage';
import type { MapContent, SkiaApi } from '@/rendering/types';
import { mapColors } from '@/styles/colors';

import { createFakeTileSource } from '../../../../dev/fakes/createFakeTileSource';
import { MADRID } from '../../../../test/builders';
import { createNodeGraphics } from '../../../../test/graphics/createNodeGraphics';
import { encodeSolidImage } from '../../../../test/graphics/solidImages';
import { flushPromises } from '../../../../test/timers';
import { createMapPainter, type MapScene } from './createMapPainter';

const SIZE = { width: 100, height: 100 };
const CENTRE = { x: 50, y: 50 };
const LEVEL_COLORS: Record<number, string> = { 8: '#FF0000', 9: '#00FF00' };
const CONTENT: MapContent = {
  theme: 'light',
  routes: { type: 'FeatureCollection', features: [] },
  markers: { type: 'FeatureCollection', features: [] },
  sprites: new Map(),
};

let skia: SkiaApi;
beforeAll(async () => {
  ({ skia } = await createNodeGraphics());
});

function createFrame(camera: Partial<Camera> = {}) {
  const route = { stopPositions: [], legPositions: [] };
  return createOverviewFrame(route, { ...MADRID, zoom: 8, ...camera });
}

function createFixture(tileSource = createTileSource()) {
  const pictures: SkPicture[] = [];
  const painter = createMapPainter(skia, tileSource);
  const scene: MapScene = {
    content: CONTENT,
    frame: createFrame(),
    size: SIZE,
    scale: 1,
    isInteractive: true,
    showPicture: (picture) => pictures.push(picture),
  };

  function readCentreColor() {
    const image = renderImage(skia, SIZE, 1, (canvas) => canvas.drawPicture(pictures.at(-1)!));
    const offset = (CENTRE.y * SIZE.width + CENTRE.x) * 4;
    const channels = Buffer.from(image.readPixels()!.slice(offset, offset + 3) as Uint8Array);
    return `#${channels.toString('hex').toUpperCase()}`;
  }

  return { painter, scene, tileSource, pictures, readCentreColor };
}

function createTileSource() {
  return createFakeTileSource({
    drawTile: (_theme, { z }) => encodeSolidImage(skia, LEVEL_COLORS[z] ?? '#0000FF', SIZE.width),
  });
}

describe('tiles', () => {
  test('draws plain land at once and the tile when it arrives', async () => {
    const { painter, scene, readCentreColor } = createFixture();

    painter.setScene(scene);
    expect(readCentreColor()).toBe(mapColors.light.land);
    await flushPromises();

    expect(readCentreColor()).toBe(LEVEL_COLORS[8]);
  });

  test('draws a coarser level until the finer one arrives', async () => {
    const { painter, scene, readCentreColor } = createFixture();
    painter.setScene(scene);
    await flushPromises();

    painter.zoomBy(1, CENTRE);
    expect(readCentreColor()).toBe(LEVEL_COLORS[8]);
    await flushPromises();

    expect(readCentreColor()).toBe(LEVEL_COLORS[9]);
  });

  test('skips the tiles of frames that a scrub passes over', async () => {
    const { painter, scene, tileSource } = createFixture();
    painter.setScene(scene);

    for (let lon = 0; lon < 100; lon += 2) painter.showFrame(createFrame({ lon }));
    await flushPromises();

    expect(tileSource.calls.length).toBeLessThanOrEqual(6);
  });

  test('does not request a failed tile again for each frame', async () => {
    const { painter, scene, tileSource } = createFixture(createFakeTileSource());
    painter.setScene(scene);
    await flushPromises();
    const requestCount = tileSource.calls.length;

    painter.showFrame(createFrame());
    await flushPromises();

    expect(tileSource.calls).toHaveLength(requestCount);
  });

  test('deletes a tile that does not decode', async () => {
    const corruptSource = createFakeTileSource({ drawTile: () => Uint8Array.of(1, 2, 3) });
    const { painter, scene } = createFixture(corruptSource);

    painter.setScene(scene);
    await flushPromises();

    expect(corruptSource.calls).not.toEqual([]);
    expect(corruptSource.cachedTiles.size).toBe(0);
  });

  test('draws nothing for a tile that arrives after clearScene', async () => {
    const { painter, scene, pictures } = createFixture();

    painter.setScene(scene);
    painter.clearScene();
    await flushPromises();

    expect(pictures).toHaveLength(1);
  });
});

describe('the camera', () => {
  test('stays where the user moved it when only the content changes', () => {
    const { painter, scene } = createFixture();
    painter.setScene(scene);
    painter.panBy({ x: 20, y: 0 });

    painter.setScene({ ...scene, content: { ...CONTENT } });

    expect(painter.getCoordinates({ x: 70, y: 50 })!.lon).toBeCloseTo(MADRID.lon, 6);
  });

  test('returns to the camera of a new frame', () => {
    const { painter, scene } = createFixture();
    painter.setScene(scene);
    painter.panBy({ x: 20, y: 0 });

    painter.setScene({ ...scene, frame: createFrame() });

    expect(painter.getCoordinates(CENTRE)!.lon).toBeCloseTo(MADRID.lon, 6);
  });

  test('applies scale and wraps the longitude of a tap beyond the antimeridian', () => {
    const { painter, scene } = createFixture();
    painter.setScene({ ...scene, scale: 0.5, frame: createFrame({ lon: 180, zoom: 1 }) });

    // The world is 512 screen points wide, so 32 points are 22.5 degrees.
    expect(painter.getCoordinates({ x: 82, y: 50 })!.lon).toBeCloseTo(-157.5);
  });
});
