import { StyleSheet, View } from 'react-native';

import { type ColorName, colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONES = {
  neutral: { background: 'card', foreground: 'textSecondary', icon: 'information-outline' },
  accent: { background: 'accentContainer', foreground: 'accent', icon: 'lightbulb-on-outline' },
  warning: { background: 'warningContainer', foreground: 'warning', icon: 'alert-outline' },
  error: { background: 'errorContainer', foreground: 'error', icon: 'alert-circle-outline' },
} satisfies Record<string, { background: ColorName; foreground: ColorName; icon: IconName }>;

/** An action that would leave the message less width than this moves below it. */
const MIN_MESSAGE_WIDTH = 180;

interface NoticeProps {
  message: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Adds a close button. */
  onDismiss?: () => void;
}

/** An inline message with at most one action. */
export function Notice({ message, tone = 'neutral', icon, action, onDismiss }: NoticeProps) {
  const { background, foreground, icon: toneIcon } = TONES[tone];
  return (
    <View
      style={[
        styles.notice,
        !onDismiss && styles.fixedNotice,
        { backgroundColor: colors[background] },
      ]}
    >
      <View style={styles.icon}>
        <Icon name={icon ?? toneIcon} color={foreground} />
      </View>
      <View style={styles.content}>
        <Text
          role={tone === 'error' ? 'alert' : undefined}
          variant="bodySmall"
          color={tone === 'neutral' ? 'textSecondary' : 'text'}
          style={styles.message}
        >
          {message}
        </Text>
        {action && (
          <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="bodyStrong" color={tone === 'neutral' ? 'accent' : foreground}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          variant="plain"
          label={`Dismiss: ${message}`}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', paddingLeft: spacing.lg, borderRadius: radii.button },
  fixedNotice: { paddingRight: spacing.lg },
  icon: { paddingVertical: spacing.md, paddingRight: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: MIN_MESSAGE_WIDTH },
  // The target extends into the padding, so that the notice stays compact.
  action: { justifyContent: 'center', marginTop: -spacing.sm, marginBottom: -spacing.sm },
});
