import { StyleSheet, View } from 'react-native';

import { BusyLabel } from '@/components/BusyLabel';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { VehiclePicker } from '@/components/VehiclePicker';
import { retryLegRoute, setLegDrawMode, setLegVehicle } from '@/journey/edits/legEdits';
import { canFollowRoads } from '@/journey/legs/vehicleRules';
import { useApp } from '@/stores/AppContext';
import { describeSaveError } from '@/stores/describeSaveError';
import { useJourneyEditor } from '@/stores/hooks/useJourneyEditor';
import { useProjectDocument } from '@/stores/hooks/useProjectDocument';
import { spacing } from '@/styles/tokens';
import type { DrawMode } from '@/types';

import { describeDrawMode, ROUTE_FAILURE_MESSAGES } from './legMessages';
import type { ProjectSheetProps } from './ProjectSheetProps';

export function LegSheet({ projectId, legId, onClose }: ProjectSheetProps & { legId: string }) {
  const { formatter, projectStore, snackbarStore } = useApp();
  const { legs, stops } = useProjectDocument(projectId).journey;
  const { applyEdit } = useJourneyEditor(projectId);
  const legIndex = legs.findIndex((leg) => leg.id === legId);
  const leg = legs[legIndex];
  if (!leg) return null;

  const fromName = stops[legIndex]!.placeName;
  const toName = stops[legIndex + 1]!.placeName;

  /** A retry is not an edit, so it adds no undo step. */
  function retryRoute() {
    projectStore
      .getState()
      .syncJourney(projectId, (journey) => retryLegRoute(journey, legId))
      .catch((error) => snackbarStore.getState().showMessage(describeSaveError(error)));
  }

  return (
    <Sheet onClose={onClose}>
      <View style={styles.titles}>
        <Text
          role="heading"
          aria-label={`${fromName} to ${toName}`}
          variant="label"
          color="textTertiary"
          numberOfLines={3}
        >
          {fromName} → {toName}
        </Text>
        <View style={styles.distance}>
          <Text variant="title">{formatter.formatDistance(leg.distanceM)}</Text>
          {leg.routeStatus === 'pending' && <BusyLabel text="Finding the road…" />}
        </View>
      </View>
      {leg.routeStatus === 'fallback' && leg.routeFailure && (
        <Notice
          tone="warning"
          message={ROUTE_FAILURE_MESSAGES[leg.routeFailure]}
          action={{ label: 'Retry', onPress: retryRoute }}
        />
      )}
      <VehiclePicker
        value={leg.vehicle}
        onChange={(vehicle) => applyEdit((journey) => setLegVehicle(journey, legId, vehicle))}
      />
      <Section title="Draw the route">
        <SegmentedControl<DrawMode>
          label="Draw the route"
          options={[
            {
              value: 'road',
              label: 'Along roads',
              icon: 'road-variant',
              disabled: !canFollowRoads(leg.vehicle),
            },
            { value: 'straight', label: 'Straight', icon: 'vector-line' },
          ]}
          value={leg.drawMode}
          onChange={(drawMode) => applyEdit((journey) => setLegDrawMode(journey, legId, drawMode))}
        />
        <Text variant="caption" color="textSecondary" style={styles.description}>
          {describeDrawMode(leg)}
        </Text>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
  distance: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  description: { paddingHorizontal: spacing.xs },
});
