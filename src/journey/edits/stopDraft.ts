import {
  type Coordinates,
  type Journey,
  type JourneyContext,
  type MarkerChoice,
  MAX_CAPTION_LENGTH,
  MAX_NAME_LENGTH,
  type PhotoMetadata,
  type Place,
  type Stop,
} from '@/types';

import { hasSameCoordinates, wrapLongitude } from '../geometry/sphere';
import { PENDING_NAME } from '../grouping/fitStopToPhotos';
import { createStop, listStopGroups, type StopGroup } from '../grouping/stopGroups';
import { hasSameCoordinateKey } from '../naming/coordinateText';
import { getStopPhotos } from '../photoSelectors';
import { applyChanges } from '../structuralSharing';
import { normalizeText } from '../text';
import { type Arrangement, assembleJourney } from './assembleJourney';
import { appendPhotos, markPhotosMoved, omitPhotos } from './photoLists';
import { getStopPlace, toStopPlaceFields } from './stopPlace';

export type StopDraftName =
  | { source: 'pending' }
  | { source: 'lookup'; place: Place | null }
  | { source: 'user'; placeName: string; place: Place | null };

/** The stop editor's unsaved state. */
export interface StopDraft {
  coordinates: Coordinates;
  name: StopDraftName;
  caption: string;
  markerOverride: MarkerChoice | null;
  /** In order. A photo may be new to the project, Unplaced, or in another stop. */
  photos: PhotoMetadata[];
}

function getStop(journey: Journey, stopId: string): Stop {
  const stop = journey.stops.find(({ id }) => id === stopId);
  if (!stop) throw new Error(`stopId ${stopId} is not in the journey`);
  return stop;
}

function getDraftName(stop: Stop): StopDraftName {
  if (stop.nameSource === 'pending') return { source: 'pending' };
  const place = getStopPlace(stop);
  if (stop.nameSource === 'lookup') return { source: 'lookup', place };
  return { source: 'user', placeName: stop.placeName, place };
}

export function createStopDraft(journey: Journey, stopId: string): StopDraft {
  const stop = getStop(journey, stopId);
  return {
    coordinates: { lat: stop.lat, lon: stop.lon },
    name: getDraftName(stop),
    caption: stop.caption,
    markerOverride: stop.markerOverride,
    photos: getStopPhotos(journey, stopId),
  };
}

function getNameChanges(stop: Stop, { name, coordinates }: StopDraft): Partial<Stop> {
  if (name.source === 'lookup') return { nameSource: 'lookup', ...toStopPlaceFields(name.place) };

  // A lookup can have named the stop while the draft was open.
  const isAtSameKey = hasSameCoordinateKey(stop, coordinates);
  const draftPlace = name.source === 'user' ? name.place : null;
  const place = draftPlace ?? (isAtSameKey ? getStopPlace(stop) : null);
  const placeName = name.source === 'user' ? normalizeText(name.placeName, MAX_NAME_LENGTH) : '';
  if (placeName !== '') return { nameSource: 'user', placeName, ...toStopPlaceFields(place) };
  if (isAtSameKey && stop.nameSource === 'lookup') return {};
  return PENDING_NAME;
}

function hasSameMarker(a: MarkerChoice | null, b: MarkerChoice | null): boolean {
  return a?.markerStyle === b?.markerStyle && a?.emoji === b?.emoji;
}

function applyDraftToStop(stop: Stop, draft: StopDraft): Stop {
  const { coordinates, markerOverride } = draft;
  if (!(Math.abs(coordinates.lat) <= 90 && Number.isFinite(coordinates.lon))) {
    throw new RangeError(`coordinates ${coordinates.lat}, ${coordinates.lon} are out of range`);
  }
  const isMoved = !hasSameCoordinates(stop, coordinates);
  return applyChanges(stop, {
    ...getNameChanges(stop, draft),
    lat: coordinates.lat,
    lon: wrapLongitude(coordinates.lon),
    isPinnedByUser: stop.isPinnedByUser || isMoved,
    caption: normalizeText(draft.caption, MAX_CAPTION_LENGTH),
    markerOverride: hasSameMarker(stop.markerOverride, markerOverride)
      ? stop.markerOverride
      : markerOverride,
  });
}

/** Applies `draft` to the group at `index`, and takes the draft's photos from other groups. */
function arrangeDraft(
  journey: Journey,
  groups: StopGroup[],
  index: number,
  draft: StopDraft,
  { createId }: JourneyContext,
): Arrangement {
  const { stop, photos: previousPhotos, sourceRange } = groups[index]!;
  const assetUris = new Set(draft.photos.map((photo) => photo.assetUri));
  const photos = markPhotosMoved(
    appendPhotos(journey.photos, draft.photos, createId),
    (photo) => assetUris.has(photo.assetUri) !== (photo.stopId === stop.id),
  );
  const photosByAssetUri = new Map(photos.map((photo) => [photo.assetUri, photo]));
  const stopPhotos = [...assetUris].map((assetUri) => photosByAssetUri.get(assetUri)!);
  const arrangedGroups = omitPhotos(groups, new Set(stopPhotos.map((photo) => photo.id)));
  // A stop that the user saves without its photos stays on the route.
  const source = stopPhotos.length === 0 && previousPhotos.length > 0 ? 'manual' : stop.source;
  const editedStop = applyChanges(applyDraftToStop(stop, draft), { source });
  arrangedGroups[index] = { stop: editedStop, photos: stopPhotos, sourceRange };
  return { groups: arrangedGroups, photos };
}

/** `index` is the new stop's index, from 0 to the stop count. */
export function insertStop(
  journey: Journey,
  index: number,
  draft: StopDraft,
  context: JourneyContext,
): Journey {
  const stopCount = journey.stops.length;
  if (!Number.isInteger(index) || index < 0 || index > stopCount) {
    throw new RangeError(`index ${index} is outside the range 0..${stopCount}`);
  }
  const stop = createStop(context.createId(), draft.coordinates, 'manual');
  const groups = listStopGroups(journey);
  groups.splice(index, 0, {
    stop: { ...stop, isPinnedByUser: true },
    photos: [],
    sourceRange: null,
  });
  const arrangement = arrangeDraft(journey, groups, index, draft, context);
  return assembleJourney(journey, arrangement, { ...context, newLegVehicle: 'default' });
}

/** Photos that the draft no longer holds move to Unplaced. */
export function updateStop(
  journey: Journey,
  stopId: string,
  draft: StopDraft,
  context: JourneyContext,
): Journey {
  const { index } = getStop(journey, stopId);
  const arrangement = arrangeDraft(journey, listStopGroups(journey), index, draft, context);
  return assembleJourney(journey, arrangement, { ...context, newLegVehicle: 'inferred' });
}
