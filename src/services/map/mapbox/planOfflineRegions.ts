import { projectToWorld } from '@/flyover/mercator';
import type { RouteLayout } from '@/flyover/types';
import { wrapLongitude } from '@/journey/geometry/sphere';
import type { Position } from '@/types';

/** Mapbox allows 750 tile packs on a device, so 15 projects fit at this size. */
const MAX_TILE_PACK_COUNT = 50;

/** Mapbox downloads zoom levels in these ranges. One pack covers one tile of `packZoom`. */
const PACK_RANGES = [
  { packZoom: 0, maxZoom: 5 },
  { packZoom: 6, maxZoom: 10 },
  { packZoom: 11, maxZoom: 14 },
];

/** The camera sees beyond the route; about 2 km. */
const MARGIN_DEGREES = 0.02;
const MAX_LATITUDE = 85;

type RegionBounds = [northEast: Position, southWest: Position];

/** One box around the route, or two where it crosses the antimeridian. */
function listRouteBounds({ stopPositions, legPositions }: RouteLayout): RegionBounds[] {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of [stopPositions, ...legPositions].flat()) {
    west = Math.min(west, lon - MARGIN_DEGREES);
    east = Math.max(east, lon + MARGIN_DEGREES);
    south = Math.min(south, Math.max(lat - MARGIN_DEGREES, -MAX_LATITUDE));
    north = Math.max(north, Math.min(lat + MARGIN_DEGREES, MAX_LATITUDE));
  }
  const createBounds = (westLon: number, eastLon: number): RegionBounds => [
    [eastLon, north],
    [westLon, south],
  ];

  if (east - west >= 360) return [createBounds(-180, 180)];
  const wrappedWest = wrapLongitude(west);
  const wrappedEast = wrappedWest + (east - west);
  if (wrappedEast <= 180) return [createBounds(wrappedWest, wrappedEast)];
  return [createBounds(wrappedWest, 180), createBounds(-180, wrappedEast - 360)];
}

function countTiles([northEast, southWest]: RegionBounds, zoom: number): number {
  const { x: right, y: top } = projectToWorld(...northEast);
  const { x: left, y: bottom } = projectToWorld(...southWest);
  const countSpan = (start: number, end: number) =>
    Math.ceil(end * 2 ** zoom) - Math.floor(start * 2 ** zoom);
  return countSpan(left, right) * countSpan(top, bottom);
}

/** The route's boxes, and the highest zoom that keeps them within `MAX_TILE_PACK_COUNT`. */
export function planOfflineRegions(route: RouteLayout) {
  const regions = listRouteBounds(route);
  let packCount = 0;
  let maxZoom = 0;
  for (const range of PACK_RANGES) {
    for (const bounds of regions) packCount += countTiles(bounds, range.packZoom);
    if (packCount <= MAX_TILE_PACK_COUNT) maxZoom = range.maxZoom;
  }
  return { regions, maxZoom };
}
