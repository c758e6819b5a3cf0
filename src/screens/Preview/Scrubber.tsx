import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/Text';
import type { Timing } from '@/flyover/types';
import { formatClock } from '@/formatting/text';
import { spacing } from '@/styles/tokens';
import type { ProjectDocument } from '@/types';

import type { Playback } from './createPlayback';
import { describeTime, findAdjacentStopTime } from './playbackPosition';
import { ScrubberTrack } from './ScrubberTrack';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  document: ProjectDocument;
  playback: Playback;
  timing: Timing;
}

/** The track and the clock. It renders once a second and at each new part of the video. */
export function Scrubber({ document, playback, timing }: ScrubberProps) {
  const wholeSeconds = useStore(playback, (state) => Math.round(state.timeSeconds));
  const description = useStore(playback, (state) =>
    describeTime(document, timing, state.timeSeconds),
  );
  const clock = formatClock(wholeSeconds);
  const totalClock = formatClock(timing.durationSeconds);

  function stepToStop({ nativeEvent }: AccessibilityActionEvent) {
    const { timeSeconds, pause, seek } = playback.getState();
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    pause();
    seek(findAdjacentStopTime(timing, timeSeconds, step));
  }

  return (
    <>
      <View
        accessible
        // `role="slider"` has no trait on iOS, so VoiceOver would not offer the two actions.
        accessibilityRole="adjustable"
        aria-label="Video position"
        aria-valuemin={0}
        aria-valuemax={Math.round(timing.durationSeconds)}
        aria-valuenow={wholeSeconds}
        aria-valuetext={`${clock} of ${totalClock}. ${description}`}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepToStop}
        style={styles.slider}
      >
        <ScrubberTrack playback={playback} timing={timing} />
      </View>
      <Text
        aria-hidden
        variant="captionStrong"
        color="textInverse"
        maxFontSizeMultiplier={1.3}
        style={styles.clock}
      >
        {`${clock} / ${totalClock}`}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  slider: { flex: 1, marginHorizontal: spacing.sm },
  clock: { fontVariant: ['tabular-nums'] },
});
