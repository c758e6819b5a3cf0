import { StyleSheet, View } from 'react-native';

import type { LibraryAsset } from '@/services/photoLibrary/PhotoLibrary';
import { colors } from '@/styles/colors';
import { radii, shadows, spacing } from '@/styles/tokens';

import { Button } from '../Button';
import { PhotoThumbnail } from '../PhotoThumbnail';
import { ProgressBar } from '../ProgressBar';
import { Screen } from '../Screen';
import { ScreenFooter } from '../ScreenFooter';
import { Text } from '../Text';

/** The cards of the stack, back to front, each with the share of the selection that it shows. */
const CARDS = [
  { share: 0.9, transform: [{ translateX: -44 }, { rotate: '-11deg' }] },
  { share: 0.5, transform: [{ translateX: 44 }, { rotate: '9deg' }] },
  { share: 0, transform: [{ translateY: -8 }, { rotate: '-2deg' }] },
];

interface ImportProgressProps {
  assets: Pick<LibraryAsset, 'assetUri'>[];
  readCount: number;
  /** Absent once the photos are being saved. */
  onCancel?: () => void;
}

export function ImportProgress({ assets, readCount, onCancel }: ImportProgressProps) {
  return (
    <Screen
      contentStyle={styles.content}
      footer={
        <ScreenFooter>
          <Button label="Cancel" variant="secondary" disabled={!onCancel} onPress={onCancel} />
        </ScreenFooter>
      }
    >
      <View style={styles.stack}>
        {CARDS.map(({ share, transform }) => (
          <View key={share} style={[styles.card, { transform }]}>
            <PhotoThumbnail
              assetUri={assets[Math.floor(share * assets.length)]!.assetUri}
              style={styles.photo}
            />
          </View>
        ))}
      </View>
      <Text role="heading" variant="headline">
        Reading your photos
      </Text>
      <ProgressBar label="Reading your photos" progress={readCount / assets.length} />
      <Text color="textSecondary">
        {readCount} of {assets.length} · finding where and when each was taken
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  stack: { height: 290, alignItems: 'center', justifyContent: 'center' },
  card: {
    position: 'absolute',
    padding: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.background,
    ...shadows.card,
  },
  photo: { width: 160, height: 208, borderRadius: radii.button },
});
