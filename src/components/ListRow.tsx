import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Shown at the end of the row, such as a chevron. */
  accessory?: ReactNode;
}

export function ListRow({
  icon,
  label,
  description,
  isDestructive = false,
  accessory,
  ...props
}: ListRowProps) {
  const color = isDestructive ? 'error' : 'text';
  return (
    <Touchable
      aria-label={description ? `${label}, ${description}` : label}
      style={styles.row}
      {...props}
    >
      <View style={[styles.iconTile, isDestructive && styles.destructiveTile]}>
        <Icon name={icon} color={color} />
      </View>
      <View style={styles.labels}>
        <Text variant="row" color={color}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, paddingVertical: spacing.xs },
  iconTile: {
    width: 48,
    height: 48,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  destructiveTile: { backgroundColor: colors.errorContainer },
  labels: { flex: 1, gap: 2 },
});
