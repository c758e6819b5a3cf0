import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';

interface StopPromptProps {
  title: string;
  message?: string;
  actionLabel: string;
  onPress: () => void;
}

/** Asks for a stop while the journey has too few for a video. */
export function StopPrompt({ title, message, actionLabel, onPress }: StopPromptProps) {
  return (
    <View style={styles.card}>
      <Text role="heading" variant="row">
        {title}
      </Text>
      {message !== undefined && <Text color="textSecondary">{message}</Text>}
      <Button
        label={actionLabel}
        icon="map-marker-plus-outline"
        size="compact"
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.accentContainer,
  },
  button: { marginTop: spacing.sm },
});
