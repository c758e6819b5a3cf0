import {
  FAST_TIMING,
  type LoopbackServer,
  respondWithHtml,
  respondWithJson,
  startLoopbackServer,
} from '../../../test/loopbackServer';
import { createRequestQueue, type RequestTiming } from './createRequestQueue';

const REQUEST = { path: '/path', params: {} };
const SHORT_TIMEOUT = { intervalMs: 0, timeoutMs: 300 };

let server: LoopbackServer;

beforeEach(async () => {
  server = await startLoopbackServer(respondWithJson({ answer: 42 }));
});

afterEach(async () => {
  jest.restoreAllMocks();
  await server.close();
});

function createQueue(timing: RequestTiming = FAST_TIMING) {
  return createRequestQueue({ baseUrl: server.baseUrl, userAgent: 'Milereel/1.0', timing });
}

function advanceClock(durationMs: number) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
}

test('identifies the app', async () => {
  await createQueue().getJson(REQUEST);

  expect(server.requests[0]?.headers['user-agent']).toBe('Milereel/1.0');
});

test('by default starts a request at least a second after the previous one ended', async () => {
  const responseDelayMs = 200;
  server.setHandler((...args) => setTimeout(() => respondWithJson({})(...args), responseDelayMs));
  const queue = createRequestQueue({ baseUrl: server.baseUrl, userAgent: 'Milereel/1.0' });

  await Promise.all([queue.getJson(REQUEST), queue.getJson(REQUEST)]);

  const [first, second] = server.requests;
  const timerToleranceMs = 5;
  expect(second!.receivedAt - first!.receivedAt).toBeGreaterThan(
    1000 + responseDelayMs - timerToleranceMs,
  );
});

test('by default times out after 8 seconds', async () => {
  server.setHandler(() => {});
  const queue = createRequestQueue({ baseUrl: server.baseUrl, userAgent: 'Milereel/1.0' });
  jest.useFakeTimers();

  const onResult = jest.fn();
  void queue.getJson(REQUEST).then(onResult);
  await jest.advanceTimersByTimeAsync(7999);
  const earlyResultCount = onResult.mock.calls.length;
  await jest.advanceTimersByTimeAsync(1);
  jest.useRealTimers();

  expect(earlyResultCount).toBe(0);
  expect(onResult).toHaveBeenCalledWith({ ok: false, failure: 'timeout' });
});

test('times out on a body that keeps arriving', async () => {
  server.setHandler((response) => {
    const timer = setInterval(() => response.write(' '), 20);
    response.on('close', () => clearInterval(timer));
  });

  expect(await createQueue(SHORT_TIMEOUT).getJson(REQUEST)).toEqual({
    ok: false,
    failure: 'timeout',
  });
});

test('continues with the next request after a dropped connection', async () => {
  server.setHandler((response, request) =>
    request.url.pathname === '/drop' ? response.destroy() : respondWithJson(1)(response, request),
  );
  const queue = createQueue();

  const results = await Promise.all([
    queue.getJson({ path: '/drop', params: {} }),
    queue.getJson(REQUEST),
  ]);

  expect(results).toEqual([
    { ok: false, failure: 'offline' },
    { ok: true, value: 1 },
  ]);
});

test.each([
  [403, 'refused'],
  [418, 'refused'],
  [429, 'rateLimited'],
  [500, 'unavailable'],
  [503, 'unavailable'],
])('reports HTTP %d as %s', async (status, failure) => {
  server.setHandler(respondWithHtml(status));

  expect(await createQueue().getJson(REQUEST)).toEqual({ ok: false, failure });
});

test.each([
  ['429 with Retry-After in seconds', 429, { 'Retry-After': '3600' }, 3_500_000],
  [
    '429 with Retry-After as a date',
    429,
    { 'Retry-After': new Date(Date.now() + 3_600_000).toUTCString() },
    3_000_000,
  ],
  ['429 without Retry-After', 429, {}, 30_000],
  ['503 with Retry-After', 503, { 'Retry-After': '120' }, 60_000],
  ['403', 403, {}, 600_000],
])('sends nothing during the pause after a %s', async (_, status, headers, elapsedMs) => {
  server.setHandler(respondWithHtml(status, headers));
  const queue = createQueue();
  await queue.getJson(REQUEST);
  advanceClock(elapsedMs);

  expect(await queue.getJson(REQUEST)).toEqual({ ok: false, failure: 'rateLimited' });
  expect(server.requests).toHaveLength(1);
});

test('fails queued requests without their interval when a pause begins', async () => {
  server.setHandler(respondWithHtml(429));
  const queue = createQueue({ ...FAST_TIMING, intervalMs: 3_600_000 });

  const results = await Promise.all([1, 2, 3].map(() => queue.getJson(REQUEST)));

  expect(results).toEqual(Array(3).fill({ ok: false, failure: 'rateLimited' }));
});

test('sends again after the pause', async () => {
  server.setHandler(respondWithHtml(429, { 'Retry-After': '3600' }));
  const queue = createQueue();
  await queue.getJson(REQUEST);
  server.setHandler(respondWithJson(1));
  advanceClock(3_601_000);

  expect(await queue.getJson(REQUEST)).toEqual({ ok: true, value: 1 });
});

test('does not pause after a server error without Retry-After', async () => {
  server.setHandler(respondWithHtml(500));
  const queue = createQueue();

  await queue.getJson(REQUEST);
  await queue.getJson(REQUEST);

  expect(server.requests).toHaveLength(2);
});

test('does not return a cookie', async () => {
  server.setHandler(respondWithHtml(200, { 'Set-Cookie': 'session=1' }));
  const queue = createQueue();

  await queue.getJson(REQUEST);
  await queue.getJson(REQUEST);

  expect(server.requests[1]?.headers).not.toHaveProperty('cookie');
});
