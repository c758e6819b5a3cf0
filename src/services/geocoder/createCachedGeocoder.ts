import { getCoordinateKey, roundCoordinates } from '@/journey/naming/coordinateText';
import type { Coordinates, Place, PlaceSearchResult, RequestResult } from '@/types';

import type { GeocodeCache, GeocodeEntry } from '../storage/Storage';
import type { Geocoder } from './Geocoder';
import { describeRegion, filterResults } from './searchResults';

export interface CachedGeocoder extends Geocoder {
  /** Filters earlier lookups and searches. It sends no request, so it may run while the user types. */
  listKnownPlaces(text: string): Promise<PlaceSearchResult[]>;
}

const KNOWN_PLACE_COUNT = 8;

/** Concurrent calls with one key share the promise of the first. */
function shareRequest<Result>(
  pendingRequests: Map<string, Promise<Result>>,
  key: string,
  startRequest: () => Promise<Result>,
): Promise<Result> {
  const request =
    pendingRequests.get(key) ?? startRequest().finally(() => pendingRequests.delete(key));
  pendingRequests.set(key, request);
  return request;
}

/** An entry is offered under its city and under its most specific name. */
function toSearchResults({ lat, lon, place }: GeocodeEntry): PlaceSearchResult[] {
  if (place === null) return [];
  const { placeName, area, city } = place;
  const spotResult = { ...place, lat, lon, region: describeRegion(placeName, [area, city]) };
  return city === null
    ? [spotResult]
    : [{ ...spotResult, placeName: city, region: '' }, spotResult];
}

/**
 * Stores successful reverse lookups in `cache`, and successful searches until the app closes. A
 * cache that fails, as on a full disk, costs a request and never the name.
 */
export function createCachedGeocoder(
  geocoder: Geocoder,
  cache: GeocodeCache,
  language: string,
): CachedGeocoder {
  const pendingLookups = new Map<string, Promise<RequestResult<Place | null>>>();
  const pendingSearches = new Map<string, Promise<RequestResult<PlaceSearchResult[]>>>();
  const resultsByQuery = new Map<string, PlaceSearchResult[]>();

  async function lookUpPlace(coordinates: Coordinates): Promise<RequestResult<Place | null>> {
    const cachedEntry = await cache.getEntry(coordinates, language).catch(() => null);
    if (cachedEntry) return { ok: true, value: cachedEntry.place };

    const result = await geocoder.reverse(coordinates.lat, coordinates.lon);
    if (result.ok) {
      const entry = { ...coordinates, language, place: result.value, fetchedAt: Date.now() };
      await cache.saveEntry(entry).catch(() => undefined);
    }
    return result;
  }

  return {
    reverse(lat, lon) {
      const coordinates = roundCoordinates({ lat, lon });
      const key = getCoordinateKey(coordinates);
      return shareRequest(pendingLookups, key, () => lookUpPlace(coordinates));
    },

    async search(text) {
      const key = text.trim().toLowerCase();
      const cachedResults = resultsByQuery.get(key);
      if (cachedResults) return { ok: true, value: cachedResults };

      const result = await shareRequest(pendingSearches, key, () => geocoder.search(text));
      if (result.ok) resultsByQuery.set(key, result.value);
      return result;
    },

    async listKnownPlaces(text) {
      const entries = await cache.listEntries(language).catch(() => []);
      const knownPlaces = [
        ...[...resultsByQuery.values()].flat(),
        ...entries.flatMap(toSearchResults),
      ];
      return filterResults(knownPlaces, text).slice(0, KNOWN_PLACE_COUNT);
    },
  };
}
