import type { Page } from 'playwright-core';

/** Chooses a radio option and waits until it is checked, which follows the save. */
export async function chooseOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).click();
  await page.getByRole('radio', { name, exact: true, checked: true }).waitFor();
}
