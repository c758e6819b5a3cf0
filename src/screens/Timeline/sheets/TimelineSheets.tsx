import { StopPickerSheet } from '@/components/journey/StopPickerSheet';
import { RenameProjectDialog } from '@/components/RenameProjectDialog';
import { useProjectDocument } from '@/stores/hooks/useProjectDocument';

import { useTimeline } from '../TimelineContext';
import type { TimelineSheet } from '../useTimelineActions';
import { GroupingSheet } from './GroupingSheet';
import { LegSheet } from './LegSheet';
import { MissingPhotosSheet } from './MissingPhotosSheet';
import { ReelMenu } from './ReelMenu';
import { StopMenu } from './StopMenu';
import { ReelStyleSheet } from './ReelStyleSheet';

/** Shows the open sheet or dialog. */
export function TimelineSheets({ sheet }: { sheet: TimelineSheet }) {
  const { projectId, actions, edits } = useTimeline();
  const { project, journey } = useProjectDocument(projectId);
  const sheetProps = { projectId, onClose: () => actions.showSheet(null) };
  const findStop = (stopId: string) => journey.stops.find((stop) => stop.id === stopId);

  switch (sheet.kind) {
    case 'reelMenu':
      return <ReelMenu {...sheetProps} />;
    case 'rename':
      return <RenameProjectDialog {...sheetProps} currentTitle={project.title} />;
    case 'grouping':
      return <GroupingSheet {...sheetProps} />;
    case 'style':
      return <ReelStyleSheet {...sheetProps} />;
    case 'missingPhotos':
      return <MissingPhotosSheet {...sheetProps} />;
    case 'leg':
      return <LegSheet {...sheetProps} legId={sheet.legId} />;
    case 'stopMenu': {
      const stop = findStop(sheet.stopId);
      return stop && <StopMenu {...sheetProps} stop={stop} />;
    }
    case 'stopPicker':
      return (
        <StopPickerSheet
          journey={journey}
          onSelect={(stopId) => edits.movePhotos(sheet.photos, findStop(stopId)!)}
          onClose={sheetProps.onClose}
        />
      );
  }
}
