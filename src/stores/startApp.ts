import { createFormatter } from '@/formatting/createFormatter';
import type { Services } from '@/services/Services';

import { createExportStore } from './exportStore';
import { loadLibraryStore } from './libraryStore';
import { createLookupClients } from './lookups/createLookupClients';
import { startLookups } from './lookups/startLookups';
import { loadProjectStore } from './projectStore';
import { loadSettingsStore } from './settingsStore';
import { createSnackbarStore } from './snackbarStore';
import { watchMissingPhotos } from './watchMissingPhotos';

/** Opens the database, creates the stores and starts their background work. */
export async function startApp(services: Services) {
  const { device, photoLibrary, createId } = services;
  const [storage, settingsStore] = await Promise.all([
    services.openStorage(),
    loadSettingsStore(services),
  ]);
  const projectStore = await loadProjectStore({ repository: storage.projects, createId });
  const exportStore = createExportStore({ services, storage, projectStore });
  await exportStore.getState().recoverJobs();
  const libraryStore = await loadLibraryStore(photoLibrary);
  const { geocoder, router } = createLookupClients(services, storage.geocodeCache);

  const stopFunctions = [
    startLookups({ projectStore, geocoder, router, device }),
    watchMissingPhotos({ projectStore, libraryStore, photoLibrary }),
    // The user can change the permission in the system settings while the app is away.
    device.isForeground.subscribe(() => {
      if (device.isForeground.getValue()) void libraryStore.getState().refreshPermission();
    }),
  ];

  return {
    services,
    geocoder,
    formatter: createFormatter(device.locale),
    projectStore,
    settingsStore,
    libraryStore,
    exportStore,
    snackbarStore: createSnackbarStore(),
    stopApp: () => stopFunctions.forEach((stopWork) => stopWork()),
  };
}

export type AppModel = Awaited<ReturnType<typeof startApp>>;
