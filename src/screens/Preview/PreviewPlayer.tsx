import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { isSameJourneyOnMap } from '@/components/map/isSameJourneyOnMap';
import { MapHint } from '@/components/map/MapHint';
import { useMapContent } from '@/components/map/useMapContent';
import { areListsEqual, useStableValue } from '@/components/map/useStableValue';
import { buildSchedule } from '@/flyover/buildSchedule';
import type { VideoFonts } from '@/rendering/types';
import { colors, mapColors } from '@/styles/colors';
import { radii, spacing } from '@/styles/tokens';
import { MIN_EXPORT_STOP_COUNT, type Journey, type ProjectDocument } from '@/types';

import { PlayButton } from './PlayButton';
import { getAbsoluteStyle, getPreviewLayout } from './previewLayout';
import { PreviewStage } from './PreviewStage';
import { Scrubber } from './Scrubber';
import { usePlayback } from './usePlayback';

const EXPORT_DISABLED_REASON = 'Add a second stop to export';

interface PreviewPlayerProps {
  /** Has at least one stop. */
  document: ProjectDocument;
  /** Null while they load. */
  fonts: VideoFonts | null;
  onClose: () => void;
  onExport: () => void;
}

/** A name that arrives during playback must not solve the camera again. */
function hasSameSchedule(first: Journey, second: Journey): boolean {
  return (
    isSameJourneyOnMap(first, second) &&
    areListsEqual(first.stops, second.stops, (a, b) => a.caption === b.caption)
  );
}

export function PreviewPlayer({ document, fonts, onClose, onExport }: PreviewPlayerProps) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const layout = useMemo(
    () => getPreviewLayout({ width, height }, insets),
    [width, height, insets],
  );
  const { orientation } = layout;
  const isFocused = useIsFocused();
  const journey = useStableValue(document.journey, hasSameSchedule);
  const schedule = useMemo(() => buildSchedule(journey, orientation), [journey, orientation]);
  const { content } = useMapContent(journey, document.project, fonts);
  const { durationSeconds } = schedule;
  const playback = usePlayback({ durationSeconds, isReady: content !== null, isFocused });
  const canExport = journey.stops.length >= MIN_EXPORT_STOP_COUNT;
  const backgroundColor = mapColors[document.project.mapTheme].land;

  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <Pressable
        testID="preview-stage"
        // The play button does the same for a screen reader or a keyboard.
        accessible={false}
        tabIndex={-1}
        onPress={playback.getState().togglePlaying}
        style={[styles.stage, getAbsoluteStyle(layout.stage), { backgroundColor }]}
      >
        {content && fonts ? (
          <PreviewStage
            document={document}
            schedule={schedule}
            content={content}
            fonts={fonts}
            playback={playback}
            scale={layout.scale}
            isFocused={isFocused}
          />
        ) : (
          <ActivityIndicator aria-label="Loading the preview" color={colors.accent} />
        )}
        {!canExport && <MapHint text={EXPORT_DISABLED_REASON} style={styles.hint} />}
      </Pressable>
      <View style={[styles.row, styles.toolbar, getAbsoluteStyle(layout.toolbar)]}>
        <IconButton icon="close" label="Close preview" variant="floating" onPress={onClose} />
        <Button
          label="Export"
          variant="accent"
          size="compact"
          disabled={!canExport}
          accessibilityHint={canExport ? undefined : EXPORT_DISABLED_REASON}
          onPress={onExport}
        />
      </View>
      <View style={[styles.row, getAbsoluteStyle(layout.controls)]}>
        <PlayButton playback={playback} />
        <Scrubber document={document} playback={playback} timing={schedule} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.backgroundDark },
  stage: { justifyContent: 'center', overflow: 'hidden', borderRadius: radii.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  toolbar: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  hint: { bottom: spacing.xxl + spacing.sm },
});
