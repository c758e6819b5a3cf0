import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { createMapRenderer } from '@/rendering/createMapRenderer';
import type { PictureViewHandle } from '@/services/graphics/Graphics';
import { recordPicture } from '@/services/images/recordPicture';
import { getViewport } from '@/services/map/viewport';
import { useApp } from '@/stores/AppContext';
import { mapColors } from '@/styles/colors';
import type { Journey, MapAppearance } from '@/types';

import { fitOverview } from './fitOverview';
import { useLayoutSize } from './useLayoutSize';
import { useMapContent } from './useMapContent';
import { useVideoFonts } from './useVideoFonts';

const THUMBNAIL_SCALE = 0.4;
const THUMBNAIL_PADDING = { top: 16, right: 16, bottom: 16, left: 16 };

interface RouteThumbnailProps {
  journey: Journey;
  appearance: MapAppearance;
  style?: StyleProp<ViewStyle>;
}

/** The journey on plain land and water, for a small card. It requests no tiles. */
export function RouteThumbnail({ journey, appearance, style }: RouteThumbnailProps) {
  const { skia, PictureView } = useApp().services.graphics;
  const { size, isMeasured, onLayout } = useLayoutSize();
  const { route, content } = useMapContent(journey, appearance, useVideoFonts().fonts);
  const pictureViewRef = useRef<PictureViewHandle>(null);
  const [recorder] = useState(() => skia.PictureRecorder());

  useLayoutEffect(() => {
    if (!content || !isMeasured) return;
    const frame = fitOverview(route, { size, padding: THUMBNAIL_PADDING, scale: THUMBNAIL_SCALE });
    const renderer = createMapRenderer(skia, content);
    const picture = recordPicture(recorder, size, THUMBNAIL_SCALE, (canvas) =>
      renderer.drawMap(canvas, frame, getViewport(size, THUMBNAIL_SCALE), () => null),
    );
    renderer.dispose();
    pictureViewRef.current?.showPicture(picture);
  }, [skia, recorder, content, route, size, isMeasured]);

  const backgroundColor = mapColors[appearance.mapTheme].land;
  return (
    <View aria-hidden onLayout={onLayout} style={[styles.container, { backgroundColor }, style]}>
      <View style={StyleSheet.absoluteFill}>
        {isMeasured && <PictureView ref={pictureViewRef} size={size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden', pointerEvents: 'none' } });
