import { z } from 'zod';

import { resolvePhotoMetadata } from '@/journey/metadata/resolvePhotoMetadata';
import type { PhotoMetadata } from '@/types';

import { readJsonFile } from './readJsonFile';
import type { Check, Suite } from './Suite';

const COORDINATE_TOLERANCE_DEGREES = 1e-6;
const TIME_TOLERANCE_MS = 60_000;

const expectedSchema = z.object({
  lat: z.number().nullable(),
  lon: z.number().nullable(),
  utcTime: z.string().nullish(),
});
const casesSchema = z.array(
  z.object({
    id: z.string(),
    tags: z.record(z.string(), z.unknown()).nullish(),
    expected: expectedSchema.optional(),
    isAmbiguous: z.boolean().optional(),
  }),
);

function formatTime(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

function isSameDegrees(actual: number | null, expected: number | null): boolean {
  if (actual === null || expected === null) return actual === expected;
  return Math.abs(actual - expected) <= COORDINATE_TOLERANCE_DEGREES;
}

function listChecks(
  { lat, lon, takenAt }: PhotoMetadata,
  expected: z.infer<typeof expectedSchema>,
): Check[] {
  const locationCheck = {
    metric: 'location',
    isCorrect: isSameDegrees(lat, expected.lat) && isSameDegrees(lon, expected.lon),
    detail: `got ${lat}, ${lon}; expected ${expected.lat}, ${expected.lon}`,
  };
  if (!expected.utcTime) return [locationCheck];
  const timeCheck = {
    metric: 'time',
    isCorrect:
      takenAt !== null && Math.abs(takenAt - Date.parse(expected.utcTime)) <= TIME_TOLERANCE_MS,
    detail: `got ${formatTime(takenAt)}; expected ${expected.utcTime}`,
  };
  return [locationCheck, timeCheck];
}

export const metadataSuite: Suite = {
  evaluateCases(path) {
    const cases = readJsonFile(path, casesSchema);
    return cases.map(({ id, tags, expected, isAmbiguous }) => {
      // The files are unrelated, so each is resolved as a trip of its own.
      const reading = { assetUri: id, location: null, creationTime: null, exif: tags ?? null };
      const metadata = resolvePhotoMetadata([reading], { now: Date.now() })[0]!;
      return {
        answer: { id, lat: metadata.lat, lon: metadata.lon, takenAt: formatTime(metadata.takenAt) },
        checks: expected && !isAmbiguous ? listChecks(metadata, expected) : [],
      };
    });
  },
};
