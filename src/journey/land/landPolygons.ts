import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import type { Position } from '@/types';

/** The outer ring, then any holes. Rings follow d3's spherical convention and may cross ±180. */
export type LandPolygon = Position[][];

type LandTopology = Topology<{ land: GeometryCollection }>;

let landPolygons: LandPolygon[] | undefined;

function loadLandPolygons(): LandPolygon[] {
  // An import would parse the data at start-up.
  const topology = require('world-atlas/land-50m.json') as LandTopology;
  return feature(topology, topology.objects.land).features.flatMap(({ geometry }) =>
    geometry.type === 'MultiPolygon' ? (geometry.coordinates as LandPolygon[]) : [],
  );
}

/** Natural Earth's 1:50m land, decoded on the first call. */
export function getLandPolygons(): LandPolygon[] {
  landPolygons ??= loadLandPolygons();
  return landPolygons;
}
