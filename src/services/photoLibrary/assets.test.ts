import {
  Asset,
  createNativeError,
  downloadedAssetIds,
  storedAssets,
} from '../../../test/phone/mockMediaLibrary';
import { setAndroid } from '../../../test/phone/mockReactNative';
import { hasAsset, listAssets, readAsset } from './assets';

jest.mock('react-native', () => jest.requireActual('../../../test/phone/mockReactNative'));
jest.mock('expo-media-library', () => jest.requireActual('../../../test/phone/mockMediaLibrary'));

const IOS_ID = 'ph://9F983DBA-EC35-42B8-8773-B597CF782EDD/L0/001';
const ANDROID_ID = 'content://media/external/images/media/1000000034';
const AARHUS = { latitude: 56.15389, longitude: 10.19917 };
const CREATION_TIME = Date.UTC(2026, 5, 11, 9);

describe('listAssets', () => {
  const listUris = async (query: Parameters<typeof listAssets>[0]) =>
    (await listAssets(query)).map((asset) => asset.assetUri);

  beforeEach(() => {
    for (const creationTime of [1, 2, 3, 4])
      storedAssets.set(`ph://${creationTime}`, { creationTime });
  });

  test('returns one page, newest first', async () => {
    expect(await listUris({ offset: 1, limit: 2 })).toEqual(['ph://3', 'ph://2']);
  });

  test('leaves out videos', async () => {
    storedAssets.set('ph://video', { mediaType: 'video', creationTime: 5 });

    expect(await listUris({ offset: 0, limit: 1 })).toEqual(['ph://4']);
  });

  test('names every volume in an Android 10 id', async () => {
    storedAssets.set('content://media/external_primary/images/media/7', { creationTime: 5 });

    expect(await listUris({ offset: 0, limit: 1 })).toEqual([
      'content://media/external/images/media/7',
    ]);
  });
});

describe('readAsset', () => {
  test("returns the library's location and time on iOS", async () => {
    storedAssets.set(IOS_ID, { location: AARHUS, creationTime: CREATION_TIME });

    expect(await readAsset(IOS_ID)).toEqual({
      assetUri: IOS_ID,
      location: AARHUS,
      creationTime: CREATION_TIME,
      exif: null,
    });
  });

  test('downloads no iCloud original', async () => {
    storedAssets.set(IOS_ID, { exif: { '{Exif}': { DateTimeOriginal: '2026:06:11 11:00:00' } } });

    await readAsset(IOS_ID);

    expect(downloadedAssetIds).toEqual([]);
  });

  test('adds the flat EXIF on Android, where a copied file has no creation time', async () => {
    setAndroid();
    const exif = {
      DateTimeOriginal: '2026:06:11 11:00:00',
      GPSDateStamp: '2026:06:11',
      GPSTimeStamp: '09:00:00',
    };
    storedAssets.set(ANDROID_ID, { location: AARHUS, exif });

    expect(await readAsset(ANDROID_ID)).toEqual({
      assetUri: ANDROID_ID,
      location: AARHUS,
      creationTime: null,
      exif,
    });
  });

  test('rejects for a deleted Android photo instead of reporting no location', async () => {
    setAndroid();

    await expect(readAsset(ANDROID_ID)).rejects.toMatchObject({ code: 'ERR_UNEXPECTED' });
  });
});

describe('hasAsset', () => {
  test('is true for a photo of unknown size', async () => {
    storedAssets.set(IOS_ID, {});

    expect(await hasAsset(IOS_ID)).toBe(true);
  });

  test('is false for a deleted photo', async () => {
    expect(await hasAsset(IOS_ID)).toBe(false);
  });

  test('does not report another failure as a deletion', async () => {
    jest
      .spyOn(Asset.prototype, 'getShape')
      .mockRejectedValueOnce(createNativeError('ERR_PERMISSION'));

    await expect(hasAsset(ANDROID_ID)).rejects.toMatchObject({ code: 'ERR_PERMISSION' });
  });
});
