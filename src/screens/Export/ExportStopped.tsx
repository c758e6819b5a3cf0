import { buildTiming } from '@/flyover/buildTiming';
import { getRequiredBytes } from '@/services/export/videoFormat';
import { useApp } from '@/stores/AppContext';
import type { ExportJob, Journey, ProjectDocument } from '@/types';

import { ExportMessage, type Message } from './ExportMessage';
import { formatMegabytes } from './exportText';
import { Poster } from './Poster';

interface ExportStoppedProps {
  document: ProjectDocument;
  /** Failed or cancelled. */
  job: ExportJob;
  onBack: () => void;
}

function describeStoppedJob({ error, fps }: ExportJob, journey: Journey): Message {
  switch (error) {
    case null:
      return {
        icon: 'movie-off-outline',
        tone: 'accent',
        title: 'Export cancelled',
        text: 'No video was saved. Your reel is unchanged.',
      };
    case 'interrupted':
      return {
        icon: 'pause',
        tone: 'warning',
        title: 'The export was interrupted',
        text: 'Milereel has to stay open while it makes your video. Your reel is safe.',
      };
    case 'storageFull': {
      const requiredBytes = getRequiredBytes(buildTiming(journey).durationSeconds, fps);
      return {
        icon: 'cellphone-remove',
        tone: 'error',
        title: 'Not enough space',
        text: `This video needs about ${formatMegabytes(requiredBytes)} free on your phone. Clear some space, then retry.`,
      };
    }
    case 'encoderFailed':
      return {
        icon: 'alert-circle-outline',
        tone: 'error',
        title: 'We couldn’t make the video',
        text: `Close any app that is playing or recording video, then retry.${fps === 60 ? ' Choosing 30 fps can also help.' : ''}`,
      };
    case 'renderFailed':
      return {
        icon: 'alert-circle-outline',
        tone: 'error',
        title: 'We couldn’t draw the video',
        text: 'Your phone may be short of memory. Close other apps, then retry.',
      };
  }
}

export function ExportStopped({ document, job, onBack }: ExportStoppedProps) {
  const { startExport, dismissJob } = useApp().exportStore.getState();
  const { projectId, orientation, fps } = job;
  return (
    <ExportMessage
      {...describeStoppedJob(job, document.journey)}
      poster={<Poster document={document} orientation={orientation} />}
      actions={[
        { label: 'Retry', onPress: () => void startExport({ projectId, orientation, fps }) },
        { label: 'Change settings', onPress: dismissJob },
      ]}
      onBack={onBack}
    />
  );
}
