import type { Page } from 'playwright-core';

import { pressButton } from './pressButton';
import { openTimeline } from './timelineSteps';

/** Chromium without a GPU renders about ten frames a second. */
const EXPORT_TIMEOUT_MS = 600_000;

/** Opens the Export screen of the first project on Landing. */
export async function openExport(page: Page): Promise<void> {
  await openTimeline(page);
  await pressButton(page, 'Export');
  await page.getByRole('button', { name: 'Export video' }).waitFor();
}

export function waitForVideo(page: Page): Promise<void> {
  return page.getByText('Your reel is ready').waitFor({ timeout: EXPORT_TIMEOUT_MS });
}
