import { StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors } from '@/styles/colors';
import { radii, shadows, sizes } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  tonal: { container: { backgroundColor: colors.control }, color: 'text' },
  /** Over a map. */
  floating: {
    container: { backgroundColor: colors.background, ...shadows.floating },
    color: 'text',
  },
  /** Over a photo. */
  scrim: { container: { backgroundColor: colors.scrim }, color: 'textInverse' },
  onDark: { container: { backgroundColor: colors.controlOnDark }, color: 'textInverse' },
  danger: { container: { backgroundColor: colors.errorContainer }, color: 'error' },
  plain: { container: {}, color: 'textTertiary' },
} satisfies Record<string, { container: ViewStyle; color: ColorName }>;

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  variant?: keyof typeof VARIANTS;
}

export function IconButton({ icon, label, variant = 'tonal', style, ...props }: IconButtonProps) {
  const { container, color } = VARIANTS[variant];
  return (
    <Touchable aria-label={label} style={[styles.button, container, style]} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
