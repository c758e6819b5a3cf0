import { ImageManipulator } from 'expo-image-manipulator';

import {
  Asset,
  buildPermissionResponse,
  libraryListeners,
  presentPermissionsPicker,
  requestPermissionsAsync,
} from '../../../test/phone/mockMediaLibrary';
import { setAndroid } from '../../../test/phone/mockReactNative';
import { createPhonePhotoLibrary } from './createPhonePhotoLibrary';

jest.mock('react-native', () => jest.requireActual('../../../test/phone/mockReactNative'));
jest.mock('expo-media-library', () => jest.requireActual('../../../test/phone/mockMediaLibrary'));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/phone/mockFileSystem'));
jest.mock('expo-image', () => ({}));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('expo-image-picker', () => ({}));

describe('subscribe', () => {
  test('reports a change of the library', () => {
    const listener = jest.fn();
    createPhonePhotoLibrary().subscribe(listener);

    for (const libraryListener of libraryListeners) libraryListener();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('stops observing after the unsubscribe function is called', () => {
    const unsubscribe = createPhonePhotoLibrary().subscribe(jest.fn());

    unsubscribe();

    expect(libraryListeners.size).toBe(0);
  });
});

test('extends limited access to photos only, since Android throws for undeclared video', async () => {
  await createPhonePhotoLibrary().extendLimitedAccess();

  expect(presentPermissionsPicker).toHaveBeenCalledWith(['photo']);
});

describe('loadJpeg', () => {
  const manipulate = ImageManipulator.manipulate as jest.Mock;

  beforeEach(() => {
    jest.useFakeTimers();
    manipulate.mockReset().mockReturnValue({ renderAsync: () => new Promise(() => {}) });
  });
  afterEach(() => jest.useRealTimers());

  test('converts one photo at a time', async () => {
    const library = createPhonePhotoLibrary();

    void library.loadJpeg('ph://1', 1000);
    void library.loadJpeg('ph://2', 1000);
    await jest.advanceTimersByTimeAsync(1000);

    expect(manipulate.mock.calls).toEqual([['ph://1']]);
  });

  test('rejects when an iCloud download hangs', async () => {
    const result = createPhonePhotoLibrary()
      .loadJpeg('ph://1', 1000)
      .catch((error) => error);

    await jest.advanceTimersByTimeAsync(60_000);

    expect(await result).toMatchObject({ name: 'TimeoutError' });
  });
});

describe('saveVideo', () => {
  test('adds the file to the library', async () => {
    expect(await createPhonePhotoLibrary().saveVideo('file:///trip.mp4')).toBe('saved');
    expect(Asset.create).toHaveBeenCalledWith('file:///trip.mp4');
  });

  test('reports a denial', async () => {
    requestPermissionsAsync.mockResolvedValue(buildPermissionResponse('none', false));

    expect(await createPhonePhotoLibrary().saveVideo('file:///trip.mp4')).toBe('denied');
  });
});

test('offers no system picker on Android, where it removes locations', () => {
  setAndroid();

  expect(createPhonePhotoLibrary().pickFromAlbums).toBeNull();
});
