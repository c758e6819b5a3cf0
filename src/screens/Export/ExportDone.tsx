import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { formatClock } from '@/formatting/text';
import type { ExportResult } from '@/services/export/runExport';
import { useOpenSettings } from '@/stores/hooks/useOpenSettings';
import { spacing } from '@/styles/tokens';
import type { ExportJob, Orientation, ProjectDocument } from '@/types';

import { ExportLayout } from './ExportLayout';
import { formatResolution } from './exportText';
import { OmittedPhotos } from './OmittedPhotos';
import { Poster } from './Poster';
import { type DeliveryProblem, useVideoDelivery } from './useVideoDelivery';

const PROBLEM_MESSAGES: Record<DeliveryProblem, string> = {
  saveDenied: 'Milereel isn’t allowed to add videos to Photos. Allow it in Settings, or use Share.',
  saveFailed: 'We couldn’t save the video. Check that your phone has space, then try again.',
  shareFailed: 'We couldn’t share the video. Try again, or save it to Photos.',
};

interface ExportDoneProps {
  document: ProjectDocument;
  job: ExportJob;
  result: ExportResult;
  /** The video was saved or shared. */
  onDelivered: () => void;
  onExportAgain: (orientation: Orientation) => void;
  onBack: () => void;
}

export function ExportDone(props: ExportDoneProps) {
  const { document, job, result, onDelivered, onExportAgain, onBack } = props;
  const delivery = useVideoDelivery(result.outputUri, onDelivered);
  const { isSaved, problem } = delivery;
  const otherOrientation = job.orientation === 'vertical' ? 'horizontal' : 'vertical';
  const settingsAction = { label: 'Open Settings', onPress: useOpenSettings() };

  return (
    <ExportLayout
      onBack={onBack}
      picture={<Poster document={document} orientation={job.orientation} />}
      buttons={
        <>
          {problem && (
            <Notice
              tone="error"
              message={PROBLEM_MESSAGES[problem]}
              action={problem === 'saveDenied' ? settingsAction : undefined}
            />
          )}
          <Button
            label={isSaved ? 'Saved to Photos' : 'Save to Photos'}
            icon={isSaved ? 'check-circle' : 'tray-arrow-down'}
            variant={isSaved ? 'link' : 'accent'}
            aria-live="polite"
            aria-disabled={isSaved}
            isBusy={delivery.isSaving}
            onPress={isSaved ? undefined : delivery.saveVideo}
          />
          <Button
            label="Share"
            icon="share-variant-outline"
            variant={isSaved ? 'accent' : 'secondary'}
            onPress={delivery.shareVideo}
          />
        </>
      }
    >
      <View style={styles.summary}>
        <Text role="heading" aria-live="polite" variant="headline" style={styles.text}>
          Your reel is ready
        </Text>
        <Text color="textSecondary" style={styles.text}>
          {formatClock(result.durationSeconds)} · {formatResolution(job.orientation)} · {job.fps}{' '}
          fps
        </Text>
        <Button
          label={`Make a ${otherOrientation} version too`}
          variant="link"
          size="compact"
          onPress={() => onExportAgain(otherOrientation)}
        />
      </View>
      <OmittedPhotos journey={document.journey} photos={result.omissions.omittedPhotos} />
    </ExportLayout>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingTop: spacing.md },
  text: { textAlign: 'center' },
});
