import { getWorldSize, TILE_SIZE_POINTS } from '@/flyover/mercator';
import type { TileId } from '@/flyover/types';
import { mapColors } from '@/styles/colors';
import type { MapTheme } from '@/types';

import { createTilePath } from './createTilePath';
import type { MapLayers, WorldTown } from './loadMapLayers';
import { listNearbyTowns, selectLabelledTowns } from './selectTowns';

export const LABEL_FONT_FAMILY = 'Map label';

const PALETTES = {
  light: {
    ...mapColors.light,
    shallows: ['#C8DFF5', '#CDE3F6', '#D3E7F8'],
    coast: '#A9C8E6',
    river: '#BBD7F1',
    border: '#C6C1B6',
    grid: '#DAD5C7',
    town: '#EDE9DE',
    label: '#6B7687',
  },
  dark: {
    ...mapColors.dark,
    shallows: ['#0C1525', '#0E182B', '#111D33'],
    coast: '#33456A',
    river: '#142036',
    border: '#46556E',
    grid: '#324058',
    town: '#232F44',
    label: '#94A3B8',
  },
};

type Palette = (typeof PALETTES)[MapTheme];
type Context = OffscreenCanvasRenderingContext2D;

const GRID_SPACING = 32;
const MIN_DETAIL_ZOOM = 7;
const MIN_STREET_ZOOM = 11;
const MAX_TOWN_RADIUS = 1200;
/** World units per square root of population: about 4 km for 100,000 people. */
const TOWN_RADIUS_FACTOR = 3e-7;

function strokePath(context: Context, path: Path2D, color: string, width: number) {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke(path);
}

function fillPath(context: Context, path: Path2D, color: string) {
  context.fillStyle = color;
  context.fill(path, 'evenodd');
}

function fillCircle(context: Context, x: number, y: number, radius: number) {
  context.beginPath();
  context.arc(x, y, radius, 0, 2 * Math.PI);
  context.fill();
}

/** Bands of lighter water along the coast, widest first. */
function drawShallows(context: Context, coast: Path2D, tile: TileId, { shallows }: Palette) {
  const bandWidth = Math.min(22, 0.4 * tile.z ** 1.6);
  shallows.forEach((color, index) =>
    strokePath(context, coast, color, bandWidth * [3.5, 1.9, 0.8][index]!),
  );
}

/** A tint around each town, with an area proportional to its population. */
function drawTownAreas(context: Context, towns: WorldTown[], tile: TileId, palette: Palette) {
  context.fillStyle = palette.town;
  for (const { x, y, population } of listNearbyTowns(towns, tile, MAX_TOWN_RADIUS)) {
    const radius = TOWN_RADIUS_FACTOR * Math.sqrt(population) * getWorldSize(tile.z);
    if (radius < 3) break;
    fillCircle(context, x, y, Math.min(MAX_TOWN_RADIUS, radius));
  }
}

/** The data has no streets, so dots show the camera's motion over land. */
function drawDotGrid(context: Context, palette: Palette) {
  context.fillStyle = palette.grid;
  for (let x = 0; x <= TILE_SIZE_POINTS; x += GRID_SPACING) {
    for (let y = 0; y <= TILE_SIZE_POINTS; y += GRID_SPACING) fillCircle(context, x, y, 1.3);
  }
}

function drawLabel(context: Context, { name, population, x, y }: WorldTown, palette: Palette) {
  const fontSize = population > 400_000 ? 14 : 12;
  context.font = `${fontSize}px "${LABEL_FONT_FAMILY}"`;
  context.textAlign = 'center';
  context.strokeStyle = `${palette.land}B0`;
  context.lineWidth = 3;
  context.fillStyle = palette.label;
  context.strokeText(name, x, y - 8);
  context.fillText(name, x, y - 8);
  fillCircle(context, x, y, 2.2);
}

/** Draws in points. */
export function drawTile(context: Context, layers: MapLayers, theme: MapTheme, tile: TileId) {
  const palette = PALETTES[theme];
  const land = createTilePath(layers.land, tile);
  context.lineJoin = 'round';
  context.lineCap = 'round';
  context.fillStyle = palette.water;
  context.fillRect(0, 0, TILE_SIZE_POINTS, TILE_SIZE_POINTS);
  if (tile.z >= 5) drawShallows(context, land, tile, palette);
  // The land's fill covers the inner half of the stroke.
  strokePath(context, land, palette.coast, Math.min(3, tile.z / 3));
  fillPath(context, land, palette.land);

  if (tile.z >= MIN_DETAIL_ZOOM) {
    context.save();
    context.clip(land, 'evenodd');
    drawTownAreas(context, layers.towns, tile, palette);
    drawDotGrid(context, palette);
    context.restore();
  }
  if (tile.z >= 3) {
    const riverWidth = Math.min(3, tile.z / 4);
    strokePath(context, createTilePath(layers.rivers, tile), palette.river, riverWidth);
    strokePath(context, createTilePath(layers.stateBorders, tile), palette.border, 0.5);
  }
  fillPath(context, createTilePath(layers.lakes, tile), palette.water);
  const borderWidth = tile.z >= 3 ? 1 : 0.5;
  strokePath(context, createTilePath(layers.countryBorders, tile), palette.border, borderWidth);

  // Close up, the generalised coast leaves some towns visibly at sea.
  const isOnLand = ({ x, y }: WorldTown) => {
    const point = context.getTransform().transformPoint({ x, y });
    return context.isPointInPath(land, point.x, point.y, 'evenodd');
  };
  for (const town of selectLabelledTowns(layers.towns, tile)) {
    if (tile.z < MIN_STREET_ZOOM || isOnLand(town)) drawLabel(context, town, palette);
  }
}
