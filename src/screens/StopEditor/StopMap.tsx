import { useState } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PinMap } from '@/components/map/PinMap';
import { Text } from '@/components/Text';
import { useApp } from '@/stores/AppContext';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';
import type { Coordinates, MapTheme } from '@/types';

import { SEARCH_BAR_HEIGHT } from './SearchBar';

const MAP_HEIGHT_SHARE = 0.38;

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
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_SHARE + radii.hero;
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
        <View style={styles.hint}>
          <Text variant="captionStrong" color="textInverse" maxFontSizeMultiplier={1}>
            Tap the map to {pin ? 'move the' : 'drop a'} pin
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  hint: {
    position: 'absolute',
    bottom: radii.hero + spacing.xxl,
    alignSelf: 'center',
    pointerEvents: 'none',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.scrimStrong,
  },
});
