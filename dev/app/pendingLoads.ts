let pendingLoadCount = 0;

/** The tiles, photos and fonts that are still on their way to a canvas. */
export function getPendingLoadCount(): number {
  return pendingLoadCount;
}

/** Counts each call of `load` as pending until it settles. */
export function trackLoads<Parameters extends unknown[], Result>(
  load: (...parameters: Parameters) => Promise<Result>,
) {
  return (...parameters: Parameters): Promise<Result> => {
    pendingLoadCount += 1;
    return load(...parameters).finally(() => (pendingLoadCount -= 1));
  };
}
