import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { RouteIllustration } from '@/components/illustrations/RouteIllustration';
import { PhotoThumbnail } from '@/components/PhotoThumbnail';

interface ProjectCoverProps {
  assetUri: string | null;
  style: StyleProp<ViewStyle>;
}

/** The cover photo, or an illustration for a project without photos. */
export function ProjectCover({ assetUri, style }: ProjectCoverProps) {
  if (assetUri !== null) return <PhotoThumbnail assetUri={assetUri} style={style} />;
  return (
    <View style={[styles.frame, style]}>
      <RouteIllustration />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
