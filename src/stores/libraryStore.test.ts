import { createFakePhotoLibrary } from '../../dev/fakes/createFakePhotoLibrary';
import { loadLibraryStore } from './libraryStore';

test('keeps the permission when it cannot be read', async () => {
  const photoLibrary = createFakePhotoLibrary({ permission: 'limited' });
  const store = await loadLibraryStore(photoLibrary);
  jest.spyOn(photoLibrary, 'getPermission').mockRejectedValue(new Error('No current activity'));

  await store.getState().refreshPermission();

  expect(store.getState().permission.access).toBe('limited');
});

test('keeps a grant when an earlier read resolves after it', async () => {
  const photoLibrary = createFakePhotoLibrary({ permission: 'notAsked' });
  const store = await loadLibraryStore(photoLibrary);
  let resolveRead;
  jest
    .spyOn(photoLibrary, 'getPermission')
    .mockReturnValueOnce(new Promise((resolve) => (resolveRead = resolve)));
  const refresh = store.getState().refreshPermission();
  await store.getState().requestPermission();

  resolveRead({ access: 'none', canAskAgain: true });
  await refresh;

  expect(store.getState().permission.access).toBe('all');
});
