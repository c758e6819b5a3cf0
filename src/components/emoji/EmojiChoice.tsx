import { StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { radii } from '@/styles/tokens';

import { Choice } from '../Choice';
import { Text } from '../Text';
import type { Emoji } from './emojiCatalog';

interface EmojiChoiceProps extends Emoji {
  isSelected: boolean;
  onSelect: (emoji: string) => void;
}

export function EmojiChoice({ emoji, name, isSelected, onSelect }: EmojiChoiceProps) {
  return (
    <Choice
      label={name}
      isSelected={isSelected}
      onSelect={() => onSelect(emoji)}
      style={[styles.choice, isSelected && styles.selectedChoice]}
    >
      <Text allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </Text>
    </Choice>
  );
}

const styles = StyleSheet.create({
  choice: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.thumbnail },
  selectedChoice: {
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
  emoji: { fontSize: 26, lineHeight: 34 },
});
