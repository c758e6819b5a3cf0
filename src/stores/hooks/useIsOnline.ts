import { useSyncExternalStore } from 'react';

import { useApp } from '../AppContext';

export function useIsOnline(): boolean {
  const { isOnline } = useApp().services.device;
  return useSyncExternalStore(isOnline.subscribe, isOnline.getValue);
}
