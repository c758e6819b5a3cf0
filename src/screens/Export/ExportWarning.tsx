import type { ExportOmissions } from '@/services/export/ExportStep';
import { useApp } from '@/stores/AppContext';
import { useIsOnline } from '@/stores/hooks/useIsOnline';
import type { Orientation, ProjectDocument } from '@/types';

import { ExportMessage, type Message } from './ExportMessage';
import { OmittedPhotos } from './OmittedPhotos';
import { Poster } from './Poster';

interface ExportWarningProps {
  document: ProjectDocument;
  orientation: Orientation;
  omissions: ExportOmissions;
  onBack: () => void;
}

function describeOmissions(omissions: ExportOmissions, isOnline: boolean): Message {
  const { missingTileCount, tileCount } = omissions;
  const advice = isOnline ? 'Check your connection and try again' : 'Go online and try again';
  if (missingTileCount === 0) {
    return {
      icon: 'image-off-outline',
      tone: 'warning',
      title: 'Some photos didn’t load',
      text: `They may be stored only in the cloud. ${advice}, or export without them.`,
    };
  }
  const isPartial = missingTileCount < tileCount;
  const percentage = Math.max(1, Math.floor((100 * missingTileCount) / tileCount));
  const missingPart = isPartial ? `${percentage}% of the map` : 'the map';
  return {
    icon: 'map-marker-alert-outline',
    tone: 'warning',
    title: isPartial ? 'Part of the map is missing' : 'The map is missing',
    text: `We couldn’t download ${missingPart} along your route. ${advice}, or export with plain land and water in its place.`,
  };
}

export function ExportWarning({ document, orientation, omissions, onBack }: ExportWarningProps) {
  const { answerWarning } = useApp().exportStore.getState();
  return (
    <ExportMessage
      {...describeOmissions(omissions, useIsOnline())}
      poster={<Poster document={document} orientation={orientation} />}
      actions={[
        { label: 'Try again', onPress: () => answerWarning('retry') },
        { label: 'Export anyway', onPress: () => answerWarning('continue') },
      ]}
      onBack={onBack}
    >
      <OmittedPhotos journey={document.journey} photos={omissions.omittedPhotos} />
    </ExportMessage>
  );
}
