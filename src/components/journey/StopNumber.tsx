import { StyleSheet, View } from 'react-native';

import { type ColorName, colors } from '@/styles/colors';
import { radii } from '@/styles/tokens';

import { Text } from '../Text';

const STOP_NUMBER_SIZE = 32;

interface StopNumberProps {
  stopIndex: number;
  background?: ColorName;
}

/** Decorative: the stop's control states the number in its label. */
export function StopNumber({ stopIndex, background = 'backgroundDark' }: StopNumberProps) {
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: colors[background] }]}>
      <Text variant="captionStrong" color="textInverse" maxFontSizeMultiplier={1.1}>
        {stopIndex + 1}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: STOP_NUMBER_SIZE,
    height: STOP_NUMBER_SIZE,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
