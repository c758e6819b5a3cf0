import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import type {
  AssetReading,
  Coordinates,
  Journey,
  JourneyContext,
  Leg,
  Photo,
  Project,
  ProjectDocument,
  Stop,
} from '@/types';

export const LISBON = { lat: 38.7223, lon: -9.1393 };
export const PORTO = { lat: 41.1579, lon: -8.6291 };
export const MADRID = { lat: 40.4168, lon: -3.7038 };
export const TRIP_START = Date.UTC(2026, 5, 11, 9);

export function createIdSequence(prefix = 'id') {
  let idCount = 0;
  return () => `${prefix}-${++idCount}`;
}

export function buildContext(overrides: Partial<JourneyContext> = {}): JourneyContext {
  return { createId: createIdSequence(), defaultVehicle: 'car', ...overrides };
}

export function buildPhoto(overrides: Partial<Photo> = {}): Photo {
  const id = overrides.id ?? 'photo-0';
  return {
    id,
    assetUri: `asset://${id}`,
    takenAt: TRIP_START,
    ...LISBON,
    stopId: null,
    orderInStop: 0,
    importOrder: 0,
    isMissing: false,
    isMovedByUser: false,
    ...overrides,
  };
}

export function buildStop(overrides: Partial<Stop> = {}): Stop {
  const index = overrides.index ?? 0;
  const placeName = overrides.placeName ?? `Stop ${index + 1}`;
  return {
    id: `stop-${index}`,
    index,
    ...LISBON,
    placeName,
    nameSource: 'lookup',
    city: placeName,
    area: null,
    spot: null,
    caption: '',
    arrivedAt: TRIP_START + index * millisecondsInDay,
    departedAt: TRIP_START + index * millisecondsInDay,
    markerOverride: null,
    source: 'auto',
    isPinnedByUser: false,
    ...overrides,
  };
}

/** A straight leg. `distanceM` is a planar approximation. */
export function buildLeg(from: Stop, to: Stop, overrides: Partial<Leg> = {}): Leg {
  const longitudeDelta = ((to.lon - from.lon + 540) % 360) - 180;
  const longitudeScale = Math.cos(((from.lat + to.lat) * Math.PI) / 360);
  return {
    id: `leg-${from.index}`,
    fromStopId: from.id,
    toStopId: to.id,
    vehicle: 'car',
    isChosenByUser: false,
    drawMode: 'straight',
    geometry: [
      [from.lon, from.lat],
      [to.lon, to.lat],
    ],
    distanceM: 111_195 * Math.hypot(to.lat - from.lat, longitudeDelta * longitudeScale),
    routeStatus: 'ok',
    routeFailure: null,
    ...overrides,
  };
}

/** `leg` overrides the leg that arrives at the stop. */
export type StopOutline = Partial<Stop> & { photoCount?: number; leg?: Partial<Leg> };

export function buildJourneyFromStops(outlines: StopOutline[]): Journey {
  const stops = outlines.map(({ photoCount, leg, ...stop }, index) =>
    buildStop({ ...stop, index }),
  );
  const legs = stops
    .slice(1)
    .map((to, index) => buildLeg(stops[index]!, to, outlines[to.index]!.leg));
  const photos = stops
    .flatMap(({ id: stopId, index, lat, lon, arrivedAt: takenAt }) =>
      Array.from({ length: outlines[index]!.photoCount ?? 1 }, (_, orderInStop) =>
        buildPhoto({ id: `photo-${index}-${orderInStop}`, stopId, orderInStop, lat, lon, takenAt }),
      ),
    )
    .map((photo, importOrder) => ({ ...photo, importOrder }));
  return { groupingLevel: 'area', photos, stops, legs };
}

export function buildProject(overrides: Partial<Project> = {}): Project {
  return {
    id: 'project-1',
    title: 'Lisbon to Porto',
    isTitleSetByUser: false,
    createdAt: TRIP_START,
    updatedAt: TRIP_START,
    markerStyle: 'curated',
    emoji: null,
    mapTheme: 'light',
    defaultVehicle: 'car',
    lastExportOrientation: null,
    keepsOfflineMaps: false,
    dismissedSuggestionIds: [],
    ...overrides,
  };
}

export function buildDocument(
  outlines: StopOutline[] = [
    { ...LISBON, placeName: 'Lisbon' },
    { ...PORTO, placeName: 'Porto' },
  ],
  projectOverrides: Partial<Project> = {},
): ProjectDocument {
  return { project: buildProject(projectOverrides), journey: buildJourneyFromStops(outlines) };
}

/** A library photo with the library's own location and time, and no EXIF. */
export function buildAsset(
  id: string,
  coordinates: Coordinates | null,
  creationTime: number | null = TRIP_START,
): AssetReading {
  const location = coordinates && { latitude: coordinates.lat, longitude: coordinates.lon };
  return { assetUri: `asset://${id}`, location, creationTime, exif: null };
}

/** `count` photos of one visit, a minute apart, on day `dayIndex` of the trip. */
export function buildVisit(
  coordinates: Coordinates | null,
  dayIndex: number,
  count: number,
): AssetReading[] {
  return Array.from({ length: count }, (_, index) =>
    buildAsset(
      `day-${dayIndex}-${index}`,
      coordinates,
      TRIP_START + dayIndex * millisecondsInDay + index * millisecondsInMinute,
    ),
  );
}
