import { useMemo } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useApp } from '@/stores/AppContext';
import { mapColors } from '@/styles/colors';
import type { Journey, MapAppearance } from '@/types';

import { fitOverview, type MapPadding } from './fitOverview';
import { useLayoutSize } from './useLayoutSize';
import { useMapContent } from './useMapContent';
import { useVideoFonts } from './useVideoFonts';

/** Markers and lines are smaller than in the video, so that a long trip stays readable. */
const OVERVIEW_SCALE = 0.55;

interface RouteMapProps {
  journey: Journey;
  appearance: MapAppearance;
  padding: MapPadding;
  /** The height at the bottom that other views cover; the map credit stays above it. */
  bottomInset?: number;
  style?: StyleProp<ViewStyle>;
}

/** A still overview of the journey that fills its box. */
export function RouteMap({ journey, appearance, padding, bottomInset, style }: RouteMapProps) {
  const { MapView } = useApp().services.mapProvider;
  const { size, onLayout } = useLayoutSize();
  const { route, content } = useMapContent(journey, appearance, useVideoFonts().fonts);
  const { top, right, bottom, left } = padding;
  const frame = useMemo(
    () =>
      fitOverview(route, { size, padding: { top, right, bottom, left }, scale: OVERVIEW_SCALE }),
    [route, size, top, right, bottom, left],
  );

  const backgroundColor = mapColors[appearance.mapTheme].land;
  return (
    <View onLayout={onLayout} style={[styles.container, { backgroundColor }, style]}>
      <View style={StyleSheet.absoluteFill}>
        {content && (
          <MapView
            content={content}
            frame={frame}
            size={size}
            scale={OVERVIEW_SCALE}
            bottomInset={bottomInset}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ container: { overflow: 'hidden' } });
