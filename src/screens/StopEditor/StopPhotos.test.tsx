import { screen } from '@testing-library/react-native';

import { getStopPhotos, getUnplacedPhotos } from '@/journey/photoSelectors';

import { buildDocument, buildPhoto, buildVisit, LISBON, PORTO } from '../../../test/builders';
import { pressControl } from '../../../test/renderApp';
import { renderStopEditor, saveStop } from '../../../test/screens/screenSteps';

const DOCUMENT = buildDocument([
  { ...LISBON, placeName: 'Lisbon', photoCount: 3 },
  { ...PORTO, placeName: 'Porto' },
]);

const listPhotoIds = ({ journey }, stopId) => getStopPhotos(journey, stopId).map(({ id }) => id);

async function arrangeLastPhoto(actionName) {
  await pressControl('Select');
  await pressControl('Photo 3 of 3', 'checkbox');
  await pressControl('Arrange 1 photo');
  await pressControl(actionName);
}

test('reorders without dragging', async () => {
  const { loadDocument } = await renderStopEditor(DOCUMENT);

  await arrangeLastPhoto(/^Play first/);
  await saveStop();

  expect(listPhotoIds(await loadDocument(), 'stop-0')).toEqual([
    'photo-0-2',
    'photo-0-0',
    'photo-0-1',
  ]);
});

test('moves a removed photo to Unplaced', async () => {
  const { loadDocument } = await renderStopEditor(DOCUMENT);

  await arrangeLastPhoto(/^Remove from this stop/);
  await saveStop();

  expect(getUnplacedPhotos((await loadDocument()).journey)).toMatchObject([{ id: 'photo-0-2' }]);
});

test('moves a photo to another stop', async () => {
  const { loadDocument } = await renderStopEditor(DOCUMENT);

  await arrangeLastPhoto(/^Move to another stop/);
  await pressControl('Move to stop 2, Porto');

  await screen.findByText('Moved 1 photo');
  expect(listPhotoIds(await loadDocument(), 'stop-1')).toContain('photo-0-2');
});

test('splits a photo into a new stop', async () => {
  const { loadDocument } = await renderStopEditor(DOCUMENT);

  await arrangeLastPhoto(/^Split into a new stop/);

  await screen.findByText('Made a new stop from 1 photo');
  const document = await loadDocument();
  expect(listPhotoIds(document, document.journey.stops[1].id)).toEqual(['photo-0-2']);
});

test('adds a photo from the library', async () => {
  const { loadDocument } = await renderStopEditor(DOCUMENT, { assets: buildVisit(null, 9, 1) });

  await pressControl('Add photos');
  await pressControl('Select all');
  await pressControl('Add 1 photo');
  await saveStop();

  expect(listPhotoIds(await loadDocument(), 'stop-0')).toHaveLength(4);
});

test('adds a photo from Unplaced', async () => {
  const photos = [...DOCUMENT.journey.photos, buildPhoto({ id: 'unplaced', importOrder: 4 })];
  const { loadDocument } = await renderStopEditor({
    ...DOCUMENT,
    journey: { ...DOCUMENT.journey, photos },
  });

  await pressControl('Add photos');
  await pressControl('Unplaced photo 1', 'checkbox');
  await pressControl('Done');
  await saveStop();

  expect(listPhotoIds(await loadDocument(), 'stop-0').at(-1)).toBe('unplaced');
});

test('pages through the photos full screen', async () => {
  await renderStopEditor(DOCUMENT);
  await pressControl('Photo 2 of 3');

  await pressControl('Next photo');

  expect(screen.getByText('3 of 3')).toBeOnTheScreen();
});
