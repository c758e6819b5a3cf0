/** Resolves once the pending promise callbacks, and those that they queue, have run. */
export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

/** Fakes the clock and the timeouts. `flushPromises` and React's scheduler keep working. */
export function installFakeTimeouts(): void {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
}
