import type { Orientation } from '@/types';

import type { Point, Rectangle, Size } from './types';

/** Zoom is defined for a frame with this short side, so that preview and export frame alike. */
export const FRAME_SHORT_SIDE_POINTS = 540;

/** Video pixels per point: 1080 / 540. */
export const VIDEO_PIXEL_RATIO = 2;

/** Where the camera and the overlay put their subjects, in points from the top left corner. */
export interface FrameLayout {
  size: Size;
  /** Text, photos and the map credit stay inside; story apps cover the rest of a vertical video. */
  safeArea: Rectangle;
  /** The vehicle's position halfway through a move. */
  moveAnchor: Point;
  /** The stop's position during a dwell, clear of its name and photos. */
  dwellAnchor: Point;
  /** The areas that the route fits into, clear of the title and the totals. */
  openingRouteArea: Rectangle;
  closingRouteArea: Rectangle;
}

export const FRAME_LAYOUTS: Record<Orientation, FrameLayout> = {
  vertical: {
    size: { width: 540, height: 960 },
    safeArea: { x: 24, y: 116, width: 492, height: 680 },
    moveAnchor: { x: 270, y: 490 },
    dwellAnchor: { x: 270, y: 736 },
    openingRouteArea: { x: 70, y: 500, width: 400, height: 250 },
    closingRouteArea: { x: 64, y: 290, width: 412, height: 340 },
  },
  horizontal: {
    size: { width: 960, height: 540 },
    safeArea: { x: 40, y: 28, width: 880, height: 496 },
    moveAnchor: { x: 480, y: 300 },
    dwellAnchor: { x: 220, y: 380 },
    openingRouteArea: { x: 560, y: 80, width: 330, height: 380 },
    closingRouteArea: { x: 540, y: 70, width: 360, height: 390 },
  },
};
