import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { useProjectDocument } from '@/stores/hooks/useProjectDocument';
import type { Stop } from '@/types';

import { useTimeline } from '../TimelineContext';
import type { ProjectSheetProps } from './ProjectSheetProps';

/** A stop's actions, which include reordering without a drag. */
export function StopMenu({ projectId, stop, onClose }: ProjectSheetProps & { stop: Stop }) {
  const { actions, edits } = useTimeline();
  const { stops, photos } = useProjectDocument(projectId).journey;
  const previousStop = stops[stop.index - 1];
  const nextStop = stops[stop.index + 1];
  const hasPhotos = photos.some((photo) => photo.stopId === stop.id);

  const menuActions: (SheetAction | undefined)[] = [
    { icon: 'pencil-outline', label: 'Edit stop', onPress: () => actions.editStop(stop.id) },
    previousStop && {
      icon: 'arrow-up',
      label: 'Move up',
      description: `Before ${previousStop.placeName}`,
      onPress: () => edits.moveStop(stop, previousStop.index),
    },
    nextStop && {
      icon: 'arrow-down',
      label: 'Move down',
      description: `After ${nextStop.placeName}`,
      onPress: () => edits.moveStop(stop, nextStop.index),
    },
    nextStop && {
      icon: 'call-merge',
      label: 'Merge with next',
      description: `One stop with ${nextStop.placeName}`,
      onPress: () => edits.mergeWithNextStop(stop),
    },
    {
      icon: 'trash-can-outline',
      label: 'Delete stop',
      description: hasPhotos ? 'Its photos move to Unplaced' : undefined,
      isDestructive: true,
      onPress: () => edits.deleteStop(stop),
    },
  ];

  return (
    <ActionSheet
      title={stop.placeName}
      actions={menuActions.filter((action) => action !== undefined)}
      onClose={onClose}
    />
  );
}
