import { openApp, type OpenedApp } from './support/openApp';
import { pressButton } from './support/pressButton';
import {
  getCentre,
  getStopCard,
  movePointer,
  openTimeline,
  pressPointer,
} from './support/timelineSteps';

const LONG_PRESS_MS = 800;
const DROP_ANIMATION_MS = 500;

let app: OpenedApp;

afterEach(() => app.closeApp());

test('a sideways drag in the picker selects the photos that it crosses', async () => {
  app = await openApp({ permission: 'full' });
  const { page } = app;
  const getPhoto = (number) =>
    page.getByRole('checkbox', { name: new RegExp(`^Photo ${number} of 3, .*17 Sep`) });
  await pressButton(page, 'Create your first reel');

  await pressPointer(page, getPhoto(1));
  await movePointer(page, await getCentre(getPhoto(3)));
  await page.mouse.up();

  expect(await page.getByText(/of 200 selected/).textContent()).toBe('3 of 200 selected');
});

test('a photo that is held and dragged in the stop editor changes its order', async () => {
  app = await openApp({ projects: ['portugal'] });
  const { page, controls } = app;
  const getPhoto = (number) => page.getByRole('button', { name: `Photo ${number} of 2` });
  await openTimeline(page);
  await getStopCard(page, 1).click();
  const target = await getCentre(getPhoto(2));

  await pressPointer(page, getPhoto(1));
  await page.waitForTimeout(LONG_PRESS_MS);
  await movePointer(page, { ...target, x: target.x + 10 });
  await page.waitForTimeout(DROP_ANIMATION_MS);
  await page.mouse.up();
  await pressButton(page, 'Save stop');

  await page.getByText('Stop saved').waitFor();
  const { photos } = (await controls.loadDocument('portugal')).journey;
  expect(photos.slice(0, 2).map((photo) => photo.orderInStop)).toEqual([1, 0]);
});
