import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { buildJourney } from '@/journey/buildJourney';
import { resolvePhotoMetadata } from '@/journey/metadata/resolvePhotoMetadata';
import { getCoordinateKey } from '@/journey/naming/coordinateText';

import { buildContext } from '../../test/builders';
import { readPhotoDirectory } from '../scripts/readPhotoDirectory';
import { SAMPLE_PHOTO_DIRECTORY } from './samplePhotoDirectory';
import { SAMPLE_TRIPS } from './sampleTrips';

async function importTrip(tripId: string) {
  const readings = (await readPhotoDirectory(SAMPLE_PHOTO_DIRECTORY))
    .filter(({ filePath }) => path.basename(filePath).startsWith(tripId))
    .map(({ filePath, ...reading }) => ({ ...reading, assetUri: filePath, creationTime: null }));
  const photos = resolvePhotoMetadata(readings, { now: Date.UTC(2027, 0) });
  return buildJourney(photos, 'area', buildContext());
}

test.each(Object.entries(SAMPLE_TRIPS))(
  'the photos of %s form the stops that have fixed names',
  async (tripId, expectedStops) => {
    const { stops } = await importTrip(tripId);

    expect(stops.map(getCoordinateKey)).toEqual(expectedStops.map(getCoordinateKey));
  },
);

test.each([
  ['portugal', ['foot', 'car', 'plane']],
  ['greece', ['car', 'boat']],
  ['lofoten', ['car', 'boat']],
])('the legs of %s use %j', async (tripId, expectedVehicles) => {
  const { legs } = await importTrip(tripId);

  expect([...new Set(legs.map(({ vehicle }) => vehicle))]).toEqual(expectedVehicles);
});

test('the photos total less than 5 MB', () => {
  const totalBytes = readdirSync(SAMPLE_PHOTO_DIRECTORY)
    .map((name) => statSync(path.join(SAMPLE_PHOTO_DIRECTORY, name)).size)
    .reduce((sum, bytes) => sum + bytes);

  expect(totalBytes).toBeLessThan(5_000_000);
});
