import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { colors } from '@/styles/colors';
import { radii, shadows, sizes, spacing } from '@/styles/tokens';

import { ProjectCover } from './ProjectCover';
import type { ProjectCardProps } from './ProjectRow';

const CARD_HEIGHT_SHARE = 0.45;

export function ProjectHeroCard({
  summary,
  description,
  onOpen,
  onShowMenu,
  onPlay,
}: ProjectCardProps & { onPlay: () => void }) {
  const minHeight = useWindowDimensions().height * CARD_HEIGHT_SHARE;
  const canPlay = summary.stopCount > 0;
  return (
    <View style={styles.container}>
      <Touchable
        aria-label={`${summary.title}, ${description}`}
        onPress={onOpen}
        style={[styles.card, { minHeight }]}
      >
        <ProjectCover assetUri={summary.coverAssetUri} style={styles.cover} />
        <LinearGradient
          colors={[colors.scrimClear, colors.scrimStrong]}
          // Dark enough behind the first line for a contrast of 4.5 on a white photo.
          locations={[0, 0.45]}
          style={[styles.labels, canPlay && styles.labelsAboveButton]}
        >
          <Text variant="label" color="textInverse">
            {description}
          </Text>
          <Text variant="headline" color="textInverse" numberOfLines={3}>
            {summary.title}
          </Text>
        </LinearGradient>
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        variant="scrim"
        label={`Options for ${summary.title}`}
        onPress={onShowMenu}
        style={styles.menuButton}
      />
      {canPlay && (
        <Button
          label="Play"
          icon="play"
          variant="accent"
          size="compact"
          onPress={onPlay}
          style={styles.playButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: spacing.screen },
  card: { justifyContent: 'flex-end', borderRadius: radii.hero, ...shadows.card },
  cover: { ...StyleSheet.absoluteFill, borderRadius: radii.hero },
  labels: {
    gap: spacing.xs,
    padding: spacing.xl,
    paddingTop: 96,
    borderRadius: radii.hero,
  },
  labelsAboveButton: { paddingBottom: spacing.xl + sizes.touchTarget + spacing.md },
  menuButton: { position: 'absolute', top: spacing.lg, right: spacing.lg },
  playButton: {
    position: 'absolute',
    left: spacing.xl,
    bottom: spacing.xl,
    paddingHorizontal: spacing.screen,
  },
});
