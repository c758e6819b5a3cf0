import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control, so the target is larger than the switch. */
export function SwitchRow({ label, description, isOn, onChange, disabled }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      accessibilityHint={description}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <View style={styles.labels}>
        <Text variant="bodyStrong">{label}</Text>
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      </View>
      <View aria-hidden style={styles.indicator}>
        <Switch value={isOn} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  labels: { flex: 1, gap: 2 },
  indicator: { pointerEvents: 'none' },
});
