import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { NewerDatabaseError } from '@/services/storage/Storage';
import type { Startup } from '@/stores/hooks/useAppStartup';
import { spacing } from '@/styles/tokens';

const LOGO_SIZE = 96;

const FAILURE_TEXTS = {
  newerDatabase: {
    title: 'Update Milereel to continue',
    message:
      'Your reels were saved by a newer version of the app. They are untouched, and will open once you update.',
  },
  other: {
    title: 'We couldn’t open your reels',
    message:
      'Nothing has been changed or lost. Check that your phone has some free space, then try again.',
  },
};

interface SplashScreenProps {
  startup: Startup;
  onRetry: () => void;
}

export function SplashScreen({ startup, onRetry }: SplashScreenProps) {
  if (startup.status === 'failed') {
    const cause = startup.error instanceof NewerDatabaseError ? 'newerDatabase' : 'other';
    return (
      <Screen>
        <EmptyState icon="database-alert-outline" tone="warning" {...FAILURE_TEXTS[cause]}>
          <Button label="Retry" icon="refresh" onPress={onRetry} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <View accessible role="progressbar" aria-label="Opening Milereel" style={styles.splash}>
      <Logo size={LOGO_SIZE} />
      <Text variant="headline" style={styles.name}>
        Milereel
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // Out of the flow, so that the logo stays where the system's launch screen drew it.
  name: { position: 'absolute', top: '50%', marginTop: LOGO_SIZE / 2 + spacing.lg },
});
