import type { Page } from 'playwright-core';

import { sizes } from '../../src/styles/tokens';
import { openApp, type OpenedApp } from './support/openApp';
import { pressButton } from './support/pressButton';

const CONTROL_SELECTOR = 'button, input, textarea, [tabindex="0"], [role="slider"]';
const TIMELINE = /^Athens to Santorini/;

let app: OpenedApp;

beforeAll(async () => {
  const viewport = { width: 320, height: 568 };
  app = await openApp({ projects: ['greece'], viewport, reducedMotion: 'reduce' });
});

afterAll(() => app.closeApp());

/** The markup of each visible control that has no role, no label, or too small a target. */
function listFaultyControls(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden="true"]'))
        .filter((control) => {
          const { width, height } = control.getBoundingClientRect();
          const hasRole = control.matches('[role], input, textarea');
          const hasLabel = Boolean(control.ariaLabel || /\w/.test(control.textContent));
          return !hasRole || !hasLabel || Math.round(Math.min(width, height)) < minSize;
        })
        .map((control) => control.outerHTML.slice(0, 200)),
    sizes.touchTarget,
  );
}

test.each([
  { screenName: 'the calendar over the photo picker', buttonNames: ['New reel', 'Pick dates'] },
  { screenName: 'the leg sheet over the timeline', buttonNames: [TIMELINE, /^Leg 1:/] },
  { screenName: 'the stop editor', buttonNames: [TIMELINE, /^Stop 1:/, /^Marker, /] },
  { screenName: 'the export setup', buttonNames: [TIMELINE, 'Export'] },
  { screenName: 'the map credits', buttonNames: ['Menu', /^Map credits/] },
])(
  'every control of $screenName has a role, a label and a full target',
  async ({ buttonNames }) => {
    await app.restartApp();
    for (const buttonName of buttonNames) await pressButton(app.page, buttonName);
    await app.controls.waitUntilSettled();

    expect(await listFaultyControls(app.page)).toEqual([]);
  },
);
