import type { SkCanvas } from '@shopify/react-native-skia';

import type { FrameState, Rectangle, Size } from '@/flyover/types';

import type { TextBlock } from '../text/layOutText';
import type { OverlayLayout } from './overlayLayout';

/** The panel at the top of the frame, for one move or one dwell. */
export interface Banner {
  bounds: Rectangle;
  /** Drawn apart from the content, because it stays into the next move. */
  caption: { block: TextBlock; bounds: Rectangle } | null;
  drawContent(canvas: SkCanvas, state: FrameState): void;
}

export function placeBanner(layout: OverlayLayout, size: Size): Rectangle {
  const { x, y, width } = layout.bannerArea;
  return { x: layout.isBannerCentred ? x + (width - size.width) / 2 : x, y, ...size };
}
