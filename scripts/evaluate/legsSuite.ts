import { z } from 'zod';

import { inferVehicle } from '@/journey/legs/inferVehicle';
import { createLegEvidence } from '@/journey/legs/legEvidence';

import { readJsonFile } from './readJsonFile';
import type { CaseResult, Suite } from './Suite';

const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});

const legCaseSchema = z.object({
  id: z.string(),
  from: coordinatesSchema,
  to: coordinatesSchema,
  elapsedSeconds: z.number().nullish(),
  vehicle: z.string().nullish(),
});

function getVehicleClass(vehicle: string): string {
  return vehicle === 'plane' || vehicle === 'boat' ? vehicle : 'land';
}

function evaluateLeg(legCase: z.infer<typeof legCaseSchema>): CaseResult {
  const { id, from, to, elapsedSeconds, vehicle: expectedVehicle } = legCase;
  const evidence = createLegEvidence(from, to, elapsedSeconds ? elapsedSeconds * 1000 : null);
  const vehicle = inferVehicle(evidence, 'car');
  if (!expectedVehicle) return { answer: { id, vehicle }, checks: [] };

  const expectedClass = getVehicleClass(expectedVehicle);
  const isCorrect = getVehicleClass(vehicle) === expectedClass;
  const speed = evidence.minSpeedKmh
    ? `at least ${evidence.minSpeedKmh.toFixed(0)} km/h`
    : 'no time';
  const detail = `expected ${expectedVehicle}, got ${vehicle} (${evidence.distanceKm.toFixed(0)} km, ${speed})`;
  return {
    answer: { id, vehicle },
    checks: ['class', `${expectedClass} recall`].map((metric) => ({ metric, isCorrect, detail })),
  };
}

export const legsSuite: Suite = {
  evaluateCases: (path) => readJsonFile(path, z.array(legCaseSchema)).map(evaluateLeg),
};
