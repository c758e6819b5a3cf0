import { type ReactNode, useEffect } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { create } from 'zustand';

import { useBackButton } from './useBackButton';

const useModalCount = create(() => 0);

/** Hides `ModalBackground` from Android's screen reader while the component is mounted. */
export function useModalRegistration(): void {
  useEffect(() => {
    useModalCount.setState((count) => count + 1);
    return () => useModalCount.setState((count) => count - 1);
  }, []);
}

/** The content that modal layers cover. Android has no counterpart of `accessibilityViewIsModal`. */
export function ModalBackground({ children }: { children: ReactNode }) {
  const isHidden = useModalCount((count) => count > 0) && Platform.OS === 'android';
  return (
    // A flattened view would be created when `aria-hidden` changes, and move the native screens.
    <View collapsable={false} aria-hidden={isHidden} style={styles.fill}>
      {children}
    </View>
  );
}

interface ModalLayerProps {
  children: ReactNode;
  /** Called for Android's back button and for VoiceOver's escape gesture. */
  onDismiss: () => void;
}

/** Covers the window while mounted, and keeps screen readers inside it. */
export function ModalLayer({ children, onDismiss }: ModalLayerProps) {
  useModalRegistration();
  useBackButton(onDismiss);
  // An open keyboard would cover a sheet.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Portal>
      {/* React Native's View ignores `aria-modal`. */}
      <View
        role="dialog"
        accessibilityViewIsModal
        onAccessibilityEscape={onDismiss}
        style={styles.fill}
      >
        {children}
      </View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
