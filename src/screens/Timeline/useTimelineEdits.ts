import { useMemo } from 'react';

import { formatCount } from '@/formatting/text';
import { movePhotos, removePhotos } from '@/journey/edits/photoEdits';
import { deleteStop, mergeWithNextStop, moveStop } from '@/journey/edits/stopEdits';
import { useJourneyEditor } from '@/stores/hooks/useJourneyEditor';
import type { Photo, Stop } from '@/types';

function listIds(photos: Photo[]): string[] {
  return photos.map((photo) => photo.id);
}

/** The timeline's edits. Each confirms itself in the snackbar, with Undo. */
export function useTimelineEdits(projectId: string) {
  const { applyEdit } = useJourneyEditor(projectId);

  return useMemo(
    () => ({
      moveStop: (stop: Stop, toIndex: number) =>
        applyEdit(
          (journey, context) => moveStop(journey, stop.id, toIndex, context),
          `${stop.placeName} is now stop ${toIndex + 1}`,
        ),
      mergeWithNextStop: (stop: Stop) =>
        applyEdit(
          (journey, context) => mergeWithNextStop(journey, stop.id, context),
          'Stops merged',
        ),
      deleteStop: (stop: Stop) =>
        applyEdit(
          (journey, context) => deleteStop(journey, stop.id, context),
          `${stop.placeName} deleted`,
        ),
      movePhotos: (photos: Photo[], stop: Stop) =>
        applyEdit(
          (journey, context) => movePhotos(journey, listIds(photos), stop.id, context),
          `${formatCount(photos.length, 'photo')} moved to ${stop.placeName}`,
        ),
      removePhotos: (photos: Photo[]) =>
        applyEdit(
          (journey, context) => removePhotos(journey, listIds(photos), context),
          `${formatCount(photos.length, 'photo')} removed from this reel`,
        ),
    }),
    [applyEdit],
  );
}

export type TimelineEdits = ReturnType<typeof useTimelineEdits>;
