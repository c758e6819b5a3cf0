import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/styles/tokens';

import { Text } from './Text';

interface SectionProps {
  title: string;
  children: ReactNode;
}

/** Content under a small capitalised label. */
export function Section({ title, children }: SectionProps) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="label" color="textTertiary">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
