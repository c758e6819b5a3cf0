import type { Vehicle } from './journey';

export interface Settings {
  telemetryEnabled: boolean;
  defaultVehicle: Vehicle;
  seenGuide: boolean;
}

export const DEFAULT_SETTINGS: Settings = {
  telemetryEnabled: true,
  defaultVehicle: 'car',
  seenGuide: false,
};

export interface Locale {
  /** BCP 47, such as `en-GB`. */
  languageTag: string;
  distanceUnit: 'km' | 'mi';
  /** The first column of a calendar: 0 is Sunday, 1 is Monday. */
  firstWeekday: number;
}
