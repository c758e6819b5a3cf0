import { useOpenSettings } from '@/stores/hooks/useOpenSettings';
import { useRequestPhotoAccess } from '@/stores/hooks/useRequestPhotoAccess';

import { Button } from '../Button';
import { PhotoGridIllustration } from '../illustrations/PhotoGridIllustration';
import { ImportMessage } from './ImportMessage';

interface PermissionRequestProps {
  canAskAgain: boolean;
  onClose: () => void;
}

export function PermissionRequest({ canAskAgain, onClose }: PermissionRequestProps) {
  const requestPhotoAccess = useRequestPhotoAccess();
  const openSettings = useOpenSettings();

  return canAskAgain ? (
    <ImportMessage
      icon={<PhotoGridIllustration />}
      title="Let Milereel see your photos"
      message="It reads where and when each one was taken, to draw your route. Your photos never leave this phone."
      onClose={onClose}
    >
      <Button label="Continue" onPress={requestPhotoAccess} />
    </ImportMessage>
  ) : (
    <ImportMessage
      icon="image-lock-outline"
      tone="warning"
      title="Photo access is off"
      message="Milereel builds your route from your photos, so it needs to see them. Allow access in Settings, then come back. They never leave this phone."
      onClose={onClose}
    >
      <Button label="Open Settings" icon="cog-outline" onPress={openSettings} />
    </ImportMessage>
  );
}
