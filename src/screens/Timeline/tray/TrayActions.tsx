import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { sizes, spacing } from '@/styles/tokens';
import type { Photo } from '@/types';

import { useTimeline } from '../TimelineContext';

interface TrayActionsProps {
  selectedPhotos: Photo[];
  hasStops: boolean;
}

/** What can be done with the selection, or a hint while there is none. */
export function TrayActions({ selectedPhotos, hasStops }: TrayActionsProps) {
  const { actions, edits } = useTimeline();

  if (selectedPhotos.length === 0) {
    return (
      <View style={styles.row}>
        <Text variant="caption" color="textSecondary" style={styles.hint}>
          {hasStops
            ? 'These won’t play until they have a stop. Drag one onto a stop, or tap to select.'
            : 'These won’t play until they have a stop. Add a stop first.'}
        </Text>
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <Button
        label="Remove"
        variant="danger"
        size="compact"
        onPress={() => edits.removePhotos(selectedPhotos)}
        style={styles.removeButton}
      />
      <Button
        label={hasStops ? 'Move to stop' : 'Add a stop'}
        size="compact"
        onPress={() =>
          hasStops
            ? actions.showSheet({ kind: 'stopPicker', photos: selectedPhotos })
            : actions.insertStop(0)
        }
        style={styles.moveButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    margin: spacing.md,
    marginTop: spacing.sm,
  },
  hint: { flex: 1, paddingHorizontal: spacing.xs },
  removeButton: { paddingHorizontal: spacing.md },
  moveButton: { flex: 1, paddingHorizontal: spacing.xs },
});
