import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatCount } from '@/formatting/text';
import { useApp } from '@/stores/AppContext';
import { useExtendPhotoAccess } from '@/stores/hooks/useExtendPhotoAccess';
import { useProjectDocument } from '@/stores/hooks/useProjectDocument';
import { spacing } from '@/styles/tokens';
import type { Journey, Photo } from '@/types';

import { useTimeline } from '../TimelineContext';
import type { ProjectSheetProps } from './ProjectSheetProps';

/** The missing photos of each stop, then of Unplaced. A missing photo has no picture to list. */
function groupMissingPhotos({ stops, photos }: Journey) {
  const missingPhotos = photos.filter((photo) => photo.isMissing);
  return [...stops, { id: null, placeName: 'Unplaced' }]
    .map(({ id, placeName }) => ({
      key: id ?? 'unplaced',
      name: placeName,
      photos: missingPhotos.filter((photo) => photo.stopId === id),
    }))
    .filter((group) => group.photos.length > 0);
}

export function MissingPhotosSheet({ projectId, onClose }: ProjectSheetProps) {
  const { libraryStore } = useApp();
  const extendPhotoAccess = useExtendPhotoAccess();
  const { edits } = useTimeline();
  const { journey } = useProjectDocument(projectId);
  const isAccessLimited = useStore(libraryStore, (state) => state.permission.access === 'limited');
  const groups = groupMissingPhotos(journey);
  const missingPhotos = groups.flatMap((group) => group.photos);

  function removePhotos(photos: Photo[]) {
    if (photos.length === missingPhotos.length) onClose();
    void edits.removePhotos(photos);
  }

  function shareMorePhotos() {
    onClose();
    extendPhotoAccess();
  }

  return (
    <Sheet
      title="Missing photos"
      description={
        isAccessLimited
          ? 'These were deleted from your library, or aren’t among the photos you’ve shared with Milereel. The video leaves them out.'
          : 'These were deleted from your library, so the video leaves them out. Restore them there and they come back by themselves.'
      }
      onClose={onClose}
    >
      <View style={styles.list}>
        {groups.map(({ key, name, photos }) => (
          <View key={key} style={styles.row}>
            <PhotoThumbnail assetUri={photos[0]!.assetUri} isMissing style={styles.thumbnail} />
            <View style={styles.labels}>
              <Text variant="row" numberOfLines={2}>
                {name}
              </Text>
              <Text variant="caption" color="textSecondary">
                {formatCount(photos.length, 'photo')} missing
              </Text>
            </View>
            <IconButton
              icon="trash-can-outline"
              label={`Remove missing photos from ${name}`}
              onPress={() => removePhotos(photos)}
            />
          </View>
        ))}
      </View>
      <View style={styles.list}>
        {isAccessLimited && (
          <Button label="Share more photos" variant="secondary" onPress={shareMorePhotos} />
        )}
        {groups.length > 1 && (
          <Button label="Remove all" variant="danger" onPress={() => removePhotos(missingPhotos)} />
        )}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  thumbnail: { width: 48, height: 48 },
  labels: { flex: 1, gap: 2 },
});
