/** Degrees on WGS 84. */
export interface Coordinates {
  lat: number;
  lon: number;
}

/** A GeoJSON position. */
export type Position = [lon: number, lat: number];

/** The names of one location. `placeName` is the most specific: the spot, else the area or city. */
export interface Place {
  placeName: string;
  city: string | null;
  area: string | null;
}

export interface PlaceSearchResult extends Place, Coordinates {
  /** Distinguishes results with one name, such as "Alberta, Canada". */
  region: string;
}

export interface RoadRoute {
  geometry: Position[];
  distanceM: number;
}
