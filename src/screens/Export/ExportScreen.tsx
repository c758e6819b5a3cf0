import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { ScreenProps } from '@/navigation/routes';
import { useApp } from '@/stores/AppContext';
import { useProjectDocument } from '@/stores/hooks/useProjectDocument';
import { type FrameRate, MIN_EXPORT_STOP_COUNT, type Orientation } from '@/types';

import { ExportDone } from './ExportDone';
import { ExportMessage } from './ExportMessage';
import { ExportProgress } from './ExportProgress';
import { ExportSetup } from './ExportSetup';
import { ExportStopped } from './ExportStopped';
import { ExportWarning } from './ExportWarning';
import { useDiscardGuard, type WorkAtRisk } from './useDiscardGuard';
import { useIsLandscape } from './useIsLandscape';

export function ExportScreen({ route, navigation }: ScreenProps<'Export'>) {
  const { projectId } = route.params;
  const { exportStore } = useApp();
  const document = useProjectDocument(projectId);
  const { job: latestJob, step, result, dismissJob } = useStore(exportStore);
  const job = latestJob?.projectId === projectId ? latestJob : null;

  const isLandscape = useIsLandscape();
  const [chosenOrientation, setChosenOrientation] = useState<Orientation | null>(null);
  const [preferredFps, setPreferredFps] = useState<FrameRate>(30);
  const [deliveredJobId, setDeliveredJobId] = useState<string | null>(null);
  const defaultOrientation = isLandscape ? 'horizontal' : document.project.lastExportOrientation;

  function getWorkAtRisk(): WorkAtRisk {
    if (job && step) return 'runningJob';
    return job && result && job.id !== deliveredJobId ? 'unsavedVideo' : null;
  }
  const { guardAction, dialog } = useDiscardGuard(getWorkAtRisk());

  useEffect(() => dismissJob, [dismissJob]);

  function exportAgain(orientation: Orientation) {
    guardAction(() => {
      setChosenOrientation(orientation);
      dismissJob();
    });
  }

  function renderState() {
    const onBack = () => navigation.goBack();
    const common = { document, onBack };
    if (document.journey.stops.length < MIN_EXPORT_STOP_COUNT) {
      return (
        <ExportMessage
          icon="map-marker-plus-outline"
          tone="accent"
          title="Add another stop"
          text={`A video needs at least ${MIN_EXPORT_STOP_COUNT} stops, so that it has a route to follow.`}
          actions={[{ label: 'Back to your reel', onPress: onBack }]}
          onBack={onBack}
        />
      );
    }
    if (!job) {
      return (
        <ExportSetup
          {...common}
          orientation={chosenOrientation ?? defaultOrientation ?? 'vertical'}
          preferredFps={preferredFps}
          onOrientationChange={setChosenOrientation}
          onFpsChange={setPreferredFps}
        />
      );
    }
    if (step?.kind === 'warning') {
      return <ExportWarning {...common} orientation={job.orientation} omissions={step.omissions} />;
    }
    if (step) return <ExportProgress {...common} orientation={job.orientation} step={step} />;
    if (!result) return <ExportStopped {...common} job={job} />;
    return (
      <ExportDone
        {...common}
        job={job}
        result={result}
        onDelivered={() => setDeliveredJobId(job.id)}
        onExportAgain={exportAgain}
      />
    );
  }

  return (
    <>
      {renderState()}
      {dialog}
    </>
  );
}
