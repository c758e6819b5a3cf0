import { randomUUID } from 'node:crypto';

import { movePhotos } from '../../../src/journey/edits/photoEdits';
import { chooseOption } from '../../../test/e2e/support/chooseOption';
import { pressButton } from '../../../test/e2e/support/pressButton';
import { editSampleTrip } from '../editSampleTrip';
import type { Scenario } from '../Scenario';

/** The first emoji is the 80th character. */
const OVERLONG_CAPTION =
  'Custard tarts for breakfast, steep streets all day, and home at dusk by tram 28🚋🚋🚋';

export const scenarios: Scenario[] = [
  {
    name: 'photos',
    options: editSampleTrip('portugal', (document) => {
      const { journey, project } = document;
      const context = { createId: randomUUID, defaultVehicle: project.defaultVehicle };
      // More photos than a stop plays.
      const photoIds = journey.photos
        .slice(0, 7)
        .flatMap(({ id, lat }) => (lat === null ? [] : id));
      document.journey = movePhotos(journey, photoIds, journey.stops[0]!.id, context);
    }),
    async run({ page, captureScreen }) {
      await pressButton(page, /^Lisbon to Madeira/);
      await pressButton(page, /^Stop 1: /);
      await page.getByLabel('Caption').fill('Custard tarts and steep streets');
      await page.getByLabel('Caption').blur();
      await captureScreen('stop-editor');
      await pressButton(page, /^Photo 1 of/);
      await captureScreen('stop-editor-photo');
      await pressButton(page, 'Close photo');
      await pressButton(page, 'Select');
      await page.getByRole('checkbox').first().click();
      await captureScreen('stop-editor-selection');
      await pressButton(page, /^Arrange/);
      await captureScreen('stop-editor-selection-actions');
      await pressButton(page, /^Play first/);
      await pressButton(page, 'Add photos');
      await captureScreen('stop-editor-add-photos');
      await pressButton(page, 'Done');
      await pressButton(page, /^Marker, /);
      await captureScreen('stop-editor-marker-default');
      await chooseOption(page, 'Emoji');
      await captureScreen('stop-editor-marker');
      await pressButton(page, 'Done');
      await page.getByLabel('Caption').fill(OVERLONG_CAPTION);
      await captureScreen('stop-editor-caption-limit');
      await pressButton(page, 'Back');
      await captureScreen('stop-editor-unsaved');
    },
  },
  {
    name: 'search',
    options: { projects: ['portugal'] },
    async run({ page, controls, captureScreen }) {
      const searchField = page.getByPlaceholder('Search for a place');
      async function submitSearch(text: string) {
        await searchField.fill(text);
        await searchField.press('Enter');
      }
      await pressButton(page, /^Lisbon to Madeira/);
      await pressButton(page, 'Add where you started');
      await captureScreen('stop-editor-new');
      await controls.suspendCalls('geocoder');
      await submitSearch('Porto');
      await captureScreen('stop-editor-search-loading');
      await controls.resumeCalls('geocoder');
      await captureScreen('stop-editor-search-results');
      await submitSearch('Qzx');
      await captureScreen('stop-editor-search-empty');
      await submitSearch('95.2, 200.4');
      await captureScreen('stop-editor-search-invalid');
      await controls.setOnline(false);
      await submitSearch('London');
      await captureScreen('stop-editor-search-offline');
      await submitSearch('41.15, -8.61');
      await captureScreen('stop-editor-offline-name');
    },
  },
];
