import { ActionSheet } from '@/components/ActionSheet';
import { GROUPING_LABELS } from '@/components/journey/GroupingControl';
import { useProjectDocument } from '@/stores/hooks/useProjectDocument';
import { MAX_PHOTO_COUNT } from '@/types';

import { useTimeline } from '../TimelineContext';
import type { ProjectSheetProps } from './ProjectSheetProps';

export function ReelMenu({ projectId, onClose }: ProjectSheetProps) {
  const { actions } = useTimeline();
  const { project, journey } = useProjectDocument(projectId);

  return (
    <ActionSheet
      title={project.title}
      onClose={onClose}
      actions={[
        {
          icon: 'image-plus-outline',
          label: 'Add photos',
          description: `${journey.photos.length} of ${MAX_PHOTO_COUNT} photos`,
          onPress: actions.addPhotos,
        },
        {
          icon: 'map-marker-multiple-outline',
          label: 'Group stops',
          description: `By ${GROUPING_LABELS[journey.groupingLevel].toLowerCase()}`,
          onPress: () => actions.showSheet({ kind: 'grouping' }),
        },
        {
          icon: 'pencil-outline',
          label: 'Rename',
          onPress: () => actions.showSheet({ kind: 'rename' }),
        },
      ]}
    />
  );
}
