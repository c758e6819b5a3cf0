import type { DrawMode, Journey, Leg, Stop, Vehicle } from '@/types';

import { buildDirectPath } from '../legs/legPath';
import { canFollowRoads, getDefaultDrawMode, getRoutingProfile } from '../legs/vehicleRules';
import { applyChanges, reuseArray } from '../structuralSharing';

/** Applies the changes that `getChanges` returns for each leg; null leaves a leg as it is. */
export function changeLegs(
  journey: Journey,
  getChanges: (leg: Leg, from: Stop, to: Stop) => Partial<Leg> | null,
): Journey {
  const { stops } = journey;
  const legs = journey.legs.map((leg, index) => {
    const changes = getChanges(leg, stops[index]!, stops[index + 1]!);
    return changes ? applyChanges(leg, changes) : leg;
  });
  return applyChanges(journey, { legs: reuseArray(journey.legs, legs) });
}

/** The draw mode stays between road vehicles, and the route stays within one routing profile. */
export function setLegVehicle(journey: Journey, legId: string, vehicle: Vehicle): Journey {
  return changeLegs(journey, (leg, from, to) => {
    if (leg.id !== legId) return null;
    const choice = { vehicle, isChosenByUser: true };
    const isRoadToRoad = canFollowRoads(leg.vehicle) && canFollowRoads(vehicle);
    const hasSameProfile = getRoutingProfile(leg.vehicle) === getRoutingProfile(vehicle);
    if (vehicle === leg.vehicle || (isRoadToRoad && hasSameProfile)) return choice;
    const drawMode = isRoadToRoad ? leg.drawMode : getDefaultDrawMode(vehicle);
    return { ...choice, drawMode, ...buildDirectPath(from, to, { vehicle, drawMode }) };
  });
}

/** Has no effect on a vehicle that cannot follow roads. */
export function setLegDrawMode(journey: Journey, legId: string, drawMode: DrawMode): Journey {
  return changeLegs(journey, ({ id, vehicle, drawMode: previousDrawMode }, from, to) => {
    if (id !== legId || drawMode === previousDrawMode || !canFollowRoads(vehicle)) return null;
    return { drawMode, isChosenByUser: true, ...buildDirectPath(from, to, { vehicle, drawMode }) };
  });
}

export const PENDING_ROUTE = { routeStatus: 'pending', routeFailure: null } as const;

export function retryLegRoute(journey: Journey, legId: string): Journey {
  return changeLegs(journey, (leg) =>
    leg.id === legId && leg.routeStatus === 'fallback' ? PENDING_ROUTE : null,
  );
}
