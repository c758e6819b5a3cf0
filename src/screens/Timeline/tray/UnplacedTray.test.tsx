import { screen, waitFor } from '@testing-library/react-native';

import { buildDocument, buildPhoto, TRIP_START } from '../../../../test/builders';
import { pressControl, renderTimeline } from '../../../../test/renderApp';

async function renderUnplacedPhotos(takenAt: number | null = null) {
  const document = buildDocument();
  document.journey.photos.push(
    ...['a', 'b', 'c'].map((id, index) =>
      buildPhoto({ id, takenAt, lat: null, lon: null, importOrder: 10 + index }),
    ),
  );
  const app = await renderTimeline(document);

  async function listPhotoIds(stopId: string | null) {
    const { photos } = (await app.loadDocument()).journey;
    return photos.filter((photo) => photo.stopId === stopId).map((photo) => photo.id);
  }

  return { ...app, listPhotoIds };
}

test('moves the selected photos to the chosen stop', async () => {
  const app = await renderUnplacedPhotos();

  await pressControl('Unplaced photo 1', 'checkbox');
  await pressControl('Unplaced photo 3', 'checkbox');
  await pressControl('Move to stop');
  await pressControl('Move to stop 2, Porto');

  await screen.findByText('2 photos moved to Porto');
  expect(await app.listPhotoIds('stop-1')).toEqual(['photo-1-0', 'a', 'c']);
});

test('removes the selected photos from the reel', async () => {
  const app = await renderUnplacedPhotos();

  await pressControl('Unplaced photo 2', 'checkbox');
  await pressControl('Remove');

  await screen.findByText('1 photo removed from this reel');
  expect(await app.listPhotoIds(null)).toEqual(['a', 'c']);
});

test('hides the tray once it is empty', async () => {
  await renderUnplacedPhotos();

  await pressControl('Unplaced · 3');
  await pressControl('Select all');
  await pressControl('Remove');

  await waitFor(() => expect(screen.queryByRole('checkbox')).toBeNull());
});

describe('the suggestion to place photos by time', () => {
  test('places them with one tap', async () => {
    const app = await renderUnplacedPhotos(TRIP_START);

    await pressControl('Place them');

    await screen.findByText('3 photos placed');
    expect(await app.listPhotoIds('stop-0')).toEqual(['photo-0-0', 'a', 'b', 'c']);
  });

  test('can be undone', async () => {
    await renderUnplacedPhotos(TRIP_START);
    await pressControl('Place them');

    await pressControl('Undo');

    expect(await screen.findByRole('button', { name: 'Unplaced · 3' })).toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const app = await renderUnplacedPhotos(TRIP_START);
    await pressControl(/^Dismiss/);
    await waitFor(() => expect(screen.queryByText('Place them')).toBeNull());

    await app.restartApp();
    await pressControl(/2 stops$/);

    await screen.findByRole('button', { name: 'Unplaced · 3' });
    expect(screen.queryByText('Place them')).toBeNull();
  });
});
