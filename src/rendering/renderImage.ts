import type { SkCanvas, SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/flyover/types';

import { createResourceScope, type ResourceScope } from './createResourceScope';
import type { SkiaApi } from './types';

/**
 * Draws into a new raster image. A GPU image would belong to the JavaScript thread's context,
 * so neither a view nor Mapbox could show it. The scope is disposed once `draw` returns.
 */
export function renderImage(
  skia: SkiaApi,
  size: Size,
  pixelRatio: number,
  draw: (canvas: SkCanvas, scope: ResourceScope) => void,
): SkImage {
  const widthPx = Math.ceil(size.width * pixelRatio);
  const heightPx = Math.ceil(size.height * pixelRatio);
  const surface = skia.Surface.Make(widthPx, heightPx);
  if (!surface) throw new Error(`Cannot allocate a surface of ${widthPx}×${heightPx} pixels`);

  const scope = createResourceScope();
  const canvas = scope.add(surface).getCanvas();
  // CanvasKit does not clear the memory of a new surface.
  canvas.clear(Float32Array.of(0, 0, 0, 0));
  canvas.scale(pixelRatio, pixelRatio);
  draw(canvas, scope);
  const image = surface.makeImageSnapshot();
  scope.dispose();
  return image;
}
