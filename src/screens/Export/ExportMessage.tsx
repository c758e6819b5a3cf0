import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';

import { ExportLayout } from './ExportLayout';

export interface Message {
  icon: IconName;
  tone: 'accent' | 'warning' | 'error';
  title: string;
  /** Says what happened and what to do next. */
  text: string;
}

interface ExportMessageProps extends Message {
  /** Shown faded, behind the icon. */
  poster?: ReactNode;
  children?: ReactNode;
  /** The main action first. */
  actions: { label: string; onPress: () => void }[];
  onBack: () => void;
}

/** Explains why there is no video yet, and offers the ways forward. */
export function ExportMessage(props: ExportMessageProps) {
  const { icon, tone, title, text, poster, children, actions, onBack } = props;
  return (
    <ExportLayout
      onBack={onBack}
      picture={
        <>
          <View style={styles.poster}>{poster}</View>
          <View style={[StyleSheet.absoluteFill, styles.iconLayer]}>
            <View style={[styles.iconTile, { backgroundColor: colors[`${tone}Container`] }]}>
              <Icon name={icon} size={32} color={tone} />
            </View>
          </View>
        </>
      }
      buttons={actions.map((action, index) => (
        <Button key={action.label} {...action} variant={index === 0 ? 'accent' : 'secondary'} />
      ))}
    >
      <View style={styles.texts}>
        <Text role="heading" aria-live="polite" variant="heading">
          {title}
        </Text>
        <Text color="textSecondary">{text}</Text>
      </View>
      {children}
    </ExportLayout>
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1, opacity: 0.6 },
  iconLayer: { alignItems: 'center', justifyContent: 'center' },
  iconTile: {
    padding: spacing.lg,
    borderWidth: spacing.xs,
    borderRadius: radii.card,
    borderColor: colors.background,
  },
  texts: { gap: spacing.sm, paddingTop: spacing.sm },
});
