import type { Rectangle, Size } from '@/flyover/types';
import type { Orientation } from '@/types';

/** Solid from an edge of the frame for `solidLength`, then fading out over `fadeLength`. */
export interface BackdropLayout {
  edge: 'top' | 'left';
  solidLength: number;
  fadeLength: number;
}

export interface TitleLayout {
  /** The dates and the title fit into it. */
  area: Rectangle;
  fontSize: number;
  isCentred: boolean;
  /** The row of cover photos, which starts under the title, fits into it. */
  coverSize: Size | null;
  backdrop: BackdropLayout;
}

/** Points from the frame's top left corner. It complements the camera's `FrameLayout`. */
export interface OverlayLayout {
  opening: TitleLayout;
  closing: TitleLayout;
  totalsArea: Rectangle;
  /** The banner is aligned to the top of this area, at its centre or its left edge. */
  bannerArea: Rectangle;
  isBannerCentred: boolean;
  maxNameHeight: number;
  maxCaptionHeight: number;
  /** Where the banner reaches into it, the photos use the rest. */
  photoArea: Rectangle;
}

const HORIZONTAL_BACKDROP: BackdropLayout = { edge: 'left', solidLength: 360, fadeLength: 240 };

export const OVERLAY_LAYOUTS: Record<Orientation, OverlayLayout> = {
  vertical: {
    opening: {
      area: { x: 36, y: 124, width: 468, height: 170 },
      fontSize: 68,
      isCentred: false,
      coverSize: { width: 468, height: 150 },
      backdrop: { edge: 'top', solidLength: 230, fadeLength: 250 },
    },
    closing: {
      area: { x: 36, y: 124, width: 468, height: 116 },
      fontSize: 46,
      isCentred: true,
      coverSize: null,
      backdrop: { edge: 'top', solidLength: 170, fadeLength: 140 },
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
