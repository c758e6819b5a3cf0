import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createPagingGesture } from '@/components/createPagingGesture';
import { IconButton } from '@/components/IconButton';
import { ModalLayer } from '@/components/ModalLayer';
import { Text } from '@/components/Text';
import { clampNumber } from '@/flyover/interpolation';
import { colors } from '@/styles/colors';
import { durations, spacing } from '@/styles/tokens';

interface PhotoViewerProps {
  assetUris: string[];
  initialIndex: number;
  onClose: () => void;
}

/** Shows one photo at a time over the whole screen. */
export function PhotoViewer({ assetUris, initialIndex, onClose }: PhotoViewerProps) {
  const [index, setIndex] = useState(initialIndex);
  const lastIndex = assetUris.length - 1;
  const position = `${index + 1} of ${assetUris.length}`;

  function changePhoto(offset: number) {
    setIndex((current) => clampNumber(current + offset, 0, lastIndex));
  }

  return (
    <ModalLayer onDismiss={onClose}>
      <StatusBar style="light" />
      <SafeAreaView style={styles.viewer}>
        <View style={styles.bar}>
          <IconButton icon="close" label="Close photo" variant="onDark" onPress={onClose} />
        </View>
        <GestureDetector gesture={createPagingGesture(changePhoto)}>
          <View accessible role="img" aria-label={`Photo ${position}`} style={styles.photo}>
            <Image
              source={{ uri: assetUris[index] }}
              cachePolicy="memory"
              contentFit="contain"
              transition={durations.shortMs}
              style={styles.image}
            />
          </View>
        </GestureDetector>
        <View style={styles.bar}>
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            variant="onDark"
            disabled={index === 0}
            onPress={() => changePhoto(-1)}
          />
          <Text variant="bodyStrong" color="textInverse">
            {position}
          </Text>
          <IconButton
            icon="chevron-right"
            label="Next photo"
            variant="onDark"
            disabled={index === lastIndex}
            onPress={() => changePhoto(1)}
          />
        </View>
      </SafeAreaView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.backgroundDark },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  photo: { flex: 1 },
  image: { flex: 1, pointerEvents: 'none' },
});
