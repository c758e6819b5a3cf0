import type { Page } from 'playwright-core';

import { buildTiming } from '../../../src/flyover/buildTiming';
import type { Timing } from '../../../src/flyover/types';
import { openExport, waitForVideo } from '../../../test/e2e/support/exportSteps';
import { pressButton } from '../../../test/e2e/support/pressButton';
import type { Scenario } from '../Scenario';

const FPS = 30;
/** By this share of a dwell, its last photo has landed. */
const DWELL_SHARE = 0.85;

function waitForText(page: Page, text: string | RegExp) {
  return page.getByText(text).first().waitFor();
}

/** Suspends the encoder during the dwell at `stopIndex`. */
async function renderUntilStop(page: Page, { segments }: Timing, stopIndex: number) {
  const { startSeconds, endSeconds } = segments.filter(({ kind }) => kind === 'dwell')[stopIndex]!;
  await page.waitForFunction(
    (minFrameCount) => {
      const isReached = window.controls!.getEncodedFrameCount() >= minFrameCount;
      if (isReached) window.controls!.suspendCalls('videoEncoder');
      return isReached;
    },
    FPS * (startSeconds + DWELL_SHARE * (endSeconds - startSeconds)),
  );
}

export const scenarios: Scenario[] = [
  {
    name: 'setup',
    options: { projects: ['portugal'] },
    async run({ page, controls, rotateDevice, captureScreen }) {
      await openExport(page);
      await captureScreen('export-setup');
      await rotateDevice();
      await captureScreen('export-setup-landscape');
      await rotateDevice();
      await controls.suspendCalls('tileSource');
      await page.getByRole('switch').click();
      await waitForText(page, 'Saving the maps');
      await captureScreen('export-saving-offline-maps');
    },
  },
  {
    name: 'small-phone',
    options: {
      projects: ['greece'],
      viewport: { width: 320, height: 568 },
      setUp: (controls) => controls.setMaxFrameRate(30),
    },
    async run({ page, controls, captureScreen }) {
      await openExport(page);
      await captureScreen('export-setup-small');
      await controls.setStorageFull(true);
      await pressButton(page, 'Export video');
      await waitForText(page, 'Not enough space');
      await captureScreen('export-storage-full-small');
    },
  },
  {
    name: 'preparation',
    options: {
      permission: 'full',
      async setUp(controls) {
        const document = await controls.buildSampleDocument('greece');
        document.journey.stops[2]!.nameSource = 'pending';
        await controls.saveDocument(document);
        await controls.suspendCalls('geocoder');
      },
    },
    async run({ page, controls, rotateDevice, captureScreen }) {
      await openExport(page);
      await pressButton(page, 'Export video');
      await waitForText(page, 'Finding names and roads');
      await captureScreen('export-waiting-for-names');
      await controls.suspendCalls('tileSource');
      await pressButton(page, 'Export now');
      await waitForText(page, 'Getting the map');
      await captureScreen('export-getting-map');
      await controls.setFailure('tileSource', 'offline');
      await controls.resumeCalls('tileSource');
      await waitForText(page, 'Export anyway');
      await captureScreen('export-missing-tiles');
      await controls.setFailure('tileSource', null);
      await rotateDevice();
      await captureScreen('export-missing-tiles-landscape');
    },
  },
  {
    name: 'faults',
    options: { projects: ['lofoten'] },
    async run({ page, controls, captureScreen }) {
      await openExport(page);
      await controls.setStorageFull(true);
      await pressButton(page, 'Export video');
      await waitForText(page, 'Not enough space');
      await captureScreen('export-storage-full');
      await controls.setStorageFull(false);
      await controls.suspendCalls('photoLibrary');
      await pressButton(page, 'Retry');
      await pressButton(page, 'Cancel');
      await waitForText(page, 'Export cancelled');
      await captureScreen('export-cancelled');
      await pressButton(page, 'Retry');
      await controls.setForeground(false);
      await controls.setForeground(true);
      await waitForText(page, 'The export was interrupted');
      await captureScreen('export-interrupted');
      await controls.resumeCalls('photoLibrary');
      await controls.setFailure('photoLibrary', new Error('The original is in the cloud'));
      await controls.setFailure('videoEncoder', 'failed');
      await pressButton(page, 'Retry');
      await waitForText(page, 'Some photos didn’t load');
      await captureScreen('export-unavailable-photos');
      await pressButton(page, 'Export anyway');
      await waitForText(page, 'We couldn’t make the video');
      await captureScreen('export-encoder-failed');
    },
  },
  {
    name: 'job',
    options: { projects: ['lofoten'] },
    async run({ page, controls, rotateDevice, captureScreen }) {
      const timing = buildTiming((await controls.loadDocument('lofoten'))!.journey);
      await openExport(page);
      await pressButton(page, 'Export video');
      await renderUntilStop(page, timing, 1);
      await captureScreen('export-rendering');
      await pressButton(page, 'Back');
      await captureScreen('export-leave-prompt');
      await pressButton(page, 'Keep going');
      await rotateDevice();
      await controls.resumeCalls('videoEncoder');
      await renderUntilStop(page, timing, 2);
      await captureScreen('export-rendering-landscape');
      await controls.resumeCalls('videoEncoder');
      await waitForVideo(page);
      await captureScreen('export-done-landscape');
      await rotateDevice();
      await captureScreen('export-done');
      await controls.setLibraryState({ saveResult: 'denied' });
      await pressButton(page, 'Save to Photos');
      await waitForText(page, 'Open Settings');
      await captureScreen('export-save-denied');
      await controls.setFailure('exportFiles', new Error('No share target'));
      await pressButton(page, 'Share');
      await waitForText(page, 'We couldn’t share the video');
      await captureScreen('export-share-failed');
      await controls.setLibraryState({ saveResult: 'saved' });
      await pressButton(page, 'Save to Photos');
      await waitForText(page, 'Saved to Photos');
      await captureScreen('export-saved');
    },
  },
];
