import { pressButton } from '../../../test/e2e/support/pressButton';
import type { Scenario } from '../Scenario';

const START_LABEL = 'Create your first reel';

export const scenarios: Scenario[] = [
  {
    name: 'first-import',
    async run({ page, controls, captureScreen }) {
      await pressButton(page, START_LABEL);
      await captureScreen('import-permission');
      await pressButton(page, 'Continue');
      await pressButton(page, 'Pick dates');
      await captureScreen('import-dates-empty');
      await pressButton(page, /^12 September/);
      await pressButton(page, /^18 September/);
      await captureScreen('import-dates');
      await pressButton(page, /^Select \d+ photos/);
      await captureScreen('import-picker');
      await controls.suspendCalls('photoLibrary');
      await pressButton(page, /^Build route/);
      await page.getByText('Reading your photos').waitFor();
      await page.evaluate(() => {
        // Lets one batch of reads through.
        window.controls!.resumeCalls('photoLibrary');
        window.controls!.suspendCalls('photoLibrary');
      });
      await captureScreen('import-progress');
      await controls.resumeCalls('photoLibrary');
      await page.getByText('Your route is ready').waitFor();
      await captureScreen('import-summary');
    },
  },
  {
    name: 'access',
    options: { permission: 'denied' },
    async run({ page, controls, captureScreen }) {
      await pressButton(page, START_LABEL);
      await captureScreen('import-denied');
      await controls.setPermission('limited');
      await controls.setForeground(false);
      await controls.setForeground(true);
      await page.getByRole('button', { name: 'Choose more' }).waitFor();
      await captureScreen('import-limited');
      await controls.setPermission('locationWithheld');
      await page.getByRole('checkbox').first().click();
      await pressButton(page, /^Build route/);
      await captureScreen('import-locations-hidden');
    },
  },
  {
    name: 'library',
    options: { permission: 'full' },
    async run({ page, controls, captureScreen }) {
      const { assets } = await controls.getLibraryState();
      await controls.setLibraryState({ assets: [] });
      await pressButton(page, START_LABEL);
      await captureScreen('import-empty-library');
      await controls.setFailure('photoLibrary', new Error('The library is unavailable'));
      await controls.setLibraryState({ assets: assets.filter((asset) => !asset.location) });
      await captureScreen('import-library-failed');
      await controls.setFailure('photoLibrary', null);
      await pressButton(page, 'Retry');
      await page.getByRole('checkbox').first().click();
      await pressButton(page, /^Build route/);
      await page.getByText('No locations in these photos').waitFor();
      await captureScreen('import-no-locations');
    },
  },
  {
    name: 'limit',
    options: { permission: 'full', setUp: (controls) => controls.fillLibrary(1000) },
    async run({ page, captureScreen }) {
      await pressButton(page, START_LABEL);
      await pressButton(page, 'Pick dates');
      await pressButton(page, /^1 September/);
      await pressButton(page, /^30 September/);
      await pressButton(page, /^Select \d+ photos/);
      await captureScreen('import-limit');
    },
  },
];
