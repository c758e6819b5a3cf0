import type { Page } from 'playwright-core';

import { buildTiming } from '../../../src/flyover/buildTiming';
import type { Segment } from '../../../src/flyover/types';
import type { ProjectDocument } from '../../../src/types';
import { openPausedPreview, seekPreview } from '../../../test/e2e/support/previewSteps';
import { editSampleTrip } from '../editSampleTrip';
import type { Scenario } from '../Scenario';

/** Seeks to `share` of the `ordinal`th segment of a kind; a negative ordinal counts from the end. */
async function showSegment(
  page: Page,
  { journey }: ProjectDocument,
  [kind, ordinal, share]: [Segment['kind'], number, number],
) {
  const { segments, durationSeconds } = buildTiming(journey);
  const { startSeconds, endSeconds } = segments.filter((part) => part.kind === kind).at(ordinal)!;
  await seekPreview(page, (startSeconds + share * (endSeconds - startSeconds)) / durationSeconds);
}

export const scenarios: Scenario[] = [
  {
    name: 'playback',
    options: { projects: ['portugal'] },
    async run({ page, controls, rotateDevice, captureScreen }) {
      const document = (await controls.loadDocument('portugal'))!;
      await openPausedPreview(page);
      await showSegment(page, document, ['opening', 0, 0]);
      await captureScreen('preview-opening');
      await showSegment(page, document, ['move', 4, 0.5]);
      await captureScreen('preview-leg');
      await showSegment(page, document, ['closing', 0, 1]);
      await captureScreen('preview-ended');
      await showSegment(page, document, ['dwell', 3, 0.7]);
      await captureScreen('preview-stop');
      await rotateDevice();
      await captureScreen('preview-stop-sideways');
      await showSegment(page, document, ['move', -2, 0.5]);
      await captureScreen('preview-flight-sideways');
    },
  },
  {
    name: 'one-stop',
    options: editSampleTrip('greece', ({ project, journey }) => {
      project.title = 'Athens';
      project.mapTheme = 'dark';
      journey.stops = journey.stops.slice(0, 1);
      journey.photos = journey.photos.filter((photo) => photo.stopId === journey.stops[0]!.id);
      journey.legs = [];
    }),
    async run({ page, controls, captureScreen }) {
      await openPausedPreview(page);
      await showSegment(page, (await controls.loadDocument('greece'))!, ['dwell', 0, 0.8]);
      await captureScreen('preview-one-stop-dark');
    },
  },
];
