import { useRef, useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { MapFrame, Size } from '@/flyover/types';
import { wrapLongitude } from '@/journey/geometry/sphere';
import type { MapViewHandle } from '@/services/map/MapProvider';
import { useApp } from '@/stores/AppContext';
import { mapColors } from '@/styles/colors';
import { spacing } from '@/styles/tokens';
import type { Coordinates, MapTheme, Position } from '@/types';

import { IconButton } from '../IconButton';
import { fitOverview, getPaddedArea, type MapPadding } from './fitOverview';
import { useLayoutSize } from './useLayoutSize';
import { usePinContent } from './usePinContent';

/** A town and its surroundings. */
const MAX_FOCUS_ZOOM = 8.5;

/** Keeps the zoom buttons above the map credit. */
const CREDIT_HEIGHT = 32;

interface PinMapProps {
  pin: Coordinates | null;
  /** The camera fits these whenever the array's identity changes; the world for an empty one. */
  focus: Coordinates[];
  theme: MapTheme;
  padding: MapPadding;
  /** The height at the bottom that other views cover; the credit and the buttons stay above it. */
  bottomInset?: number;
  onPress: (coordinates: Coordinates) => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

function fitFocus(focus: Coordinates[], size: Size, padding: MapPadding): MapFrame {
  const firstLon = focus[0]?.lon ?? 0;
  const stopPositions = focus.map(({ lon, lat }): Position => [
    firstLon + wrapLongitude(lon - firstLon),
    lat,
  ]);
  const options = { size, padding, scale: 1, maxZoom: MAX_FOCUS_ZOOM };
  return { ...fitOverview({ stopPositions, legPositions: [] }, options), reachedStopCount: 1 };
}

/** A map that the user moves and taps to choose a location. */
export function PinMap(props: PinMapProps) {
  const { pin, focus, theme, padding, bottomInset = 0, onPress, style, testID } = props;
  const { MapView } = useApp().services.mapProvider;
  const mapRef = useRef<MapViewHandle>(null);
  const { size, isMeasured, onLayout } = useLayoutSize();
  const content = usePinContent(pin, theme);

  // A later change of size or padding, such as for the keyboard, keeps the user's camera.
  const createFit = () => ({ focus, isMeasured, frame: fitFocus(focus, size, padding) });
  const [fit, setFit] = useState(createFit);
  if (fit.focus !== focus || fit.isMeasured !== isMeasured) setFit(createFit());

  function zoomBy(levelCount: number) {
    const { x, y, width, height } = getPaddedArea(size, padding);
    mapRef.current?.zoomBy(levelCount, { x: x + width / 2, y: y + height / 2 });
  }

  const backgroundColor = mapColors[theme].land;
  return (
    <View
      testID={testID}
      onLayout={onLayout}
      style={[styles.container, { backgroundColor }, style]}
    >
      <View style={StyleSheet.absoluteFill}>
        <MapView
          ref={mapRef}
          content={content}
          frame={fit.frame}
          size={size}
          scale={1}
          bottomInset={bottomInset}
          onPress={onPress}
        />
      </View>
      <View style={[styles.zoomButtons, { bottom: bottomInset + CREDIT_HEIGHT }]}>
        <IconButton icon="plus" label="Zoom in" variant="floating" onPress={() => zoomBy(1)} />
        <IconButton icon="minus" label="Zoom out" variant="floating" onPress={() => zoomBy(-1)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  zoomButtons: { position: 'absolute', right: spacing.screen, gap: spacing.sm },
});
