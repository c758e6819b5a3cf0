import { StyleSheet, View } from 'react-native';

import { groupPhotosByStop } from '@/journey/photoSelectors';
import { useApp } from '@/stores/AppContext';
import { spacing } from '@/styles/tokens';
import type { Journey } from '@/types';

import { PhotoThumbnail } from '../PhotoThumbnail';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { formatStopDates } from './formatStopDates';
import { StopNumber } from './StopNumber';

interface StopPickerSheetProps {
  journey: Journey;
  excludedStopId?: string;
  onSelect: (stopId: string) => void;
  /** Also called just before `onSelect`. */
  onClose: () => void;
}

/** Chooses the stop that photos move to. */
export function StopPickerSheet({
  journey,
  excludedStopId,
  onSelect,
  onClose,
}: StopPickerSheetProps) {
  const { formatter } = useApp();
  const photosByStopId = groupPhotosByStop(journey);
  const stops = journey.stops.filter((stop) => stop.id !== excludedStopId);

  return (
    <Sheet title="Move to which stop?" onClose={onClose} closeLabel="Cancel">
      <View>
        {stops.map((stop) => {
          const dates = formatStopDates(stop, formatter);
          const photo = photosByStopId.get(stop.id)?.find(({ isMissing }) => !isMissing);
          return (
            <Touchable
              key={stop.id}
              aria-label={`Move to stop ${stop.index + 1}, ${stop.placeName}`}
              onPress={() => {
                onClose();
                onSelect(stop.id);
              }}
              style={styles.row}
            >
              <StopNumber stopIndex={stop.index} />
              <View style={styles.labels}>
                <Text variant="row" numberOfLines={2}>
                  {stop.placeName}
                </Text>
                {dates !== null && (
                  <Text variant="caption" color="textSecondary">
                    {dates}
                  </Text>
                )}
              </View>
              {photo && <PhotoThumbnail assetUri={photo.assetUri} style={styles.thumbnail} />}
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.xs,
  },
  labels: { flex: 1 },
  thumbnail: { width: 48, height: 48 },
});
