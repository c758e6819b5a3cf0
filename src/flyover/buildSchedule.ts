import type { Journey, Orientation } from '@/types';

import { buildTiming } from './buildTiming';
import type { CameraTrack } from './camera/cameraTrack';
import { buildFramings } from './camera/framing';
import { solveCamera } from './camera/solveCamera';
import { buildStoryboard } from './camera/storyboard';
import { buildTargetZooms } from './camera/zoomKeyframes';
import { buildMovePath, type MovePath } from './movePath';
import { buildRouteLayout } from './routeLayout';
import { buildTileLevels } from './tileLevels';
import type { FlyoverPlan } from './types';

/** Everything that `getFrameState` needs, computed once for a journey and an orientation. */
export interface Schedule extends FlyoverPlan {
  /** By segment index. */
  movePaths: ReadonlyMap<number, MovePath>;
  /** The distance from the first stop to each stop. */
  stopDistancesM: number[];
  cameraTrack: CameraTrack;
  tileLevels: number[];
}

export function buildSchedule(journey: Journey, orientation: Orientation): Schedule {
  if (journey.stops.length === 0) throw new RangeError('journey.stops must not be empty');

  const plan = { ...buildTiming(journey), orientation, route: buildRouteLayout(journey) };
  const movePaths = new Map<number, MovePath>();
  plan.segments.forEach((segment, segmentIndex) => {
    if (segment.kind !== 'move') return;
    movePaths.set(segmentIndex, buildMovePath(segment, journey.legs, plan.route));
  });
  const stopDistancesM = [0];
  journey.legs.forEach((leg, index) => stopDistancesM.push(stopDistancesM[index]! + leg.distanceM));

  const storyboard = buildStoryboard(plan, movePaths);
  const framings = buildFramings(storyboard);
  const targetZooms = buildTargetZooms(storyboard, framings.length);
  const cameraTrack = solveCamera(framings, targetZooms, storyboard.layout.size);
  const tileLevels = buildTileLevels(cameraTrack);
  return { ...plan, movePaths, stopDistancesM, cameraTrack, tileLevels };
}
