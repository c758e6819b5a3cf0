import type { Page } from 'playwright-core';

/** Presses the topmost button with this accessible name: dialogs and sheets come last in the page. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}
