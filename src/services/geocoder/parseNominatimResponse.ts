import { z } from 'zod';

import type { Place, PlaceSearchResult, RequestResult } from '@/types';

import { type NominatimResult, nominatimResultSchema } from './places/NominatimResult';
import { selectFirstName } from './places/nameWording';
import { selectArea } from './places/selectArea';
import { selectCity } from './places/selectCity';
import { selectSearchName, selectSpot } from './places/selectSpot';
import { describeRegion, removeDuplicateResults } from './searchResults';

// Nominatim returns HTTP 200 with this body for coordinates at sea.
const noDataSchema = z.object({ error: z.literal('Unable to geocode') });

const degreesSchema = z.union([z.number(), z.string().min(1).transform(Number)]);
const coordinatesSchema = z.object({
  lat: degreesSchema.pipe(z.number().min(-90).max(90)),
  lon: degreesSchema.pipe(z.number().min(-180).max(180)),
});

function toPlace(result: NominatimResult, spot: string | null): Place | null {
  const city = selectCity(result);
  const area = selectArea(result, city);
  const placeName = spot ?? area ?? city;
  return placeName === null ? null : { placeName, city, area };
}

function toSearchResult(item: unknown): PlaceSearchResult | null {
  const result = nominatimResultSchema.safeParse(item).data;
  const coordinates = coordinatesSchema.safeParse(item).data;
  const place = result && toPlace(result, selectSearchName(result));
  if (!place || !coordinates) return null;

  const { state, province, country } = result.address;
  const regionNames = [state ?? province, country].map((name) => name && selectFirstName(name));
  const region = describeRegion(place.placeName, [place.city, ...regionNames]);
  return { ...place, ...coordinates, region };
}

export function parseReverseResponse(body: unknown): RequestResult<Place | null> {
  if (noDataSchema.safeParse(body).success) return { ok: true, value: null };
  const result = nominatimResultSchema.safeParse(body).data;
  if (!result) return { ok: false, failure: 'unavailable' };
  return { ok: true, value: toPlace(result, selectSpot(result)) };
}

/** Skips malformed items, unless the response holds nothing else. */
export function parseSearchResponse(body: unknown): RequestResult<PlaceSearchResult[]> {
  if (!Array.isArray(body)) return { ok: false, failure: 'unavailable' };
  const results = body.map(toSearchResult).filter((result) => result !== null);
  if (results.length === 0 && body.length > 0) return { ok: false, failure: 'unavailable' };
  return { ok: true, value: removeDuplicateResults(results) };
}
