import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';

import { fileContents, writeFile } from '../../../test/phone/mockFileSystem';
import { setAndroid, setIos } from '../../../test/phone/mockReactNative';
import { convertToJpeg } from './convertToJpeg';

jest.mock('react-native', () => jest.requireActual('../../../test/phone/mockReactNative'));
jest.mock('expo-file-system', () => jest.requireActual('../../../test/phone/mockFileSystem'));
jest.mock('expo-image', () => ({ Image: { loadAsync: jest.fn() } }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

interface Size {
  width: number;
  height: number;
}

const loadImage = Image.loadAsync as jest.Mock;
const manipulate = ImageManipulator.manipulate as jest.Mock;
const liveObjects = new Set<object>();

function createNativeObject<Members extends object>(members: Members) {
  const object = { ...members, release: () => void liveObjects.delete(object) };
  liveObjects.add(object);
  return object;
}

/** The saved file holds the image's size as JSON. */
function createContext(sourceSize: Size) {
  let size = sourceSize;
  const saveAsync = async () => {
    const uri = 'file:///cache/ImageManipulator/result.jpg';
    writeFile(uri, Buffer.from(JSON.stringify([size.width, size.height])));
    return { uri };
  };
  return createNativeObject({
    resize: (newSize: Size) => void (size = newSize),
    renderAsync: async () => createNativeObject({ ...size, saveAsync }),
  });
}

/** As in the libraries, a URI decodes at full size and `loadAsync` gives `boundedSize`. */
function setPhoto(size: Size, boundedSize = size) {
  loadImage.mockImplementation(async () => createNativeObject(boundedSize));
  manipulate.mockImplementation((source: string | Size) =>
    createContext(typeof source === 'string' ? size : source),
  );
}

async function getConvertedSize(maxSizePx: number) {
  return JSON.parse(Buffer.from(await convertToJpeg('asset://1', maxSizePx)).toString());
}

beforeEach(() => {
  liveObjects.clear();
  loadImage.mockReset();
  manipulate.mockReset();
  setPhoto({ width: 4032, height: 3024 }, { width: 1000, height: 750 });
});

test.each([
  ['landscape photo', { width: 4032, height: 3024 }, [1000, 750]],
  ['portrait photo', { width: 3024, height: 4032 }, [750, 1000]],
  ['panorama', { width: 16382, height: 3628 }, [1000, 221]],
  ['one-pixel strip', { width: 9000, height: 1 }, [1000, 1]],
  ['small photo', { width: 640, height: 480 }, [640, 480]],
])('fits a %s within maxSizePx in whole pixels', async (_name, size, expectedSize) => {
  setPhoto(size);

  expect(await getConvertedSize(1000)).toEqual(expectedSize);
});

test('does not load through expo-image on iOS', async () => {
  await convertToJpeg('ph://1', 1000);

  expect(loadImage).not.toHaveBeenCalled();
});

test('downscales while decoding on Android', async () => {
  setAndroid();

  await convertToJpeg('content://1', 1000);

  expect(loadImage).toHaveBeenCalledWith(
    { uri: 'content://1' },
    { maxWidth: 1000, maxHeight: 1000 },
  );
  expect(manipulate.mock.calls).toEqual([[expect.objectContaining({ width: 1000 })]]);
});

test('converts an animated GIF from its URI on Android', async () => {
  setAndroid();
  manipulate.mockImplementationOnce(() => {
    throw new Error('The drawable cannot be converted to a bitmap');
  });

  expect(await getConvertedSize(1000)).toEqual([1000, 750]);
});

test.each([
  ['iOS', setIos],
  ['Android', () => setAndroid()],
])('leaves no file and no native object on %s', async (_name, setPlatform) => {
  setPlatform();

  await convertToJpeg('asset://1', 1000);

  expect([fileContents.size, liveObjects.size]).toEqual([0, 0]);
});

test('releases the context when an iCloud download fails', async () => {
  manipulate.mockImplementation(() =>
    createNativeObject({ renderAsync: () => Promise.reject(new Error('Image not found')) }),
  );

  await expect(convertToJpeg('ph://1', 1000)).rejects.toThrow('Image not found');
  expect(liveObjects.size).toBe(0);
});
