import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type { RequestFailure } from '@/types';

/** By status, for a response without `Retry-After`. A block ends only after a time without requests. */
const DEFAULT_PAUSE_MS: Record<number, number> = {
  403: 15 * millisecondsInMinute,
  429: millisecondsInMinute,
};
const MAX_PAUSE_MS = millisecondsInDay;

/** Null when the body holds the answer. OSRM reports "no route" in the body of a 400. */
export function classifyStatus(status: number): RequestFailure | null {
  if (status === 200 || status === 400) return null;
  if (status === 429) return 'rateLimited';
  return status > 400 && status < 500 ? 'refused' : 'unavailable';
}

/** `retryAfter` is the header's value: a number of seconds or an HTTP date. */
export function getPauseMs(status: number, retryAfter: unknown, now: number): number {
  const text = typeof retryAfter === 'string' ? retryAfter.trim() : '';
  const requestedMs = /^\d+$/.test(text) ? Number(text) * 1000 : Date.parse(text) - now;
  if (Number.isNaN(requestedMs)) return DEFAULT_PAUSE_MS[status] ?? 0;
  return Math.min(requestedMs, MAX_PAUSE_MS);
}
