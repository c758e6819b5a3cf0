import type { SkCanvas } from '@shopify/react-native-skia';

import { FRAME_LAYOUTS } from '@/flyover/frameLayout';
import { easeInOut } from '@/flyover/interpolation';

import type { ResourceScope } from '../createResourceScope';
import { createColor, createFillPaint } from '../paints';
import { TILE_CLAMP } from '../skiaEnums';
import type { BackdropLayout } from './overlayLayout';
import type { OverlayContext } from './types';

const GRADIENT_POSITIONS = [0, 0.1, 0.2, 0.35, 0.5, 0.65, 0.8, 0.9, 1];

/** Hides the map's labels behind the title. The solid part is drawn apart, as it fills faster. */
export function buildBackdrop(
  { skia, colors, plan }: OverlayContext,
  scope: ResourceScope,
  { edge, solidLength, fadeLength }: BackdropLayout,
) {
  const frame = { x: 0, y: 0, ...FRAME_LAYOUTS[plan.orientation].size };
  const getBand = (start: number, length: number) =>
    edge === 'top' ? { ...frame, y: start, height: length } : { ...frame, x: start, width: length };
  const getPoint = (offset: number) => (edge === 'top' ? { x: 0, y: offset } : { x: offset, y: 0 });

  const gradient = skia.Shader.MakeLinearGradient(
    getPoint(solidLength),
    getPoint(solidLength + fadeLength),
    GRADIENT_POSITIONS.map((position) =>
      createColor(skia, colors.backdrop, 1 - easeInOut(position)),
    ),
    GRADIENT_POSITIONS,
    TILE_CLAMP,
  );
  const fadePaint = scope.add(skia.Paint());
  fadePaint.setShader(scope.add(gradient));
  const bands = [
    { bounds: getBand(0, solidLength), paint: scope.add(createFillPaint(skia, colors.backdrop)) },
    { bounds: getBand(solidLength, fadeLength), paint: fadePaint },
  ];
  // Anti-aliased edges would leave a seam between the bands.
  for (const { paint } of bands) paint.setAntiAlias(false);

  return function drawBackdrop(canvas: SkCanvas, opacity: number) {
    for (const { bounds, paint } of bands) {
      paint.setAlphaf(opacity);
      canvas.drawRect(bounds, paint);
    }
  };
}
