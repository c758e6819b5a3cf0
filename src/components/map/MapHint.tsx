import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';

import { Text } from '../Text';

/** Larger text would reach the zoom buttons on a narrow phone. */
const MAX_TEXT_SCALE = 1.15;

/** A short line, centred over a map. `style` sets its vertical position. */
export function MapHint({ text, style }: { text: string; style: StyleProp<ViewStyle> }) {
  return (
    <View style={[styles.hint, style]}>
      <Text variant="captionStrong" color="textInverse" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    position: 'absolute',
    alignSelf: 'center',
    pointerEvents: 'none',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.full,
    backgroundColor: colors.scrimStrong,
  },
});
