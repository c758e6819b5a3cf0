import {
  isRequestFailure,
  type RequestFailure,
  type RequestResult,
  type RouteFailure,
} from '@/types';

import type { Observable } from '../device/Device';

export const MAX_CONSECUTIVE_FAILURE_COUNT = 3;
/** Long enough for the remaining requests of a journey to fail, and over before they are retried. */
export const OPEN_DURATION_MS = 10_000;

/**
 * Returns a function that sends one service's requests. It fails a request without sending it while
 * the phone is offline, and after consecutive failures, where each further timeout would be wasted.
 */
export function createCircuitBreaker(isOnline: Observable<boolean>) {
  let consecutiveFailureCount = 0;
  let openCircuit: { failure: RequestFailure; closesAt: number } | null = null;

  function recordResult(result: RequestResult<unknown, RouteFailure>) {
    if (result.ok || !isRequestFailure(result.failure)) {
      consecutiveFailureCount = 0;
    } else if (++consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT) {
      consecutiveFailureCount = 0;
      openCircuit = { failure: result.failure, closesAt: performance.now() + OPEN_DURATION_MS };
    }
  }

  return async function guardRequest<Value, Failure extends RouteFailure>(
    sendRequest: () => Promise<RequestResult<Value, Failure>>,
  ): Promise<RequestResult<Value, Failure | RequestFailure>> {
    if (!isOnline.getValue()) return { ok: false, failure: 'offline' };
    if (openCircuit && performance.now() < openCircuit.closesAt) {
      return { ok: false, failure: openCircuit.failure };
    }
    const result = await sendRequest();
    recordResult(result);
    return result;
  };
}
