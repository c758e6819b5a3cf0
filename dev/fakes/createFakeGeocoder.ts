import { getDistanceM } from '@/journey/geometry/sphere';
import { getCoordinateKey } from '@/journey/naming/coordinateText';
import type { Observable } from '@/services/device/Device';
import type { Geocoder } from '@/services/geocoder/Geocoder';
import { foldCaseAndAccents } from '@/services/geocoder/searchResults';
import type { Coordinates, Place, PlaceSearchResult, RequestFailure, RequestResult } from '@/types';

import { createCallRecorder } from './createCallRecorder';

export interface Town extends Coordinates {
  name: string;
  region: string;
}

export type GeocoderCall =
  { method: 'reverse'; lat: number; lon: number } | { method: 'search'; text: string };

interface FakeGeocoderOptions {
  /** Each answers the reverse requests that round to its coordinates. */
  places?: (Place & Coordinates & { region?: string })[];
  /** Most populous first. The nearest one answers every other reverse request. */
  towns?: Town[];
  isOnline?: Observable<boolean>;
}

const MAX_TOWN_DISTANCE_M = 150_000;
const MAX_TOWN_LATITUDE_DELTA = MAX_TOWN_DISTANCE_M / 111_000;
const MAX_RESULT_COUNT = 6;

function findNearestTown(towns: Town[], coordinates: Coordinates): Town | undefined {
  return towns
    .filter((town) => Math.abs(town.lat - coordinates.lat) < MAX_TOWN_LATITUDE_DELTA)
    .map((town) => ({ town, distanceM: getDistanceM(town, coordinates) }))
    .filter(({ distanceM }) => distanceM < MAX_TOWN_DISTANCE_M)
    .sort((a, b) => a.distanceM - b.distanceM)[0]?.town;
}

function convertTown({ name, ...town }: Town): PlaceSearchResult {
  return { ...town, placeName: name, city: name, area: null };
}

export function createFakeGeocoder({
  places = [],
  towns = [],
  isOnline,
}: FakeGeocoderOptions = {}) {
  const { control, recordCall } = createCallRecorder<GeocoderCall, RequestFailure>();

  async function answerRequest<Value>(
    call: GeocoderCall,
    getValue: () => Value,
  ): Promise<RequestResult<Value>> {
    const failure = await recordCall(call);
    if (isOnline?.getValue() === false) return { ok: false, failure: 'offline' };
    return failure ? { ok: false, failure } : { ok: true, value: getValue() };
  }

  function findPlace(coordinates: Coordinates): Place | null {
    const key = getCoordinateKey(coordinates);
    const place = places.find((candidate) => getCoordinateKey(candidate) === key);
    if (place) return { placeName: place.placeName, city: place.city, area: place.area };
    const town = findNearestTown(towns, coordinates);
    return town ? { placeName: town.name, city: town.name, area: null } : null;
  }

  function searchPlaces(text: string): PlaceSearchResult[] {
    const prefix = foldCaseAndAccents(text.trim());
    const isMatch = (name: string) => foldCaseAndAccents(name).startsWith(prefix);
    const matchingPlaces = places
      .filter((place) => isMatch(place.placeName))
      .map((place) => ({ region: place.city ?? '', ...place }));
    const matchingTowns = towns.filter((town) => isMatch(town.name)).map(convertTown);
    const isExact = ({ placeName }: Place) => Number(foldCaseAndAccents(placeName) === prefix);
    return [...matchingPlaces, ...matchingTowns]
      .sort((a, b) => isExact(b) - isExact(a))
      .slice(0, MAX_RESULT_COUNT);
  }

  const geocoder: Geocoder = {
    reverse: (lat, lon) =>
      answerRequest({ method: 'reverse', lat, lon }, () => findPlace({ lat, lon })),
    search: (text) => answerRequest({ method: 'search', text }, () => searchPlaces(text)),
  };
  return { ...geocoder, ...control };
}
