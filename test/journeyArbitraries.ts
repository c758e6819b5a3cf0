import { millisecondsInHour } from 'date-fns/constants';
import * as fc from 'fast-check';

import { retryLegRoute, setLegDrawMode, setLegVehicle } from '@/journey/edits/legEdits';
import {
  applyNameResult,
  applyRouteResult,
  listNameRequests,
  listRouteRequests,
} from '@/journey/edits/lookups';
import { addPhotos, movePhotos, removePhotos, setMissingPhotos } from '@/journey/edits/photoEdits';
import { regroupJourney } from '@/journey/edits/regroupJourney';
import { createStopDraft, insertStop, updateStop } from '@/journey/edits/stopDraft';
import { deleteStop, mergeWithNextStop, moveStop, splitStop } from '@/journey/edits/stopEdits';
import { toPosition, wrapLongitude } from '@/journey/geometry/sphere';
import { JourneyLimitError } from '@/journey/JourneyLimitError';
import { getStopPhotos } from '@/journey/photoSelectors';
import { applySuggestion } from '@/journey/suggestions/applySuggestion';
import { findSuggestions } from '@/journey/suggestions/findSuggestions';
import {
  type Coordinates,
  GROUPING_LEVELS,
  type Journey,
  type JourneyContext,
  type JourneyEdit,
  type PhotoMetadata,
  VEHICLES,
} from '@/types';

import { LISBON, MADRID, PORTO, TRIP_START } from './builders';

const FIJI = { lat: -16.8, lon: 179.995 };

/** Points near a few centres, at distances around the radius of each grouping level. */
const coordinatesArbitrary: fc.Arbitrary<Coordinates> = fc
  .tuple(
    fc.constantFrom(LISBON, LISBON, PORTO, MADRID, FIJI),
    fc.constantFrom(0, 0.0001, 0.002, 0.03),
    fc.integer({ min: -10, max: 10 }),
    fc.integer({ min: -10, max: 10 }),
  )
  .map(([centre, step, north, east]) => ({
    lat: centre.lat + north * step,
    lon: wrapLongitude(centre.lon + east * step),
  }));

const photoArbitrary: fc.Arbitrary<PhotoMetadata> = fc
  .tuple(
    fc.noBias(fc.nat(2000)),
    fc.option(fc.noBias(fc.nat(200)), { freq: 8 }),
    fc.option(coordinatesArbitrary, { freq: 8 }),
  )
  .map(([assetNumber, hour, coordinates]) => ({
    assetUri: `asset://${assetNumber}`,
    takenAt: hour === null ? null : TRIP_START + hour * millisecondsInHour,
    ...(coordinates ?? { lat: null, lon: null }),
  }));

/** Mostly small, and sometimes large enough to reach the stop limit. */
export const photoBatchArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.array(photoArbitrary, { maxLength: 30, size: 'max' }) },
  { weight: 1, arbitrary: fc.array(photoArbitrary, { minLength: 150, maxLength: 190 }) },
);

/** Each edit reads the parameters that it needs. Indexes wrap around the journey's lists. */
const parametersArbitrary = fc.record({
  index: fc.nat(200),
  otherIndexes: fc.array(fc.nat(200), { minLength: 1, maxLength: 4 }),
  photos: fc.array(photoArbitrary, { maxLength: 20, size: 'max' }),
  coordinates: coordinatesArbitrary,
  text: fc.constantFrom('', 'Sunset', 'Lunch 🍤', 'Home'),
  level: fc.constantFrom(...GROUPING_LEVELS),
  vehicle: fc.constantFrom(...VEHICLES),
  isEnabled: fc.boolean(),
});
type EditParameters = typeof parametersArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function pickElement<Element>(elements: Element[], index: number): Element | undefined {
  return elements[index % elements.length];
}

function pickId(elements: { id: string }[], index: number): string {
  return pickElement(elements, index)?.id ?? 'unknown';
}

function pickIds(elements: { id: string }[], indexes: number[]): string[] {
  return indexes.map((index) => pickId(elements, index));
}

type ParameterizedEdit = (
  journey: Journey,
  parameters: EditParameters,
  context: JourneyContext,
) => Journey;

