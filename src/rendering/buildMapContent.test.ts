import { createOverviewFrame } from '@/flyover/overviewFrame';
import { buildRouteLayout } from '@/flyover/routeLayout';
import type { MapFrame } from '@/flyover/types';
import { VEHICLES, type MarkerStyle, type ProjectDocument } from '@/types';

import { buildDocument, LISBON, MADRID, PORTO } from '../../test/builders';
import { createNodeGraphics } from '../../test/graphics/createNodeGraphics';
import { readPixels } from '../../test/graphics/readPixels';
import { createSolidImage } from '../../test/graphics/solidImages';
import { buildMapContent, createSpriteCache, listMarkerAssetUris } from './buildMapContent';
import { listSpritePlacements } from './map/listSpritePlacements';
import type { DrawingTools, MapContent } from './types';

const STOPS = [LISBON, { ...PORTO, leg: { vehicle: 'train' as const } }, MADRID];

let tools: DrawingTools;

beforeAll(async () => {
  const { skia, loadFonts } = await createNodeGraphics();
  tools = { skia, fonts: await loadFonts() };
});

function buildContent(
  { journey, project }: ProjectDocument,
  spriteCache = createSpriteCache(),
): MapContent {
  const photo = createSolidImage(tools.skia, 'red', { width: 30, height: 20 });
  const route = buildRouteLayout(journey);
  return buildMapContent({
    ...tools,
    journey,
    route,
    appearance: project,
    getPhotoImage: () => photo,
    spriteCache,
  });
}

function listMarkerSpriteIds(document: ProjectDocument) {
  return buildContent(document).markers.features.map(({ properties }) => properties.spriteId);
}

function placeSprites(document: ProjectDocument, zoom: number, frame: Partial<MapFrame> = {}) {
  const overview = createOverviewFrame(buildRouteLayout(document.journey), { ...LISBON, zoom });
  return listSpritePlacements(buildContent(document), { ...overview, ...frame });
}

describe('markers', () => {
  test.each<[MarkerStyle, string[]]>([
    ['curated', ['number:1', 'number:2', 'number:3']],
    ['icons', ['icon:flag-variant', 'icon:train', 'icon:flag-checkered']],
    ['emoji', ['emoji:🌵', 'emoji:🌵', 'emoji:🌵']],
    ['images', ['photo:asset://photo-0-0', 'photo:asset://photo-1-0', 'photo:asset://photo-2-0']],
  ])('follow the %s style', (markerStyle, expectedIds) => {
    const document = buildDocument(STOPS, { markerStyle, emoji: '🌵' });

    expect(listMarkerSpriteIds(document)).toEqual(expectedIds);
  });

  test("prefer a stop's override to the project's style", () => {
    const document = buildDocument([
      LISBON,
      { ...PORTO, markerOverride: { markerStyle: 'emoji', emoji: null } },
    ]);

    expect(listMarkerSpriteIds(document)).toEqual(['number:1', 'emoji:📍']);
  });

  test('show the number of a stop without photos in the images style', () => {
    const document = buildDocument([LISBON, { ...PORTO, photoCount: 0 }], {
      markerStyle: 'images',
    });

    expect(listMarkerSpriteIds(document)).toEqual(['photo:asset://photo-0-0', 'number:2']);
  });

  test('use the first photo that is not missing', () => {
    const { journey, project } = buildDocument([{ ...LISBON, photoCount: 2 }], {
      markerStyle: 'images',
    });
    journey.photos[0]!.isMissing = true;

    expect(listMarkerAssetUris(journey, project)).toEqual([journey.photos[1]!.assetUri]);
  });

  test('draw an emoji in colour', () => {
    const content = buildContent(buildDocument(STOPS, { markerStyle: 'emoji', emoji: '🟩' }));

    const pixels = readPixels(tools.skia, { width: 120, height: 120 }, (canvas) =>
      canvas.drawImage(content.sprites.get('emoji:🟩')!, 0, 0),
    );

    expect(pixels.findBounds(({ red, green }) => green > red + 30)).not.toBeNull();
  });
});

describe('sprite cache', () => {
  test('reuses the sprite of a marker that an edit leaves unchanged', () => {
    const spriteCache = createSpriteCache();
    const before = buildContent(buildDocument([LISBON, PORTO]), spriteCache);

    const after = buildContent(buildDocument([MADRID, PORTO, LISBON]), spriteCache);

    expect(after.sprites.get('number:2') === before.sprites.get('number:2')).toBe(true);
  });

  test('draws the pointer again for another theme', () => {
    const spriteCache = createSpriteCache();
    const light = buildContent(buildDocument(STOPS, { mapTheme: 'light' }), spriteCache);

    const dark = buildContent(buildDocument(STOPS, { mapTheme: 'dark' }), spriteCache);

    expect(dark.sprites.get('pointer') === light.sprites.get('pointer')).toBe(false);
  });
});

describe('overlapping markers', () => {
  const document = buildDocument([LISBON, { ...LISBON, lon: LISBON.lon + 0.01 }, MADRID]);
  const listSpriteIds = (...parameters: Parameters<typeof placeSprites>) =>
    placeSprites(...parameters).map(({ spriteId }) => spriteId);

  test('turn into a dot when they would cover an earlier marker', () => {
    expect(listSpriteIds(document, 6)).toEqual(['dot', 'number:1', 'number:3']);
  });

  test('are whole once the zoom separates them', () => {
    expect(listSpriteIds(document, 13)).toEqual(['number:1', 'number:2', 'number:3']);
  });

  test('turn into a dot beside the stop that was reached last', () => {
    expect(listSpriteIds(document, 6, { reachedStopCount: 2 })).toEqual(['dot', 'number:2']);
  });
});

describe('vehicles', () => {
  test.each(VEHICLES)('point the %s in its direction of travel', (type) => {
    const document = buildDocument([LISBON, { ...PORTO, leg: { vehicle: type } }]);
    const vehicle = { ...LISBON, type, headingDegrees: 250, scale: 1 };

    const placements = placeSprites(document, 8, { reachedStopCount: 1, vehicle });

    expect(placements.slice(-2)).toMatchObject([
      { spriteId: 'pointer', rotationDegrees: 250 },
      type === 'plane'
        ? { spriteId: 'vehicle:plane', rotationDegrees: 250 }
        : { spriteId: `vehicle:${type}:mirrored`, rotationDegrees: 0 },
    ]);
  });
});
