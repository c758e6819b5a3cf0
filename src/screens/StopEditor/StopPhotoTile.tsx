import { StyleSheet, View } from 'react-native';

import { PhotoThumbnail } from '@/components/PhotoThumbnail';
import { SelectionBadge } from '@/components/SelectionBadge';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/styles/colors';
import { radii } from '@/styles/tokens';

export const DRAG_DELAY_MS = 250;

interface StopPhotoTileProps {
  assetUri: string;
  label: string;
  isMissing?: boolean;
  /** The photo's turn in the video, from 1. */
  playNumber?: number;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
  onPress: () => void;
}

export function StopPhotoTile(props: StopPhotoTileProps) {
  const { assetUri, label, isMissing, playNumber, isSelected, onPress } = props;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={isMissing ? `${label}, missing from your library` : label}
      aria-checked={isSelected}
      onPress={onPress}
      // The grid starts a drag on a long press, which must not also count as a tap.
      onLongPress={() => {}}
      delayLongPress={DRAG_DELAY_MS}
    >
      <PhotoThumbnail assetUri={assetUri} isMissing={isMissing} style={styles.photo} />
      {playNumber !== undefined && (
        <View style={styles.playNumber}>
          <Text variant="captionStrong" color="textInverse" allowFontScaling={false}>
            {playNumber}
          </Text>
        </View>
      )}
      {isSelected !== undefined && <SelectionBadge isSelected={isSelected} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 1 },
  playNumber: {
    position: 'absolute',
    left: 6,
    bottom: 6,
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
});
