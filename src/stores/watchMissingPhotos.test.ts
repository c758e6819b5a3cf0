import { buildDocument } from '../../test/builders';
import { createTestServices } from '../../test/createTestServices';
import { flushPromises, startTestApp } from '../../test/startTestApp';

const FIRST_ASSET_URI = 'asset://photo-0-0';

async function openProject() {
  const services = await createTestServices({ documents: [buildDocument()] });
  const app = await startTestApp(services);
  await app.projects.openProject('project-1');

  async function listMissingFlags() {
    await flushPromises();
    return app.getDocument().journey.photos.map((photo) => photo.isMissing);
  }

  return { photoLibrary: services.photoLibrary, device: services.device, listMissingFlags };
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
