import type { Scenario } from '../Scenario';

export const scenarios: Scenario[] = [
  {
    name: 'empty',
    async run({ page, capture }) {
      await page.getByRole('button', { name: 'Create your first reel' }).waitFor();
      await capture('landing-empty');
    },
  },
  {
    name: 'projects',
    options: { projects: ['lofoten', 'greece', 'portugal'] },
    async run({ page, capture }) {
      const openMenu = () =>
        page
          .getByRole('button', { name: /^Options for/ })
          .first()
          .click();
      await page.getByText('Your reels').waitFor();
      await capture('landing-projects');
      await openMenu();
      await capture('landing-project-menu');
      await page.getByRole('button', { name: 'Rename' }).click();
      await capture('landing-rename');
      await page.getByRole('button', { name: 'Cancel' }).click();
      await openMenu();
      await page.getByRole('button', { name: 'Delete' }).click();
      await capture('landing-delete');
    },
  },
];
