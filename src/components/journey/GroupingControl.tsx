import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/formatting/text';
import { regroupJourney } from '@/journey/edits/regroupJourney';
import { summarizeGrouping } from '@/journey/grouping/summarizeGrouping';
import { useJourneyEditor } from '@/stores/hooks/useJourneyEditor';
import { useProjectDocument } from '@/stores/hooks/useProjectDocument';
import { spacing } from '@/styles/tokens';
import { GROUPING_LEVELS, type GroupingLevel, MAX_STOP_COUNT } from '@/types';

import { Notice } from '../Notice';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';

export const GROUPING_LABELS: Record<GroupingLevel, string> = {
  city: 'City',
  area: 'Area',
  spot: 'Spot',
};

const GROUPING_DESCRIPTIONS: Record<GroupingLevel, string> = {
  city: 'One stop for each town or city.',
  area: 'One stop for each neighbourhood, beach or park.',
  spot: 'One stop for each sight, café or viewpoint.',
};

/** Chooses the grouping level, and shows the stop count that each level gives. */
export function GroupingControl({ projectId }: { projectId: string }) {
  const { journey } = useProjectDocument(projectId);
  const { applyEdit } = useJourneyEditor(projectId);
  const { stopCounts, isWidened, recommendedLevel } = useMemo(
    () => summarizeGrouping(journey),
    [journey],
  );

  function changeLevel(level: GroupingLevel) {
    void applyEdit((current, context) => regroupJourney(current, level, context));
  }

  return (
    <View style={styles.container}>
      <SegmentedControl
        label="Group photos by"
        options={GROUPING_LEVELS.map((level) => ({
          value: level,
          label: `${GROUPING_LABELS[level]} · ${stopCounts[level]}`,
        }))}
        value={journey.groupingLevel}
        onChange={changeLevel}
      />
      <Text variant="caption" color="textSecondary" style={styles.description}>
        {GROUPING_DESCRIPTIONS[journey.groupingLevel]}
      </Text>
      {isWidened && (
        <Notice
          message={`A reel holds up to ${MAX_STOP_COUNT} stops, so we joined places that are close together. Every photo is still here.`}
        />
      )}
      {recommendedLevel !== null && recommendedLevel !== journey.groupingLevel && (
        <Notice
          tone="accent"
          message={`${GROUPING_LABELS[recommendedLevel]} suits this trip best, with ${formatCount(stopCounts[recommendedLevel], 'stop')}.`}
          action={{
            label: `Use ${GROUPING_LABELS[recommendedLevel]}`,
            onPress: () => changeLevel(recommendedLevel),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  description: { paddingHorizontal: spacing.xs },
});
