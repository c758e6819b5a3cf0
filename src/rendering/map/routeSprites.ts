import type { SkImage } from '@shopify/react-native-skia';

import { VEHICLE_ICONS } from '@/formatting/vehicles';
import { colors } from '@/styles/colors';
import type { Vehicle } from '@/types';

import {
  DESTINATION_SPRITE_ID,
  DOT_SPRITE_ID,
  getVehicleSpriteId,
  POINTER_SPRITE_ID,
} from '../mapStyle';
import { createFillPaint, createStrokePaint } from '../paints';
import { drawCentredText, layOutIcon } from '../text/layOutText';
import type { DrawingTools, SkiaApi } from '../types';
import { ORIGIN, renderDiscSprite, renderSprite } from './renderSprite';

const VEHICLE_DIAMETER = 58;
const HALO_DIAMETER = 84;

/** Side views that show a direction, where the font has one. */
export const MAP_VEHICLE_ICONS = {
  ...VEHICLE_ICONS,
  car: 'car-hatchback',
  bus: 'bus-side',
  tram: 'tram-side',
  boat: 'sail-boat',
};

/** The plane's glyph points to the top right, and its sprite must point up. */
const PLANE_GLYPH_HEADING_DEGREES = 45;

/** These glyphs face left; the other side views face right. */
const LEFT_FACING_VEHICLES: Vehicle[] = ['tram', 'boat'];

function createVehicleSprite(tools: DrawingTools, type: Vehicle, isMirrored: boolean): SkImage {
  const disc = { diameter: VEHICLE_DIAMETER, color: colors.accent };
  return renderDiscSprite(tools.skia, disc, (canvas, scope) => {
    if (type === 'plane') canvas.rotate(-PLANE_GLYPH_HEADING_DEGREES, 0, 0);
    if (isMirrored !== LEFT_FACING_VEHICLES.includes(type)) canvas.scale(-1, 1);
    const style = { fontSize: 36, color: colors.textInverse };
    drawCentredText(canvas, layOutIcon(tools, scope, MAP_VEHICLE_ICONS[type], style), ORIGIN);
  });
}

/** A halo with an arrowhead that points up. */
function createPointerSprite(skia: SkiaApi, haloColor: string): SkImage {
  return renderSprite(skia, HALO_DIAMETER, (canvas, scope) => {
    canvas.drawCircle(0, 0, HALO_DIAMETER / 2, scope.add(createFillPaint(skia, haloColor, 0.16)));
    const corners = [
      { x: -12, y: -25 },
      { x: 0, y: -41 },
      { x: 12, y: -25 },
    ];
    const arrowhead = scope.add(skia.Path.Polygon(corners, true));
    canvas.drawPath(arrowhead, scope.add(createStrokePaint(skia, colors.background, 6)));
    canvas.drawPath(arrowhead, scope.add(createFillPaint(skia, colors.accent)));
  });
}

function createDestinationSprite(skia: SkiaApi): SkImage {
  return renderDiscSprite(skia, { diameter: 28, color: colors.accent }, (canvas, scope) => {
    canvas.drawCircle(0, 0, 5.5, scope.add(createFillPaint(skia, colors.background)));
  });
}

/** How to draw the sprites other than markers, by sprite id, for a route that uses `vehicles`. */
export function listRouteSprites(
  tools: DrawingTools,
  vehicles: Set<Vehicle>,
  routeColor: string,
): Map<string, () => SkImage> {
  const { skia } = tools;
  const factories = new Map([
    [DOT_SPRITE_ID, () => renderDiscSprite(skia, { diameter: 14, color: colors.text })],
    [POINTER_SPRITE_ID, () => createPointerSprite(skia, routeColor)],
    [DESTINATION_SPRITE_ID, () => createDestinationSprite(skia)],
  ]);
  for (const type of vehicles) {
    for (const isMirrored of type === 'plane' ? [false] : [false, true]) {
      factories.set(getVehicleSpriteId(type, isMirrored), () =>
        createVehicleSprite(tools, type, isMirrored),
      );
    }
  }
  return factories;
}
