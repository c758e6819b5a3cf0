import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';

import { useModalRegistration } from './ModalLayer';
import { Text } from './Text';

interface DialogProps {
  title: string;
  children: ReactNode;
  /** Called for a tap outside the dialog and for Android's back button. */
  onDismiss: () => void;
}

/** A centred card that is open while mounted, and stays above the keyboard. */
export function Dialog({ title, children, onDismiss }: DialogProps) {
  useModalRegistration();

  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={styles.layer}>
        <View style={styles.layer}>
          <Modal
            visible
            onDismiss={onDismiss}
            overlayAccessibilityLabel="Close"
            style={styles.wrapper}
            contentContainerStyle={styles.card}
          >
            <ScrollView
              role="dialog"
              aria-label={title}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              <Text role="heading" variant="heading">
                {title}
              </Text>
              {children}
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  wrapper: { alignItems: 'center', padding: spacing.screen },
  card: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '100%',
    borderRadius: radii.hero,
    backgroundColor: colors.background,
  },
  content: { padding: spacing.xl, gap: spacing.md },
});
