import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDocument, buildVisit, LISBON, MADRID, PORTO } from '../../../test/builders';
import { pressControl, renderApp, renderTimeline } from '../../../test/renderApp';
import { importAllPhotos } from '../../../test/screens/screenSteps';

const assets = [...buildVisit(LISBON, 0, 2), ...buildVisit(PORTO, 2, 1), ...buildVisit(null, 4, 1)];

async function openPicker(options = {}) {
  const app = await renderApp({ assets, ...options });
  await pressControl('Create your first reel');
  return app;
}

describe('permission', () => {
  test('shows the photos once the user grants it', async () => {
    await openPicker({ library: { permission: 'notAsked' } });

    await pressControl('Continue');

    expect(await screen.findAllByRole('checkbox')).toHaveLength(4);
  });

  test('opens the system settings after a denial', async () => {
    const { device } = await openPicker({ library: { permission: 'denied' } });

    await pressControl('Open Settings');

    expect(device.calls).toContainEqual({ method: 'openSettings' });
  });

  test('is checked again when the app returns', async () => {
    const { device, photoLibrary } = await openPicker({ library: { permission: 'denied' } });
    device.isForeground.setValue(false);
    photoLibrary.setState({ permission: 'full' });

    await act(async () => device.isForeground.setValue(true));

    expect(await screen.findByText('Choose photos')).toBeOnTheScreen();
  });

  test('shows the photos that the user adds to a limited grant', async () => {
    await openPicker({ library: { permission: 'limited', limitedAssetCount: 1 } });

    await pressControl('Choose more');

    expect(await screen.findByRole('checkbox', { name: /13 Jun/ })).toBeOnTheScreen();
  });

  test('reads the locations once the user allows what Android withheld', async () => {
    await renderApp({ assets, library: { permission: 'locationWithheld' } });
    await importAllPhotos();

    await pressControl('Allow photo locations');

    expect(await screen.findByText('3 with location, 1 without')).toBeOnTheScreen();
  });

  test('names withheld locations as the cause in the summary', async () => {
    await renderApp({ assets, library: { permission: 'locationWithheld' } });
    await importAllPhotos();

    await pressControl('Continue without locations');

    expect(await screen.findByText('Locations are hidden')).toBeOnTheScreen();
  });
});

describe('picker', () => {
  test('explains an empty library', async () => {
    await openPicker({ assets: [] });

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  });

  test('selects a day', async () => {
    await openPicker();

    await pressControl(/^Select day, .*11 Jun/);

    expect(screen.getByText('2 of 200 selected')).toBeOnTheScreen();
  });

  test('selects 200 photos of a larger date range, and says so', async () => {
    await openPicker({ assets: [...buildVisit(LISBON, 0, 150), ...buildVisit(PORTO, 2, 100)] });
    await pressControl('Pick dates');
    await pressControl(/^13 June/);
    await pressControl(/^11 June/);

    await pressControl('Select 250 photos');

    expect(screen.getByText('200 of 200 selected')).toBeOnTheScreen();
    expect(screen.getByText(/we chose 200 photos spread over those days/)).toBeOnTheScreen();
  });

  test('refuses a photo past the remaining capacity', async () => {
    await renderTimeline(buildDocument([{ photoCount: 199 }]), {
      assets: buildVisit(MADRID, 9, 2),
    });
    await pressControl('Add photos');
    await pressControl(/^Photo 1 of 2,/, 'checkbox');

    await pressControl(/^Photo 2 of 2,/, 'checkbox');

    expect(screen.getByText('1 selected · room for 0 more')).toBeOnTheScreen();
    expect(screen.getByText(/holds up to 200 photos/)).toBeOnTheScreen();
  });

  test('imports the photos picked from an album', async () => {
    await openPicker({ library: { hasAlbums: true, albumAssetUris: [assets[0].assetUri] } });

    await pressControl('Albums');

    expect(await screen.findByText('1 with location, 0 without')).toBeOnTheScreen();
  });

  test('offers the grid when the system picker fails', async () => {
    const { photoLibrary } = await openPicker({ library: { hasAlbums: true } });
    await screen.findByRole('button', { name: 'Albums' });
    photoLibrary.setFailure(new Error('iCloud is offline'));

    await pressControl('Albums');

    expect(await screen.findByText(/Choose them here instead/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  async function startSuspendedImport() {
    const app = await openPicker();
    await pressControl('Select all');
    app.photoLibrary.suspendCalls();
    await pressControl('Build route from 4 photos');
    return app;
  }

  test('keeps the selection and creates no project when cancelled', async () => {
    const { photoLibrary, storage } = await startSuspendedImport();

    await pressControl('Cancel');
    await act(async () => photoLibrary.resumeCalls());

    expect(screen.getByText('4 of 200 selected')).toBeOnTheScreen();
    expect(await storage.projects.listSummaries()).toEqual([]);
  });

  test('leaves no project when the app restarts in the middle', async () => {
    const { photoLibrary, restartApp, storage } = await startSuspendedImport();

    await restartApp();
    await act(async () => photoLibrary.resumeCalls());

    expect(await storage.projects.listSummaries()).toEqual([]);
  });

  test('creates one project for a double tap', async () => {
    const { storage } = await openPicker();
    await pressControl('Select all');
    const button = screen.getByRole('button', { name: 'Build route from 4 photos' });

    await act(async () => [1, 2].forEach(() => fireEvent.press(button)));

    await screen.findByText('Your route is ready');
    expect(await storage.projects.listSummaries()).toHaveLength(1);
  });

  test('keeps the selection when the project cannot be saved', async () => {
    const { storage } = await renderApp({ assets });
    jest.spyOn(storage.projects, 'saveDocument').mockRejectedValue(new Error('disk is full'));

    await importAllPhotos();

    expect(await screen.findByText(/couldn’t save that change/)).toBeOnTheScreen();
    expect(screen.getByText('4 of 200 selected')).toBeOnTheScreen();
  });

  test('reports an unreadable photo in the summary', async () => {
    await renderApp({ assets: [{ ...assets[0], isUnreadable: true }, ...assets.slice(1)] });

    await importAllPhotos();

    expect(await screen.findByText(/We couldn’t read 1 photo\./)).toBeOnTheScreen();
  });

  test('builds the route offline, with coordinates as names', async () => {
    const { device } = await renderApp({ assets });
    device.isOnline.setValue(false);

    await importAllPhotos();
    await pressControl('Open timeline');

    expect(
      await screen.findByRole('button', { name: /^Stop 1: 38\.722, −9\.139/ }),
    ).toBeOnTheScreen();
  });

  test('discards a project without locations when the user chooses again', async () => {
    const { storage } = await renderApp({ assets: buildVisit(null, 0, 2) });
    await importAllPhotos();

    await pressControl('Choose photos again');

    await screen.findByText('0 of 200 selected');
    expect(await storage.projects.listSummaries()).toEqual([]);
  });

  test('adds photos to an existing project as a new stop', async () => {
    await renderTimeline(buildDocument(), { assets: buildVisit(MADRID, 9, 2) });
    await pressControl('Add photos');
    await pressControl('Select all');

    await pressControl('Add 2 photos');

    expect(await screen.findByRole('button', { name: /^Stop 3: Madrid/ })).toBeOnTheScreen();
  });
});
