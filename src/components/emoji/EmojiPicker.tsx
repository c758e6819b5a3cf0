import { FlashList } from '@shopify/flash-list';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/styles/tokens';
import { MAX_NAME_LENGTH } from '@/types';

import { EmptyState } from '../EmptyState';
import { HeaderRow } from '../HeaderRow';
import { IconButton } from '../IconButton';
import { ModalLayer } from '../ModalLayer';
import { Screen } from '../Screen';
import { TextField } from '../TextField';
import { type EmojiCategoryId, listEmojis, searchEmojis } from './emojiCatalog';
import { EmojiCategoryTabs } from './EmojiCategoryTabs';
import { EmojiChoice } from './EmojiChoice';

const MIN_CELL_WIDTH = 48;

interface EmojiPickerProps {
  value: string;
  onSelect: (emoji: string) => void;
  /** Also called just before `onSelect`. */
  onClose: () => void;
}

/**
 * Every emoji, on a page that is open while mounted. It takes only its data from rn-emoji-keyboard,
 * whose own category buttons are 28 points wide and have no labels.
 */
export function EmojiPicker({ value, onSelect, onClose }: EmojiPickerProps) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [categoryId, setCategoryId] = useState<EmojiCategoryId>('travel_places');
  const [query, setQuery] = useState('');
  const isSearching = query.trim() !== '';

  function selectCategory(id: EmojiCategoryId) {
    setQuery('');
    setCategoryId(id);
  }

  function selectEmoji(emoji: string) {
    onClose();
    onSelect(emoji);
  }

  const header = (
    <HeaderRow>
      <IconButton icon="close" label="Close emoji picker" onPress={onClose} />
      <View style={styles.fill}>
        <TextField
          label="Search emoji"
          placeholder="Search emoji"
          value={query}
          onChangeText={setQuery}
          maxCharacterCount={MAX_NAME_LENGTH}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
    </HeaderRow>
  );

  return (
    <ModalLayer onDismiss={onClose}>
      <StatusBar style="dark" />
      <Screen header={header} isScrollable={false}>
        <EmojiCategoryTabs value={isSearching ? null : categoryId} onChange={selectCategory} />
        <FlashList
          // A new key starts each category at the top.
          key={isSearching ? 'search' : categoryId}
          data={isSearching ? searchEmojis(query) : listEmojis(categoryId)}
          numColumns={Math.floor((width - 2 * spacing.screen) / MIN_CELL_WIDTH)}
          renderItem={({ item }) => (
            <View style={styles.cell}>
              <EmojiChoice {...item} isSelected={item.emoji === value} onSelect={selectEmoji} />
            </View>
          )}
          ListEmptyComponent={
            <EmptyState
              icon="emoticon-confused-outline"
              title="No emoji found"
              message="Try another word, such as beach or train."
            />
          }
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingHorizontal: spacing.screen,
            paddingBottom: insets.bottom + spacing.screen,
          }}
        />
      </Screen>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cell: { padding: 2 },
});
