import type { Point, Rectangle, Size } from '@/flyover/types';
import type { Orientation } from '@/types';

export interface TitleLayout {
  /** The dates and the title fit into it. */
  area: Rectangle;
  fontSize: number;
  isCentred: boolean;
  /** The row of cover photos, which starts under the title, fits into it. */
  coverSize: Size | null;
  /** The backdrop is solid up to `from` and transparent from `to`. */
  backdrop: { from: Point; to: Point };
}

/** Points from the frame's top left corner. It complements the camera's `FrameLayout`. */
export interface OverlayLayout {
  opening: TitleLayout;
  closing: TitleLayout;
  totalsArea: Rectangle;
  /** The banner hangs from the top of this area, at its centre or its left edge. */
  bannerArea: Rectangle;
  isBannerCentred: boolean;
  maxNameHeight: number;
  maxCaptionHeight: number;
  /** Where the banner reaches into it, the photos use the rest. */
  photoArea: Rectangle;
}

const HORIZONTAL_BACKDROP = { from: { x: 250, y: 0 }, to: { x: 590, y: 0 } };

export const OVERLAY_LAYOUTS: Record<Orientation, OverlayLayout> = {
  vertical: {
    opening: {
      area: { x: 36, y: 124, width: 468, height: 170 },
      fontSize: 68,
      isCentred: false,
      coverSize: { width: 468, height: 150 },
      backdrop: { from: { x: 0, y: 220 }, to: { x: 0, y: 470 } },
    },
    closing: {
      area: { x: 36, y: 124, width: 468, height: 116 },
      fontSize: 46,
      isCentred: true,
      coverSize: null,
      backdrop: { from: { x: 0, y: 190 }, to: { x: 0, y: 300 } },
    },
    totalsArea: { x: 36, y: 670, width: 468, height: 92 },
    bannerArea: { x: 30, y: 124, width: 480, height: 210 },
    isBannerCentred: true,
    maxNameHeight: 76,
    maxCaptionHeight: 68,
    photoArea: { x: 26, y: 124, width: 488, height: 574 },
  },
  horizontal: {
    opening: {
      area: { x: 52, y: 72, width: 410, height: 220 },
      fontSize: 64,
      isCentred: false,
      coverSize: { width: 420, height: 150 },
      backdrop: HORIZONTAL_BACKDROP,
    },
    closing: {
      area: { x: 52, y: 56, width: 410, height: 150 },
      fontSize: 54,
      isCentred: false,
      coverSize: { width: 420, height: 140 },
      backdrop: HORIZONTAL_BACKDROP,
    },
    totalsArea: { x: 52, y: 400, width: 410, height: 92 },
    bannerArea: { x: 44, y: 36, width: 372, height: 270 },
    isBannerCentred: false,
    maxNameHeight: 116,
    maxCaptionHeight: 90,
    photoArea: { x: 424, y: 30, width: 494, height: 470 },
  },
};
