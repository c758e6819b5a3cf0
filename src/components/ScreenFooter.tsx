import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useApp } from '@/stores/AppContext';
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
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm, gap: spacing.sm },
});
