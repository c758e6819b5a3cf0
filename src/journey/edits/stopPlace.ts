import type { Place, Stop } from '@/types';

/** A null `place` is a location without a name, such as open sea. */
export function toStopPlaceFields(place: Place | null): Pick<Stop, 'city' | 'area' | 'spot'> {
  if (!place) return { city: null, area: null, spot: null };
  const { placeName, city, area } = place;
  return { city, area, spot: placeName === (area ?? city) ? null : placeName };
}

export function getStopPlace({ city, area, spot }: Stop): Place | null {
  const placeName = spot ?? area ?? city;
  return placeName === null ? null : { placeName, city, area };
}
