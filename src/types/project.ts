import type { Orientation } from './exportJob';
import type { Journey, Vehicle } from './journey';
import type { MarkerChoice } from './marker';

export type MapTheme = 'light' | 'dark';

export interface MapAppearance extends MarkerChoice {
  mapTheme: MapTheme;
}

export interface Project extends MapAppearance {
  id: string;
  title: string;
  /** The user renamed the project, so `title` no longer follows the stops. */
  isTitleSetByUser: boolean;
  /** Unix milliseconds. */
  createdAt: number;
  updatedAt: number;
  defaultVehicle: Vehicle;
  lastExportOrientation: Orientation | null;
  keepsOfflineMaps: boolean;
  dismissedSuggestionIds: string[];
}

/** A project with its journey: the unit that is loaded and saved. */
export interface ProjectDocument {
  project: Project;
  journey: Journey;
}

/** A wall-clock time, encoded as the Unix milliseconds at which a UTC clock shows that time. */
export type LocalTime = number;

export interface DateRange {
  start: LocalTime;
  end: LocalTime;
}

/** What the project list shows, without loading the journey. */
export interface ProjectSummary {
  id: string;
  title: string;
  updatedAt: number;
  stopCount: number;
  dateRange: DateRange | null;
  coverAssetUri: string | null;
  /** A name or a road route still needs a request. */
  hasPendingLookups: boolean;
}
