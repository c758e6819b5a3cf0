import type { SkCanvas } from '@shopify/react-native-skia';

import type { FrameState, Rectangle, Segment } from '@/flyover/types';

import { createResourceCache } from '../createResourceCache';
import type { ResourceScope } from '../createResourceScope';
import { expandRectangle, getCentre, interpolateRectangle } from '../rectangles';
import { drawCentredText, drawText, type TextBlock } from '../text/layOutText';
import { placeBanner, type Banner } from './Banner';
import { buildStopBanner } from './buildStopBanner';
import { createMoveBannerBuilder } from './createMoveBannerBuilder';
import { getFade, getSettle } from './easing';
import type { OverlayContext } from './types';

const MORPH_SECONDS = 0.3;
const CONTENT_OUT_SECONDS = 0.12;
const CONTENT_IN_DELAY_SECONDS = 0.08;
const CONTENT_IN_SECONDS = 0.22;
const CONTENT_RISE = 12;

const MAX_CARRIED_CAPTION_SECONDS = 2.5;
const CAPTION_CHIP_GAP = 8;
const CAPTION_CHIP_PADDING = { width: 44, height: 20 };

/** One panel that changes shape from segment to segment, so that short ones never make it blink. */
export function createBannerLayer(context: OverlayContext, scope: ResourceScope) {
  const { plan, layout, painter } = context;
  const banners = scope.add(createResourceCache<Banner>(3));
  const buildMoveBanner = createMoveBannerBuilder(context, scope);

  function getBanner(segmentIndex: number): Banner | null {
    const segment = plan.segments[segmentIndex];
    if (segment?.kind !== 'move' && segment?.kind !== 'dwell') return null;
    return banners.getValue(segmentIndex, (bannerScope) =>
      segment.kind === 'move'
        ? buildMoveBanner(bannerScope, segment)
        : buildStopBanner(context, bannerScope, segment.stopIndex),
    );
  }

  /** The caption leaves the panel as a chip of its own and stays under it for a while. */
  function drawCarriedCaption(
    canvas: SkCanvas,
    caption: { block: TextBlock; bounds: Rectangle },
    moveBounds: Rectangle,
    move: Segment,
    timeSeconds: number,
  ) {
    const endSeconds = Math.min(move.endSeconds, move.startSeconds + MAX_CARRIED_CAPTION_SECONDS);
    const opacity = 1 - getFade(timeSeconds, endSeconds - CONTENT_IN_SECONDS, CONTENT_IN_SECONDS);
    if (opacity === 0) return;
    const chipBounds = placeBanner(layout, {
      width: caption.block.width + CAPTION_CHIP_PADDING.width,
      height: caption.block.height + CAPTION_CHIP_PADDING.height,
    });
    chipBounds.y += moveBounds.height + CAPTION_CHIP_GAP;
    const morph = getFade(timeSeconds, move.startSeconds, MORPH_SECONDS);
    const bounds = interpolateRectangle(caption.bounds, chipBounds, morph);
    painter.drawPanel(
      canvas,
      bounds,
      Math.min(opacity, getSettle(timeSeconds, move.startSeconds, MORPH_SECONDS)),
    );
    painter.drawWithOpacity(canvas, expandRectangle(bounds, 4), opacity, () =>
      drawCentredText(canvas, caption.block, getCentre(bounds)),
    );
  }

  function drawBanner(canvas: SkCanvas, state: FrameState) {
    const { segmentIndex, timeSeconds } = state;
    const segment = plan.segments[segmentIndex]!;
    const elapsedSeconds = timeSeconds - segment.startSeconds;
    const morph = getFade(elapsedSeconds, 0, MORPH_SECONDS);
    const isMove = segment.kind === 'move';
    const previous = morph < 1 || isMove ? getBanner(segmentIndex - 1) : null;
    const current = getBanner(segmentIndex);
    const from = previous ?? current;
    const to = current ?? previous;
    if (!from || !to) return;

    const bounds = interpolateRectangle(from.bounds, to.bounds, morph);
    const panelOpacity = (previous ? 1 - morph : 0) + (current ? morph : 0);
    painter.drawPanel(canvas, bounds, panelOpacity);

    function drawContent(banner: Banner, opacity: number, rise: number) {
      painter.drawWithOpacity(canvas, expandRectangle(bounds, -6), opacity, () => {
        canvas.translate(0, rise);
        banner.drawContent(canvas, state);
        if (banner.caption && !isMove)
          drawText(canvas, banner.caption.block, banner.caption.bounds);
      });
    }
    if (previous) drawContent(previous, 1 - getFade(elapsedSeconds, 0, CONTENT_OUT_SECONDS), 0);
    if (current) {
      const opacity = getFade(elapsedSeconds, CONTENT_IN_DELAY_SECONDS, CONTENT_IN_SECONDS);
      const settle = getSettle(elapsedSeconds, CONTENT_IN_DELAY_SECONDS, 2 * CONTENT_IN_SECONDS);
      drawContent(current, opacity, CONTENT_RISE * (1 - settle));
    }
    if (isMove && previous?.caption) {
      drawCarriedCaption(canvas, previous.caption, to.bounds, segment, timeSeconds);
    }
  }

  return { drawBanner, getBanner };
}
