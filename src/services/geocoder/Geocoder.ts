import type { Place, PlaceSearchResult, RequestResult } from '@/types';

/** Neither method rejects. */
export interface Geocoder {
  /** The value is null where no place has a name, such as on the open sea. */
  reverse(lat: number, lon: number): Promise<RequestResult<Place | null>>;
  search(text: string): Promise<RequestResult<PlaceSearchResult[]>>;
}
