import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDocument, buildVisit, LISBON, MADRID, PORTO } from './builders';
import { pressControl, renderApp, renderTimeline } from './renderApp';
import { importAllPhotos, renderStopEditor, typeText } from './screens/screenSteps';

const DOCUMENT = buildDocument();
const TRIP_ASSETS = [...buildVisit(LISBON, 0, 1), ...buildVisit(PORTO, 2, 1)];
const EXPORT_TIMEOUT = { timeout: 45_000 };
const SAVE_ERROR = /couldn’t save that change/;

const diskFullError = new Error('disk is full');

describe('an import', () => {
  test('lists the photos on another attempt after the library failed', async () => {
    const { photoLibrary } = await renderApp({ assets: TRIP_ASSETS });
    photoLibrary.setFailure(new Error('library is busy'));
    await pressControl('Create your first reel');
    await screen.findByText('We couldn’t load your photos');
    photoLibrary.setFailure(null);

    await pressControl('Retry');

    expect(await screen.findAllByRole('checkbox')).toHaveLength(2);
  });

  test('creates no project when no photo can be read', async () => {
    const assets = TRIP_ASSETS.map((asset) => ({ ...asset, isUnreadable: true }));
    const { storage } = await renderApp({ assets });

    await importAllPhotos();

    await screen.findByText(/We couldn’t read those photos/);
    expect(await storage.projects.listSummaries()).toEqual([]);
  });

  test('keeps the selection while the permission is withdrawn and granted again', async () => {
    const { photoLibrary, device } = await renderApp({ assets: TRIP_ASSETS });
    await pressControl('Create your first reel');
    await pressControl('Select all');
    await act(async () => photoLibrary.setState({ permission: 'denied' }));
    await screen.findByText('Photo access is off');
    await act(async () => device.isForeground.setValue(false));

    photoLibrary.setState({ permission: 'full' });
    await act(async () => device.isForeground.setValue(true));

    expect(await screen.findByText('2 of 200 selected')).toBeOnTheScreen();
  });
});

describe('adding photos', () => {
  async function selectAdditionalPhotos() {
    const app = await renderTimeline(DOCUMENT, { assets: buildVisit(MADRID, 9, 2) });
    await pressControl('Add photos');
    await pressControl('Select all');
    return app;
  }

  test('succeeds on another attempt after a failed save', async () => {
    const { storage, loadDocument } = await selectAdditionalPhotos();
    jest.spyOn(storage.projects, 'saveDocument').mockRejectedValueOnce(diskFullError);
    await pressControl('Add 2 photos');
    await screen.findByText(SAVE_ERROR);

    await pressControl('Add 2 photos');

    await screen.findByText('Added 2 photos');
    expect((await loadDocument()).journey.photos).toHaveLength(4);
  });

  test('leaves the project unchanged when the app restarts in the middle', async () => {
    const { photoLibrary, restartApp, loadDocument } = await selectAdditionalPhotos();
    photoLibrary.suspendCalls();
    await pressControl('Add 2 photos');

    await restartApp();
    await act(async () => photoLibrary.resumeCalls());

    expect(await loadDocument()).toEqual(DOCUMENT);
  });
});

describe('an edit', () => {
  test('that cannot be saved is reported, and the timeline keeps the stop', async () => {
    const { storage } = await renderTimeline(DOCUMENT);
    jest.spyOn(storage.projects, 'saveDocument').mockRejectedValue(diskFullError);

    await pressControl('Options for Porto');
    await pressControl(/^Delete stop/);

    await screen.findByText(SAVE_ERROR);
    expect(screen.getByRole('button', { name: /^Stop 2: Porto/ })).toBeOnTheScreen();
  });

  test('can be made again after a restart during its save', async () => {
    const { storage, restartApp, loadDocument } = await renderStopEditor(DOCUMENT);
    jest.spyOn(storage.projects, 'saveDocument').mockReturnValueOnce(new Promise(() => {}));
    await typeText('Caption', 'First attempt');
    await pressControl('Save stop');

    await restartApp();
    await pressControl(/^Lisbon to Porto/);
    await pressControl(/^Stop 1: /);
    await typeText('Caption', 'Second attempt');
    await pressControl('Save stop');

    await screen.findByText('Stop saved');
    expect((await loadDocument()).journey.stops[0].caption).toBe('Second attempt');
  });
});

describe('an export', () => {
  test('that a killed app left running is reported at the next launch', async () => {
    const { storage, restartApp } = await renderApp({ documents: [DOCUMENT] });
    await storage.exportJobs.saveJob({
      id: 'job-1',
      projectId: DOCUMENT.project.id,
      orientation: 'vertical',
      fps: 30,
      status: 'rendering',
      progress: 0.5,
      outputUri: null,
      error: null,
    });

    await restartApp();
    await pressControl(/^Lisbon to Porto/);
    await pressControl('Export');

    expect(await screen.findByText('The export was interrupted')).toBeOnTheScreen();
  });

  test('is saved to Photos once for a double tap', async () => {
    const { photoLibrary } = await renderTimeline(DOCUMENT);
    await pressControl('Export');
    await pressControl('Export video');
    const button = await screen.findByRole('button', { name: 'Save to Photos' }, EXPORT_TIMEOUT);

    await act(async () => [1, 2].forEach(() => fireEvent.press(button)));

    expect(photoLibrary.calls.filter(({ method }) => method === 'saveVideo')).toHaveLength(1);
  });
});
