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
    shallows: ['#CAE1F5', '#D0E5F7', '#D9EBF9'],
    river: '#BBD7F1',
    border: '#C6C1B6',
    grid: '#E0DCD0',
    town: '#E9DFCB',
    label: '#6B7687',
  },
  dark: {
    ...mapColors.dark,
    shallows: ['#0C1525', '#0E182B', '#111D33'],
    river: '#142036',
    border: '#46556E',
    grid: '#2B384E',
    town: '#323F57',
    label: '#94A3B8',
  },
};

type Palette = (typeof PALETTES)[MapTheme];
type Context = OffscreenCanvasRenderingContext2D;

const GRID_SPACING = 32;
const MIN_DETAIL_ZOOM = 7;
const MAX_TOWN_RADIUS = 360;

function strokePath(context: Context, path: Path2D, color: string, width: number) {
  context.strokeStyle = color;
  context.lineWidth = width;
  context.stroke(path);
}

function fillPath(context: Context, path: Path2D, color: string) {
  context.fillStyle = color;
  context.fill(path, 'evenodd');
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
  for (const { x, y, population } of listNearbyTowns(towns, tile, MAX_TOWN_RADIUS)) {
    const radius = Math.min(MAX_TOWN_RADIUS, 5e-7 * Math.sqrt(population) * getWorldSize(tile.z));
    if (radius < 4) break;
    const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
    gradient.addColorStop(0, `${palette.town}B0`);
    gradient.addColorStop(1, `${palette.town}00`);
    context.fillStyle = gradient;
    context.fillRect(x - radius, y - radius, 2 * radius, 2 * radius);
  }
}

/** The data has no streets, so dots show the camera's motion over land. */
function drawDotGrid(context: Context, palette: Palette) {
  context.fillStyle = palette.grid;
  for (let x = 0; x <= TILE_SIZE_POINTS; x += GRID_SPACING) {
    for (let y = 0; y <= TILE_SIZE_POINTS; y += GRID_SPACING) {
      context.beginPath();
      context.arc(x, y, 1.2, 0, 2 * Math.PI);
      context.fill();
    }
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
  context.beginPath();
  context.arc(x, y, 2.2, 0, 2 * Math.PI);
  context.stroke();
  context.fill();
}

/** Draws in points. */
export function drawTile(context: Context, layers: MapLayers, theme: MapTheme, tile: TileId) {
  const palette = PALETTES[theme];
  const land = createTilePath(layers.land, tile);
  context.lineJoin = 'round';
  context.lineCap = 'round';
  context.fillStyle = palette.water;
  context.fillRect(0, 0, TILE_SIZE_POINTS, TILE_SIZE_POINTS);
  if (tile.z >= 4) drawShallows(context, land, tile, palette);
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

  for (const town of selectLabelledTowns(layers.towns, tile)) drawLabel(context, town, palette);
}
