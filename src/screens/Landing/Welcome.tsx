import { StyleSheet, View } from 'react-native';

import { RouteIllustration } from '@/components/illustrations/RouteIllustration';
import { Text } from '@/components/Text';
import { radii, spacing } from '@/styles/tokens';

export function Welcome() {
  return (
    <>
      <View style={styles.illustration}>
        <RouteIllustration />
      </View>
      <View style={styles.text}>
        <Text role="heading" variant="title" style={styles.title}>
          Your photos know where you went.
        </Text>
        <Text color="textSecondary">
          Pick the photos from a trip and watch the journey draw itself. They never leave your
          phone.
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  illustration: { flex: 1, minHeight: 200, borderRadius: radii.hero, overflow: 'hidden' },
  text: { gap: spacing.md, marginTop: spacing.sm },
  title: { fontSize: 34, lineHeight: 38 },
});
