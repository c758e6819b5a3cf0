import { StyleSheet, View } from 'react-native';

import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';

import { Icon } from './Icon';

/** A ring or a tick in the top right corner of a photo. */
export function SelectionBadge({ isSelected }: { isSelected: boolean }) {
  return (
    <View style={[styles.badge, isSelected && styles.selected]}>
      {isSelected && <Icon name="check-bold" size={14} color="textInverse" />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
    borderWidth: 2,
    borderRadius: radii.full,
    borderColor: colors.background,
    backgroundColor: colors.scrim,
  },
  selected: { backgroundColor: colors.accent },
});
