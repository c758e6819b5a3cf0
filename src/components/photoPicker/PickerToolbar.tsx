import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

import { Button } from '../Button';

/** A button is left out when its callback is. */
interface PickerToolbarProps {
  /** Older photos are still loading, so a date range would miss some. */
  isLoading: boolean;
  onPickDates?: () => void;
  onOpenAlbums?: () => void;
  onSelectAll?: () => void;
  onClear?: () => void;
}

export function PickerToolbar({
  isLoading,
  onPickDates,
  onOpenAlbums,
  onSelectAll,
  onClear,
}: PickerToolbarProps) {
  return (
    <View style={styles.toolbar}>
      {onPickDates && (
        <Button
          label="Pick dates"
          icon="calendar-range"
          size="compact"
          isBusy={isLoading}
          onPress={onPickDates}
        />
      )}
      {onOpenAlbums && (
        <Button label="Albums" variant="secondary" size="compact" onPress={onOpenAlbums} />
      )}
      {onSelectAll && (
        <Button
          label="Select all"
          variant="link"
          size="compact"
          onPress={onSelectAll}
          style={styles.lastButton}
        />
      )}
      {onClear && (
        <Button
          label="Clear"
          variant="link"
          size="compact"
          onPress={onClear}
          style={styles.lastButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingLeft: spacing.screen,
    paddingRight: spacing.md,
    paddingBottom: spacing.xs,
  },
  lastButton: { marginLeft: 'auto' },
});
