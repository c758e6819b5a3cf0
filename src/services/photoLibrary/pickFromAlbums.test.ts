import { launchImageLibraryAsync } from 'expo-image-picker';

import { fileContents, writeFile } from '../../../test/phone/mockFileSystem';
import { createNativeError, storedAssets } from '../../../test/phone/mockMediaLibrary';
import { pickFromAlbums } from './pickFromAlbums';

jest.mock('react-native', () => jest.requireActual('../../../test/phone/mockReactNative'));
jest.mock('expo-media-library', () => jest.requireActual('../../../test/phone/mockMediaLibrary'));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/phone/mockFileSystem'));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: { Current: 'current' },
}));

const launchPicker = jest.mocked(launchImageLibraryAsync);

const ASSET_ID = '9F983DBA-EC35-42B8-8773-B597CF782EDD/L0/001';
const LOCATION = { latitude: 38.7223, longitude: -9.1393 };
const EXIF = {
  DateTimeOriginal: '2026:06:11 10:00:00',
  OffsetTimeOriginal: '+01:00',
  GPSLongitudeRef: 'W',
};

function setPickedIds(assetIds: (string | null)[]) {
  const assets = assetIds.map((assetId, index) => {
    const uri = `file:///cache/ImagePicker/${index}.heic`;
    writeFile(uri);
    return { assetId, uri, width: 4032, height: 3024, exif: EXIF };
  });
  launchPicker.mockResolvedValue({ canceled: false, assets });
}

beforeEach(() => {
  launchPicker.mockReset();
  storedAssets.set(`ph://${ASSET_ID}`, { location: LOCATION, creationTime: 1000 });
});

test("combines the library's values with the picker's EXIF under a ph:// id", async () => {
  setPickedIds([ASSET_ID]);

  expect((await pickFromAlbums(200)).readings).toEqual([
    { assetUri: `ph://${ASSET_ID}`, location: LOCATION, creationTime: 1000, exif: EXIF },
  ]);
});

test('asks for untranscoded originals, up to the limit', async () => {
  setPickedIds([]);

  await pickFromAlbums(12);

  expect(launchPicker).toHaveBeenCalledWith(
    expect.objectContaining({
      selectionLimit: 12,
      quality: 1,
      preferredAssetRepresentationMode: 'current',
    }),
  );
});

test.each([null, 'outside-the-library'])(
  'counts a photo with the id %p as unreadable and keeps the rest',
  async (assetId) => {
    setPickedIds([assetId, ASSET_ID]);

    expect(await pickFromAlbums(200)).toMatchObject({
      readings: [{ assetUri: `ph://${ASSET_ID}` }],
      unreadableCount: 1,
    });
  },
);

test("deletes the picker's copies", async () => {
  setPickedIds([ASSET_ID, null]);

  await pickFromAlbums(200);

  expect(fileContents.size).toBe(0);
});

test('deletes the earlier copies when an iCloud download fails the selection', async () => {
  writeFile('file:///cache/ImagePicker/0.heic');
  launchPicker.mockRejectedValue(createNativeError('ERR_FAILED_TO_READ_IMAGE'));

  await expect(pickFromAlbums(200)).rejects.toMatchObject({ code: 'ERR_FAILED_TO_READ_IMAGE' });
  expect(fileContents.size).toBe(0);
});

test('returns no readings when the user cancels', async () => {
  launchPicker.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFromAlbums(200)).toEqual({ readings: [], unreadableCount: 0 });
});

test('does not open the picker for a limit of 0, which it reads as unlimited', async () => {
  await pickFromAlbums(0);

  expect(launchPicker).not.toHaveBeenCalled();
});
