import { buildRouteLayout } from '@/flyover/routeLayout';
import { createOverviewFrame } from '@/flyover/overviewFrame';
import type { Camera, MapFrame, TileId } from '@/flyover/types';
import { mapColors } from '@/styles/colors';
import type { Coordinates } from '@/types';

import { buildDocument, type StopOutline } from '../../test/builders';
import { createNodeGraphics } from '../../test/graphics/createNodeGraphics';
import { readPixels, type Rgba } from '../../test/graphics/readPixels';
import { createSolidImage } from '../../test/graphics/solidImages';
import { buildMapContent, createSpriteCache } from './buildMapContent';
import { createMapRenderer } from './createMapRenderer';
import { createFillPaint } from './paints';
import { getCentre } from './rectangles';
import { renderImage } from './renderImage';
import type { DrawingTools, TileImageLookup } from './types';

const VIEWPORT = { width: 400, height: 300 };
const CENTRE = { x: 200, y: 150 };
const TILE_SIZE = { width: 512, height: 512 };
const { land, water, route: routeColor } = mapColors.light;

let tools: DrawingTools;

beforeAll(async () => {
  const { skia, loadFonts } = await createNodeGraphics();
  tools = { skia, fonts: await loadFonts() };
});

interface MapOptions {
  stops?: StopOutline[];
  frame?: Partial<MapFrame>;
  getTileImage?: TileImageLookup;
}

function drawMap(
  camera: Camera,
  { stops = [], frame, getTileImage = () => null }: MapOptions = {},
) {
  const { journey, project } = buildDocument(stops);
  const route = buildRouteLayout(journey);
  const options = { ...tools, journey, route, appearance: project, getPhotoImage: () => null };
  const renderer = createMapRenderer(
    tools.skia,
    buildMapContent({ ...options, spriteCache: createSpriteCache() }),
  );
  const mapFrame = {
    ...createOverviewFrame(route, camera),
    tileLevel: Math.floor(camera.zoom),
    ...frame,
  };
  return readPixels(tools.skia, VIEWPORT, (canvas) =>
    renderer.drawMap(canvas, mapFrame, VIEWPORT, getTileImage),
  );
}

