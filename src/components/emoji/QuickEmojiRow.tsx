import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/tokens';
import { DEFAULT_MARKER_EMOJI } from '@/types';

import { IconButton } from '../IconButton';
import type { Emoji } from './emojiCatalog';
import { EmojiChoice } from './EmojiChoice';
import { EmojiPicker } from './EmojiPicker';

const QUICK_EMOJIS: Emoji[] = [
  { emoji: DEFAULT_MARKER_EMOJI, name: 'pin' },
  { emoji: '🏕️', name: 'camping' },
  { emoji: '⛰️', name: 'mountain' },
  { emoji: '🌊', name: 'wave' },
  { emoji: '🌴', name: 'palm tree' },
  { emoji: '📸', name: 'camera' },
  { emoji: '❤️', name: 'heart' },
];

interface QuickEmojiRowProps {
  value: string;
  onChange: (emoji: string) => void;
}

/** As many common emoji as fit on one line, and a button for the full picker. */
export function QuickEmojiRow({ value, onChange }: QuickEmojiRowProps) {
  const { width } = useWindowDimensions();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const rowWidth = width - 2 * (spacing.screen + spacing.sm);
  const emojiCount = Math.floor(rowWidth / sizes.touchTarget) - 1;
  const quickEmojis = QUICK_EMOJIS.slice(0, emojiCount);
  const emojis = quickEmojis.some(({ emoji }) => emoji === value)
    ? quickEmojis
    : [{ emoji: value, name: value }, ...quickEmojis.slice(0, -1)];

  return (
    <View role="radiogroup" aria-label="Marker emoji" style={styles.row}>
      {emojis.map((item) => (
        <EmojiChoice
          key={item.emoji}
          {...item}
          isSelected={item.emoji === value}
          onSelect={onChange}
        />
      ))}
      <IconButton
        icon="dots-horizontal"
        variant="plain"
        label="More emoji"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <EmojiPicker value={value} onSelect={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
});
