import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { LIMIT_MESSAGES } from '@/stores/describeSaveError';
import { spacing } from '@/styles/tokens';
import { MAX_PHOTO_COUNT, MAX_STOP_COUNT } from '@/types';

import { useTimeline } from '../TimelineContext';
import { useJourneySelector } from '../useJourneySelector';
import { StopPrompt } from './StopPrompt';

/** Below the last stop: how to add more, or the limit that prevents it. */
export function StopListFooter() {
  const { actions } = useTimeline();
  const stopCount = useJourneySelector(({ stops }) => stops.length);
  const photoCount = useJourneySelector(({ photos }) => photos.length);

  return (
    <View style={styles.footer}>
      {stopCount === 0 && (
        <StopPrompt
          title="Where did you go?"
          message={
            photoCount > 0
              ? 'Add a stop on the map, then move your Unplaced photos onto it.'
              : 'Add a stop on the map, or add photos and we’ll work out the route.'
          }
          actionLabel="Add your first stop"
          onPress={() => actions.insertStop(0)}
        />
      )}
      {stopCount === 1 && (
        <StopPrompt
          title="One more stop makes a route"
          actionLabel="Add a second stop"
          onPress={() => actions.insertStop(1)}
        />
      )}
      {stopCount >= MAX_STOP_COUNT && <Notice message={LIMIT_MESSAGES.stops} />}
      {photoCount >= MAX_PHOTO_COUNT ? (
        <Notice message={LIMIT_MESSAGES.photos} />
      ) : (
        <View style={styles.addPhotos}>
          <Button
            label="Add photos"
            icon="image-plus-outline"
            variant="secondary"
            size="compact"
            onPress={actions.addPhotos}
          />
          <Text variant="caption" color="textTertiary">
            {photoCount} of {MAX_PHOTO_COUNT} photos
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  addPhotos: { alignItems: 'center', gap: spacing.sm },
});
