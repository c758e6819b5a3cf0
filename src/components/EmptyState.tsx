import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '@/styles/colors';
import { radii, sizes, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ILLUSTRATION_HEIGHT_SHARE = 0.32;

interface EmptyStateProps {
  /** An icon's name, or an illustration that fills a square. */
  icon: IconName | ReactElement;
  title: string;
  /** Says what happened and what to do next. */
  message: string;
  tone?: 'accent' | 'warning' | 'error';
  /** Buttons or details below the message. */
  children?: ReactNode;
}

/** Fills the space of content that is empty, unavailable or failed. */
export function EmptyState({ icon, title, message, tone = 'accent', children }: EmptyStateProps) {
  const windowHeight = useWindowDimensions().height;
  return (
    <View style={styles.container}>
      {typeof icon === 'string' ? (
        <View style={[styles.iconTile, { backgroundColor: colors[`${tone}Container`] }]}>
          <Icon name={icon} size={44} color={tone} />
        </View>
      ) : (
        <View style={[styles.illustration, { height: windowHeight * ILLUSTRATION_HEIGHT_SHARE }]}>
          {icon}
        </View>
      )}
      <Text role="heading" variant="headline" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" style={styles.text}>
        {message}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xl,
  },
  iconTile: {
    width: 96,
    height: 96,
    marginBottom: spacing.sm,
    borderRadius: radii.hero,
    alignItems: 'center',
    justifyContent: 'center',
  },
  illustration: {
    aspectRatio: 1,
    marginBottom: spacing.lg,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  text: { textAlign: 'center', paddingHorizontal: spacing.sm },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.md },
});
