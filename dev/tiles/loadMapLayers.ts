import { geoArea, geoMercator, geoPath, type GeoPermissibleObjects } from 'd3-geo';
import type { MultiPolygon, Polygon } from 'geojson';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { projectToWorld } from '@/flyover/mercator';
import type { Point } from '@/flyover/types';

import { fetchPublicJson, type PopulatedTown, PUBLIC_FILES } from '../publicFiles';

/** A line or a ring, with its bounds, in Web Mercator with the world as a unit square. */
export interface WorldLine {
  points: Point[];
  isClosed: boolean;
  min: Point;
  max: Point;
}

export interface WorldTown extends Point {
  name: string;
  population: number;
}

export interface MapLayers {
  land: WorldLine[];
  lakes: WorldLine[];
  rivers: WorldLine[];
  countryBorders: WorldLine[];
  stateBorders: WorldLine[];
  /** Most populous first. */
  towns: WorldTown[];
}

type LayerTopology<Name extends string> = Topology<Record<Name, GeometryCollection>>;

const worldProjection = geoMercator()
  .scale(1 / (2 * Math.PI))
  .translate([0.5, 0.5])
  .precision(0);

/** d3 cuts the geometry at the antimeridian and closes Antarctica around the pole. */
function projectLines(geometry: GeoPermissibleObjects): WorldLine[] {
  const lines: WorldLine[] = [];
  geoPath(worldProjection, {
    moveTo(x, y) {
      lines.push({ points: [{ x, y }], isClosed: false, min: { x, y }, max: { x, y } });
    },
    lineTo(x, y) {
      const line = lines.at(-1)!;
      line.points.push({ x, y });
      line.min = { x: Math.min(line.min.x, x), y: Math.min(line.min.y, y) };
      line.max = { x: Math.max(line.max.x, x), y: Math.max(line.max.y, y) };
    },
    closePath() {
      lines.at(-1)!.isClosed = true;
    },
    beginPath() {},
    arc() {},
  })(geometry);
  return lines;
}

/** Omits islets whose ring quantisation has reversed: on a sphere they cover everything else. */
function projectPolygons(topology: Topology, collection: GeometryCollection): WorldLine[] {
  return feature(topology, collection)
    .features.map(({ geometry }) => geometry as Polygon | MultiPolygon | null)
    .flatMap((geometry) =>
      geometry?.type === 'Polygon' ? [geometry.coordinates] : (geometry?.coordinates ?? []),
    )
    .map((coordinates): Polygon => ({ type: 'Polygon', coordinates }))
    .filter((polygon) => geoArea(polygon) < 2 * Math.PI)
    .flatMap(projectLines);
}

function projectSharedBorders(topology: Topology, collection: GeometryCollection): WorldLine[] {
  return projectLines(mesh(topology, collection, (a, b) => a !== b));
}

export async function loadMapLayers(): Promise<MapLayers> {
  const [countries, features, towns] = await Promise.all([
    fetchPublicJson<LayerTopology<'land' | 'countries'>>(PUBLIC_FILES.countries),
    fetchPublicJson<LayerTopology<'lakes' | 'rivers' | 'subunits'>>(PUBLIC_FILES.features),
    fetchPublicJson<PopulatedTown[]>(PUBLIC_FILES.towns),
  ]);
  return {
    land: projectPolygons(countries, countries.objects.land),
    lakes: projectPolygons(features, features.objects.lakes),
    rivers: projectLines(feature(features, features.objects.rivers)),
    countryBorders: projectSharedBorders(countries, countries.objects.countries),
    stateBorders: projectSharedBorders(features, features.objects.subunits),
    towns: towns.map(({ name, population, lon, lat }) => ({
      name,
      population,
      ...projectToWorld(lon, lat),
    })),
  };
}
