import { millisecondsInHour } from 'date-fns/constants';

import { buildJourney } from '@/journey/buildJourney';
import { applyNameResult, listNameRequests } from '@/journey/edits/lookups';
import { createStopDraft, type StopDraft, updateStop } from '@/journey/edits/stopDraft';
import { METRES_PER_DEGREE } from '@/journey/geometry/sphere';
import { getStopPhotos } from '@/journey/photoSelectors';
import type { Coordinates, GroupingLevel, Journey, PhotoMetadata } from '@/types';

import { buildContext, TRIP_START } from './builders';

/** One id sequence for a whole test file, so that ids stay unique across edits. */
export const context = buildContext();

export function getTripTime(hours: number): number {
  return TRIP_START + hours * millisecondsInHour;
}

export function moveNorth({ lat, lon }: Coordinates, distanceM: number): Coordinates {
  return { lat: lat + distanceM / METRES_PER_DEGREE, lon };
}

/** `hours` counts from the start of the trip. */
export function buildMetadata(
  assetUri: string,
  coordinates: Coordinates | null,
  hours: number | null,
): PhotoMetadata {
  const takenAt = hours === null ? null : getTripTime(hours);
  return { assetUri, takenAt, lat: coordinates?.lat ?? null, lon: coordinates?.lon ?? null };
}

export type PhotoOutlines = Record<string, [coordinates: Coordinates | null, hours: number | null]>;

/** The keys are the asset URIs, in import order. */
export function listMetadata(outlines: PhotoOutlines): PhotoMetadata[] {
  return Object.entries(outlines).map(([assetUri, outline]) => buildMetadata(assetUri, ...outline));
}

export function importJourney(outlines: PhotoOutlines, level: GroupingLevel = 'area'): Journey {
  return buildJourney(listMetadata(outlines), level, context);
}

/** Each stop's asset URIs in order, such as `['a b', 'c']`. */
export function listStopAssets(journey: Journey): string[] {
  return journey.stops.map(({ id }) =>
    getStopPhotos(journey, id)
      .map((photo) => photo.assetUri)
      .join(' '),
  );
}

export function getPhotoIds(journey: Journey, ...assetUris: string[]): string[] {
  return journey.photos.filter((photo) => assetUris.includes(photo.assetUri)).map(({ id }) => id);
}

export function getStopId(journey: Journey, stopIndex: number): string {
  return journey.stops[stopIndex]!.id;
}

export function buildDraft(
  coordinates: Coordinates,
  overrides: Partial<StopDraft> = {},
): StopDraft {
  const name = { source: 'pending' } as const;
  return { coordinates, name, caption: '', markerOverride: null, photos: [], ...overrides };
}

export function editStop(
  journey: Journey,
  stopIndex: number,
  changes: Partial<StopDraft>,
): Journey {
  const stopId = getStopId(journey, stopIndex);
  return updateStop(journey, stopId, { ...createStopDraft(journey, stopId), ...changes }, context);
}

/** Completes the pending lookups, in order, with `cities`. */
export function nameStops(journey: Journey, ...cities: string[]): Journey {
  return listNameRequests(journey).reduce((namedJourney, request, index) => {
    const city = cities[index];
    const place = city ? { placeName: city, city, area: null } : null;
    return applyNameResult(namedJourney, request, place);
  }, journey);
}
