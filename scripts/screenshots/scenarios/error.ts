import { pressButton } from '../../../test/e2e/support/pressButton';
import { editSampleTrip } from '../editSampleTrip';
import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'boundary',
    options: editSampleTrip('lofoten', (document) => {
      // No edit leaves stops without legs, so the timeline throws on this document.
      document.journey.legs = [];
    }),
    async run({ page, captureScreen }) {
      await pressButton(page, /^Svolvær to Reine/);
      await page.getByText('We took a wrong turn').waitFor();
      await captureScreen('error-boundary');
    },
  },
];
