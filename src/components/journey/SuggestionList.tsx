import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/formatting/text';
import { applySuggestion } from '@/journey/suggestions/applySuggestion';
import { describeSuggestion } from '@/journey/suggestions/describeSuggestion';
import { findSuggestions } from '@/journey/suggestions/findSuggestions';
import { useJourneyEditor } from '@/stores/hooks/useJourneyEditor';
import { useProjectDocument } from '@/stores/hooks/useProjectDocument';
import { spacing } from '@/styles/tokens';
import type { Journey } from '@/types';

import { Button } from '../Button';
import { Notice } from '../Notice';

interface SuggestionListProps {
  projectId: string;
  /** How many suggestions show until the user asks for the rest. */
  previewCount?: number;
}

/** Renders nothing when there is nothing to suggest. */
export function SuggestionList({ projectId, previewCount = 2 }: SuggestionListProps) {
  const { project, journey: latestJourney } = useProjectDocument(projectId);
  // The first search loads the land data, which must not delay the screen's first frame.
  const journey = useDeferredValue<Journey | null>(latestJourney, null);
  const { applyEdit, updateProject } = useJourneyEditor(projectId);
  const dismissedIds = project.dismissedSuggestionIds;
  const [isExpanded, setIsExpanded] = useState(false);
  const allSuggestions = useMemo(() => (journey ? findSuggestions(journey) : []), [journey]);
  const suggestions = allSuggestions.filter(({ id }) => !dismissedIds.includes(id));
  if (!journey || suggestions.length === 0) return null;

  const hiddenCount = suggestions.length - previewCount;
  return (
    <View style={styles.list}>
      {(isExpanded ? suggestions : suggestions.slice(0, previewCount)).map((suggestion) => {
        const { message, actionLabel, doneMessage } = describeSuggestion(journey, suggestion);
        return (
          <Notice
            key={suggestion.id}
            message={message}
            tone="accent"
            action={{
              label: actionLabel,
              onPress: () =>
                applyEdit(
                  (current, context) => applySuggestion(current, suggestion, context),
                  doneMessage,
                ),
            }}
            onDismiss={() =>
              updateProject({ dismissedSuggestionIds: [...dismissedIds, suggestion.id] })
            }
          />
        );
      })}
      {hiddenCount > 0 && (
        <Button
          variant="link"
          size="compact"
          label={isExpanded ? 'Show fewer' : `Show ${formatCount(hiddenCount, 'more suggestion')}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
