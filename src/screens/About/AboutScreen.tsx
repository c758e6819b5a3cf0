import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Logo } from '@/components/Logo';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import type { ScreenProps } from '@/navigation/routes';
import { useApp } from '@/stores/AppContext';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';

const PRIVACY_STATEMENT: { icon: IconName; title: string; text: string }[] = [
  {
    icon: 'cellphone-lock',
    title: 'What stays on your phone',
    text: 'Your photos, their dates, your captions and your reels. Milereel has no account, no server and no ads, and never asks where you are.',
  },
  {
    icon: 'map-marker-outline',
    title: 'What is sent, and to whom',
    text: 'The position of each stop, rounded to about 100 metres, goes to Nominatim for its name and to OSRM for roads. What you search for goes to Nominatim, with your language. Mapbox supplies the maps, so it learns which areas you view. All three see your IP address.',
  },
  {
    icon: 'chart-timeline-variant',
    title: 'Map telemetry',
    text: 'Mapbox collects anonymous usage data unless you turn telemetry off in Map credits. It counts map use for billing either way.',
  },
  {
    icon: 'movie-open-outline',
    title: 'Your videos',
    text: 'A video shows your route, but the file carries no location data. It leaves Milereel only when you save or share it.',
  },
];

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { appVersion } = useApp().services.device;
  return (
    <Screen header={<ScreenHeader title="About" onBack={navigation.goBack} />}>
      <View style={styles.identity}>
        <Logo size={64} />
        <View>
          <Text variant="heading">Milereel</Text>
          <Text color="textSecondary">Version {appVersion}</Text>
        </View>
      </View>
      <Section title="Privacy">
        {PRIVACY_STATEMENT.map(({ icon, title, text }) => (
          <View key={title} style={styles.card}>
            <Icon name={icon} color="accent" />
            <View style={styles.cardText}>
              <Text variant="row">{title}</Text>
              <Text color="textSecondary">{text}</Text>
            </View>
          </View>
        ))}
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    marginVertical: spacing.sm,
  },
  card: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  cardText: { flex: 1, gap: spacing.xs },
});
