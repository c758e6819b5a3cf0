import { type AxiosResponse, create as createAxiosClient } from 'axios';
import PQueue from 'p-queue';

import type { RequestResult } from '@/types';

import { classifyStatus, getPauseMs } from './responseStatus';

export interface RequestTiming {
  /** From the end of one request to the start of the next. */
  intervalMs: number;
  /** For the whole request, the body included. */
  timeoutMs: number;
}

export interface ServiceOptions {
  baseUrl: string;
  userAgent: string;
  timing?: RequestTiming;
}

interface JsonRequest {
  path: string;
  params: Record<string, string | number>;
  /** A user is waiting, so the request precedes queued background requests. */
  isInteractive?: boolean;
}

export interface RequestQueue {
  /** Resolves to the unvalidated body. Never rejects. */
  getJson(request: JsonRequest): Promise<RequestResult<unknown>>;
}

const DEFAULT_TIMING: RequestTiming = { intervalMs: 1000, timeoutMs: 8000 };

function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Sends one service's requests one at a time, and none while the service has asked for a pause. */
export function createRequestQueue({
  baseUrl,
  userAgent,
  timing = DEFAULT_TIMING,
}: ServiceOptions): RequestQueue {
  const client = createAxiosClient({
    baseURL: baseUrl,
    headers: { 'User-Agent': userAgent, Accept: 'application/json' },
    // React Native's XMLHttpRequest sends and stores cookies by default.
    withCredentials: false,
    validateStatus: null,
  });
  const queue = new PQueue({ concurrency: 1 });
  let lastRequestEndedAt = -Infinity;
  let pausedUntil = 0;

  function readResponse({ status, headers, data }: AxiosResponse): RequestResult<unknown> {
    const failure = classifyStatus(status);
    if (failure === null) return { ok: true, value: data };
    pausedUntil = Date.now() + getPauseMs(status, headers['retry-after'], Date.now());
    return { ok: false, failure };
  }

  async function sendRequest({ path, params }: JsonRequest): Promise<RequestResult<unknown>> {
    // On iOS, axios's `timeout` measures only idle time, so a slow body would never exceed it.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timing.timeoutMs);
    try {
      return readResponse(await client.get(path, { params, signal: controller.signal }));
    } catch {
      return { ok: false, failure: controller.signal.aborted ? 'timeout' : 'offline' };
    } finally {
      clearTimeout(timer);
      lastRequestEndedAt = performance.now();
    }
  }

  async function sendThrottledRequest(request: JsonRequest): Promise<RequestResult<unknown>> {
    if (Date.now() < pausedUntil) return { ok: false, failure: 'rateLimited' };
    const remainingMs = lastRequestEndedAt + timing.intervalMs - performance.now();
    if (remainingMs > 0) await waitForDuration(Math.ceil(remainingMs));
    return sendRequest(request);
  }

  return {
    getJson: (request) =>
      queue.add(() => sendThrottledRequest(request), { priority: request.isInteractive ? 1 : 0 }),
  };
}
