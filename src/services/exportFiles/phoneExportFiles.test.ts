import { shareAsync } from 'expo-sharing';
import * as fc from 'fast-check';

import { directoryUris, fileContents, Paths, writeFile } from '../../../test/phone/mockFileSystem';
import { phoneExportFiles } from './phoneExportFiles';

jest.mock('expo-file-system', () => jest.requireActual('../../../test/phone/mockFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DIRECTORY_URI = 'file:///cache/exports';

function createEncodedFileName(title: string) {
  return phoneExportFiles.createVideoUri(title).replace(`${DIRECTORY_URI}/`, '');
}

test.each([
  ['Lisbon to Porto', 'Lisbon to Porto.mp4'],
  ["St John's: 50% off? #1", 'St Johns 50 off 1.mp4'],
  ['Aix-en-Provence → São Paulo', 'Aix-en-Provence São Paulo.mp4'],
  ['東京から京都', '東京から京都.mp4'],
  ['दिल्ली', 'दिल्ली.mp4'],
  ['../../milereel.db', 'milereel db.mp4'],
  ['✈️🏝️', 'Milereel.mp4'],
  ['', 'Milereel.mp4'],
])('names the video of %p %p', (title, expectedFileName) => {
  expect(decodeURIComponent(createEncodedFileName(title))).toBe(expectedFileName);
});

test('gives any title an encoded name from which Android can read the MIME type', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 300 }), (title) => {
      expect(createEncodedFileName(title)).toMatch(/^[\w%-]+\.mp4$/);
    }),
    { seed: 1 },
  );
});

test('keeps the name of a long title under 255 bytes', () => {
  const fileName = decodeURIComponent(createEncodedFileName('𠮷'.repeat(200)));

  expect(Buffer.byteLength(fileName)).toBeLessThan(255);
});

test('creates the directory for a new video', () => {
  phoneExportFiles.createVideoUri('Lisbon');

  expect([...directoryUris]).toEqual([DIRECTORY_URI]);
});

test('deletes the videos and no other cached file', () => {
  writeFile(phoneExportFiles.createVideoUri('Lisbon'));
  writeFile('file:///cache/tiles/1.png');

  phoneExportFiles.deleteVideos();

  expect([...fileContents.keys()]).toEqual(['file:///cache/tiles/1.png']);
});

test('accepts a deletion before the first export', () => {
  expect(() => phoneExportFiles.deleteVideos()).not.toThrow();
});

test('reports the free space', () => {
  expect(phoneExportFiles.getAvailableBytes()).toBe(Paths.availableDiskSpace);
});

test('shares the file as an MP4 video', async () => {
  await phoneExportFiles.shareVideo('file:///trip.mp4');

  expect(shareAsync).toHaveBeenCalledWith('file:///trip.mp4', {
    mimeType: 'video/mp4',
    UTI: 'public.mpeg-4',
  });
});
