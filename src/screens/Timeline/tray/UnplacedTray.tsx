import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useApp } from '@/stores/AppContext';
import { colors } from '@/styles/colors';
import { radii, shadows, sizes, spacing } from '@/styles/tokens';
import type { Photo } from '@/types';

import { TrayActions } from './TrayActions';
import { TrayStrip } from './TrayStrip';
import { UnplacedPhoto } from './UnplacedPhoto';

/** A narrower window shows two photos in the collapsed tray, to leave room for the title. */
const MIN_THREE_PHOTO_WINDOW_WIDTH = 360;

interface UnplacedTrayProps {
  photos: Photo[];
  hasStops: boolean;
}

/** The photos without a stop. They can be dragged from the tray, collapsed or expanded. */
export function UnplacedTray({ photos, hasStops }: UnplacedTrayProps) {
  const { device } = useApp().services;
  const { width } = useWindowDimensions();
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectedPhotos = useMemo(
    () => photos.filter((photo) => selectedIds.includes(photo.id)),
    [photos, selectedIds],
  );
  const areAllSelected = selectedPhotos.length === photos.length;

  function togglePhoto({ id }: Photo) {
    device.playHaptic('selection');
    setIsExpanded(true);
    setSelectedIds((ids) =>
      ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
    );
  }

  function toggleTray() {
    setIsExpanded(!isExpanded);
    setSelectedIds([]);
  }

  const photoProps = { selectedPhotos, canDrag: hasStops, onToggle: togglePhoto };
  const title =
    selectedPhotos.length > 0 ? `${selectedPhotos.length} selected` : `Unplaced · ${photos.length}`;

  return (
    <View style={styles.tray}>
      <View style={styles.header}>
        {!isExpanded &&
          photos
            .slice(0, width >= MIN_THREE_PHOTO_WINDOW_WIDTH ? 3 : 2)
            .map((photo, index) => (
              <UnplacedPhoto
                key={photo.id}
                photo={photo}
                index={index}
                size={sizes.touchTarget}
                {...photoProps}
              />
            ))}
        <Touchable
          aria-label={title}
          aria-expanded={isExpanded}
          onPress={toggleTray}
          style={[styles.toggle, !isExpanded && styles.collapsedToggle]}
        >
          <Text variant="bodyStrong" style={styles.title}>
            {title}
          </Text>
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} color="textTertiary" />
        </Touchable>
        {isExpanded && (
          <Button
            label={areAllSelected ? 'Clear' : 'Select all'}
            variant="link"
            size="compact"
            onPress={() => setSelectedIds(areAllSelected ? [] : photos.map((photo) => photo.id))}
          />
        )}
      </View>
      {isExpanded && <TrayStrip photos={photos} {...photoProps} />}
      {isExpanded && <TrayActions selectedPhotos={selectedPhotos} hasStops={hasStops} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: { borderRadius: radii.card, backgroundColor: colors.background, ...shadows.floating },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  collapsedToggle: { justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});
