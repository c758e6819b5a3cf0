import type { Vehicle } from '@/types';

/** Unplaced photos that were taken during a stop. */
export interface PlacePhotosSuggestion {
  kind: 'placePhotos';
  id: string;
  placements: { photoId: string; stopId: string }[];
}

/** A stop that could not be reached between its neighbours; its photos belong to one of them. */
export interface FixLocationSuggestion {
  kind: 'fixLocation';
  id: string;
  stopId: string;
  targetStopId: string;
}

/** Two or more consecutive stops at the same location. */
export interface MergeStopsSuggestion {
  kind: 'mergeStops';
  id: string;
  stopIds: string[];
}

/** A vehicle that cannot make its leg. */
export interface ChangeVehicleSuggestion {
  kind: 'changeVehicle';
  id: string;
  legId: string;
  vehicle: Vehicle;
  reason: 'sea' | 'tooFast' | 'tooFar' | 'tooShort';
}

/** `id` stays the same for as long as the suggestion applies. */
export type Suggestion =
  PlacePhotosSuggestion | FixLocationSuggestion | MergeStopsSuggestion | ChangeVehicleSuggestion;
