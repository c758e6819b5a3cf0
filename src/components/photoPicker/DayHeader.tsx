import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { LibraryDay } from '@/services/photoImport/groupAssetsByDay';
import type { SelectionStore } from '@/stores/selectionStore';
import { spacing } from '@/styles/tokens';

import { Button } from '../Button';
import { Text } from '../Text';
import { DAY_HEADER_HEIGHT } from './gridLayout';

interface DayHeaderProps {
  day: LibraryDay;
  title: string;
  selectionStore: SelectionStore;
  onSelectDay: (day: LibraryDay) => void;
}

export function DayHeader({ day, title, selectionStore, onSelectDay }: DayHeaderProps) {
  const { importedUris, deselectAssets } = selectionStore.getState();
  const assets = day.assets.filter(({ assetUri }) => !importedUris.has(assetUri));
  // A day larger than the capacity is never selected whole, and must still offer "Deselect".
  const isSelected = useStore(selectionStore, ({ selection, capacity }) => {
    const selectedCount = assets.filter(({ assetUri }) => selection.has(assetUri)).length;
    return selectedCount === assets.length || (selectedCount > 0 && selection.size >= capacity);
  });
  const action = isSelected ? 'Deselect' : 'Select day';

  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="row"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </Text>
      {assets.length > 0 && (
        <Button
          label={action}
          aria-label={`${action}, ${title}`}
          variant="link"
          size="compact"
          onPress={() => (isSelected ? deselectAssets(assets) : onSelectDay(day))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: DAY_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screen,
    paddingRight: spacing.md,
  },
  title: { flex: 1 },
});
