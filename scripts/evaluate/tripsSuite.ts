import { randomUUID } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

import { z } from 'zod';

import { buildJourney } from '@/journey/buildJourney';
import { setLegDrawMode } from '@/journey/edits/legEdits';
import { resolvePhotoMetadata } from '@/journey/metadata/resolvePhotoMetadata';
import { getStopPhotos, getUnplacedPhotos } from '@/journey/photoSelectors';
import { type AssetReading, type Journey, MAX_STOP_COUNT, MAX_VIDEO_SECONDS } from '@/types';

import { measurePeakSpeeds, measureVideo } from './measureVideo';
import { readJsonFile } from './readJsonFile';
import type { CaseResult, Check, Suite } from './Suite';

const tripPhotoSchema = z.object({
  id: z.string(),
  lat: z.number().nullish(),
  lon: z.number().nullish(),
  localTime: z.string().nullish(),
});
type TripPhoto = z.infer<typeof tripPhotoSchema>;

const tripSchema = z.object({
  id: z.string().optional(),
  areaStopCount: z.number().nullish(),
  photos: z.array(tripPhotoSchema),
});

/** The reading of a file whose EXIF has a capture time without an offset. */
function toAssetReading({ id, lat, lon, localTime }: TripPhoto): AssetReading {
  const isLocated = typeof lat === 'number' && typeof lon === 'number';
  return {
    assetUri: id,
    location: isLocated ? { latitude: lat, longitude: lon } : null,
    creationTime: null,
    exif: { DateTimeOriginal: localTime?.replaceAll('-', ':').replace('T', ' ') },
  };
}

function buildStraightJourney(photos: TripPhoto[]): Journey {
  const metadata = resolvePhotoMetadata(photos.map(toAssetReading), { now: Date.now() });
  const journey = buildJourney(metadata, 'area', { createId: randomUUID, defaultVehicle: 'car' });
  return journey.legs.reduce((edited, leg) => setLegDrawMode(edited, leg.id, 'straight'), journey);
}

function checkStopCount(stopCount: number, areaStopCount: number): Check {
  const isWidened = areaStopCount > MAX_STOP_COUNT;
  return {
    metric: 'stop count',
    isCorrect: isWidened ? stopCount <= MAX_STOP_COUNT : stopCount === areaStopCount,
    detail: `${stopCount} stops, expected ${isWidened ? `at most ${MAX_STOP_COUNT}` : areaStopCount}`,
  };
}

function checkPhotos(photoIds: string[], photos: TripPhoto[]): Check {
  return {
    metric: 'every photo once',
    isCorrect: photoIds.length === photos.length && photos.every(({ id }) => photoIds.includes(id)),
    detail: `the journey holds ${photoIds.length} photos, expected each of ${photos.length} once`,
  };
}

function checkDuration(durationSeconds: number): Check {
  return {
    metric: 'duration',
    isCorrect: durationSeconds <= MAX_VIDEO_SECONDS,
    detail: `the video lasts ${durationSeconds} s, expected at most ${MAX_VIDEO_SECONDS} s`,
  };
}

function evaluateTrip(path: string): CaseResult {
  const { id = basename(path, '.json'), photos, areaStopCount } = readJsonFile(path, tripSchema);
  const journey = buildStraightJourney(photos);
  const stops = journey.stops.map(({ id: stopId, lat, lon }) => ({
    lat,
    lon,
    photoIds: getStopPhotos(journey, stopId).map((photo) => photo.assetUri),
  }));
  const unplacedPhotoIds = getUnplacedPhotos(journey).map((photo) => photo.assetUri);
  const { durationSeconds, tileCount, cameras } = measureVideo(journey);
  const { panSpeed, zoomSpeed } = measurePeakSpeeds(cameras);
  return {
    answer: {
      id,
      stops,
      vehicles: journey.legs.map((leg) => leg.vehicle),
      unplacedPhotoIds,
      durationSeconds,
      tileCount,
      cameras: cameras.map(({ lon, lat, zoom }) => [lon, lat, zoom]),
    },
    checks: [
      ...(typeof areaStopCount === 'number' ? [checkStopCount(stops.length, areaStopCount)] : []),
      checkPhotos([...stops.flatMap((stop) => stop.photoIds), ...unplacedPhotoIds], photos),
      checkDuration(durationSeconds),
    ],
    note:
      `${stops.length} stops, ${durationSeconds.toFixed(1)} s, ${tileCount} tiles, peak pan ` +
      `${panSpeed.toFixed(2)} short sides/s, peak zoom ${zoomSpeed.toFixed(2)} levels/s`,
  };
}

export const tripsSuite: Suite = {
  evaluateCases(path) {
    if (!statSync(path).isDirectory()) return [evaluateTrip(path)];
    const fileNames = readdirSync(path).filter((fileName) => fileName.endsWith('.json'));
    if (fileNames.length === 0) throw new Error(`The directory ${path} holds no .json file.`);
    return fileNames.sort().map((fileName) => evaluateTrip(join(path, fileName)));
  },
};