/** White tiles with a red spot at `target`, located by the XYZ formula and not by the app's code. */
function createSpotTiles(target: Coordinates): TileImageLookup {
  return ({ z, x, y }: TileId) => {
    const column = ((target.lon + 180) / 360) * 2 ** z;
    const row = ((1 - Math.asinh(Math.tan((target.lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** z;
    return renderImage(tools.skia, TILE_SIZE, 1, (canvas) => {
      canvas.drawColor(tools.skia.Color('white'));
      const paint = createFillPaint(tools.skia, 'red');
      canvas.drawCircle((column - x) * 512, (row - y) * 512, 4, paint);
    });
  };
}

const isRed = ({ red, green }: Rgba) => red > 200 && green < 128;
const isBlue = ({ red, blue }: Rgba) => blue > 200 && red < 128;
const isBlack = ({ red, blue }: Rgba) => red < 40 && blue < 60;

describe.each([
  { name: 'at zoom 5', from: { lat: 40, lon: -12 }, to: { lat: 40, lon: -3.7 }, zoom: 5.4 },
  {
    name: 'at zoom 15',
    from: { lat: -36.85, lon: 174.7 },
    to: { lat: -36.85, lon: 174.7633 },
    zoom: 15.3,
  },
  {
    name: 'across the date line',
    from: { lat: -16.8, lon: 178 },
    to: { lat: -16.8, lon: -179.96 },
    zoom: 8.7,
  },
  {
    name: 'at zoom 15 after a long leg',
    from: { lat: 21.3, lon: 100 },
    to: { lat: 21.3, lon: -157.86 },
    zoom: 15,
  },
])('alignment with tiles $name', ({ from, to, zoom }) => {
  const stops = [from, to];
  const offsetDegrees = 20 / 2 ** zoom;
  const unwrappedLon = to.lon < from.lon ? to.lon + 360 : to.lon;
  const camera = { lon: unwrappedLon - offsetDegrees, lat: to.lat + offsetDegrees, zoom };
  const getTileImage = createSpotTiles(to);
  const findSpot = () => getCentre(drawMap(camera, { getTileImage }).findBounds(isRed)!);

  test('centres the marker on its location', () => {
    const pixels = drawMap(camera, { stops, getTileImage });

    const markerCentre = getCentre(pixels.findBounds(isBlack)!);
    const spot = findSpot();
    expect(Math.hypot(markerCentre.x - spot.x, markerCentre.y - spot.y)).toBeLessThanOrEqual(1);
  });

  test('ends the route on its location', () => {
    const pixels = drawMap(camera, { stops, getTileImage, frame: { reachedStopCount: 0 } });

    const line = pixels.findBounds(isBlue)!;
    const lineEnd = { x: line.x + line.width - line.height / 2, y: getCentre(line).y };
    const spot = findSpot();
    expect(Math.hypot(lineEnd.x - spot.x, lineEnd.y - spot.y)).toBeLessThanOrEqual(1);
  });
});

describe('route', () => {
  const stops = [
    { lat: 0, lon: 100 },
    { lat: 0, lon: 140 },
  ];

  test.each([3, 15])('stops at the travelled share of the leg at zoom %d', (zoom) => {
    const frame = { legIndex: 0, legProgress: 0.75, reachedStopCount: 0 };

    const pixels = drawMap({ lat: 0, lon: 130, zoom }, { stops, frame });

    expect(pixels.getColor({ ...CENTRE, x: CENTRE.x - 1 })).toBe(routeColor);
    expect(pixels.getColor({ ...CENTRE, x: CENTRE.x + 5 })).not.toBe(routeColor);
  });

  test('dots the rest of the leg ahead of the vehicle', () => {
    const camera = { lat: 0, lon: 130, zoom: 15 };
    const vehicle = { ...camera, type: 'car', headingDegrees: 90, scale: 1 } as const;
    const frame = { legIndex: 0, legProgress: 0.75, reachedStopCount: 1, vehicle };
    const whiteTile = createSolidImage(tools.skia, 'white', TILE_SIZE);

    const pixels = drawMap(camera, { stops, frame, getTileImage: () => whiteTile });

    const row = Array.from({ length: 130 }, (_, index) =>
      pixels.getColor({ x: 270 + index, y: CENTRE.y }) === '#FFFFFF' ? ' ' : '•',
    );
    expect(row.join('').trim().split(/ +/).length).toBeGreaterThanOrEqual(10);
  });
});

describe('tiles', () => {
  test.each([3.01, 7.37, 15.83])('meet without a seam at zoom %d', (zoom) => {
    const tile = createSolidImage(tools.skia, 'black', TILE_SIZE);
    const camera = { lat: 1e-5, lon: 180.00001, zoom };
    const frame = { tileLevel: Math.floor(zoom) + 0.5 };

    const pixels = drawMap(camera, { frame, getTileImage: () => tile });

    expect(pixels.findBounds(({ red, alpha }) => red > 0 || alpha < 255)).toBeNull();
  });

  test('blend two levels by the fraction of tileLevel', () => {
    const getTileImage = ({ z }: TileId) =>
      createSolidImage(tools.skia, z === 4 ? '#000000' : '#C8C8C8', TILE_SIZE);

    const pixels = drawMap(
      { lat: 0, lon: 0, zoom: 5 },
      { frame: { tileLevel: 4.25 }, getTileImage },
    );

    expect(pixels.getColor(CENTRE)).toBe('#323232');
  });

  test('leave plain land where one is missing', () => {
    const tile = createSolidImage(tools.skia, 'black', TILE_SIZE);
    const getTileImage = ({ x }: TileId) => (x === 32 ? null : tile);

    const pixels = drawMap({ lat: 22, lon: 0, zoom: 6 }, { getTileImage });

    expect(pixels.getColor({ x: 190, y: 150 })).toBe('#000000');
    expect(pixels.getColor({ x: 210, y: 150 })).toBe(land);
  });
});

describe('plain map', () => {
  test.each([
    ['Paris at street zoom', { lat: 48.86, lon: 2.35, zoom: 18 }, land],
    ['the Atlantic', { lat: 30, lon: -40, zoom: 1 }, water],
    ['the Caspian Sea', { lat: 42, lon: 50.5, zoom: 4 }, water],
    ['Chukotka east of the antimeridian', { lat: 67, lon: -178, zoom: 4 }, land],
    ['Chukotka on the antimeridian', { lat: 67, lon: 180, zoom: 6.3 }, land],
    ['the Norwegian Sea at the latitude of Chukotka', { lat: 67, lon: 0, zoom: 3 }, water],
    ['Antarctica', { lat: -80, lon: 60, zoom: 2 }, land],
    ['Antarctica on the antimeridian', { lat: -84.9, lon: 180, zoom: 4.3 }, land],
    ['the Southern Ocean', { lat: -58, lon: 60, zoom: 2 }, water],
    ['Kansas in the next world copy', { lat: 38, lon: 262, zoom: 3 }, land],
  ])('fills %s', (_name, camera, expectedColor) => {
    expect(drawMap(camera).getColor(CENTRE)).toBe(expectedColor);
  });
});
