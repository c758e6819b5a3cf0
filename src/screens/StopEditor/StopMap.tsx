import { useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapHint } from '@/components/map/MapHint';
import { PinMap } from '@/components/map/PinMap';
import { useApp } from '@/stores/AppContext';
import { radii, spacing } from '@/styles/tokens';
import type { Coordinates, MapTheme } from '@/types';

import { SEARCH_BAR_HEIGHT } from './SearchBar';

const MAP_HEIGHT_SHARE = 0.34;
/** Room for the zoom buttons and the map credit. */
const MIN_HEIGHT_BELOW_BAR = 128;

interface StopMapProps {
  pin: Coordinates | null;
  focus: Coordinates[];
  theme: MapTheme;
  /** Leaves only the strip behind the search bar, to make room for the keyboard. */
  isCollapsed: boolean;
  onPress: (coordinates: Coordinates) => void;
}

/** The top of the editor. The form's rounded panel overlaps its bottom edge. */
export function StopMap({ pin, focus, theme, isCollapsed, onPress }: StopMapProps) {
  const { device } = useApp().services;
  const barBottom = useSafeAreaInsets().top + SEARCH_BAR_HEIGHT;
  const preferredHeight = useWindowDimensions().height * MAP_HEIGHT_SHARE;
  const mapHeight = Math.max(preferredHeight, barBottom + MIN_HEIGHT_BELOW_BAR) + radii.hero;
  const [hasTapped, setHasTapped] = useState(false);

  function handlePress(coordinates: Coordinates) {
    if (Keyboard.isVisible()) return Keyboard.dismiss();
    device.playHaptic('drop');
    setHasTapped(true);
    onPress(coordinates);
  }

  return (
    <View style={[styles.frame, { height: isCollapsed ? barBottom + radii.hero : mapHeight }]}>
      <PinMap
        testID="stop-map"
        pin={pin}
        focus={focus}
        theme={theme}
        padding={{ top: barBottom + spacing.xxl, right: 80, bottom: radii.hero + 64, left: 80 }}
        bottomInset={radii.hero}
        onPress={handlePress}
        style={{ height: mapHeight }}
      />
      {!hasTapped && !isCollapsed && (
        <MapHint text={pin ? 'Tap to move the pin' : 'Tap to drop a pin'} style={styles.hint} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  hint: { bottom: radii.hero + spacing.xxl },
});
