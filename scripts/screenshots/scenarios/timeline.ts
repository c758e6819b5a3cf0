import type { Page } from 'playwright-core';

import type { ProjectDocument } from '../../../src/types';
import { chooseOption } from '../../../test/e2e/support/chooseOption';
import { pressButton } from '../../../test/e2e/support/pressButton';
import {
  getCentre,
  getStopCard,
  movePointer,
  openTimeline,
  pressPointer,
  saveLongJourney,
  scrollTimeline,
} from '../../../test/e2e/support/timelineSteps';
import { editSampleTrip } from '../editSampleTrip';
import type { Scenario } from '../Scenario';

function keepFirstStops({ project, journey }: ProjectDocument, stopCount: number) {
  journey.stops = journey.stops.slice(0, stopCount);
  journey.legs = [];
  project.title = journey.stops[0]?.placeName ?? 'New reel';
  const isPlaced = (stopId: string | null) => journey.stops.some(({ id }) => id === stopId);
  journey.photos = journey.photos.map((photo) =>
    isPlaced(photo.stopId) ? photo : { ...photo, stopId: null, orderInStop: 0 },
  );
}

async function dismissSuggestion(page: Page) {
  await pressButton(page, /^Dismiss/);
  await page.getByText('Place them').waitFor({ state: 'detached' });
}

const captionedTrip = editSampleTrip('portugal', ({ journey }) => {
  journey.stops[0]!.caption = 'Up the hill on tram 28, then custard tarts';
});

export const scenarios: Scenario[] = [
  {
    name: 'stops',
    options: captionedTrip,
    async run({ page, captureScreen }) {
      await openTimeline(page);
      await captureScreen('timeline-suggestion');
      await dismissSuggestion(page);
      await captureScreen('timeline');
      await scrollTimeline(page, 620);
      await captureScreen('timeline-scrolled');

      await pressPointer(page, page.getByRole('button', { name: 'Reorder Sintra' }));
      await movePointer(page, { x: 340, y: 200 });
      await captureScreen('timeline-dragging-stop');
      await page.mouse.up();
      await page.getByText(/is now stop/).waitFor();
      await captureScreen('timeline-undo');
      await scrollTimeline(page, 10_000);
      await captureScreen('timeline-end');
    },
  },
  {
    name: 'unplaced',
    options: captionedTrip,
    async run({ page, captureScreen }) {
      await openTimeline(page);
      await scrollTimeline(page, 330);
      await pressButton(page, /^Unplaced/);
      await captureScreen('timeline-unplaced');
      await pressPointer(page, page.getByRole('checkbox').first());
      await movePointer(page, await getCentre(getStopCard(page, 2)));
      await captureScreen('timeline-dragging-photo');
      await movePointer(page, await getCentre(page.getByRole('checkbox').first()));
      await page.mouse.up();
      await page.getByRole('checkbox').last().click();
      await captureScreen('timeline-unplaced-selected');
      await pressButton(page, 'Move to stop');
      await captureScreen('timeline-stop-picker');
    },
  },
  {
    name: 'menus',
    options: captionedTrip,
    async run({ page, captureScreen }) {
      await openTimeline(page);
      await pressButton(page, 'Options for Estrela');
      await captureScreen('timeline-stop-menu');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'More options');
      await captureScreen('timeline-menu');
      await pressButton(page, /^Group stops/);
      await captureScreen('timeline-grouping');
      await pressButton(page, 'Done');
      await pressButton(page, 'More options');
      await pressButton(page, /^Add photos, /);
      await page.getByText('Choose photos').waitFor();
      await captureScreen('timeline-add-photos');
    },
  },
  {
    name: 'leg-sheet',
    options: captionedTrip,
    async run({ page, controls, captureScreen }) {
      await openTimeline(page);
      await dismissSuggestion(page);
      await pressButton(page, /^Leg 1:/);
      await captureScreen('leg-sheet');
      await chooseOption(page, 'Plane');
      await captureScreen('leg-sheet-road-disabled');
      await controls.setOnline(false);
      await chooseOption(page, 'Car');
      await page.getByText(/You’re offline/).waitFor();
      await captureScreen('leg-sheet-fallback');
      await pressButton(page, 'Done');
      await captureScreen('timeline-leg-fallback');
      await controls.suspendCalls('router');
      await controls.setOnline(true);
      await captureScreen('timeline-leg-pending');
      await pressButton(page, /^Leg 1:/);
      await captureScreen('leg-sheet-pending');
    },
  },
  {
    name: 'style-sheet',
    options: captionedTrip,
    async run({ page, captureScreen }) {
      await openTimeline(page);
      await pressButton(page, 'Style');
      await captureScreen('style-sheet');
      await chooseOption(page, 'Emoji');
      await chooseOption(page, 'Dark');
      await captureScreen('style-sheet-emoji');
      await pressButton(page, 'More emoji');
      await captureScreen('emoji-picker');
      await page.getByLabel('Search emoji').fill('zzzz');
      await captureScreen('emoji-picker-no-results');
      await page.getByLabel('Search emoji').fill('sailboat');
      await page.getByRole('radio', { name: 'sailboat' }).click();
      await pressButton(page, 'Done');
      await captureScreen('timeline-dark-map');
    },
  },
  {
    name: 'photo-warnings',
    options: captionedTrip,
    async run({ page, controls, captureScreen }) {
      await openTimeline(page);
      await controls.deleteAssets(['/photos/portugal-01.jpg', '/photos/portugal-07.jpg']);
      await page.getByText(/photos are missing/).waitFor();
      await captureScreen('timeline-missing-photos');
      await pressButton(page, 'Review');
      await captureScreen('timeline-missing-photos-list');
      await pressButton(page, 'Done');
      await controls.setPermission('denied');
      await captureScreen('timeline-access-off');
    },
  },
  {
    name: 'no-stops',
    options: editSampleTrip('portugal', (document) => keepFirstStops(document, 0)),
    async run({ page, captureScreen }) {
      await openTimeline(page);
      await captureScreen('timeline-no-stops');
      await page.getByRole('checkbox').first().click();
      await captureScreen('timeline-no-stops-unplaced');
    },
  },
  {
    name: 'one-stop',
    options: editSampleTrip('portugal', (document) => {
      keepFirstStops(document, 1);
      document.journey.photos = document.journey.photos.filter(({ stopId }) => stopId !== null);
    }),
    async run({ page, captureScreen }) {
      await openTimeline(page);
      await captureScreen('timeline-one-stop');
    },
  },
  {
    name: 'limits',
    options: { setUp: (controls) => saveLongJourney(controls, 100) },
    async run({ page, captureScreen }) {
      await openTimeline(page);
      await captureScreen('timeline-condensed');
      await scrollTimeline(page, 100_000);
      await captureScreen('timeline-limits');
      await pressButton(page, 'Add where you went next');
      await captureScreen('timeline-stop-limit');
    },
  },
  {
    name: 'narrow',
    options: { ...captionedTrip, viewport: { width: 320, height: 640 } },
    async run({ page, captureScreen }) {
      await openTimeline(page);
      await scrollTimeline(page, 400);
      await captureScreen('timeline-narrow');
    },
  },
];
