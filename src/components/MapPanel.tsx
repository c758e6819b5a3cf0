import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/styles/colors';
import { radii } from '@/styles/tokens';

/** Fills the screen below a map, and overlaps it by `radii.hero` with its rounded corners. */
export function MapPanel({ children }: { children: ReactNode }) {
  return <View style={styles.panel}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    marginTop: -radii.hero,
    overflow: 'hidden',
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
});
