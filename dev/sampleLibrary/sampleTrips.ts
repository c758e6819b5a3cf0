import type { Coordinates, Place } from '@/types';

import type { Illustration } from './illustrations/drawIllustration';
import { GREECE } from './trips/greece';
import { LOFOTEN } from './trips/lofoten';
import { PORTUGAL } from './trips/portugal';

export interface SamplePhoto extends Illustration {
  isUnlocated?: boolean;
}

export interface SampleStop extends Coordinates, Omit<Place, 'placeName'> {
  spot: string;
  /** ISO 8601 with the local offset. The photos follow at short intervals. */
  arrivedAt: string;
  photos: SamplePhoto[];
}

export type SampleTripId = keyof typeof SAMPLE_TRIPS;

export const SAMPLE_TRIPS = { portugal: PORTUGAL, greece: GREECE, lofoten: LOFOTEN };

export const SAMPLE_PLACES: (Place & Coordinates)[] = Object.values(SAMPLE_TRIPS)
  .flat()
  .map(({ spot, city, area, lat, lon }) => ({ placeName: spot, city, area, lat, lon }));
