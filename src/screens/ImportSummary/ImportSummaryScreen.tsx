import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BusyLabel } from '@/components/BusyLabel';
import { Button } from '@/components/Button';
import { GroupingControl } from '@/components/journey/GroupingControl';
import { SuggestionList } from '@/components/journey/SuggestionList';
import { RouteMap } from '@/components/map/RouteMap';
import { MapPanel } from '@/components/MapPanel';
import { Notice } from '@/components/Notice';
import { ScreenFooter } from '@/components/ScreenFooter';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { formatCount } from '@/formatting/text';
import type { ScreenProps } from '@/navigation/routes';
import { useApp } from '@/stores/AppContext';
import { describeSaveError } from '@/stores/describeSaveError';
import { useProjectDocument } from '@/stores/hooks/useProjectDocument';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';

import { JourneyFigures } from './JourneyFigures';
import { NoLocations } from './NoLocations';

const MAP_HEIGHT_SHARE = 0.38;

export function ImportSummaryScreen({ navigation, route }: ScreenProps<'ImportSummary'>) {
  const { projectId, unreadableCount } = route.params;
  const { projectStore, snackbarStore } = useApp();
  const { project, journey } = useProjectDocument(projectId);
  const insets = useSafeAreaInsets();
  const mapHeight = useWindowDimensions().height * MAP_HEIGHT_SHARE + radii.hero;
  const locatedCount = journey.photos.filter((photo) => photo.lat !== null).length;
  const unlocatedCount = journey.photos.length - locatedCount;
  const isRouting = journey.legs.some((leg) => leg.routeStatus === 'pending');
  const openTimeline = () => navigation.replace('Timeline', { projectId });

  function chooseOtherPhotos() {
    navigation.replace('PhotoImport');
    projectStore
      .getState()
      .deleteProject(projectId)
      .catch((error) => snackbarStore.getState().showMessage(describeSaveError(error)));
  }

  if (locatedCount === 0) {
    return (
      <NoLocations
        photoCount={unlocatedCount}
        onOpenTimeline={openTimeline}
        onChooseOtherPhotos={chooseOtherPhotos}
        onClose={navigation.goBack}
      />
    );
  }

  return (
    <View style={styles.screen}>
      <RouteMap
        journey={journey}
        appearance={project}
        padding={{ top: insets.top + spacing.xxl, right: 48, bottom: radii.hero + 44, left: 48 }}
        bottomInset={radii.hero}
        style={{ height: mapHeight }}
      />
      <MapPanel>
        <ScrollView contentContainerStyle={styles.content}>
          <View style={styles.heading}>
            <Text role="heading" variant="headline">
              Your route is ready
            </Text>
            <Text color="textSecondary">
              {locatedCount} with location, {unlocatedCount} without
            </Text>
          </View>
          <JourneyFigures journey={journey} />
          <Section title="Group photos by">
            <GroupingControl projectId={projectId} />
          </Section>
          {unreadableCount > 0 && (
            <Notice
              tone="warning"
              message={`We couldn’t read ${formatCount(unreadableCount, 'photo')}. Look in Unplaced on the timeline.`}
            />
          )}
          <SuggestionList projectId={projectId} />
        </ScrollView>
        <ScreenFooter>
          {isRouting && (
            <View style={styles.status}>
              <BusyLabel text="Finding the roads…" />
            </View>
          )}
          <Button label="Open timeline" onPress={openTimeline} />
        </ScreenFooter>
      </MapPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { padding: spacing.screen, paddingTop: spacing.xl, gap: spacing.lg },
  status: { alignItems: 'center' },
  heading: { gap: spacing.xs },
});
