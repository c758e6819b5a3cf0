import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'opening',
    options: { setUp: (controls) => controls.suspendCalls('database') },
    async run({ page, captureScreen }) {
      await page.getByLabel('Opening Milereel').waitFor();
      await captureScreen('splash');
    },
  },
  ...(['failed', 'newerVersion'] as const).map((failure): Scenario => ({
    name: failure,
    options: { setUp: (controls) => controls.setFailure('database', failure) },
    async run({ page, captureScreen }) {
      await page.getByRole('button', { name: 'Retry' }).waitFor();
      await captureScreen(failure === 'failed' ? 'splash-failed' : 'splash-newer-database');
    },
  })),
];
