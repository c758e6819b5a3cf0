import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ScreenFooter } from '@/components/ScreenFooter';
import { Text } from '@/components/Text';
import { getUnplacedPhotos } from '@/journey/photoSelectors';
import { spacing } from '@/styles/tokens';
import { MIN_EXPORT_STOP_COUNT } from '@/types';

import { useTimeline } from './TimelineContext';
import { UnplacedTray } from './tray/UnplacedTray';
import { useJourneySelector } from './useJourneySelector';

const EXPORT_MINIMUM_MESSAGE = `A video needs at least ${MIN_EXPORT_STOP_COUNT} stops to export.`;

export function TimelineFooter() {
  const { actions } = useTimeline();
  const stopCount = useJourneySelector(({ stops }) => stops.length);
  const unplacedPhotos = useJourneySelector(getUnplacedPhotos);
  const canExport = stopCount >= MIN_EXPORT_STOP_COUNT;

  return (
    <ScreenFooter style={styles.footer}>
      {unplacedPhotos.length > 0 && (
        <UnplacedTray photos={unplacedPhotos} hasStops={stopCount > 0} />
      )}
      {!canExport && (
        <Text variant="caption" color="textSecondary" style={styles.reason}>
          {EXPORT_MINIMUM_MESSAGE}
        </Text>
      )}
      <View style={styles.buttons}>
        <Button
          label="Preview"
          icon="play"
          variant="secondary"
          disabled={stopCount === 0}
          onPress={actions.openPreview}
          style={styles.button}
        />
        <Button
          label="Export"
          icon="export-variant"
          variant="accent"
          disabled={!canExport}
          accessibilityHint={canExport ? undefined : EXPORT_MINIMUM_MESSAGE}
          onPress={actions.openExport}
          style={styles.button}
        />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.xs },
  reason: { textAlign: 'center' },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
