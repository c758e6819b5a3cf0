import { StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { Text } from '@/components/Text';
import { spacing } from '@/styles/tokens';
import { MAX_PLAYED_PHOTO_COUNT, type Photo } from '@/types';

const THUMBNAIL_SIZE = 56;

/** A stop's first photos, and the count of the rest. The thumbnails shrink on a narrow phone. */
export function ThumbnailStrip({ photos }: { photos: Photo[] }) {
  const hiddenCount = photos.length - MAX_PLAYED_PHOTO_COUNT;
  return (
    <View style={styles.strip}>
      {photos.slice(0, MAX_PLAYED_PHOTO_COUNT).map(({ assetUri, isMissing }, index) => (
        // An index key lets a recycled row reuse its image views.
        <PhotoThumbnail
          key={index}
          assetUri={assetUri}
          isMissing={isMissing}
          style={styles.thumbnail}
        />
      ))}
      {hiddenCount > 0 && (
        <Text variant="captionStrong" color="textSecondary" style={styles.count}>
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs + 1 },
  thumbnail: { flex: 1, maxWidth: THUMBNAIL_SIZE, aspectRatio: 1 },
  count: { marginLeft: 2 },
});
