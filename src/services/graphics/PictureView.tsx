import { SkiaPictureView, type ISkiaViewApi, type SkPicture } from '@shopify/react-native-skia';
import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PictureViewProps } from './Graphics';

/** A global that Skia installs on every platform. */
declare const SkiaViewApi: ISkiaViewApi;

/** Skia numbers its own views upwards from 1,000, so these ids never collide with them. */
let nextViewId = 1_000_000_000;

/**
 * Sets pictures through `SkiaViewApi`, as Skia's own `Canvas` does. A `Canvas` with a shared value
 * reads the picture later on the UI thread, which leaves no safe moment to dispose it.
 */
export function PictureView({ ref, size }: PictureViewProps) {
  const [viewId] = useState(() => nextViewId++);
  const pictureRef = useRef<SkPicture | null>(null);

  const replacePicture = useCallback(
    (picture: SkPicture | null) => {
      SkiaViewApi.setJsiProperty(viewId, 'picture', picture);
      pictureRef.current?.dispose();
      pictureRef.current = picture;
    },
    [viewId],
  );

  useImperativeHandle(ref, () => ({ showPicture: replacePicture }), [replacePicture]);
  useEffect(() => () => replacePicture(null), [replacePicture]);

  return (
    <View style={[styles.container, size]}>
      <SkiaPictureView nativeID={String(viewId)} style={size} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { pointerEvents: 'none' } });
