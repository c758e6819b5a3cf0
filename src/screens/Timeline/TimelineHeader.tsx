import { useLayoutState } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SuggestionList } from '@/components/journey/SuggestionList';
import { RouteMap } from '@/components/map/RouteMap';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { buildTiming } from '@/flyover/buildTiming';
import type { Formatter } from '@/formatting/createFormatter';
import { formatClock, formatCount } from '@/formatting/text';
import { getJourneyTotals } from '@/journey/totals';
import { useApp } from '@/stores/AppContext';
import { useProjectDocument } from '@/stores/hooks/useProjectDocument';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';
import { type Journey, MAX_VIDEO_SECONDS } from '@/types';

import { TOP_BAR_HEIGHT } from './layout';
import { PhotoNotices } from './PhotoNotices';
import { Connector } from './stops/Connector';
import { useTimeline } from './TimelineContext';
import { useMapHeight } from './useMapHeight';

/** The page's rounded corners overlap the map by this height. */
const MAP_OVERLAP = radii.hero;
/** Keeps the lowest marker above the map credit. */
const CREDIT_CLEARANCE = 36;

function describeJourney(journey: Journey, durationSeconds: number, formatter: Formatter): string {
  const { stopCount, distanceM } = getJourneyTotals(journey);
  const stops = formatCount(stopCount, 'stop');
  if (journey.legs.length === 0) return `${stops} · ${formatCount(journey.photos.length, 'photo')}`;
  return `${stops} · ${formatter.formatDistance(distanceM)} · ${formatClock(durationSeconds)} video`;
}

/** Everything above the first stop: the route, the title, and what needs attention. */
export function TimelineHeader() {
  const { formatter } = useApp();
  const { projectId } = useTimeline();
  const { project, journey } = useProjectDocument(projectId);
  const { durationSeconds, isCondensed } = useMemo(() => buildTiming(journey), [journey]);
  const insets = useSafeAreaInsets();
  const mapHeight = useMapHeight();
  // FlashList measures its header only when it renders, and drop targets depend on that height.
  const [, reportHeight] = useLayoutState(0);

  return (
    <View onLayout={({ nativeEvent }) => reportHeight(nativeEvent.layout.height)}>
      <RouteMap
        journey={journey}
        appearance={project}
        padding={{
          top: insets.top + TOP_BAR_HEIGHT + spacing.sm,
          right: spacing.xxl,
          bottom: MAP_OVERLAP + CREDIT_CLEARANCE,
          left: spacing.xxl,
        }}
        bottomInset={MAP_OVERLAP}
        style={{ height: mapHeight + MAP_OVERLAP }}
      />
      <View style={styles.page}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={3}>
            {project.title}
          </Text>
          <Text color="textSecondary">{describeJourney(journey, durationSeconds, formatter)}</Text>
        </View>
        <PhotoNotices />
        {isCondensed && (
          <Notice
            icon="fast-forward-outline"
            message={`Condensed to fit ${MAX_VIDEO_SECONDS} seconds. Fewer stops give each one more time.`}
          />
        )}
        <SuggestionList projectId={projectId} previewCount={1} />
      </View>
      {journey.stops.length > 0 && <Connector insertIndex={0} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    gap: spacing.sm,
    marginTop: -MAP_OVERLAP,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.background,
  },
  titles: { gap: 2, paddingBottom: spacing.xs },
});
