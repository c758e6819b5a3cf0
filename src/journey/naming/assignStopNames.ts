import type { Stop } from '@/types';

import { reuseArray } from '../structuralSharing';
import { formatCoordinates } from './coordinateText';

/** The least specific name that distinguishes `stop` from `neighbours`, where it has one. */
function selectLookupName({ city, area, spot }: Stop, neighbours: Stop[]): string | null {
  const sameCityNeighbours = neighbours.filter((neighbour) => neighbour.city === city);
  if (city !== null && sameCityNeighbours.length === 0) return city;

  const isAreaShared = sameCityNeighbours.some((neighbour) => neighbour.area === area);
  if (area !== null && !isAreaShared) return area;

  return spot ?? area ?? city;
}

function selectPlaceName(stop: Stop, neighbours: Stop[]): string {
  if (stop.nameSource === 'user') return stop.placeName;
  const lookupName = stop.nameSource === 'lookup' ? selectLookupName(stop, neighbours) : null;
  return lookupName ?? formatCoordinates(stop);
}

/**
 * Sets `placeName` to the city, else the area, else the spot. A stop that the user named still
 * counts as a neighbour, so renaming it changes no other stop. Unchanged stops keep their identity,
 * and so does `stops` when no name changes.
 */
export function assignStopNames(stops: Stop[]): Stop[] {
  const namedStops = stops.map((stop, stopIndex) => {
    const neighbours = [stops[stopIndex - 1], stops[stopIndex + 1]].filter(
      (neighbour): neighbour is Stop =>
        neighbour !== undefined && neighbour.nameSource !== 'pending',
    );
    const placeName = selectPlaceName(stop, neighbours);
    return placeName === stop.placeName ? stop : { ...stop, placeName };
  });
  return reuseArray(stops, namedStops);
}
