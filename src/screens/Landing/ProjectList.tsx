import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/Text';
import { formatCount } from '@/formatting/text';
import { useApp } from '@/stores/AppContext';
import { spacing } from '@/styles/tokens';
import type { ProjectSummary } from '@/types';

import { ProjectHeroCard } from './ProjectHeroCard';
import { ProjectRow } from './ProjectRow';

interface ProjectListProps {
  summaries: ProjectSummary[];
  onOpen: (projectId: string) => void;
  onPlay: (projectId: string) => void;
  onShowMenu: (summary: ProjectSummary) => void;
}

/** The most recent project as a large card, and the others as rows. */
export function ProjectList({ summaries, onOpen, onPlay, onShowMenu }: ProjectListProps) {
  const { formatter } = useApp();

  function describeProject({ dateRange, stopCount }: ProjectSummary) {
    const stops = formatCount(stopCount, 'stop');
    return dateRange ? `${formatter.formatDateRange(dateRange, 'shortYear')} · ${stops}` : stops;
  }

  return (
    <FlashList
      data={summaries}
      keyExtractor={(summary) => summary.id}
      getItemType={(summary, index) => (index === 0 ? 'hero' : 'row')}
      // An edited project moves to the top, and the list should not scroll to follow the others.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <Text role="heading" variant="title" style={styles.title}>
          Your reels
        </Text>
      }
      renderItem={({ item: summary, index }) => {
        const cardProps = {
          summary,
          description: describeProject(summary),
          onOpen: () => onOpen(summary.id),
          onShowMenu: () => onShowMenu(summary),
        };
        return index === 0 ? (
          <ProjectHeroCard {...cardProps} onPlay={() => onPlay(summary.id)} />
        ) : (
          <ProjectRow {...cardProps} />
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xxl },
  title: { marginTop: spacing.xs, marginBottom: spacing.lg },
});
