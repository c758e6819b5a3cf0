import { useStore } from 'zustand';

import { Notice } from '@/components/Notice';
import { formatCount } from '@/formatting/text';
import { useApp } from '@/stores/AppContext';
import { useOpenSettings } from '@/stores/hooks/useOpenSettings';
import { useRequestPhotoAccess } from '@/stores/hooks/useRequestPhotoAccess';

import { useTimeline } from './TimelineContext';
import { useJourneySelector } from './useJourneySelector';

/** Warns when the reel's photos cannot be shown: access is off, or some have left the library. */
export function PhotoNotices() {
  const { libraryStore } = useApp();
  const requestPhotoAccess = useRequestPhotoAccess();
  const openSettings = useOpenSettings();
  const { actions } = useTimeline();
  const permission = useStore(libraryStore, (state) => state.permission);
  const { photoCount, missingCount } = useJourneySelector(({ photos }) => ({
    photoCount: photos.length,
    missingCount: photos.filter((photo) => photo.isMissing).length,
  }));

  if (photoCount > 0 && permission.access === 'none') {
    return (
      <Notice
        tone="warning"
        icon="image-lock-outline"
        message="Photo access is off, so your photos won’t play."
        action={
          permission.canAskAgain
            ? { label: 'Allow access', onPress: requestPhotoAccess }
            : { label: 'Open Settings', onPress: openSettings }
        }
      />
    );
  }
  if (missingCount === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="image-off-outline"
      message={`${formatCount(missingCount, 'photo')} ${missingCount === 1 ? 'is' : 'are'} missing and won’t play.`}
      action={{ label: 'Review', onPress: () => actions.showSheet({ kind: 'missingPhotos' }) }}
    />
  );
}
