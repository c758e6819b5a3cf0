import type { Page } from 'playwright-core';

import { type AppOptions, openApp, type OpenedApp } from './support/openApp';
import { pressButton } from './support/pressButton';
import {
  getCentre,
  getStopCard,
  movePointer,
  openTimeline,
  pressPointer,
  saveLongJourney,
  scrollTimeline,
} from './support/timelineSteps';

/** Hides the map and the suggestion, so that the first stops are in view. */
const FIRST_STOPS_OFFSET = 340;
/** Just below the top bar. */
const TOP_EDGE_Y = 112;
const LONG_PRESS_MS = 600;

let app: OpenedApp;

afterEach(() => app.closeApp());

async function openScrolledTimeline(options: AppOptions = { projects: ['portugal'] }) {
  app = await openApp(options);
  await openTimeline(app.page);
  await scrollTimeline(app.page, FIRST_STOPS_OFFSET);
  return app.page;
}

async function loadJourney(projectId = 'portugal') {
  return (await app.controls.loadDocument(projectId))!.journey;
}

async function listStopNames(projectId?: string) {
  return (await loadJourney(projectId)).stops.map((stop) => stop.placeName);
}

async function moveBelowStop(page: Page, stopNumber: number) {
  const { x, y, width, height } = (await getStopCard(page, stopNumber).boundingBox())!;
  await movePointer(page, { x: x + width / 2, y: y + height });
}

async function dropAndWaitForSave(page: Page) {
  await page.mouse.up();
  await page.getByRole('button', { name: 'Undo last change' }).waitFor();
}

test('reorders a stop that is dragged by its handle', async () => {
  const page = await openScrolledTimeline();

  await pressPointer(page, page.getByRole('button', { name: 'Reorder Alfama' }));
  await moveBelowStop(page, 2);
  await dropAndWaitForSave(page);

  expect((await listStopNames()).slice(0, 3)).toEqual(['Estrela', 'Alfama', 'Alcântara']);
});

test('reorders a stop that is dragged after a long press', async () => {
  const page = await openScrolledTimeline();

  await pressPointer(page, getStopCard(page, 1));
  await page.waitForTimeout(LONG_PRESS_MS);
  await moveBelowStop(page, 2);
  await dropAndWaitForSave(page);

  expect((await listStopNames()).slice(0, 3)).toEqual(['Estrela', 'Alfama', 'Alcântara']);
});

test('scrolls to the end of a long list while a stop is held at the bottom edge', async () => {
  const page = await openScrolledTimeline({ setUp: (controls) => saveLongJourney(controls, 20) });

  await pressPointer(page, page.getByRole('button', { name: 'Reorder Town 1', exact: true }));
  await movePointer(page, await getCentre(page.getByRole('button', { name: 'Export' })));
  await page.waitForFunction(() => {
    const list = document.querySelector('[data-testid=timeline-list]')!;
    return list.scrollTop + list.clientHeight >= list.scrollHeight - 1;
  });
  await dropAndWaitForSave(page);

  expect((await listStopNames('project-1')).slice(-2)).toEqual(['Town 20', 'Town 1']);
});

test('moves an Unplaced photo that is dragged onto a stop', async () => {
  const page = await openScrolledTimeline();
  const { photos, stops } = await loadJourney();
  const photoId = photos.find((photo) => photo.stopId === null)!.id;

  await pressPointer(page, page.getByRole('checkbox', { name: 'Unplaced photo 1' }));
  await movePointer(page, await getCentre(getStopCard(page, 2)));
  await dropAndWaitForSave(page);

  const movedPhoto = (await loadJourney()).photos.find((photo) => photo.id === photoId);
  expect(movedPhoto?.stopId).toBe(stops[1]!.id);
});

test('scrolls up while an Unplaced photo is held at the top edge', async () => {
  const page = await openScrolledTimeline();
  await scrollTimeline(page, 1200);

  await pressPointer(page, page.getByRole('checkbox', { name: 'Unplaced photo 1' }));
  await movePointer(page, { x: 200, y: TOP_EDGE_Y });
  await page.waitForFunction(
    () => document.querySelector('[data-testid=timeline-list]')!.scrollTop === 0,
  );
  await movePointer(page, await getCentre(getStopCard(page, 1)));
  await dropAndWaitForSave(page);

  expect(await page.getByText('1 photo moved to Alfama').isVisible()).toBe(true);
});

test('moves every selected photo when one of them is dragged', async () => {
  const page = await openScrolledTimeline();
  await pressButton(page, /^Unplaced/);
  await pressButton(page, 'Select all');

  await pressPointer(page, page.getByRole('checkbox', { name: 'Unplaced photo 2' }));
  await movePointer(page, await getCentre(getStopCard(page, 1)));
  await dropAndWaitForSave(page);

  expect((await loadJourney()).photos.filter((photo) => photo.stopId === null)).toEqual([]);
});
