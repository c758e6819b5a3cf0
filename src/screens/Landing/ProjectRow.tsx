import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radii, spacing } from '@/styles/tokens';
import type { ProjectSummary } from '@/types';

import { ProjectCover } from './ProjectCover';

export interface ProjectCardProps {
  summary: ProjectSummary;
  description: string;
  onOpen: () => void;
  onShowMenu: () => void;
}

export function ProjectRow({ summary, description, onOpen, onShowMenu }: ProjectCardProps) {
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={`${summary.title}, ${description}`}
        onPress={onOpen}
        style={styles.project}
      >
        <ProjectCover assetUri={summary.coverAssetUri} style={styles.cover} />
        <View style={styles.labels}>
          <Text variant="row" numberOfLines={2}>
            {summary.title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="dots-horizontal"
        variant="plain"
        label={`Options for ${summary.title}`}
        onPress={onShowMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginBottom: spacing.md },
  project: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  cover: { width: 84, height: 84, borderRadius: radii.button },
  labels: { flex: 1, gap: 2 },
});
