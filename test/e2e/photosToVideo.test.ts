import { waitForVideo } from './support/exportSteps';
import { openApp, type OpenedApp } from './support/openApp';
import { pressButton } from './support/pressButton';
import { readVideo } from './support/readVideo';
import { getStopCard, openTimeline } from './support/timelineSteps';

const EXPORT_TEST_TIMEOUT_MS = 900_000;

let app: OpenedApp;

afterEach(() => app.closeApp());

/** From a fresh install to the timeline of the three-stop sample trip. */
async function importShortTrip() {
  app = await openApp();
  const { page } = app;
  await pressButton(page, 'Create your first reel');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Pick dates');
  await pressButton(page, 'A year earlier');
  await pressButton(page, /^20 February/);
  await pressButton(page, /^21 February/);
  await pressButton(page, 'Select 4 photos');
  await pressButton(page, 'Build route from 4 photos');
  await pressButton(page, 'Open timeline');
  await page.getByText('Svolvær to Reine').last().waitFor();
}

async function exportVideo(deliveryLabel: string) {
  const { page } = app;
  await pressButton(page, 'Export video');
  await waitForVideo(page);
  const download = page.waitForEvent('download');
  await pressButton(page, deliveryLabel);
  return readVideo(await download);
}

test(
  'chosen photos become a vertical H.264 video at 30 fps',
  async () => {
    await importShortTrip();
    await pressButton(app.page, 'Export');

    const video = await exportVideo('Save to Photos');

    expect(video).toMatchObject({
      codec: 'avc',
      width: 1080,
      height: 1920,
      fps: expect.closeTo(30),
    });
    // Opening 2 s, four photos of 1.2 s, legs of 2.0 s and 2.3 s, closing 3 s.
    expect(video.durationSeconds).toBeCloseTo(14.1, 0);
  },
  EXPORT_TEST_TIMEOUT_MS,
);

test(
  'a project exports as a horizontal video',
  async () => {
    app = await openApp({ projects: ['lofoten'] });
    await openTimeline(app.page);
    await pressButton(app.page, 'Export');
    await app.page.getByRole('radio', { name: 'Horizontal' }).click();

    const video = await exportVideo('Share');

    expect(video).toMatchObject({
      codec: 'avc',
      width: 1920,
      height: 1080,
      fps: expect.closeTo(30),
    });
  },
  EXPORT_TEST_TIMEOUT_MS,
);

test(
  'an imported project survives a restart',
  async () => {
    await importShortTrip();

    await app.restartApp();
    await openTimeline(app.page);

    expect(await getStopCard(app.page, 3).getAttribute('aria-label')).toContain('Reine');
  },
  EXPORT_TEST_TIMEOUT_MS,
);
