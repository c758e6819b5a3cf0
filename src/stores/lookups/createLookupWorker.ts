import type { Journey } from '@/types';

import type { ProjectStore } from '../projectStore';

interface LookupKind<Request> {
  listRequests(journey: Journey): Request[];
  /** Equal for requests that would get the same answer. */
  getRequestKey(request: Request): string;
  /** Sends the request and saves its result. Resolves to false if it is still pending. */
  resolveRequest(projectId: string, request: Request): Promise<boolean>;
}

interface LookupWorker {
  /** Works through the pending requests, unless it is doing so already. */
  startRequests(): void;
  /** Starts again, including the requests that have failed. */
  retryFailures(): void;
}

/**
 * Sends one request at a time, for the active project first. It reads the store again before each
 * request, so an edit made meanwhile never causes a request that is no longer needed.
 */
export function createLookupWorker<Request>(
  projectStore: ProjectStore,
  kind: LookupKind<Request>,
  onFailure: () => void,
): LookupWorker {
  const failedKeys = new Set<string>();
  let isRunning = false;

  function findNextRequest() {
    const { documents, activeProjectId } = projectStore.getState();
    const activeFirst = Object.values(documents).sort(
      (first, second) =>
        Number(second.project.id === activeProjectId) -
        Number(first.project.id === activeProjectId),
    );
    for (const { project, journey } of activeFirst) {
      const request = kind
        .listRequests(journey)
        .find((candidate) => !failedKeys.has(kind.getRequestKey(candidate)));
      if (request) return { projectId: project.id, request };
    }
    return null;
  }

  async function resolvePendingRequests() {
    isRunning = true;
    for (let next = findNextRequest(); next; next = findNextRequest()) {
      // A rejection means that the result could not be saved; it is retried like a failed request.
      const isResolved = await kind.resolveRequest(next.projectId, next.request).catch(() => false);
      if (isResolved) continue;
      failedKeys.add(kind.getRequestKey(next.request));
      onFailure();
    }
    isRunning = false;
  }

  function startRequests() {
    if (!isRunning) void resolvePendingRequests();
  }

  return {
    startRequests,
    retryFailures() {
      failedKeys.clear();
      startRequests();
    },
  };
}
