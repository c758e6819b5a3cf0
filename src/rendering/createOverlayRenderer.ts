import type { SkCanvas } from '@shopify/react-native-skia';

import type { FrameState } from '@/flyover/types';
import { getJourneyTotals } from '@/journey/totals';

import { createResourceScope } from './createResourceScope';
import { buildCredit } from './overlay/buildCredit';
import { buildTitle } from './overlay/buildTitle';
import { buildTotals } from './overlay/buildTotals';
import { createBannerLayer } from './overlay/createBannerLayer';
import { createCardPainter } from './overlay/createCardPainter';
import { createPainter } from './overlay/createPainter';
import { createStackPlacer } from './overlay/createStackPlacer';
import { getFade } from './overlay/easing';
import { OVERLAY_LAYOUTS } from './overlay/overlayLayout';
import type { OverlayContext, OverlayOptions } from './overlay/types';
import type { PhotoImageLookup } from './types';
import { VIDEO_COLORS } from './videoColors';

const TITLE_FADE_SECONDS = 0.45;
const CLOSING_TITLE_DELAY_SECONDS = 0.4;

export interface OverlayRenderer {
  /** Draws what is fixed to the screen, in the points of the plan's `FrameLayout`. */
  drawOverlay(canvas: SkCanvas, state: FrameState, getPhotoImage: PhotoImageLookup): void;
  dispose(): void;
}

export function createOverlayRenderer(options: OverlayOptions): OverlayRenderer {
  const { skia, document, plan } = options;
  const scope = createResourceScope();
  const colors = VIDEO_COLORS[document.project.mapTheme];
  const layout = OVERLAY_LAYOUTS[plan.orientation];
  const context: OverlayContext = {
    ...options,
    layout,
    colors,
    totals: getJourneyTotals(document.journey),
    painter: createPainter(skia, scope, colors),
  };
  const drawOpeningTitle = buildTitle(context, scope, layout.opening);
  const drawClosingTitle = buildTitle(context, scope, layout.closing);
  const drawTotals = buildTotals(context, scope);
  const drawCredit = buildCredit(context, scope);
  const drawCards = createCardPainter(skia, scope, context.painter);
  const placeCards = createStackPlacer(context, scope);
  const { drawBanner, getBanner } = createBannerLayer(context, scope);

  return {
    drawOverlay(canvas, state, getPhotoImage) {
      const segment = plan.segments[state.segmentIndex]!;
      const elapsedSeconds = state.timeSeconds - segment.startSeconds;
      if (segment.kind === 'opening') {
        // The title is whole in the first frame, which is the video's thumbnail.
        const opacity = getFade(segment.endSeconds - state.timeSeconds, 0, TITLE_FADE_SECONDS);
        drawOpeningTitle(canvas, { opacity, elapsedSeconds }, getPhotoImage);
      } else if (segment.kind === 'closing') {
        const opacity = getFade(elapsedSeconds, CLOSING_TITLE_DELAY_SECONDS, TITLE_FADE_SECONDS);
        drawClosingTitle(canvas, { opacity, elapsedSeconds }, getPhotoImage);
        drawTotals(canvas, elapsedSeconds);
      } else if (segment.kind === 'dwell') {
        const { bounds } = getBanner(state.segmentIndex)!;
        drawCards(canvas, placeCards(segment, bounds, state.timeSeconds, getPhotoImage));
      }
      drawBanner(canvas, state);
      drawCredit(canvas);
    },
    dispose: scope.dispose,
  };
}
