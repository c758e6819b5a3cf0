import { createFakePhotoLibrary } from '../../../dev/fakes/createFakePhotoLibrary';
import { buildVisit, LISBON, TRIP_START } from '../../../test/builders';
import { importPhotos, READ_TIMEOUT_MS } from './importPhotos';

function startImport(photoLibrary, assets, { pickedReadings = [], ...options } = {}) {
  return importPhotos(
    photoLibrary,
    { assets, pickedReadings, knownPhotos: [] },
    { signal: new AbortController().signal, onProgress: () => {}, ...options },
  );
}

afterEach(() => jest.useRealTimers());

test('reports progress after each photo', async () => {
  const assets = buildVisit(LISBON, 0, 3);
  const onProgress = jest.fn();

  await startImport(createFakePhotoLibrary({ assets }), assets, { onProgress });

  expect(onProgress.mock.calls.flat()).toEqual([1, 2, 3]);
});

test("keeps an unreadable photo with the library's time, and reads the rest", async () => {
  const [first, second] = buildVisit(LISBON, 0, 2);
  const assets = [{ ...first, isUnreadable: true }, second];

  const result = await startImport(createFakePhotoLibrary({ assets }), assets);

  expect(result).toMatchObject({
    photos: [{ lat: null, takenAt: TRIP_START }, LISBON],
    unreadableCount: 1,
  });
});

test('counts a photo whose read hangs as unreadable', async () => {
  jest.useFakeTimers();
  const assets = buildVisit(LISBON, 0, 1);
  const photoLibrary = createFakePhotoLibrary({ assets });
  photoLibrary.suspendCalls();

  const result = startImport(photoLibrary, assets);
  await jest.advanceTimersByTimeAsync(READ_TIMEOUT_MS);

  expect((await result).unreadableCount).toBe(1);
});

test('starts no further reads once cancelled', async () => {
  const assets = buildVisit(LISBON, 0, 100);
  const photoLibrary = createFakePhotoLibrary({ assets });
  const controller = new AbortController();

  const result = startImport(photoLibrary, assets, { signal: controller.signal });
  const startedCount = photoLibrary.calls.length;
  controller.abort();

  expect(await result).toBeNull();
  expect(photoLibrary.calls).toHaveLength(startedCount);
});

test('imports a photo once when it is both selected and picked from an album', async () => {
  const assets = buildVisit(LISBON, 0, 2);

  const result = await startImport(createFakePhotoLibrary({ assets }), assets, {
    pickedReadings: [assets[0]],
  });

  expect(result.photos).toHaveLength(2);
});
