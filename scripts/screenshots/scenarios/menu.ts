import { pressButton } from '../../../test/e2e/support/pressButton';
import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'pages',
    async run({ page, capture }) {
      await pressButton(page, 'Menu');
      await capture('menu');
      await pressButton(page, /^Default vehicle/);
      await capture('menu-default-vehicle');
      await pressButton(page, 'Done');
      await pressButton(page, /^How it works/);
      for (const stepNumber of [1, 2, 3, 4]) {
        await capture(`guide-${stepNumber}`);
        await pressButton(page, /^(Next|Got it)$/);
      }
      await pressButton(page, /^Map credits/);
      await capture('map-credits');
      await pressButton(page, 'Back');
      await pressButton(page, /^About/);
      await capture('about');
    },
  },
];
