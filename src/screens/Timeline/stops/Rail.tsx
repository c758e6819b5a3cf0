import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/styles/colors';
import { sizes, spacing } from '@/styles/tokens';

import { RAIL_INSET, RAIL_WIDTH } from '../layout';

const LINE_WIDTH = 2;

/** The vertical line that joins the stops, over the height of its parent or half of it. */
export function RailLine({ extent }: { extent: 'full' | 'upperHalf' | 'lowerHalf' }) {
  return <View style={[styles.line, styles[extent]]} />;
}

/** Centres a disc on the line. */
export function RailSlot({ children }: { children: ReactNode }) {
  return <View style={styles.slot}>{children}</View>;
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: RAIL_INSET + (RAIL_WIDTH - LINE_WIDTH) / 2,
    width: LINE_WIDTH,
    backgroundColor: colors.track,
  },
  full: { top: 0, bottom: 0 },
  upperHalf: { top: 0, bottom: '50%' },
  lowerHalf: { top: '50%', bottom: 0 },
  slot: {
    width: RAIL_WIDTH,
    height: sizes.touchTarget,
    marginRight: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
