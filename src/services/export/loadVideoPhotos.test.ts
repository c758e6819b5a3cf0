import { createFakePhotoLibrary } from '../../../dev/fakes/createFakePhotoLibrary';
import { buildDocument, LISBON } from '../../../test/builders';
import { loadVideoPhotos, PHOTO_TIMEOUT_MS } from './loadVideoPhotos';

function startLoadingFromHangingLibrary(photoCount: number) {
  const photoLibrary = { ...createFakePhotoLibrary(), hasAsset: async () => true };
  photoLibrary.suspendCalls();
  const result = loadVideoPhotos({
    photoLibrary,
    document: buildDocument([{ ...LISBON, photoCount }]),
    jpegs: { cards: new Map(), markers: new Map() },
    signal: new AbortController().signal,
    onProgress: () => {},
  });
  return { photoLibrary, result };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('converts one photo at a time', async () => {
  const { photoLibrary } = startLoadingFromHangingLibrary(3);

  await jest.advanceTimersByTimeAsync(1000);

  expect(photoLibrary.calls).toHaveLength(1);
});

test('omits a photo whose conversion times out', async () => {
  const { result } = startLoadingFromHangingLibrary(1);

  await jest.advanceTimersByTimeAsync(PHOTO_TIMEOUT_MS);

  expect((await result).omittedPhotos).toEqual([
    { assetUri: 'asset://photo-0-0', reason: 'unavailable' },
  ]);
});
