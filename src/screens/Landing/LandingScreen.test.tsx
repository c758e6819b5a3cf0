import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildDocument } from '../../../test/builders';
import { pressControl, renderApp } from '../../../test/renderApp';

async function chooseProjectAction(label: string) {
  await pressControl('Options for Lisbon to Porto');
  await pressControl(label);
}

test('shows the title, dates and stop count of a project', async () => {
  await renderApp({ documents: [buildDocument()] });

  expect(
    await screen.findByRole('button', { name: 'Lisbon to Porto, 11 – 12 Jun 2026 · 2 stops' }),
  ).toBeOnTheScreen();
});

test('keeps a new title after a restart', async () => {
  const app = await renderApp({ documents: [buildDocument()] });
  await chooseProjectAction('Rename');
  fireEvent.changeText(await screen.findByLabelText('Title'), '  Summer in Portugal ');
  await pressControl('Save');
  await screen.findByText('Summer in Portugal');

  await app.restartApp();

  expect(await screen.findByText('Summer in Portugal')).toBeOnTheScreen();
});

test('keeps the typed title in the dialog when it cannot be saved', async () => {
  const { storage } = await renderApp({ documents: [buildDocument()] });
  jest.spyOn(storage.projects, 'saveDocument').mockRejectedValue(new Error('disk is full'));
  await chooseProjectAction('Rename');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Summer');

  await pressControl('Save');

  expect(await screen.findByText(/couldn’t save the title/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Summer');
});

test('keeps a project when its deletion is cancelled', async () => {
  const { storage } = await renderApp({ documents: [buildDocument()] });
  await chooseProjectAction('Delete');

  await pressControl('Cancel');

  expect(await storage.projects.listSummaries()).toHaveLength(1);
});

test('deletes a project and its offline maps after confirmation', async () => {
  const { mapProvider, storage } = await renderApp({
    documents: [buildDocument(undefined, { keepsOfflineMaps: true })],
  });
  await chooseProjectAction('Delete');

  await pressControl('Delete reel');

  await screen.findByRole('button', { name: 'Create your first reel' });
  expect(await storage.projects.listSummaries()).toEqual([]);
  expect(mapProvider.calls).toContainEqual({ method: 'deleteOfflinePack', projectId: 'project-1' });
});

test('offers the guide to a new user only once', async () => {
  const app = await renderApp();
  await pressControl('See how it works');
  await screen.findByText('Pick your photos');
  await waitFor(async () =>
    expect((await app.settingsStorage.loadSettings()).seenGuide).toBe(true),
  );

  await app.restartApp();

  expect(screen.queryByText('See how it works')).toBeNull();
});
