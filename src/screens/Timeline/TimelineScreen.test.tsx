import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { LIMIT_MESSAGES } from '@/stores/describeSaveError';

import { buildDocument, LISBON, MADRID, PORTO } from '../../../test/builders';
import { pressControl, renderTimeline } from '../../../test/renderApp';

function buildThreeStops() {
  return buildDocument([
    { ...LISBON, placeName: 'Lisbon', caption: 'Custard tarts', photoCount: 6 },
    { ...PORTO, placeName: 'Porto' },
    { ...MADRID, placeName: 'Madrid' },
  ]);
}

function buildManyStops(stopCount: number, photoCount: number) {
  return buildDocument(
    Array.from({ length: stopCount }, (_, index) => ({
      lat: 40,
      lon: -6 + index * 0.05,
      photoCount,
    })),
  );
}

async function findStop(stopNumber: number, placeName: string) {
  return screen.findByRole('button', { name: new RegExp(`^Stop ${stopNumber}: ${placeName},`) });
}

describe('contents', () => {
  test('shows a stop with its name, date, caption and the count of further photos', async () => {
    await renderTimeline(buildThreeStops());

    expect(await findStop(1, 'Lisbon')).toHaveTextContent(/Lisbon.*11 Jun.*\+2.*Custard tarts/);
  });

  test('shows the stop count, the distance and the video length', async () => {
    await renderTimeline(buildDocument());

    expect(screen.getByText('2 stops · 274 km · 0:10 video')).toBeOnTheScreen();
  });

  test('says when the video is condensed', async () => {
    await renderTimeline(buildManyStops(40, 2));

    expect(screen.getByText(/Condensed to fit 90 seconds/)).toBeOnTheScreen();
  });

  test('offers a new stop before, between and after the stops', async () => {
    await renderTimeline(buildDocument());

    for (const name of ['where you started', 'a stop between 1 and 2', 'where you went next']) {
      expect(await screen.findByRole('button', { name: `Add ${name}` })).toBeOnTheScreen();
    }
  });
});

describe('limits', () => {
  test('disables Export at one stop, with the reason', async () => {
    await renderTimeline(buildManyStops(1, 1));

    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
    expect(screen.getByText(/needs at least 2 stops/)).toBeOnTheScreen();
  });

  test('asks for a first stop and disables Preview at no stops', async () => {
    await renderTimeline(buildDocument([]));

    expect(screen.getByRole('button', { name: 'Add your first stop' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
  });

  test('explains the stop limit instead of opening the editor', async () => {
    await renderTimeline(buildManyStops(100, 1));

    await pressControl('Add where you started');

    // The end of the list states the limit too.
    expect(screen.getAllByText(LIMIT_MESSAGES.stops)).toHaveLength(2);
  });

  test('explains the photo limit instead of opening the picker', async () => {
    await renderTimeline(buildManyStops(2, 100));

    await pressControl('More options');
    await pressControl(/^Add photos/);

    expect(screen.getAllByText(LIMIT_MESSAGES.photos)).toHaveLength(2);
  });
});

describe('stop menu', () => {
  test.each([
    ['Move up', ['Porto', 'Lisbon', 'Madrid']],
    ['Move down', ['Lisbon', 'Madrid', 'Porto']],
    ['Delete stop', ['Lisbon', 'Madrid']],
  ])('applies %s to the stop', async (action, expectedNames) => {
    const app = await renderTimeline(buildThreeStops());

    await pressControl('Options for Porto');
    await pressControl(new RegExp(`^${action}`));
    await screen.findByRole('button', { name: 'Undo' });

    const { stops } = (await app.loadDocument()).journey;
    expect(stops.map((stop) => stop.placeName)).toEqual(expectedNames);
  });

  test('merges a stop with the next one', async () => {
    await renderTimeline(buildThreeStops());

    await pressControl('Options for Lisbon');
    await pressControl(/^Merge with next/);

    expect(await screen.findByRole('button', { name: /^Stop 1: .*7 photos/ })).toBeOnTheScreen();
  });

  test('offers no move above the first stop', async () => {
    await renderTimeline(buildThreeStops());

    await pressControl('Options for Lisbon');

    await screen.findByRole('button', { name: /^Move down/ });
    expect(screen.queryByRole('button', { name: /^Move up/ })).toBeNull();
  });

  test.each(['Undo', 'Undo last change'])('restores a deleted stop with %s', async (buttonName) => {
    await renderTimeline(buildThreeStops());
    await pressControl('Options for Porto');
    await pressControl(/^Delete stop/);

    await pressControl(buttonName);

    expect(await findStop(2, 'Porto')).toBeOnTheScreen();
  });
});

describe('reel menu', () => {
  test('renames the reel', async () => {
    await renderTimeline(buildDocument());

    await pressControl('More options');
    await pressControl('Rename');
    fireEvent.changeText(await screen.findByLabelText('Title'), 'Summer');
    await pressControl('Save');

    expect(await screen.findByRole('heading', { name: 'Summer' })).toBeOnTheScreen();
  });

  test('regroups the stops at the chosen level', async () => {
    const app = await renderTimeline(buildManyStops(3, 1));

    await pressControl('More options');
    await pressControl(/^Group stops/);
    await pressControl('City · 1', 'radio');

    await waitFor(async () => expect((await app.loadDocument()).journey.stops).toHaveLength(1));
  });
});

describe('photo warnings', () => {
  async function renderWithMissingPhoto() {
    const app = await renderTimeline(buildThreeStops());
    await act(async () => app.photoLibrary.deleteAssets(['asset://photo-0-1']));
    await pressControl('Review');
    return app;
  }

  test('lists a deleted photo under its stop', async () => {
    await renderWithMissingPhoto();

    expect(await screen.findByText('1 photo missing')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /missing photos from Lisbon/ })).toBeOnTheScreen();
  });

  test('removes only the missing photos of a stop', async () => {
    await renderWithMissingPhoto();

    await pressControl('Remove missing photos from Lisbon');

    expect(await screen.findByRole('button', { name: /^Stop 1: .*5 photos/ })).toBeOnTheScreen();
  });

  test('opens the settings when photo access is denied', async () => {
    const app = await renderTimeline(buildDocument(), { library: { permission: 'denied' } });

    await pressControl('Open Settings');

    expect(app.device.calls).toContainEqual({ method: 'openSettings' });
  });

  test('removes the access warning once access is granted', async () => {
    await renderTimeline(buildDocument(), { library: { permission: 'notAsked' } });

    await pressControl('Allow access');

    await waitFor(() => expect(screen.queryByText(/Photo access is off/)).toBeNull());
  });
});
