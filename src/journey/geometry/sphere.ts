import type { Coordinates, Position } from '@/types';

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** The great-circle distance. d3's `geoDistance` is ten times slower without a JIT. */
export function getDistanceM(a: Coordinates, b: Coordinates): number {
  const latitudeTerm = Math.sin(((b.lat - a.lat) * RADIANS_PER_DEGREE) / 2);
  const longitudeTerm = Math.sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const latitudeScale = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const haversine = latitudeTerm * latitudeTerm + latitudeScale * longitudeTerm * longitudeTerm;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** The equivalent longitude in −180..180. A value in that range is returned exactly. */
export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

export function hasSameCoordinates(a: Coordinates, b: Coordinates): boolean {
  return a.lat === b.lat && a.lon === b.lon;
}

export function toPosition({ lat, lon }: Coordinates): Position {
  return [lon, lat];
}

export function toCoordinates([lon, lat]: Position): Coordinates {
  return { lat, lon };
}
