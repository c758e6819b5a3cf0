import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/components/map/useLayoutSize';
import { FRAME_LAYOUTS } from '@/flyover/frameLayout';
import type { Size } from '@/flyover/types';
import { mapColors } from '@/styles/colors';
import { radii, shadows } from '@/styles/tokens';
import type { MapTheme, Orientation } from '@/types';

/** The corner radius as a share of the frame's short side. */
const RADIUS_RATIO = 0.1;

interface FrameBoxProps {
  orientation: Orientation;
  theme: MapTheme;
  /** `scale` is screen points per point of the video. */
  children: (scale: number) => ReactNode;
}

export function getScaledFrameSize(orientation: Orientation, scale: number): Size {
  const { width, height } = FRAME_LAYOUTS[orientation].size;
  return { width: width * scale, height: height * scale };
}

/** The largest card of the video's shape that fits in the parent's free space. Decorative. */
export function FrameBox({ orientation, theme, children }: FrameBoxProps) {
  const { size: space, isMeasured, onLayout } = useLayoutSize();
  const frame = FRAME_LAYOUTS[orientation].size;
  const scale = Math.min(space.width / frame.width, space.height / frame.height);
  const size = getScaledFrameSize(orientation, scale);
  const borderRadius = Math.min(radii.card, RADIUS_RATIO * Math.min(size.width, size.height));

  return (
    <View aria-hidden onLayout={onLayout} style={styles.space}>
      {isMeasured && (
        <View style={[styles.card, size, { borderRadius, backgroundColor: mapColors[theme].land }]}>
          <View style={[styles.clip, { borderRadius }]}>{children(scale)}</View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  // Out of the layout flow, so that the card's size cannot change the space that it measures.
  card: { position: 'absolute', ...shadows.card },
  // The tighter shadow outlines a frame whose top is as white as the page.
  clip: { flex: 1, overflow: 'hidden', ...shadows.floating },
});
