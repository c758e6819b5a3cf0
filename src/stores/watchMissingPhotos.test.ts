import { removePhotos } from '@/journey/edits/photoEdits';

import { buildDocument } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { startTestApp } from '../../test/startTestApp';
import { flushPromises, installFakeTimeouts } from '../../test/timers';
import { CHECK_TIMEOUT_MS } from './watchMissingPhotos';

const FIRST_ASSET_URI = 'asset://photo-0-0';

async function openProject() {
  const services = await createTestServices({ documents: [buildDocument()] });
  const app = await startTestApp(services);
  await app.projects.openProject('project-1');

  async function listMissingFlags() {
    await flushPromises();
    return app.getDocument().journey.photos.map((photo) => photo.isMissing);
  }

  return { ...services, projects: app.projects, listMissingFlags };
}

test('marks a photo that is deleted from the library', async () => {
  const { photoLibrary, listMissingFlags } = await openProject();

  photoLibrary.deleteAssets([FIRST_ASSET_URI]);

  expect(await listMissingFlags()).toEqual([true, false]);
});

test('clears the flag when the photo is restored', async () => {
  const { photoLibrary, listMissingFlags } = await openProject();
  const { assets } = photoLibrary.getState();
  photoLibrary.deleteAssets([FIRST_ASSET_URI]);
  await listMissingFlags();

  photoLibrary.setState({ assets });

  expect(await listMissingFlags()).toEqual([false, false]);
});

test('marks no photo while the permission is withdrawn', async () => {
  const { photoLibrary, listMissingFlags } = await openProject();

  photoLibrary.setState({ permission: 'denied' });

  expect(await listMissingFlags()).toEqual([false, false]);
});

test('checks the photos when the app returns with the permission granted again', async () => {
  const { photoLibrary, device, listMissingFlags } = await openProject();
  photoLibrary.setState({ permission: 'denied' });
  await listMissingFlags();
  device.isForeground.setValue(false);
  photoLibrary.deleteAssets([FIRST_ASSET_URI]);
  photoLibrary.setState({ permission: 'full' });

  device.isForeground.setValue(true);

  expect(await listMissingFlags()).toEqual([true, false]);
});

test('keeps the flag of a photo whose check fails', async () => {
  const { photoLibrary, listMissingFlags } = await openProject();
  jest.spyOn(photoLibrary, 'hasAsset').mockRejectedValue(new Error('library is busy'));

  photoLibrary.deleteAssets([FIRST_ASSET_URI]);

  expect(await listMissingFlags()).toEqual([false, false]);
});

test('continues after a check that hangs', async () => {
  const { photoLibrary, listMissingFlags } = await openProject();
  await flushPromises();
  installFakeTimeouts();
  jest.spyOn(photoLibrary, 'hasAsset').mockReturnValueOnce(new Promise(() => {}));
  photoLibrary.setState({});
  await flushPromises();

  photoLibrary.deleteAssets([FIRST_ASSET_URI]);
  await jest.advanceTimersByTimeAsync(CHECK_TIMEOUT_MS);

  expect(await listMissingFlags()).toEqual([true, false]);
});

test('marks a deleted photo that an undo returns to the project', async () => {
  const { photoLibrary, projects, listMissingFlags } = await openProject();
  await projects.editJourney('project-1', (journey, context) =>
    removePhotos(journey, ['photo-0-0'], context),
  );
  photoLibrary.deleteAssets([FIRST_ASSET_URI]);
  await flushPromises();

  await projects.undoEdit('project-1');

  expect(await listMissingFlags()).toEqual([true, false]);
});
