import { setImmediate as flushPromises } from 'node:timers/promises';

import { ImageManipulator } from 'expo-image-manipulator';

import {
  Asset,
  buildPermissionResponse,
  getPermissionsAsync,
  libraryListeners,
  presentPermissionsPicker,
  requestPermissionsAsync,
} from '../../../test/phone/mockMediaLibrary';
import { emitAppState, setAndroid } from '../../../test/phone/mockReactNative';
import { createPhonePhotoLibrary } from './createPhonePhotoLibrary';

jest.mock('react-native', () => jest.requireActual('../../../test/phone/mockReactNative'));
jest.mock('expo-media-library', () => jest.requireActual('../../../test/phone/mockMediaLibrary'));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/phone/mockFileSystem'));
jest.mock('expo-image', () => ({}));
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: { manipulate: jest.fn() } }));
jest.mock('expo-image-picker', () => ({}));

async function subscribeWithAccess(access: 'all' | 'limited' | 'none') {
  getPermissionsAsync.mockResolvedValue(buildPermissionResponse(access));
  const library = createPhonePhotoLibrary();
  const listener = jest.fn();
  const unsubscribe = library.subscribe(listener);
  await flushPromises();
  return { library, listener, unsubscribe };
}

describe('subscribe', () => {
  test('reports a change of the library', async () => {
    const { listener } = await subscribeWithAccess('all');

    for (const libraryListener of libraryListeners) libraryListener();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('does not observe the library without a grant, which would prompt on iOS', async () => {
    await subscribeWithAccess('none');

    expect(libraryListeners.size).toBe(0);
  });

  test('starts observing when access is granted', async () => {
    const { library } = await subscribeWithAccess('none');

    await library.requestPermission();

    expect(libraryListeners.size).toBe(1);
  });

  test('reports a grant that changed in the system settings', async () => {
    const { listener } = await subscribeWithAccess('none');
    getPermissionsAsync.mockResolvedValue(buildPermissionResponse('limited'));

    emitAppState('active');
    await flushPromises();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('reports nothing when an unchanged grant is read', async () => {
    const { library, listener } = await subscribeWithAccess('all');

    await library.getPermission();

    expect(listener).not.toHaveBeenCalled();
  });

  test('stops observing after the last listener leaves', async () => {
    const { unsubscribe } = await subscribeWithAccess('all');

    unsubscribe();

    expect(libraryListeners.size).toBe(0);
  });
});

describe('extendLimitedAccess', () => {
  test('asks for photos only, since Android throws for undeclared video access', async () => {
    await createPhonePhotoLibrary().extendLimitedAccess();

    expect(presentPermissionsPicker).toHaveBeenCalledWith(['photo']);
  });

  test('reports the new selection on Android, which sends no event', async () => {
    setAndroid(34);
    const { library, listener } = await subscribeWithAccess('limited');

    await library.extendLimitedAccess();

    expect(listener).toHaveBeenCalledTimes(1);
  });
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
