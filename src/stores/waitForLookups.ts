import { listNameRequests, listRouteRequests } from '@/journey/edits/lookups';
import type { Observable } from '@/services/device/Device';
import type { ExportStep } from '@/services/export/ExportStep';
import type { Journey } from '@/types';

import type { ProjectStore } from './projectStore';

interface WaitForLookupsOptions {
  projectStore: ProjectStore;
  projectId: string;
  isOnline: Observable<boolean>;
  /** Ends the wait early. */
  signal: AbortSignal;
  onStep: (step: ExportStep) => void;
}

function countLookups(journey: Journey | undefined): number {
  return journey ? listNameRequests(journey).length + listRouteRequests(journey).length : 0;
}

/** Resolves once the project has no pending name or route, or the phone is offline. */
export function waitForLookups(options: WaitForLookupsOptions): Promise<void> {
  const { projectStore, projectId, isOnline, signal, onStep } = options;
  let totalCount = 0;

  return new Promise((resolve) => {
    const unsubscribeFunctions = [
      projectStore.subscribe(checkLookups),
      isOnline.subscribe(checkLookups),
      () => signal.removeEventListener('abort', checkLookups),
    ];

    function checkLookups() {
      const remainingCount = countLookups(projectStore.getState().documents[projectId]?.journey);
      if (remainingCount === 0 || !isOnline.getValue() || signal.aborted) {
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        resolve();
        return;
      }
      totalCount = Math.max(totalCount, remainingCount);
      onStep({ kind: 'lookups', progress: 1 - remainingCount / totalCount, remainingCount });
    }

    signal.addEventListener('abort', checkLookups);
    checkLookups();
  });
}
