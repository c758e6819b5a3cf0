import { addListener, type EventSubscription } from 'expo-media-library';

import type { PhotoPermission } from './PhotoLibrary';

/** Reports changes of the library and of the grant, which the caller passes to `setAccess`. */
export function createLibraryObserver() {
  const listeners = new Set<() => void>();
  let access: PhotoPermission['access'] | null = null;
  let nativeSubscription: EventSubscription | null = null;

  function notifyListeners() {
    for (const listener of [...listeners]) listener();
  }

  /** On iOS, observing the library without a grant would show the permission prompt. */
  function updateNativeSubscription() {
    if (listeners.size > 0 && (access === 'all' || access === 'limited')) {
      nativeSubscription ??= addListener(notifyListeners);
    } else {
      nativeSubscription?.remove();
      nativeSubscription = null;
    }
  }

  function setAccess(newAccess: PhotoPermission['access']) {
    const hasChanged = access !== null && access !== newAccess;
    access = newAccess;
    updateNativeSubscription();
    if (hasChanged) notifyListeners();
  }

  function subscribe(listener: () => void) {
    listeners.add(listener);
    updateNativeSubscription();
    return () => {
      listeners.delete(listener);
      updateNativeSubscription();
    };
  }

  return { notifyListeners, setAccess, subscribe };
}
