import type { Coordinates, Position } from './geography';
import type { MarkerChoice } from './marker';
import type { Photo } from './photo';
import type { RouteFailure } from './request';

export const VEHICLES = ['plane', 'train', 'car', 'bus', 'tram', 'boat', 'bike', 'foot'] as const;
export type Vehicle = (typeof VEHICLES)[number];

export const GROUPING_LEVELS = ['city', 'area', 'spot'] as const;
export type GroupingLevel = (typeof GROUPING_LEVELS)[number];

export type DrawMode = 'road' | 'straight';

/**
 * - `pending`: no lookup has succeeded, so `placeName` shows the coordinates.
 * - `lookup`: `placeName` is derived from `city`, `area` and `spot`, and from the neighbours.
 * - `user`: typed, or chosen from a search; a lookup never replaces it.
 */
export type NameSource = 'pending' | 'lookup' | 'user';

export interface Stop extends Coordinates {
  id: string;
  /** Equals the stop's index in `Journey.stops`. */
  index: number;
  /** The name that the app and the video show. */
  placeName: string;
  nameSource: NameSource;
  city: string | null;
  area: string | null;
  spot: string | null;
  caption: string;
  /** Unix milliseconds of the first and the last photo. */
  arrivedAt: number | null;
  departedAt: number | null;
  markerOverride: MarkerChoice | null;
  source: 'auto' | 'manual';
  /** The user set `lat` and `lon`, so they do not follow the mean of the photos. */
  isPinnedByUser: boolean;
}

export interface Leg {
  id: string;
  fromStopId: string;
  toStopId: string;
  vehicle: Vehicle;
  /** The user chose `vehicle` or `drawMode`, so regrouping keeps them. */
  isChosenByUser: boolean;
  drawMode: DrawMode;
  /** At least two positions, from one stop to the other, with longitudes in −180..180. */
  geometry: Position[];
  distanceM: number;
  routeStatus: 'pending' | 'ok' | 'fallback';
  /** Set while `routeStatus` is `fallback`. */
  routeFailure: RouteFailure | null;
}

/** Immutable. An edit returns a new journey that shares every unchanged photo, stop and leg. */
export interface Journey {
  groupingLevel: GroupingLevel;
  photos: Photo[];
  stops: Stop[];
  /** `legs[i]` joins `stops[i]` to `stops[i + 1]`. */
  legs: Leg[];
}

export interface JourneyContext {
  createId: () => string;
  defaultVehicle: Vehicle;
}

export type JourneyEdit = (journey: Journey, context: JourneyContext) => Journey;
