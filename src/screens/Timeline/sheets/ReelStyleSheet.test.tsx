import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Project } from '@/types';

import { buildDocument } from '../../../../test/builders';
import { pressControl, renderTimeline } from '../../../../test/renderApp';

async function openStyleSheet(projectOverrides: Partial<Project> = {}) {
  const app = await renderTimeline(buildDocument(undefined, projectOverrides));
  await pressControl('Style');
  return (expectedValues: Partial<Project>) =>
    waitFor(async () => expect((await app.loadDocument()).project).toMatchObject(expectedValues));
}

test('saves the marker style', async () => {
  const expectProject = await openStyleSheet();

  await pressControl('Icons', 'radio');

  await expectProject({ markerStyle: 'icons' });
});

test('saves the map theme', async () => {
  const expectProject = await openStyleSheet();

  await pressControl('Dark', 'radio');

  await expectProject({ mapTheme: 'dark' });
});

test('saves a quick emoji', async () => {
  const expectProject = await openStyleSheet();

  await pressControl('Emoji', 'radio');
  await pressControl('wave', 'radio');

  await expectProject({ markerStyle: 'emoji', emoji: '🌊' });
});

test('saves an emoji found by a search of the full picker', async () => {
  const expectProject = await openStyleSheet({ markerStyle: 'emoji' });

  await pressControl('More emoji');
  fireEvent.changeText(await screen.findByLabelText('Search emoji'), ' Flag Portu');
  await pressControl(/Portugal/, 'radio');

  await expectProject({ emoji: '🇵🇹' });
});

test('keeps the emoji while another style is chosen', async () => {
  const expectProject = await openStyleSheet({ markerStyle: 'emoji', emoji: '🚋' });

  await pressControl('Images', 'radio');

  await expectProject({ markerStyle: 'images', emoji: '🚋' });
});
