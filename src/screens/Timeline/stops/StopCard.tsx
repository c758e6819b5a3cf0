import { StyleSheet, View } from 'react-native';

import { formatStopDates } from '@/components/journey/formatStopDates';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatCount } from '@/formatting/text';
import { getStopPhotos } from '@/journey/photoSelectors';
import { useApp } from '@/stores/AppContext';
import { colors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/tokens';
import type { Stop } from '@/types';

import { useTimeline } from '../TimelineContext';
import { useJourneySelector } from '../useJourneySelector';
import { ThumbnailStrip } from './ThumbnailStrip';

const BORDER_WIDTH = 2;

interface StopCardProps {
  stop: Stop;
  isDragged: boolean;
  isDropTarget: boolean;
}

/** Opens the stop editor. The row lays its buttons over the card's top right corner. */
export function StopCard({ stop, isDragged, isDropTarget }: StopCardProps) {
  const { formatter } = useApp();
  const { actions } = useTimeline();
  const photos = useJourneySelector((journey) => getStopPhotos(journey, stop.id));
  const dates = formatStopDates(stop, formatter);
  const subtitle = dates ?? (photos.length === 0 ? 'No photos' : 'No date');
  const label = [stop.placeName, dates, formatCount(photos.length, 'photo'), stop.caption]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      aria-label={`Stop ${stop.index + 1}: ${label}`}
      disabled={isDragged}
      onPress={() => actions.editStop(stop.id)}
      style={[styles.card, isDropTarget && styles.targetCard]}
    >
      <View style={styles.content}>
        <View style={styles.titles}>
          <Text variant="row" numberOfLines={3} style={styles.name}>
            {stop.placeName}
          </Text>
          <Text variant="caption" color={isDropTarget ? 'accent' : 'textSecondary'}>
            {subtitle}
          </Text>
        </View>
        {photos.length > 0 && <ThumbnailStrip photos={photos} />}
        {stop.caption !== '' && <Text variant="bodySmall">{stop.caption}</Text>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.md,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.card,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  targetCard: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  // A touch must land on the card: recycling can unmount a child, which would cancel a drag.
  content: { gap: spacing.sm, pointerEvents: 'none' },
  titles: { gap: 2 },
  name: { marginRight: 2 * sizes.touchTarget - spacing.lg },
});
