import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useApp } from '@/stores/AppContext';
import { useOpenSettings } from '@/stores/hooks/useOpenSettings';

import { Button } from '../Button';
import { ImportMessage } from './ImportMessage';

interface LocationAccessRequestProps {
  /** Called once access is granted, or when the user goes on without it. */
  onContinue: () => void;
  onClose: () => void;
}

/** Shown while Android removes the locations from the photos that it hands to the app. */
export function LocationAccessRequest({ onContinue, onClose }: LocationAccessRequestProps) {
  const { services, libraryStore } = useApp();
  const hasLocationAccess = useStore(libraryStore, (state) => state.hasLocationAccess);
  const openSettings = useOpenSettings();
  const [isRefused, setIsRefused] = useState(false);

  const handleGrant = useEffectEvent(onContinue);
  useEffect(() => {
    if (hasLocationAccess) handleGrant();
  }, [hasLocationAccess]);

  async function requestAccess() {
    const isGranted = await services.photoLibrary.requestLocationAccess().catch(() => false);
    setIsRefused(!isGranted);
    await libraryStore.getState().refreshPermission();
  }

  return (
    <ImportMessage
      icon="map-marker-off-outline"
      tone="warning"
      title="Your phone is hiding photo locations"
      message={
        isRefused
          ? 'In Settings, turn Milereel’s access to photos off and on again, then come back. It never asks where you are now.'
          : 'Android removes the location from each photo unless you allow Milereel to read it. It never asks where you are now.'
      }
      onClose={onClose}
    >
      {isRefused ? (
        <Button label="Open Settings" icon="cog-outline" onPress={openSettings} />
      ) : (
        <Button label="Allow photo locations" onPress={requestAccess} />
      )}
      <Button label="Continue without locations" variant="secondary" onPress={onContinue} />
    </ImportMessage>
  );
}
