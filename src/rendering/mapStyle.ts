import type { VehicleState } from '@/flyover/types';
import { RADIANS_PER_DEGREE } from '@/journey/geometry/sphere';
import type { MarkerStyle, Vehicle } from '@/types';

// Skia and the Mapbox layers both draw from these values. Lengths are in points.

export const ROUTE_WIDTH = 6;
export const ROUTE_CASING_WIDTH = 11;

/** The whole route during the opening, in the route's colour. */
export const ROUTE_OUTLINE_WIDTH = 4;
export const ROUTE_OUTLINE_OPACITY = 0.7;

/** The untravelled part of the current leg, in the route's colour. It fades with the vehicle. */
export const DOTTED_LINE_WIDTH = 5;
export const DOTTED_LINE_SPACING = 13;
export const DOTTED_LINE_OPACITY = 0.7;

/** Sprite pixels per point. */
export const SPRITE_PIXEL_RATIO = 2;

export const MARKER_DIAMETERS: Record<MarkerStyle, number> = {
  curated: 36,
  icons: 40,
  emoji: 44,
  images: 52,
};

/** The space around a sprite's disc, which holds its shadow. */
export const SPRITE_MARGIN = 8;

/** The ring on the stop that the vehicle is heading for. */
export const DESTINATION_SPRITE_ID = 'destination';

/** Replaces a marker that would overlap another. */
export const DOT_SPRITE_ID = 'dot';

/** Drawn under the vehicle and rotated by its `headingDegrees`. */
export const POINTER_SPRITE_ID = 'pointer';

export function getVehicleSpriteId(type: Vehicle, isMirrored: boolean): string {
  return isMirrored ? `vehicle:${type}:mirrored` : `vehicle:${type}`;
}

/** The plane is seen from above and rotates. The others stay upright and face left or right. */
export function getVehicleSprite({ type, headingDegrees }: VehicleState): {
  spriteId: string;
  rotationDegrees: number;
} {
  if (type === 'plane') {
    return { spriteId: getVehicleSpriteId(type, false), rotationDegrees: headingDegrees };
  }
  const isHeadingWest = Math.sin(headingDegrees * RADIANS_PER_DEGREE) < 0;
  return { spriteId: getVehicleSpriteId(type, isHeadingWest), rotationDegrees: 0 };
}
