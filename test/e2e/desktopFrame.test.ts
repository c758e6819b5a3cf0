import type { Browser, Frame, Page } from 'playwright-core';

import { launchChromium } from './support/launchChromium';

let browser: Browser;
let page: Page;
let phone: Frame;

beforeAll(async () => {
  browser = await launchChromium();
  page = await browser.newPage({ viewport: { width: 1280, height: 720 } });
  await page.goto(process.env.APP_URL!);
  phone = (await (await page.waitForSelector('iframe')).contentFrame())!;
  await phone.waitForFunction('window.controls');
});

afterAll(() => browser.close());

test('a desktop window shows the app at phone size', async () => {
  expect(await phone.evaluate('[innerWidth, innerHeight]')).toEqual([390, 844]);
});

test('the permission switch changes the photo library', async () => {
  await page.getByLabel('Photos').selectOption('Limited access');

  expect(await phone.evaluate('controls.getLibraryState().permission')).toBe('limited');
});

test('the phone stays upright on a screen that does not allow rotation', async () => {
  await page.getByLabel('Held sideways').check();

  expect(await phone.evaluate('[innerWidth, innerHeight]')).toEqual([390, 844]);
});
