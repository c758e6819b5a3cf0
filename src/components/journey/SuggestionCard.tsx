import { StyleSheet, View } from 'react-native';

import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';

import { Button } from '../Button';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Text } from '../Text';

interface SuggestionCardProps {
  message: string;
  actionLabel: string;
  onAccept: () => void;
  onDismiss: () => void;
}

export function SuggestionCard({ message, actionLabel, onAccept, onDismiss }: SuggestionCardProps) {
  return (
    <View style={styles.card}>
      <View style={styles.icon}>
        <Icon name="lightbulb-on-outline" color="accent" />
      </View>
      <View style={styles.content}>
        <Text style={styles.message}>{message}</Text>
        <Button
          label={actionLabel}
          variant="link"
          size="compact"
          onPress={onAccept}
          style={styles.action}
        />
      </View>
      <IconButton icon="close" variant="plain" label={`Dismiss: ${message}`} onPress={onDismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    paddingLeft: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.accentContainer,
  },
  icon: { paddingTop: spacing.md, paddingRight: spacing.md },
  content: { flex: 1, paddingTop: spacing.md + 1 },
  message: { fontSize: 14, lineHeight: 19 },
  action: { alignSelf: 'flex-start', marginTop: -spacing.xs, marginLeft: -spacing.sm },
});
