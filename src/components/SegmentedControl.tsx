import { StyleSheet, View } from 'react-native';

import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';

import { Choice } from './Choice';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: { value: Value; label: string; icon?: IconName; disabled?: boolean }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'textInverse' : 'textSecondary';
        return (
          <Choice
            key={option.value}
            label={option.label}
            isSelected={isSelected}
            disabled={option.disabled}
            onSelect={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text variant="bodyStrong" color={color} style={styles.label}>
              {option.label}
            </Text>
          </Choice>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.card + spacing.xs,
    backgroundColor: colors.control,
  },
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.card,
  },
  selectedSegment: { backgroundColor: colors.backgroundDark },
  label: { flexShrink: 1, textAlign: 'center', fontSize: 14 },
});
