import { StyleSheet, View } from 'react-native';

import { type ColorName, colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  neutral: { background: 'card', foreground: 'textSecondary', icon: 'information-outline' },
  accent: { background: 'accentContainer', foreground: 'accent', icon: 'lightbulb-on-outline' },
  warning: { background: 'warningContainer', foreground: 'warning', icon: 'alert-outline' },
  error: { background: 'errorContainer', foreground: 'error', icon: 'alert-circle-outline' },
} satisfies Record<string, { background: ColorName; foreground: ColorName; icon: IconName }>;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline message with at most one action. */
export function Notice({ message, tone = 'neutral', icon, action }: NoticeProps) {
  const { background, foreground, icon: toneIcon } = TONES[tone];
  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? toneIcon} color={foreground} />
      <Text
        role={tone === 'error' ? 'alert' : undefined}
        color={tone === 'neutral' ? 'textSecondary' : 'text'}
        style={styles.message}
      >
        {message}
      </Text>
      {action && <Button {...action} variant="link" size="compact" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
  },
  message: { flex: 1, fontSize: 14, lineHeight: 19 },
  action: { maxWidth: '36%', marginHorizontal: -spacing.sm },
});
