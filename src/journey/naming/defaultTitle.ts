import { MAX_NAME_LENGTH, type Stop } from '@/types';

import { getDistanceM } from '../geometry/sphere';
import { truncateCharacters } from '../text';

const UNNAMED_TRIP_TITLE = 'My trip';

/** A trip can end at the airport or in a suburb of the city where it began. */
const ROUND_TRIP_RADIUS_M = 25_000;

/** Null while the stop shows its coordinates. */
function getTitleName(stop: Stop): string | null {
  if (stop.nameSource === 'pending') return null;
  return stop.nameSource === 'user' ? stop.placeName : (stop.city ?? stop.area ?? stop.spot);
}

function isSameCity(first: Stop, second: Stop): boolean {
  return first.city !== null && first.city === second.city;
}

/** The last stop, or for a round trip the farthest one. `stops` is not empty. */
function findDestination(origin: Stop, stops: Stop[]): Stop {
  const last = stops[stops.length - 1]!;
  const farthest = stops
    .filter((stop) => !isSameCity(origin, stop))
    .reduce(
      (best, stop) => (getDistanceM(origin, stop) > getDistanceM(origin, best) ? stop : best),
      origin,
    );
  const endsNearOrigin =
    getDistanceM(origin, last) < Math.min(ROUND_TRIP_RADIUS_M, getDistanceM(origin, farthest) / 4);
  return isSameCity(origin, last) || endsNearOrigin ? farthest : last;
}

function joinNames(originName: string | null, destinationName: string | null): string {
  if (originName === null)
    return destinationName ? `Trip to ${destinationName}` : UNNAMED_TRIP_TITLE;
  if (destinationName === null) return `Trip from ${originName}`;
  return originName === destinationName ? originName : `${originName} to ${destinationName}`;
}

/** "First to Last", the city alone for a trip within one city, and never coordinates. */
export function getDefaultTitle(allStops: Stop[]): string {
  // A stop on the open sea never gets a name, so the nearest named stop replaces it.
  const stops = allStops.filter(
    (stop) => stop.nameSource === 'pending' || getTitleName(stop) !== null,
  );
  const [origin] = stops;
  if (!origin) return UNNAMED_TRIP_TITLE;

  const isWithinOneCity = stops.length > 1 && stops.every((stop) => isSameCity(origin, stop));
  if (isWithinOneCity && origin.city !== null) return origin.city;

  const title = joinNames(getTitleName(origin), getTitleName(findDestination(origin, stops)));
  return truncateCharacters(title, MAX_NAME_LENGTH);
}
