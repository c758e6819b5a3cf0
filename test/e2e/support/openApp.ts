import { setTimeout as sleep } from 'node:timers/promises';
import type { BrowserContext, Page } from 'playwright-core';

import type { FakeLibraryState } from '../../../dev/fakes/createFakePhotoLibrary';
import type { SampleTripId } from '../../../dev/sampleLibrary/sampleTrips';
import type { Size } from '../../../src/flyover/types';
import type { ProjectDocument } from '../../../src/types';
import { createRemoteControls, type RemoteControls } from './createRemoteControls';
import { launchChromium } from './launchChromium';
import { watchForFaults } from './watchForFaults';

type SetUp = (controls: RemoteControls) => Promise<unknown>;

export interface AppOptions {
  /** Saved before the app mounts. A sample trip becomes a project whose id is the trip's. */
  projects?: (SampleTripId | ProjectDocument)[];
  /** Defaults to `full` with `projects`, else to `notAsked`, as after an install. */
  permission?: FakeLibraryState['permission'];
  /** Runs before the app mounts. */
  setUp?: SetUp;
  viewport?: Size;
  deviceScaleFactor?: number;
  hasTouch?: boolean;
  reducedMotion?: 'reduce';
}

export interface OpenedApp {
  page: Page;
  controls: RemoteControls;
  /** Turns the phone sideways, or back. */
  rotateDevice(): Promise<void>;
  /** Restarts the app. Storage and the permission persist; every other control is reset. */
  restartApp(setUp?: SetUp): Promise<void>;
  /** Rejects if the page had an uncaught error or sent a request to another host. */
  closeApp(): Promise<void>;
}

const PHONE_VIEWPORT: Size = { width: 390, height: 844 };
const PORTRAIT_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const LANDSCAPE_INSETS = { top: 0, right: 47, bottom: 21, left: 47 };
/** Long enough for Metro's first build on a slow machine. */
const LOAD_TIMEOUT_MS = 600_000;
const POLL_INTERVAL_MS = 50;

async function seedApp(controls: RemoteControls, { projects = [], permission, setUp }: AppOptions) {
  await controls.setPermission(permission ?? (projects.length > 0 ? 'full' : 'notAsked'));
  if (projects.length > 0) await controls.saveSettings({ seenGuide: true });
  for (const project of projects) {
    const isSample = typeof project === 'string';
    await controls.saveDocument(isSample ? await controls.buildSampleDocument(project) : project);
  }
  await setUp?.(controls);
}

async function createPage(context: BrowserContext, viewport: Size) {
  // Without Metro's sockets, an edit to the source does not reload the page.
  await context.routeWebSocket(/\/(hot|message)/, () => {});
  // The fake device records a link that the app opens; the browser does not follow it.
  await context.addInitScript('window.open = () => null;');
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);

  async function setViewport(size: Size) {
    const insets = size.width > size.height ? LANDSCAPE_INSETS : PORTRAIT_INSETS;
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.setViewportSize(size);
  }
  await setViewport(viewport);
  return { page, setViewport };
}

/** Opens the dev app at `APP_URL` in a new Chromium with an empty profile. */
export async function openApp(options: AppOptions = {}): Promise<OpenedApp> {
  const { viewport = PHONE_VIEWPORT, deviceScaleFactor, hasTouch, reducedMotion } = options;
  const appUrl = process.env.APP_URL;
  if (!appUrl) throw new Error('APP_URL is not set; call prepareApp first');

  const browser = await launchChromium();
  const context = await browser.newContext({
    deviceScaleFactor,
    hasTouch,
    reducedMotion,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
  });
  const faults = await watchForFaults(context, appUrl);
  const { page, setViewport } = await createPage(context, viewport);
  const controls = createRemoteControls(page);

  /** Set while the page waits for its set-up. */
  let mountApp: (() => void) | undefined;
  await page.exposeFunction('setUpApp', () => new Promise<void>((resolve) => (mountApp = resolve)));

  function throwFaults() {
    if (faults.length > 0) throw new Error(faults.join('\n'));
  }

  async function restartApp(setUp?: SetUp) {
    const deadline = Date.now() + LOAD_TIMEOUT_MS;
    mountApp = undefined;
    await page.goto(appUrl!, { timeout: LOAD_TIMEOUT_MS });
    while (!mountApp) {
      throwFaults();
      if (Date.now() > deadline) throw new Error(`${appUrl} did not load in ${LOAD_TIMEOUT_MS} ms`);
      await sleep(POLL_INTERVAL_MS);
    }
    await setUp?.(controls);
    (mountApp as () => void)();
    await page.locator('#root > *').first().waitFor({ state: 'attached' });
  }

  async function rotateDevice() {
    const { width, height } = page.viewportSize()!;
    await setViewport({ width: height, height: width });
  }

  async function closeApp() {
    await browser.close();
    throwFaults();
  }

  try {
    await restartApp(() => seedApp(controls, options));
  } catch (error) {
    await closeApp();
    throw error;
  }
  return { page, controls, rotateDevice, restartApp, closeApp };
}
