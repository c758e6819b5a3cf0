import type { Page } from 'playwright-core';

/** Half the scrubber's thumb, by which its track is inset. */
const TRACK_INSET = 9;

/** Opens the preview of the first project on Landing, and pauses it. */
export async function openPausedPreview(page: Page): Promise<void> {
  await page.getByRole('button', { name: /^Play/ }).first().click();
  await page.getByRole('button', { name: 'Pause' }).click();
}

/** Taps the scrubber at `fraction` of the video. */
export async function seekPreview(page: Page, fraction: number): Promise<void> {
  const { x, y, width, height } = (await page.getByRole('slider').boundingBox())!;
  const trackWidth = width - 2 * TRACK_INSET;
  // Rounding up reaches the end of the track at a fraction of 1.
  await page.mouse.click(Math.ceil(x + TRACK_INSET + fraction * trackWidth), y + height / 2);
}
