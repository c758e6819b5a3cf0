import type { SkCanvas, SkPicture, SkPictureRecorder } from '@shopify/react-native-skia';

import type { Size } from '@/flyover/types';

/** Records a picture of `size` screen points. One unit in `draw` is `scale` screen points. */
export function recordPicture(
  recorder: SkPictureRecorder,
  size: Size,
  scale: number,
  draw: (canvas: SkCanvas) => void,
): SkPicture {
  const canvas = recorder.beginRecording({ x: 0, y: 0, ...size });
  canvas.scale(scale, scale);
  draw(canvas);
  return recorder.finishRecordingAsPicture();
}
