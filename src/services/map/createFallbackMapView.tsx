import {
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ComponentType,
} from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { colors, mapColors } from '@/styles/colors';
import { fontFamilies, radii, spacing } from '@/styles/tokens';

import type { Graphics, PictureViewHandle } from '../graphics/Graphics';
import type { TileSource } from '../tiles/TileSource';
import { createMapGesture } from './fallback/createMapGesture';
import { createMapPainter } from './fallback/createMapPainter';
import type { MapViewProps } from './MapProvider';

const CREDIT_COLORS = { light: colors.textSecondary, dark: colors.outline };

interface FallbackMapOptions {
  graphics: Graphics;
  tileSource: TileSource;
}

/** A map drawn by Skia like the export's: tiles where they load, plain land and water elsewhere. */
export function createFallbackMapView({
  graphics: { skia, PictureView },
  tileSource,
}: FallbackMapOptions): ComponentType<MapViewProps> {
  return function FallbackMapView(props: MapViewProps) {
    const { ref, content, frame, size, scale, bottomInset = 0, hasCreditOverlay, onPress } = props;
    const { width, height } = size;
    const isInteractive = onPress !== undefined;
    const pictureViewRef = useRef<PictureViewHandle>(null);
    const [painter] = useState(() => createMapPainter(skia, tileSource));
    const gesture = useMemo(() => createMapGesture(painter, onPress), [painter, onPress]);

    useImperativeHandle(ref, () => painter, [painter]);

    // Layout effects release the previous `content` before its owner's effect disposes it.
    useLayoutEffect(() => {
      painter.setScene({
        content,
        frame,
        size: { width, height },
        scale,
        isInteractive,
        showPicture: (picture) => pictureViewRef.current?.showPicture(picture),
      });
    }, [painter, content, frame, width, height, scale, isInteractive]);
    useLayoutEffect(() => painter.clearScene, [painter]);

    const backgroundColor = mapColors[content.theme].land;
    const color = CREDIT_COLORS[content.theme];
    const creditStyle = { bottom: bottomInset + spacing.xs, color, backgroundColor };
    return (
      <GestureDetector gesture={gesture}>
        <View style={[size, { backgroundColor }]}>
          <PictureView ref={pictureViewRef} size={size} />
          {!hasCreditOverlay && (
            <Text maxFontSizeMultiplier={1.3} style={[styles.credit, creditStyle]}>
              {tileSource.credit}
            </Text>
          )}
        </View>
      </GestureDetector>
    );
  };
}

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: spacing.screen,
    paddingHorizontal: 6,
    paddingVertical: 2,
    overflow: 'hidden',
    borderRadius: radii.full,
    fontFamily: fontFamilies.medium,
    fontSize: 9,
    pointerEvents: 'none',
    userSelect: 'none',
  },
});
