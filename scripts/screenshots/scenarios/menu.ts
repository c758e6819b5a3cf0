import { pressButton } from '../../../test/e2e/support/pressButton';
import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'pages',
    async run({ page, captureScreen }) {
      await pressButton(page, 'Menu');
      await captureScreen('menu');
      await pressButton(page, /^Default vehicle/);
      await captureScreen('menu-default-vehicle');
      await pressButton(page, 'Done');
      await pressButton(page, /^How it works/);
      for (const stepNumber of [1, 2, 3, 4]) {
        await captureScreen(`guide-${stepNumber}`);
        await pressButton(page, /^(Next|Got it)$/);
      }
      await pressButton(page, /^Map credits/);
      await captureScreen('map-credits');
      await pressButton(page, 'Back');
      await pressButton(page, /^About/);
      await captureScreen('about');
    },
  },
];
