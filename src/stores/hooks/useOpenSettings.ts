import { useApp } from '../AppContext';

/** Returns the function that opens the app's page in the system settings. */
export function useOpenSettings(): () => void {
  const { services, snackbarStore } = useApp();
  return () => {
    services.device.openSettings().catch(() => {
      snackbarStore.getState().showMessage('Open your phone’s Settings and find Milereel there.');
    });
  };
}
