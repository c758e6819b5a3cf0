// Redraws dev/sampleLibrary/photos. Run it with `npm run photos -w dev`, and commit the result.
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { drawIllustration } from '../sampleLibrary/illustrations/drawIllustration';
import { SAMPLE_PHOTO_DIRECTORY } from '../sampleLibrary/samplePhotoDirectory';
import { SAMPLE_TRIPS, type SampleStop } from '../sampleLibrary/sampleTrips';

const PHOTO_INTERVAL_MS = 17 * 60_000;
const OFFSET_LENGTH = '+01:00'.length;

function createTimeTags({ arrivedAt }: SampleStop, photoIndex: number) {
  const localTime = Date.parse(`${arrivedAt.slice(0, -OFFSET_LENGTH)}Z`);
  const isoTime = new Date(localTime + photoIndex * PHOTO_INTERVAL_MS).toISOString();
  return {
    DateTimeOriginal: isoTime.slice(0, 19).replaceAll('-', ':').replace('T', ' '),
    OffsetTimeOriginal: arrivedAt.slice(-OFFSET_LENGTH),
  };
}

/** Degrees, minutes and seconds as EXIF rationals. */
function formatAngle(degrees: number): string {
  const centiseconds = Math.round(Math.abs(degrees) * 360_000);
  const minutes = Math.floor(centiseconds / 6000);
  return `${Math.floor(minutes / 60)}/1 ${minutes % 60}/1 ${centiseconds % 6000}/100`;
}

function createLocationTags({ lat, lon }: SampleStop) {
  return {
    GPSLatitudeRef: lat < 0 ? 'S' : 'N',
    GPSLatitude: formatAngle(lat),
    GPSLongitudeRef: lon < 0 ? 'W' : 'E',
    GPSLongitude: formatAngle(lon),
  };
}

async function writeTripPhotos(tripId: string, stops: SampleStop[]) {
  let photoCount = 0;
  for (const stop of stops) {
    for (const [photoIndex, photo] of stop.photos.entries()) {
      const fileName = `${tripId}-${String(++photoCount).padStart(2, '0')}.jpg`;
      await sharp(Buffer.from(drawIllustration(photo)))
        .withExif({
          IFD2: createTimeTags(stop, photoIndex),
          IFD3: photo.isUnlocated ? {} : createLocationTags(stop),
        })
        .jpeg({ quality: 85, chromaSubsampling: '4:4:4', mozjpeg: true })
        .toFile(path.join(SAMPLE_PHOTO_DIRECTORY, fileName));
    }
  }
}

rmSync(SAMPLE_PHOTO_DIRECTORY, { recursive: true, force: true });
mkdirSync(SAMPLE_PHOTO_DIRECTORY);
for (const [tripId, stops] of Object.entries(SAMPLE_TRIPS)) void writeTripPhotos(tripId, stops);
