import { createObservable } from '../../../dev/fakes/createObservable';
import { createCircuitBreaker, OPEN_DURATION_MS } from './createCircuitBreaker';

const SUCCESS = { ok: true, value: 1 };
const TIMEOUT = { ok: false, failure: 'timeout' };
const UNAVAILABLE = { ok: false, failure: 'unavailable' };

async function createBreakerAfter(results) {
  const guardRequest = createCircuitBreaker(createObservable(true));
  for (const result of results) await guardRequest(async () => result);
  return guardRequest;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('fails without a request after three consecutive timeouts', async () => {
  const guardRequest = await createBreakerAfter([TIMEOUT, TIMEOUT, TIMEOUT]);

  expect(await guardRequest(async () => SUCCESS)).toEqual(TIMEOUT);
});

test('sends requests again after the open duration', async () => {
  const guardRequest = await createBreakerAfter([TIMEOUT, TIMEOUT, TIMEOUT]);

  jest.advanceTimersByTime(OPEN_DURATION_MS);

  expect(await guardRequest(async () => SUCCESS)).toEqual(SUCCESS);
});

test.each([SUCCESS, UNAVAILABLE])('resets the timeout count at the answer %j', async (answer) => {
  const guardRequest = await createBreakerAfter([TIMEOUT, TIMEOUT, answer, TIMEOUT]);

  expect(await guardRequest(async () => SUCCESS)).toEqual(SUCCESS);
});

test('keeps sending after failures other than a timeout', async () => {
  const guardRequest = await createBreakerAfter([UNAVAILABLE, UNAVAILABLE, UNAVAILABLE]);

  expect(await guardRequest(async () => SUCCESS)).toEqual(SUCCESS);
});
