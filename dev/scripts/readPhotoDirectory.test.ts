import { copyFileSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { SAMPLE_PHOTO_DIRECTORY } from '../sampleLibrary/samplePhotoDirectory';
import { readPhotoDirectory } from './readPhotoDirectory';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'photos-'));
});

afterEach(() => {
  rmSync(directory, { recursive: true });
  jest.restoreAllMocks();
});

function addPhoto(name: string) {
  const filePath = path.join(directory, name);
  mkdirSync(path.dirname(filePath), { recursive: true });
  copyFileSync(path.join(SAMPLE_PHOTO_DIRECTORY, 'portugal-01.jpg'), filePath);
}

async function listNames() {
  const photoFiles = await readPhotoDirectory(directory);
  return photoFiles.map(({ filePath }) => path.relative(directory, filePath));
}

test('reports signed coordinates and unparsed time tags', async () => {
  addPhoto('tram.jpg');

  const [photoFile] = await readPhotoDirectory(directory);

  expect(photoFile).toMatchObject({
    location: { latitude: expect.closeTo(38.712), longitude: expect.closeTo(-9.13) },
    exif: { DateTimeOriginal: '2026:09:12 09:40:00', OffsetTimeOriginal: '+01:00' },
  });
});

test('finds photos in subdirectories, whatever their names', async () => {
  addPhoto('day 1/100% #1?.JPEG');

  expect(await listNames()).toEqual(['day 1/100% #1?.JPEG']);
});

test('omits hidden files and other file types', async () => {
  ['._tram.jpg', '.thumbnails/tram.jpg', 'tram.mov', 'tram.jpg'].forEach(addPhoto);

  expect(await listNames()).toEqual(['tram.jpg']);
});

test('continues after a file that is not an image', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  writeFileSync(path.join(directory, 'a.jpg'), 'not an image');
  addPhoto('b.jpg');

  const photoFiles = await readPhotoDirectory(directory);

  expect(photoFiles.map(({ location }) => location !== null)).toEqual([false, true]);
});

test('rejects a path that is not a directory, and names it', async () => {
  const missingPath = path.join(directory, 'missing');

  await expect(readPhotoDirectory(missingPath)).rejects.toThrow(missingPath);
});
