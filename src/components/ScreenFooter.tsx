import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '@/stores/AppContext';
import { colors } from '@/styles/colors';
import { spacing } from '@/styles/tokens';

interface ScreenFooterProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A screen's main buttons, clear of the home indicator. The snackbar appears above it. */
export function ScreenFooter({ children, style }: ScreenFooterProps) {
  const { snackbarStore } = useApp();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return;
    return snackbarStore.getState().reserveBottomSpace(height);
  }, [snackbarStore, isFocused, height]);

  return (
    <View
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }, style]}
    >
      <LinearGradient colors={[colors.backgroundClear, colors.background]} style={styles.fade} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm, gap: spacing.sm },
  // Content that scrolls under the footer fades out instead of ending at an edge.
  fade: {
    position: 'absolute',
    top: -spacing.lg,
    left: 0,
    right: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
});
