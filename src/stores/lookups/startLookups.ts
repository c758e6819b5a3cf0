import {
  applyNameResult,
  applyRouteResult,
  listNameRequests,
  listRouteRequests,
  type NameRequest,
  retryNetworkFallbacks,
  type RouteRequest,
} from '@/journey/edits/lookups';
import { getCoordinateKey } from '@/journey/naming/coordinateText';
import type { Device } from '@/services/device/Device';
import type { Geocoder } from '@/services/geocoder/Geocoder';
import type { Router } from '@/services/router/Router';
import { isRequestFailure } from '@/types';

import type { ProjectStore } from '../projectStore';
import { subscribeToUndo } from '../subscribeToUndo';
import { createLookupWorker } from './createLookupWorker';

export const FIRST_RETRY_DELAY_MS = 30_000;

interface LookupOptions {
  projectStore: ProjectStore;
  geocoder: Geocoder;
  router: Router;
  device: Pick<Device, 'isOnline' | 'isForeground'>;
}

/**
 * Fills in pending names and road routes in the background, also those that an earlier run of the
 * app left. Failures are retried when the network or the app returns, and after a delay that doubles
 * each time, because the services' policies forbid periodic requests. Returns the stop function.
 */
export function startLookups({ projectStore, geocoder, router, device }: LookupOptions) {
  const { syncJourney, loadProject, summaries } = projectStore.getState();
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isStopped = false;

  const nameWorker = createLookupWorker<NameRequest>(
    projectStore,
    {
      listRequests: (journey) => (isStopped ? [] : listNameRequests(journey)),
      getRequestKey: ({ coordinates }) => getCoordinateKey(coordinates),
      async resolveRequest(projectId, request) {
        const result = await geocoder.reverse(request.coordinates.lat, request.coordinates.lon);
        if (!result.ok) return false;
        await syncJourney(projectId, (journey) => applyNameResult(journey, request, result.value));
        return true;
      },
    },
    scheduleRetry,
  );

  const routeWorker = createLookupWorker<RouteRequest>(
    projectStore,
    {
      listRequests: (journey) => (isStopped ? [] : listRouteRequests(journey)),
      getRequestKey: ({ legId }) => legId,
      async resolveRequest(projectId, request) {
        const result = await router.route(request.vehicle, request.from, request.to);
        await syncJourney(projectId, (journey) => applyRouteResult(journey, request, result));
        if (!result.ok && isRequestFailure(result.failure)) scheduleRetry();
        return true;
      },
    },
    scheduleRetry,
  );

  function scheduleRetry() {
    if (retryTimer !== undefined || isStopped) return;
    retryTimer = setTimeout(retryFailures, retryDelayMs);
    retryDelayMs *= 2;
  }

  function retryFallbacks(projectId: string) {
    return syncJourney(projectId, retryNetworkFallbacks).catch(scheduleRetry);
  }

  function retryFailures() {
    clearTimeout(retryTimer);
    retryTimer = undefined;
    if (!device.isOnline.getValue() || !device.isForeground.getValue()) return;
    nameWorker.retryFailures();
    routeWorker.retryFailures();
    Object.keys(projectStore.getState().documents).forEach(retryFallbacks);
  }

  function resetDelayAndRetry() {
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    retryFailures();
  }

  const unsubscribers = [
    projectStore.subscribe(() => {
      nameWorker.startRequests();
      routeWorker.startRequests();
    }),
    subscribeToUndo(projectStore, retryFallbacks),
    device.isOnline.subscribe(resetDelayAndRetry),
    device.isForeground.subscribe(resetDelayAndRetry),
  ];

  for (const { id } of summaries.filter((summary) => summary.hasPendingLookups)) {
    // Opening the project reports a load error to the user.
    loadProject(id).then(
      () => retryFallbacks(id),
      () => undefined,
    );
  }

  return function stopLookups() {
    isStopped = true;
    clearTimeout(retryTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
