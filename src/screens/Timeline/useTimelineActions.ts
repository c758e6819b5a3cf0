import { useMemo } from 'react';

import type { ScreenProps } from '@/navigation/routes';
import { useApp } from '@/stores/AppContext';
import { LIMIT_MESSAGES } from '@/stores/describeSaveError';
import { MAX_PHOTO_COUNT, MAX_STOP_COUNT, type Photo } from '@/types';

export type TimelineSheet =
  | { kind: 'reelMenu' | 'rename' | 'grouping' | 'style' | 'missingPhotos' }
  | { kind: 'stopMenu'; stopId: string }
  | { kind: 'leg'; legId: string }
  | { kind: 'stopPicker'; photos: Photo[] };

/** Opens the screens and sheets that the timeline leads to, or explains the limit that applies. */
export function useTimelineActions(
  projectId: string,
  navigation: ScreenProps<'Timeline'>['navigation'],
  showSheet: (sheet: TimelineSheet | null) => void,
) {
  const { projectStore, snackbarStore } = useApp();

  return useMemo(() => {
    const { showMessage } = snackbarStore.getState();
    const getJourney = () => projectStore.getState().documents[projectId]!.journey;

    return {
      showSheet,
      goBack: () => navigation.goBack(),
      openPreview: () => navigation.navigate('Preview', { projectId }),
      openExport: () => navigation.navigate('Export', { projectId }),
      editStop: (stopId: string) => navigation.navigate('StopEditor', { projectId, stopId }),
      insertStop(insertIndex: number) {
        if (getJourney().stops.length >= MAX_STOP_COUNT) showMessage(LIMIT_MESSAGES.stops);
        else navigation.navigate('StopEditor', { projectId, insertIndex });
      },
      addPhotos() {
        if (getJourney().photos.length >= MAX_PHOTO_COUNT) showMessage(LIMIT_MESSAGES.photos);
        else navigation.navigate('PhotoImport', { projectId });
      },
    };
  }, [projectStore, snackbarStore, projectId, navigation, showSheet]);
}

export type TimelineActions = ReturnType<typeof useTimelineActions>;
