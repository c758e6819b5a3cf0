import type { Page } from 'playwright-core';

const QUIET_PERIOD_MS = 300;
/** A busy page can spend the whole quiet period in one task, so frames are counted too. */
const QUIET_FRAME_COUNT = 6;
const TIMEOUT_MS = 120_000;

/** Resolves once no tile, photo or font is loading and the document has stopped changing. */
export async function waitUntilSettled(page: Page): Promise<void> {
  await page.evaluate(
    async ({ quietPeriodMs, quietFrameCount, timeoutMs }) => {
      const deadline = Date.now() + timeoutMs;
      let hasMutated = false;
      const observer = new MutationObserver(() => (hasMutated = true));
      observer.observe(document.body, {
        attributes: true,
        characterData: true,
        childList: true,
        subtree: true,
      });

      let quietSince = Date.now();
      let frameCount = 0;
      while (Date.now() - quietSince < quietPeriodMs || frameCount < quietFrameCount) {
        if (Date.now() > deadline) throw new Error(`The page did not settle in ${timeoutMs} ms`);
        await new Promise(requestAnimationFrame);
        frameCount += 1;
        const isLoading =
          window.controls!.getPendingLoadCount() > 0 ||
          Array.from(document.images).some((image) => !image.complete && image.loading !== 'lazy');
        if (isLoading || hasMutated) [quietSince, frameCount, hasMutated] = [Date.now(), 0, false];
      }
      observer.disconnect();
    },
    { quietPeriodMs: QUIET_PERIOD_MS, quietFrameCount: QUIET_FRAME_COUNT, timeoutMs: TIMEOUT_MS },
  );
}
