import type { Locator, Page } from 'playwright-core';

import type { ProjectDocument } from '../../../src/types';
import { buildDocument } from '../../builders';
import type { RemoteControls } from './createRemoteControls';

const POINTER_STEP_COUNT = 12;

/** Opens the timeline of the first project on Landing. */
export async function openTimeline(page: Page): Promise<void> {
  await page
    .getByRole('button', { name: /\d+ stops?/ })
    .first()
    .click();
  await page.getByRole('button', { name: 'Style' }).waitFor();
}

export function getStopCard(page: Page, stopNumber: number): Locator {
  return page.getByRole('button', { name: `Stop ${stopNumber}:` });
}

export async function getCentre(locator: Locator): Promise<{ x: number; y: number }> {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Puts the pointer down on `locator`, and leaves it down. */
export async function pressPointer(page: Page, locator: Locator): Promise<void> {
  await locator.hover();
  await page.mouse.down();
}

export async function movePointer(page: Page, { x, y }: { x: number; y: number }): Promise<void> {
  await page.mouse.move(x, y, { steps: POINTER_STEP_COUNT });
}

export async function scrollTimeline(page: Page, offset: number): Promise<void> {
  await page.getByTestId('timeline-list').evaluate((list, top) => {
    list.scrollTop = top;
  }, offset);
}

/** Saves a journey across Spain with two sample photos a stop, and adds them to the library. */
export async function saveLongJourney(
  controls: RemoteControls,
  stopCount: number,
): Promise<ProjectDocument> {
  const document = buildDocument(
    Array.from({ length: stopCount }, (_, index) => ({
      placeName: `Town ${index + 1}`,
      lat: 40 + 1.6 * Math.sin(index / 7),
      lon: -8 + index * 0.075,
      photoCount: 2,
    })),
    { title: 'Across Iberia', isTitleSetByUser: true },
  );
  const { assets: samples } = await controls.getLibraryState();
  const assets = document.journey.photos.map((photo, index) => {
    const sample = samples[index % samples.length]!;
    photo.assetUri = `${sample.assetUri}?copy=${index}`;
    return { ...sample, assetUri: photo.assetUri };
  });
  await controls.setPermission('full');
  await controls.setLibraryState({ assets });
  await controls.saveDocument(document);
  return document;
}
