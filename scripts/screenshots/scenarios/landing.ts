import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'empty',
    async run({ page, captureScreen }) {
      await page.getByRole('button', { name: 'Create your first reel' }).waitFor();
      await captureScreen('landing-empty');
    },
  },
  {
    name: 'projects',
    options: { projects: ['lofoten', 'greece', 'portugal'] },
    async run({ page, captureScreen }) {
      const openMenu = () =>
        page
          .getByRole('button', { name: /^Options for/ })
          .first()
          .click();
      await page.getByText('Your reels').waitFor();
      await captureScreen('landing-projects');
      await openMenu();
      await captureScreen('landing-project-menu');
      await page.getByRole('button', { name: 'Rename' }).click();
      await captureScreen('landing-rename');
      await page.getByRole('button', { name: 'Cancel' }).click();
      await openMenu();
      await page.getByRole('button', { name: 'Delete' }).click();
      await captureScreen('landing-delete');
    },
  },
];
