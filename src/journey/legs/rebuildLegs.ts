import type { Journey, JourneyContext, Leg, Stop, Vehicle } from '@/types';

import { getDistanceM, hasSameCoordinates } from '../geometry/sphere';
import { hasSameCoordinateKey } from '../naming/coordinateText';
import { inferVehicle } from './inferVehicle';
import { getLegEvidence } from './legEvidence';
import { buildDirectPath, movePathEnds } from './legPath';
import { getDefaultDrawMode } from './vehicleRules';

/** The indexes, in the previous journey, of the first and the last stop that a stop continues. */
export interface SourceRange {
  firstIndex: number;
  lastIndex: number;
}

export interface LegOptions extends JourneyContext {
  /** Legs that come from photos are inferred; legs from arranging stops take the default. */
  newLegVehicle: 'inferred' | 'default';
}

type LegMode = Pick<Leg, 'vehicle' | 'drawMode' | 'isChosenByUser'>;

/** A part of a divided leg keeps the chosen vehicle if it has this share of the longest part. */
const MIN_INHERITING_SHARE = 0.5;

function createAutomaticMode(vehicle: Vehicle): LegMode {
  return { vehicle, drawMode: getDefaultDrawMode(vehicle), isChosenByUser: false };
}

function inferMode(from: Stop, to: Stop, { defaultVehicle }: JourneyContext): LegMode {
  return createAutomaticMode(inferVehicle(getLegEvidence(from, to), defaultVehicle));
}

function createLeg(id: string, from: Stop, to: Stop, mode: LegMode): Leg {
  const { vehicle, drawMode, isChosenByUser } = mode;
  const path = buildDirectPath(from, to, mode);
  return { id, fromStopId: from.id, toStopId: to.id, vehicle, drawMode, isChosenByUser, ...path };
}

/** Updates the leg at `legIndex` of `previous` for its own two stops, which may have moved. */
function updateLeg(
  previous: Journey,
  legIndex: number,
  [from, to]: [Stop, Stop],
  context: JourneyContext,
): Leg {
  const leg = previous.legs[legIndex]!;
  const previousFrom = previous.stops[legIndex]!;
  const previousTo = previous.stops[legIndex + 1]!;
  if (hasSameCoordinates(from, previousFrom) && hasSameCoordinates(to, previousTo)) return leg;
  if (hasSameCoordinateKey(from, previousFrom) && hasSameCoordinateKey(to, previousTo)) {
    return { ...leg, ...movePathEnds(leg, from, to) };
  }
  const isInferred = !leg.isChosenByUser && from.source === 'auto' && to.source === 'auto';
  return createLeg(leg.id, from, to, isInferred ? inferMode(from, to, context) : leg);
}

/** Maps the index of a new leg to the leg with the user's choice that it replaces. */
function findInheritedChoices(
  previous: Journey,
  stops: Stop[],
  sourceRanges: (SourceRange | null)[],
): Map<number, Leg> {
  const choices = new Map<number, Leg>();
  const continuedStops = sourceRanges.flatMap((range, index) => (range ? { ...range, index } : []));
  continuedStops.slice(1).forEach((end, continuedIndex) => {
    const start = continuedStops[continuedIndex]!;
    const [replacedLeg] = previous.legs
      .slice(start.lastIndex, end.firstIndex)
      .sort((first, second) => second.distanceM - first.distanceM);
    if (!replacedLeg?.isChosenByUser) return;
    const distancesM = stops
      .slice(start.index, end.index)
      .map((from) => getDistanceM(from, stops[from.index + 1]!));
    const minDistanceM = MIN_INHERITING_SHARE * Math.max(...distancesM);
    distancesM.forEach((distanceM, offset) => {
      if (distanceM >= minDistanceM) choices.set(start.index + offset, replacedLeg);
    });
  });
  return choices;
}

/** The legs between `stops`. A leg of `previous` whose two stops are unchanged is shared. */
export function rebuildLegs(
  previous: Journey,
  stops: Stop[],
  sourceRanges: (SourceRange | null)[],
  options: LegOptions,
): Leg[] {
  const legIndexByFromStopId = new Map(previous.legs.map((leg, index) => [leg.fromStopId, index]));
  const choices = findInheritedChoices(previous, stops, sourceRanges);
  return stops.slice(1).map((to, index) => {
    const from = stops[index]!;
    const previousIndex = legIndexByFromStopId.get(from.id);
    if (previousIndex !== undefined && previous.legs[previousIndex]!.toStopId === to.id) {
      return updateLeg(previous, previousIndex, [from, to], options);
    }
    const mode =
      options.newLegVehicle === 'default'
        ? createAutomaticMode(options.defaultVehicle)
        : (choices.get(index) ?? inferMode(from, to, options));
    return createLeg(options.createId(), from, to, mode);
  });
}
