import type { SkPicture, SkSurface } from '@shopify/react-native-skia';
import type { ComponentType, Ref } from 'react';

import type { Size } from '@/flyover/types';
import type { SkiaApi, VideoFonts } from '@/rendering/types';

export interface PictureViewHandle {
  /** Shows a picture, recorded in screen points, without a React render. The view disposes it. */
  showPicture(picture: SkPicture): void;
}

export interface PictureViewProps {
  ref: Ref<PictureViewHandle>;
  size: Size;
}

export interface Graphics {
  skia: SkiaApi;
  /** Loads on the first call; later calls return the same fonts. */
  loadFonts(): Promise<VideoFonts>;
  /** The surface that the export draws on. Throws when it cannot be allocated. */
  createFrameSurface(sizePx: Size): SkSurface;
  /** A transparent view that ignores touches. */
  PictureView: ComponentType<PictureViewProps>;
}
