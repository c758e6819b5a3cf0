import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { Text } from './Text';

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before an action that loses something. Open while mounted. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  onCancel,
}: ConfirmDialogProps) {
  return (
    <Dialog title={title} onDismiss={onCancel}>
      <Text color="textSecondary">{message}</Text>
      <View style={styles.buttons}>
        <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
        <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
