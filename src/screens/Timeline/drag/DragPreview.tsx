import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { Icon } from '@/components/Icon';
import { StopNumber } from '@/components/journey/StopNumber';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { Text } from '@/components/Text';
import { colors } from '@/styles/colors';
import { radii, shadows, spacing } from '@/styles/tokens';
import type { Photo, Stop } from '@/types';

import { CARD_INSET } from '../layout';
import { useTimeline } from '../TimelineContext';
import { getIndexAfterDrop } from './dropTarget';

const STOP_HEIGHT = 60;
const PHOTO_SIZE = 80;

function StopPreview({ stop }: { stop: Stop }) {
  const { store, pointer } = useTimeline().drag;
  const gapIndex = useStore(store, (state) => state.targetIndex);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: pointer.get().y - STOP_HEIGHT / 2 }, { rotate: '-1deg' }],
  }));

  return (
    <Animated.View style={[styles.stop, positionStyle]}>
      <StopNumber
        stopIndex={gapIndex === null ? stop.index : getIndexAfterDrop(stop.index, gapIndex)}
        background="accent"
      />
      <Text variant="row" numberOfLines={1} style={styles.stopName}>
        {stop.placeName}
      </Text>
      <Icon name="drag-horizontal-variant" color="textTertiary" />
    </Animated.View>
  );
}

function PhotosPreview({ photos }: { photos: Photo[] }) {
  const { pointer } = useTimeline().drag;
  // The photo is offset above the finger, which would otherwise hide it.
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: pointer.get().x - PHOTO_SIZE / 2 },
      { translateY: pointer.get().y - PHOTO_SIZE },
      { rotate: '-4deg' },
    ],
  }));
  const { assetUri, isMissing } = photos[0]!;

  return (
    <Animated.View style={[styles.photoFrame, positionStyle]}>
      <PhotoThumbnail assetUri={assetUri} isMissing={isMissing} style={styles.photo} />
      {photos.length > 1 && (
        <View style={styles.badge}>
          <Text variant="captionStrong" color="textInverse">
            {photos.length}
          </Text>
        </View>
      )}
    </Animated.View>
  );
}

/** What follows the finger during a drag. It covers the window and takes no touches. */
export function DragPreview() {
  const item = useStore(useTimeline().drag.store, (state) => state.item);
  if (!item) return null;
  return (
    <View aria-hidden style={styles.layer}>
      {item.kind === 'stop' ? (
        <StopPreview stop={item.stop} />
      ) : (
        <PhotosPreview photos={item.photos} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFill, zIndex: 2, overflow: 'hidden', pointerEvents: 'none' },
  stop: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    height: STOP_HEIGHT,
    marginLeft: CARD_INSET + spacing.xl,
    marginRight: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: colors.background,
    ...shadows.card,
  },
  stopName: { flex: 1 },
  photoFrame: {
    width: PHOTO_SIZE,
    height: PHOTO_SIZE,
    padding: 3,
    borderRadius: radii.thumbnail + 3,
    backgroundColor: colors.background,
    ...shadows.card,
  },
  photo: { flex: 1 },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    right: -spacing.sm,
    minWidth: 26,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
