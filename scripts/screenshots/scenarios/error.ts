import { pressButton } from '../../../test/e2e/support/pressButton';
import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'boundary',
    options: {
      permission: 'full',
      async setUp(controls) {
        const document = await controls.buildSampleDocument('lofoten');
        // No edit leaves stops without legs, so the timeline throws on this document.
        document.journey.legs = [];
        await controls.saveDocument(document);
      },
    },
    async run({ page, capture }) {
      await pressButton(page, /^Svolvær to Reine/);
      await page.getByText('We took a wrong turn').waitFor();
      await capture('error-boundary');
    },
  },
];
