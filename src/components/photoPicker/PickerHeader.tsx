import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface PickerHeaderProps {
  title?: string;
  subtitle?: string;
  onClose: () => void;
}

export function PickerHeader({ title, subtitle, onClose }: PickerHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.labels}>
        {title !== undefined && (
          <Text role="heading" variant="headline">
            {title}
          </Text>
        )}
        {subtitle !== undefined && (
          <Text aria-live="polite" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton icon="close" label="Close" onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  labels: { flex: 1 },
});
