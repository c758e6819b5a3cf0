import { getDistanceM, wrapLongitude } from '@/journey/geometry/sphere';
import type { Observable } from '@/services/device/Device';
import type { Router } from '@/services/router/Router';
import type { Coordinates, RoadRoute, RouteFailure, Vehicle } from '@/types';

import { createCallRecorder } from './createCallRecorder';

export interface RouterCall {
  vehicle: Vehicle;
  from: Coordinates;
  to: Coordinates;
}

const SEGMENT_COUNT = 160;

/** Sine waves across the straight line. `amplitude` is a share of that line's length. */
const BENDS = [
  { cycleCount: 0.9, amplitude: 0.04 },
  { cycleCount: 2.3, amplitude: 0.022 },
  { cycleCount: 5.1, amplitude: 0.009 },
  { cycleCount: 11.7, amplitude: 0.003 },
];

function getLateralOffset(progress: number, seed: number): number {
  const offset = BENDS.reduce(
    (sum, { cycleCount, amplitude }) =>
      sum + amplitude * Math.sin((2 * Math.PI * progress + seed) * cycleCount),
    0,
  );
  // The envelope is 0 at both endpoints.
  return offset * Math.sin(Math.PI * progress);
}

function buildRoute(from: Coordinates, to: Coordinates): RoadRoute {
  const longitudeScale = Math.cos(((from.lat + to.lat) * Math.PI) / 360);
  const east = wrapLongitude(to.lon - from.lon) * longitudeScale;
  const north = to.lat - from.lat;
  const seed = 1000 * (from.lat + to.lon);

  const bendPoints = Array.from({ length: SEGMENT_COUNT - 1 }, (_, index) => {
    const progress = (index + 1) / SEGMENT_COUNT;
    const offset = getLateralOffset(progress, seed);
    return {
      lon: wrapLongitude(from.lon + (east * progress - north * offset) / longitudeScale),
      lat: from.lat + north * progress + east * offset,
    };
  });
  const points = [from, ...bendPoints, to];
  return {
    geometry: points.map(({ lon, lat }) => [lon, lat]),
    distanceM: points
      .slice(1)
      .reduce((sum, to, index) => sum + getDistanceM(points[index]!, to), 0),
  };
}

/** Answers with a winding line that depends only on the endpoints. */
export function createFakeRouter({ isOnline }: { isOnline?: Observable<boolean> } = {}) {
  const { control, recordCall } = createCallRecorder<RouterCall, RouteFailure>();
  const router: Router = {
    async route(vehicle, from, to) {
      const failure = await recordCall({ vehicle, from, to });
      if (isOnline?.getValue() === false) return { ok: false, failure: 'offline' };
      return failure ? { ok: false, failure } : { ok: true, value: buildRoute(from, to) };
    },
  };
  return { ...router, ...control };
}
