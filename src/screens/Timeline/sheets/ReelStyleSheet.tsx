import { StyleSheet, View } from 'react-native';

import { Choice } from '@/components/Choice';
import { RouteThumbnail } from '@/components/map/RouteThumbnail';
import { MarkerPicker } from '@/components/MarkerPicker';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { formatCount } from '@/formatting/text';
import { useJourneyEditor } from '@/stores/hooks/useJourneyEditor';
import { useProjectDocument } from '@/stores/hooks/useProjectDocument';
import { colors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';
import type { MapTheme } from '@/types';

import type { ProjectSheetProps } from './ProjectSheetProps';

const MAP_THEMES: { mapTheme: MapTheme; label: string }[] = [
  { mapTheme: 'light', label: 'Light' },
  { mapTheme: 'dark', label: 'Dark' },
];

const RING_WIDTH = 2;

/** The reel's marker style and map theme. A choice applies at once. */
export function ReelStyleSheet({ projectId, onClose }: ProjectSheetProps) {
  const { project, journey } = useProjectDocument(projectId);
  const { updateProject } = useJourneyEditor(projectId);
  const previewPhoto = journey.photos.find((photo) => photo.stopId !== null && !photo.isMissing);
  const overrideCount = journey.stops.filter((stop) => stop.markerOverride !== null).length;

  return (
    <Sheet title="Style" onClose={onClose}>
      <Section title="Markers">
        <MarkerPicker value={project} onChange={updateProject} assetUri={previewPhoto?.assetUri} />
        {overrideCount > 0 && (
          <Text variant="caption" color="textSecondary">
            This won’t change the marker you chose for {formatCount(overrideCount, 'stop')}.
          </Text>
        )}
      </Section>
      <Section title="Map">
        <View role="radiogroup" aria-label="Map" style={styles.themes}>
          {MAP_THEMES.map(({ mapTheme, label }) => {
            const isSelected = mapTheme === project.mapTheme;
            return (
              <Choice
                key={mapTheme}
                label={label}
                isSelected={isSelected}
                onSelect={() => updateProject({ mapTheme })}
                style={styles.theme}
              >
                <View style={[styles.ring, isSelected && styles.selectedRing]}>
                  <RouteThumbnail
                    journey={journey}
                    appearance={{ ...project, mapTheme }}
                    style={styles.thumbnail}
                  />
                </View>
                <Text variant="captionStrong" color={isSelected ? 'accent' : 'text'}>
                  {label}
                </Text>
              </Choice>
            );
          })}
        </View>
      </Section>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  themes: { flexDirection: 'row', gap: spacing.sm },
  theme: { flex: 1, alignItems: 'center', gap: spacing.xs },
  ring: {
    alignSelf: 'stretch',
    padding: RING_WIDTH,
    borderWidth: RING_WIDTH,
    borderColor: colors.background,
    borderRadius: radii.card,
  },
  selectedRing: { borderColor: colors.accent },
  thumbnail: { height: 100, borderRadius: radii.card - 2 * RING_WIDTH },
});
