import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import { useApp } from '@/stores/AppContext';
import { spacing, typography } from '@/styles/tokens';
import type { Orientation, ProjectDocument } from '@/types';

import { ExportLayout } from './ExportLayout';
import { describeStep, type ProgressStep } from './exportText';
import { FrameBox } from './FrameBox';
import { LiveFrame } from './LiveFrame';
import { PosterFrame } from './PosterFrame';

interface ExportProgressProps {
  document: ProjectDocument;
  orientation: Orientation;
  step: ProgressStep;
  onBack: () => void;
}

export function ExportProgress({ document, orientation, step, onBack }: ExportProgressProps) {
  const { cancelExport, skipLookups } = useApp().exportStore.getState();
  const { title, detail, timeLeft } = describeStep(step);

  const renderFrame = (scale: number) =>
    step.kind === 'frames' ? (
      <LiveFrame orientation={orientation} scale={scale} />
    ) : (
      <PosterFrame document={document} orientation={orientation} scale={scale} />
    );

  return (
    <ExportLayout
      onBack={onBack}
      picture={
        <FrameBox orientation={orientation} theme={document.project.mapTheme}>
          {renderFrame}
        </FrameBox>
      }
      buttons={
        <>
          {step.kind === 'lookups' && (
            <Button label="Export now" variant="accent" onPress={skipLookups} />
          )}
          <Button label="Cancel" variant="secondary" onPress={cancelExport} />
        </>
      }
    >
      <View style={styles.status}>
        <View style={styles.titleRow}>
          <Text role="heading" aria-live="polite" variant="heading" style={styles.title}>
            {title}
          </Text>
          <Text aria-hidden variant="heading" color="accent" style={styles.percentage}>
            {Math.floor(step.progress * 100)}%
          </Text>
        </View>
        <ProgressBar label={title} progress={step.progress} />
        <View style={styles.details}>
          <Text color="textSecondary" numberOfLines={timeLeft ? 1 : undefined}>
            {detail}
          </Text>
          {timeLeft && <Text color="textTertiary">{timeLeft}</Text>}
        </View>
      </View>
    </ExportLayout>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.md, paddingTop: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  title: { flex: 1 },
  percentage: { fontVariant: ['tabular-nums'] },
  // Two lines are reserved, so that the picture keeps its size from one step to the next.
  details: { minHeight: 2 * typography.body.lineHeight },
});
