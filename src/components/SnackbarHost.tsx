import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { useApp } from '@/stores/AppContext';
import { fontFamilies, radii, sizes, spacing } from '@/styles/tokens';

const DURATION_MS = 6000;

/** Shows the snackbar store's message above the focused screen's footer. */
export function SnackbarHost() {
  const { message, reservedHeight, dismissMessage } = useStore(useApp().snackbarStore);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message.text);
  }, [message]);

  if (!message) return null;
  return (
    <Snackbar
      key={message.id}
      visible
      duration={DURATION_MS}
      onDismiss={dismissMessage}
      action={
        message.action && {
          ...message.action,
          labelStyle: styles.actionLabel,
          contentStyle: styles.action,
        }
      }
      wrapperStyle={{ paddingBottom: Math.max(reservedHeight, insets.bottom) }}
      style={styles.snackbar}
    >
      {message.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    marginHorizontal: spacing.screen,
    marginBottom: spacing.xs,
    borderRadius: radii.button,
  },
  action: { minHeight: sizes.touchTarget },
  actionLabel: { fontFamily: fontFamilies.bold },
});
