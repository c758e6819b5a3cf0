import { ScrollView, StyleSheet } from 'react-native';

import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';

import { Choice } from '../Choice';
import { Text } from '../Text';
import { EMOJI_CATEGORIES, type EmojiCategoryId } from './emojiCatalog';

interface EmojiCategoryTabsProps {
  /** Null selects no category. */
  value: EmojiCategoryId | null;
  onChange: (categoryId: EmojiCategoryId) => void;
}

export function EmojiCategoryTabs({ value, onChange }: EmojiCategoryTabsProps) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Emoji category"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.tabs}
    >
      {EMOJI_CATEGORIES.map(({ id, label }) => (
        <Choice
          key={id}
          label={label}
          isSelected={id === value}
          onSelect={() => onChange(id)}
          style={[styles.tab, id === value && styles.selectedTab]}
        >
          <Text variant="bodyStrong" color={id === value ? 'textInverse' : 'textSecondary'}>
            {label}
          </Text>
        </Choice>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0 },
  tabs: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  tab: {
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.control,
  },
  selectedTab: { backgroundColor: colors.backgroundDark },
});
