import type { Page } from 'playwright-core';

/** A busy page can spend `durationMs` in one task, so its idle periods are counted too. */
const QUIET_PERIOD = { durationMs: 300, idleCount: 5 };
const TIMEOUT_MS = 120_000;

/** Resolves once no tile, photo or font is loading and the document has stopped changing. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    async ({ durationMs, idleCount, timeoutMs }) => {
      const deadline = Date.now() + timeoutMs;
      let hasMutated = false;
      const observer = new MutationObserver(() => (hasMutated = true));
      observer.observe(document.body, {
        attributes: true,
        characterData: true,
        childList: true,
        subtree: true,
      });

      let quiet = { startedAt: Date.now(), idleCount: 0 };
      while (Date.now() - quiet.startedAt < durationMs || quiet.idleCount < idleCount) {
        if (Date.now() > deadline) throw new Error(`The page did not settle in ${timeoutMs} ms`);
        await new Promise(requestAnimationFrame);
        await new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 }));

        // A lazy image loads only near the viewport.
        const isImageLoading = Array.from(document.images).some((image) => {
          const { top, bottom, left, right } = image.getBoundingClientRect();
          return (
            !image.complete && bottom > 0 && top < innerHeight && right > 0 && left < innerWidth
          );
        });
        const isBusy = hasMutated || isImageLoading || window.controls!.getPendingLoadCount() > 0;
        hasMutated = false;
        if (isBusy) quiet = { startedAt: Date.now(), idleCount: 0 };
        else quiet.idleCount += 1;
      }
      observer.disconnect();
    },
    { ...QUIET_PERIOD, timeoutMs: TIMEOUT_MS },
  );
}