const EDITS = {
  addPhotos: (journey, { photos }, context) => addPhotos(journey, photos, context),
  movePhotos: (journey, { index, otherIndexes, isEnabled }, context) => {
    const stopId = isEnabled ? pickId(journey.stops, index) : null;
    return movePhotos(journey, pickIds(journey.photos, otherIndexes), stopId, context);
  },
  removePhotos: (journey, { otherIndexes }, context) =>
    removePhotos(journey, pickIds(journey.photos, otherIndexes), context),
  setMissingPhotos: (journey, { index }) =>
    setMissingPhotos(journey, new Set([pickElement(journey.photos, index)?.assetUri ?? ''])),
  regroup: (journey, { level }, context) => regroupJourney(journey, level, context),
  insertStop: (journey, { index, coordinates, text, photos, otherIndexes }, context) => {
    const takenPhotos = otherIndexes.slice(2).flatMap((i) => pickElement(journey.photos, i) ?? []);
    const draft = {
      coordinates,
      name: { source: 'pending' } as const,
      caption: text,
      markerOverride: null,
      photos: [...takenPhotos, ...photos.slice(18)],
    };
    return insertStop(journey, index % (journey.stops.length + 1), draft, context);
  },
  updateStop: (journey, { index, coordinates, text, otherIndexes, isEnabled }, context) => {
    const stop = pickElement(journey.stops, index);
    if (!stop) return journey;
    const draft = createStopDraft(journey, stop.id);
    const changes = [
      { coordinates },
      { caption: text },
      { name: { source: 'user', placeName: text, place: null } as const },
      { photos: draft.photos.slice(isEnabled ? 1 : 0).reverse() },
    ];
    const editedDraft = { ...draft, ...pickElement(changes, otherIndexes[0]!) };
    return updateStop(journey, stop.id, editedDraft, context);
  },
  deleteStop: (journey, { index }, context) =>
    deleteStop(journey, pickId(journey.stops, index), context),
  moveStop: (journey, { index, otherIndexes }, context) =>
    moveStop(journey, pickId(journey.stops, index), otherIndexes[0]! % 8, context),
  mergeStops: (journey, { index }, context) =>
    mergeWithNextStop(journey, pickId(journey.stops, index), context),
  splitStop: (journey, { index, otherIndexes }, context) => {
    const stopId = pickElement(journey.photos, index)?.stopId ?? 'unknown';
    const photoIds = pickIds(getStopPhotos(journey, stopId), otherIndexes.slice(0, 2));
    return splitStop(journey, stopId, photoIds, context);
  },
  setLegVehicle: (journey, { index, vehicle }) =>
    setLegVehicle(journey, pickId(journey.legs, index), vehicle),
  setLegDrawMode: (journey, { index, isEnabled }) =>
    setLegDrawMode(journey, pickId(journey.legs, index), isEnabled ? 'road' : 'straight'),
  retryLegRoute: (journey, { index }) => retryLegRoute(journey, pickId(journey.legs, index)),
  resolveName: (journey, { index }) => {
    const request = pickElement(listNameRequests(journey), index);
    const place = { placeName: 'Castle', city: 'Lisbon', area: 'Alfama' };
    return request ? applyNameResult(journey, request, place) : journey;
  },
  resolveRoute: (journey, { index, isEnabled }) => {
    const request = pickElement(listRouteRequests(journey), index);
    if (!request) return journey;
    const value = { geometry: [request.from, request.to].map(toPosition), distanceM: 1000 };
    const result = isEnabled ? { ok: true as const, value } : null;
    return applyRouteResult(journey, request, result ?? { ok: false, failure: 'offline' });
  },
  applySuggestion: (journey, { index }, context) => {
    const suggestion = pickElement(findSuggestions(journey), index);
    return suggestion ? applySuggestion(journey, suggestion, context) : journey;
  },
} satisfies Record<string, ParameterizedEdit>;

/** Plain data, so that a counterexample prints legibly. */
export interface EditCommand {
  name: keyof typeof EDITS;
  parameters: EditParameters;
}

export const editCommandArbitrary: fc.Arbitrary<EditCommand> = fc.record({
  name: fc.constantFrom(...(Object.keys(EDITS) as EditCommand['name'][])),
  parameters: parametersArbitrary,
});

/** The edit applies to any journey, and returns it unchanged where a limit refuses the edit. */
export function toJourneyEdit({ name, parameters }: EditCommand): JourneyEdit {
  return (journey, context) => {
    try {
      return EDITS[name](journey, parameters, context);
    } catch (error) {
      if (error instanceof JourneyLimitError) return journey;
      throw error;
    }
  };
}
