import type { Vehicle } from '@/types';

import { clampNumber } from '../interpolation';
import { getZoomForWorldSize } from '../mercator';
import type { MovePath } from '../movePath';

interface ZoomRange {
  min: number;
  max: number;
}

const ZOOM_RANGES: Record<Vehicle, ZoomRange> = {
  plane: { min: 2, max: 5 },
  train: { min: 5, max: 9 },
  boat: { min: 5, max: 9 },
  car: { min: 8, max: 12 },
  bus: { min: 8, max: 12 },
  tram: { min: 11, max: 14 },
  bike: { min: 12, max: 15 },
  foot: { min: 12, max: 15 },
};

/** The length on screen at which both ends of a move are in view halfway through it. */
const MOVE_LENGTH_POINTS = 380;
/** Kept free at the top of the range, for the push-in at the stops. */
const ZOOM_HEADROOM = 0.5;

/** The range of the vehicle of the move's longest leg. */
export function getMoveZoomRange({ legs }: MovePath): ZoomRange {
  const longest = legs.reduce((a, b) => (b.polyline.length > a.polyline.length ? b : a));
  return ZOOM_RANGES[longest.leg.vehicle];
}

/** The zoom halfway through the move, before the speed limits apply. */
export function getMoveZoom(path: MovePath): number {
  const { min, max } = getMoveZoomRange(path);
  return clampNumber(
    getZoomForWorldSize(MOVE_LENGTH_POINTS / path.length),
    min,
    max - ZOOM_HEADROOM,
  );
}
