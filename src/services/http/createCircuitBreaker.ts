import type { RequestFailure, RequestResult } from '@/types';

import type { Observable } from '../device/Device';

const MAX_CONSECUTIVE_TIMEOUT_COUNT = 3;
/** Long enough for the remaining requests of a journey to fail, and over before they are retried. */
export const OPEN_DURATION_MS = 10_000;

/**
 * Returns a function that sends one service's requests. It fails a request without sending it while
 * the phone is offline, and after consecutive timeouts. Other failures do not count: they cost no
 * more time than a success, and a few requests that always fail would block those after them.
 */
export function createCircuitBreaker(isOnline: Observable<boolean>) {
  let consecutiveTimeoutCount = 0;
  let openUntil = -Infinity;

  return async function guardRequest<Value, Failure>(
    sendRequest: () => Promise<RequestResult<Value, Failure>>,
  ): Promise<RequestResult<Value, Failure | RequestFailure>> {
    if (!isOnline.getValue()) return { ok: false, failure: 'offline' };
    if (performance.now() < openUntil) return { ok: false, failure: 'timeout' };

    const result = await sendRequest();
    const isTimeout = !result.ok && result.failure === 'timeout';
    consecutiveTimeoutCount = isTimeout ? consecutiveTimeoutCount + 1 : 0;
    if (consecutiveTimeoutCount === MAX_CONSECUTIVE_TIMEOUT_COUNT) {
      consecutiveTimeoutCount = 0;
      openUntil = performance.now() + OPEN_DURATION_MS;
    }
    return result;
  };
}
