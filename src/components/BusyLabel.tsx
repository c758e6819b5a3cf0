import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { colors } from '@/styles/colors';
import { spacing } from '@/styles/tokens';

import { Text } from './Text';

/** A spinner beside the name of the work in progress. */
export function BusyLabel({ text }: { text: string }) {
  return (
    <View aria-live="polite" style={styles.row}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <Text variant="bodySmall" color="textSecondary">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
