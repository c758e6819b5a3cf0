import { getPendingCallCount } from './pendingCalls';

const QUIET_PERIOD_MS = 300;
/** A busy page can spend the quiet period in one task, so its idle periods are counted too. */
const QUIET_IDLE_COUNT = 5;
const TIMEOUT_MS = 120_000;

/** A lazy image loads only near the viewport. */
function isVisibleAndLoading(image: HTMLImageElement): boolean {
  const { top, right, bottom, left } = image.getBoundingClientRect();
  return !image.complete && bottom > 0 && top < innerHeight && right > 0 && left < innerWidth;
}

async function waitForIdlePeriod() {
  await new Promise(requestAnimationFrame);
  await new Promise((resolve) => requestIdleCallback(resolve, { timeout: QUIET_PERIOD_MS }));
}

/** Resolves once nothing is loading or saving and the document has stopped changing. */
export async function waitUntilSettled(): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  let quietSince = Date.now();
  let idleCount = 0;

  function restartQuietPeriod() {
    quietSince = Date.now();
    idleCount = 0;
  }

  const observer = new MutationObserver(restartQuietPeriod);
  observer.observe(document.body, {
    attributes: true,
    characterData: true,
    childList: true,
    subtree: true,
  });
  try {
    while (Date.now() - quietSince < QUIET_PERIOD_MS || idleCount < QUIET_IDLE_COUNT) {
      if (Date.now() > deadline) throw new Error(`The page did not settle in ${TIMEOUT_MS} ms`);
      await waitForIdlePeriod();
      idleCount += 1;
      const isLoading =
        getPendingCallCount() > 0 || Array.from(document.images).some(isVisibleAndLoading);
      if (isLoading) restartQuietPeriod();
    }
  } finally {
    observer.disconnect();
  }
}
