import { memo, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useLayoutSize } from '@/components/map/useLayoutSize';
import type { Timing } from '@/flyover/types';
import { colors } from '@/styles/colors';
import { durations, radii, sizes } from '@/styles/tokens';

import type { Playback, PlaybackState } from './createPlayback';
import { listDwells } from './playbackPosition';

const TRACK_HEIGHT = 5;
const THUMB_SIZE = 18;
const DRAGGED_THUMB_SCALE = 1.3;
const MAX_TICK_WIDTH = 3;

/** On a long trip the ticks narrow, so that they cover at most this share of the track. */
const MAX_TICK_COVERAGE = 0.25;

interface ScrubberTrackProps {
  playback: Playback;
  timing: Timing;
}

/** A progress bar with a gap at each stop. A touch or a drag seeks. */
export const ScrubberTrack = memo(function ScrubberTrack({ playback, timing }: ScrubberTrackProps) {
  const { size, onLayout } = useLayoutSize();
  const trackWidth = size.width - THUMB_SIZE;
  const { durationSeconds } = timing;
  const progress = useSharedValue(0);
  const thumbScale = useSharedValue(1);

  useEffect(() => {
    const followClock = (state: PlaybackState) => {
      if (!state.isScrubbing) progress.set(state.timeSeconds / state.durationSeconds);
    };
    followClock(playback.getState());
    return playback.subscribe(followClock);
  }, [playback, progress]);

  const gesture = useMemo(() => {
    const { seek, setScrubbing } = playback.getState();
    const moveThumb = (x: number) => {
      'worklet';
      const fraction = Math.max(0, Math.min(1, (x - THUMB_SIZE / 2) / trackWidth));
      progress.set(fraction);
      scheduleOnRN(seek, fraction * durationSeconds);
    };
    return Gesture.Pan()
      .withTestId('scrubber')
      .minDistance(0)
      .onBegin(({ x }) => {
        scheduleOnRN(setScrubbing, true);
        thumbScale.set(withTiming(DRAGGED_THUMB_SCALE, { duration: durations.shortMs }));
        moveThumb(x);
      })
      .onUpdate(({ x }) => moveThumb(x))
      .onFinalize(() => {
        thumbScale.set(withTiming(1, { duration: durations.shortMs }));
        scheduleOnRN(setScrubbing, false);
      });
  }, [playback, progress, thumbScale, trackWidth, durationSeconds]);

  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (progress.get() - 1) * trackWidth }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * trackWidth }, { scale: thumbScale.get() }],
  }));

  const dwells = listDwells(timing);
  const tickWidth = Math.min(MAX_TICK_WIDTH, (trackWidth * MAX_TICK_COVERAGE) / dwells.length);
  return (
    <GestureDetector gesture={gesture}>
      <View onLayout={onLayout} style={styles.touchArea}>
        <View style={styles.track}>
          <Animated.View style={[styles.fill, fillStyle]} />
          {dwells.map(({ stopIndex, startSeconds }) => {
            const left = (startSeconds / durationSeconds) * trackWidth - tickWidth / 2;
            return (
              <View
                key={stopIndex}
                testID="stop-tick"
                style={[styles.tick, { left, width: tickWidth }]}
              />
            );
          })}
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  touchArea: { height: sizes.touchTarget, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: THUMB_SIZE / 2,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.controlOnDark,
  },
  fill: { flex: 1, backgroundColor: colors.accentOnDark },
  tick: { position: 'absolute', height: TRACK_HEIGHT, backgroundColor: colors.backgroundDark },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.background,
  },
});
