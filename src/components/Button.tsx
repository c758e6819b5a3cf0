import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors } from '@/styles/colors';
import { radii, shadows, sizes, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { container: { backgroundColor: colors.backgroundDark }, color: 'textInverse' },
  accent: {
    container: { backgroundColor: colors.accent, ...shadows.accent },
    color: 'textInverse',
  },
  secondary: { container: { backgroundColor: colors.control }, color: 'text' },
  danger: { container: { backgroundColor: colors.errorContainer }, color: 'error' },
  link: { container: { paddingHorizontal: spacing.sm }, color: 'accent' },
} satisfies Record<string, { container: ViewStyle; color: ColorName }>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  /** `main` is 58 points high; `compact` is a 44-point pill. */
  size?: 'main' | 'compact';
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'main',
  isBusy = false,
  onPress,
  style,
  ...props
}: ButtonProps) {
  const { container, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, styles[size], container, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} size={size === 'main' ? 22 : 18} />}
      <Text variant={size === 'main' ? 'row' : 'bodyStrong'} color={color} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  main: { minHeight: sizes.mainButton, borderRadius: radii.button },
  compact: { borderRadius: radii.full },
  label: { flexShrink: 1, textAlign: 'center' },
});
