import { Image } from 'expo-image';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors } from '@/styles/colors';
import { radii } from '@/styles/tokens';

import { Icon } from './Icon';

interface PhotoThumbnailProps {
  assetUri: string;
  isMissing?: boolean;
  /** Sets the size, and can override the corner radius. */
  style?: StyleProp<ViewStyle>;
}

/** A library photo, cropped to fill its box. */
export function PhotoThumbnail({ assetUri, isMissing = false, style }: PhotoThumbnailProps) {
  return (
    <View style={[styles.frame, isMissing && styles.missingFrame, style]}>
      {isMissing ? (
        <Icon name="image-off-outline" color="warning" />
      ) : (
        <Image
          source={{ uri: assetUri }}
          recyclingKey={assetUri}
          // The library is the only place on disk that holds the user's photos.
          cachePolicy="memory"
          contentFit="cover"
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    // A press on the thumbnail belongs to the control around it.
    pointerEvents: 'none',
    borderRadius: radii.thumbnail,
    backgroundColor: colors.track,
  },
  missingFrame: { backgroundColor: colors.warningContainer },
});
