import { StyleSheet, View } from 'react-native';

import { START_ICON } from '@/rendering/map/markerSprites';
import { colors } from '@/styles/colors';
import { radii, shadows } from '@/styles/tokens';
import { DEFAULT_MARKER_EMOJI, type MarkerChoice, type MarkerStyle } from '@/types';

import { Icon } from '../Icon';
import { PhotoThumbnail } from '../PhotoThumbnail';
import { Text } from '../Text';

const DISC_COLORS: Record<MarkerStyle, string> = {
  curated: colors.backgroundDark,
  icons: colors.backgroundDark,
  emoji: colors.background,
  images: colors.track,
};

/** Shares of the marker's diameter. */
const RING_SHARE = 0.07;
const GLYPH_SHARE = 0.5;
const NUMBER_SHARE = 0.38;

interface MarkerPreviewProps {
  marker: MarkerChoice;
  /** The photo of the `images` style. */
  assetUri?: string | null;
  /** The number of the `curated` style. */
  stopNumber?: number;
  size: number;
}

function Glyph({ text, fontSize }: { text: string | number; fontSize: number }) {
  return (
    <Text
      variant="row"
      color="textInverse"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 1.25 }}
    >
      {text}
    </Text>
  );
}

function MarkerFace({ marker, assetUri, stopNumber = 1, size }: MarkerPreviewProps) {
  switch (marker.markerStyle) {
    case 'curated':
      return <Glyph text={stopNumber} fontSize={size * NUMBER_SHARE} />;
    case 'icons':
      return <Icon name={START_ICON} color="textInverse" size={size * GLYPH_SHARE} />;
    case 'emoji':
      return <Glyph text={marker.emoji ?? DEFAULT_MARKER_EMOJI} fontSize={size * GLYPH_SHARE} />;
    case 'images':
      return assetUri ? (
        <PhotoThumbnail assetUri={assetUri} style={styles.photo} />
      ) : (
        <Icon name="image" color="textTertiary" size={size * GLYPH_SHARE} />
      );
  }
}

/** A marker style for a picker, in plain views so that a list of them needs no canvas. */
export function MarkerPreview(props: MarkerPreviewProps) {
  const { marker, size } = props;
  return (
    <View
      aria-hidden
      style={[styles.ring, { width: size, height: size, padding: size * RING_SHARE }]}
    >
      <View style={[styles.disc, { backgroundColor: DISC_COLORS[marker.markerStyle] }]}>
        <MarkerFace {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { borderRadius: radii.full, backgroundColor: colors.background, ...shadows.floating },
  disc: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
  photo: { width: '100%', height: '100%', borderRadius: radii.full },
});
