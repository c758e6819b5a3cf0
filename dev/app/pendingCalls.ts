let pendingCallCount = 0;

/** The number of tile, photo and font loads and of project saves that are in flight. */
export function getPendingCallCount(): number {
  return pendingCallCount;
}

/** Counts each call of `operation` as pending until it settles. */
export function trackCalls<Parameters extends unknown[], Result>(
  operation: (...parameters: Parameters) => Promise<Result>,
) {
  return (...parameters: Parameters): Promise<Result> => {
    pendingCallCount += 1;
    return operation(...parameters).finally(() => (pendingCallCount -= 1));
  };
}
