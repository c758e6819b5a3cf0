import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button } from '@/components/Button';
import { createPagingGesture } from '@/components/createPagingGesture';
import { PhotoGridIllustration } from '@/components/illustrations/PhotoGridIllustration';
import { RouteIllustration } from '@/components/illustrations/RouteIllustration';
import { Screen } from '@/components/Screen';
import { ScreenFooter } from '@/components/ScreenFooter';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { clampNumber } from '@/flyover/interpolation';
import type { ScreenProps } from '@/navigation/routes';
import { useSettings } from '@/stores/hooks/useSettings';
import { colors } from '@/styles/colors';
import { durations, radii, spacing } from '@/styles/tokens';
import { MAX_PHOTO_COUNT } from '@/types';

import { TimelineIllustration } from './TimelineIllustration';
import { VideoIllustration } from './VideoIllustration';

const ILLUSTRATION_HEIGHT_SHARE = 0.43;

const STEPS = [
  {
    Illustration: PhotoGridIllustration,
    title: 'Pick your photos',
    text: `Choose up to ${MAX_PHOTO_COUNT} from one trip: a day at a time, or a whole range of dates at once.`,
  },
  {
    Illustration: RouteIllustration,
    title: 'Watch the route appear',
    text: 'Milereel reads where and when each photo was taken, names your stops and works out how you travelled.',
  },
  {
    Illustration: TimelineIllustration,
    title: 'Make it yours',
    text: 'Add a stop, change a vehicle, write a caption. Every change can be undone.',
  },
  {
    Illustration: VideoIllustration,
    title: 'Share the video',
    text: 'Export it vertical for stories or horizontal for the big screen. It is made right on your phone.',
  },
];

export function GuideScreen({ navigation }: ScreenProps<'Guide'>) {
  const { updateSettings } = useSettings();
  const [stepIndex, setStepIndex] = useState(0);
  const { Illustration, title, text } = STEPS[stepIndex]!;
  const illustrationHeight = useWindowDimensions().height * ILLUSTRATION_HEIGHT_SHARE;
  const isLastStep = stepIndex === STEPS.length - 1;

  const markGuideSeen = useEffectEvent(() => updateSettings({ seenGuide: true }));
  useEffect(() => markGuideSeen(), []);

  function changeStep(offset: number) {
    setStepIndex((index) => clampNumber(index + offset, 0, STEPS.length - 1));
  }

  const footer = (
    <ScreenFooter style={styles.footer}>
      {stepIndex > 0 && (
        <Button
          label="Previous"
          variant="secondary"
          onPress={() => changeStep(-1)}
          style={styles.button}
        />
      )}
      <Button
        label={isLastStep ? 'Got it' : 'Next'}
        onPress={isLastStep ? navigation.goBack : () => changeStep(1)}
        style={styles.button}
      />
    </ScreenFooter>
  );

  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />} footer={footer}>
      <GestureDetector gesture={createPagingGesture(changeStep)}>
        <View collapsable={false} style={[styles.illustration, { height: illustrationHeight }]}>
          <Animated.View
            key={stepIndex}
            entering={FadeIn.duration(durations.sheetMs)}
            style={StyleSheet.absoluteFill}
          >
            <Illustration />
          </Animated.View>
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.stepBars}>
        {STEPS.map((step, index) => (
          <View
            key={step.title}
            style={[styles.stepBar, index <= stepIndex && styles.reachedBar]}
          />
        ))}
      </View>
      <View aria-live="polite" style={styles.text}>
        <Text variant="label" color="accent">
          How it works · {stepIndex + 1} of {STEPS.length}
        </Text>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text color="textSecondary">{text}</Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: {
    borderRadius: radii.hero,
    overflow: 'hidden',
    backgroundColor: colors.accentContainer,
  },
  stepBars: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.sm },
  stepBar: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.track },
  reachedBar: { backgroundColor: colors.accent },
  text: { gap: spacing.sm, marginTop: spacing.sm },
  footer: { flexDirection: 'row' },
  button: { flex: 1 },
});
