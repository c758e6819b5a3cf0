import { z } from 'zod';

import {
  parseReverseResponse,
  parseSearchResponse,
} from '@/services/geocoder/parseNominatimResponse';
import type { Place } from '@/types';

import { readJsonFile } from './readJsonFile';
import type { Check, Suite } from './Suite';

const casesSchema = z.array(
  z.object({
    id: z.string(),
    response: z.unknown(),
    acceptedCityNames: z.array(z.string()).nullish(),
    acceptedAreaNames: z.array(z.string()).nullish(),
  }),
);

/** A search response is an array, and only its first result is scored. */
function parsePlace(response: unknown): Place | null {
  if (Array.isArray(response)) {
    const result = parseSearchResponse(response);
    return result.ok ? (result.value[0] ?? null) : null;
  }
  const result = parseReverseResponse(response);
  return result.ok ? result.value : null;
}

function checkName(metric: string, name: string | null, acceptedNames?: string[] | null): Check[] {
  if (!acceptedNames?.length) return [];
  const isCorrect = name !== null && acceptedNames.includes(name);
  return [{ metric, isCorrect, detail: `got ${name}; accepted ${acceptedNames.join(' | ')}` }];
}

export const placesSuite: Suite = {
  evaluateCases(path) {
    const cases = readJsonFile(path, casesSchema);
    return cases.map(({ id, response, acceptedCityNames, acceptedAreaNames }) => {
      const { city = null, area = null } = parsePlace(response) ?? {};
      return {
        answer: { id, city, area },
        checks: [
          ...checkName('city', city, acceptedCityNames),
          ...checkName('area', area, acceptedAreaNames),
        ],
      };
    });
  },
};
