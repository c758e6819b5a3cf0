import { parse } from 'exifr';
import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import type { AssetReading } from '@/types';

export interface PhotoFile extends Pick<AssetReading, 'location' | 'exif'> {
  filePath: string;
}

/** The formats that Chromium decodes. HEIC is not one of them. */
const PHOTO_EXTENSION = /\.(jpe?g|png|webp|avif)$/i;

const TIME_TAGS = ['DateTimeOriginal', 'OffsetTimeOriginal', 'GPSDateStamp', 'GPSTimeStamp'];

function listPhotoPaths(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => PHOTO_EXTENSION.test(name))
    .filter((name) => !name.split(path.sep).some((segment) => segment.startsWith('.')))
    .sort()
    .map((name) => path.join(directory, name))
    .filter((filePath) => existsSync(filePath) && statSync(filePath).isFile());
}

/** Reports what a phone's library would: signed coordinates and unparsed EXIF time tags. */
async function readPhotoFile(filePath: string): Promise<PhotoFile> {
  const tags: Record<string, unknown> | undefined = await parse(filePath, {
    reviveValues: false,
    translateValues: false,
  }).catch((error: Error) => console.warn(`Cannot read the EXIF of ${filePath}: ${error.message}`));
  if (!tags) return { filePath, location: null, exif: null };

  const { latitude, longitude, GPSLatitudeRef, GPSLongitudeRef } = tags;
  // Without the reference tags exifr assumes north and east; a phone reports no location.
  const hasHemispheres = Boolean(GPSLatitudeRef && GPSLongitudeRef);
  const isLocated = hasHemispheres && typeof latitude === 'number' && typeof longitude === 'number';
  const timeTags = TIME_TAGS.filter((name) => name in tags).map((name) => {
    const value = tags[name];
    return [name, Array.isArray(value) ? value.join(':') : value];
  });
  return {
    filePath,
    location: isLocated ? { latitude, longitude } : null,
    exif: Object.fromEntries(timeTags),
  };
}

/** Reads the photos in `directory` and its subdirectories, in name order. */
export async function readPhotoDirectory(directory: string): Promise<PhotoFile[]> {
  if (!existsSync(directory) || !statSync(directory).isDirectory()) {
    throw new Error(`PHOTO_DIRECTORY ${directory} is not a directory`);
  }
  const photoFiles: PhotoFile[] = [];
  for (const filePath of listPhotoPaths(directory)) photoFiles.push(await readPhotoFile(filePath));
  return photoFiles;
}
