import type { Journey, Vehicle } from '@/types';

import { getStopPhotos } from '../photoSelectors';
import type {
  ChangeVehicleSuggestion,
  FixLocationSuggestion,
  MergeStopsSuggestion,
  PlacePhotosSuggestion,
  Suggestion,
} from './Suggestion';

export interface SuggestionText {
  message: string;
  actionLabel: string;
  /** Shown beside Undo once the suggestion is applied. */
  doneMessage: string;
}

const TRAVEL_PHRASES: Record<Vehicle, string> = {
  plane: 'by plane',
  train: 'by train',
  car: 'by car',
  bus: 'by bus',
  tram: 'by tram',
  boat: 'by boat',
  bike: 'by bike',
  foot: 'on foot',
};

const PROBLEM_PHRASES: Record<ChangeVehicleSuggestion['reason'], string> = {
  sea: 'crosses the sea, but is set to go',
  tooFast: 'took too little time to go',
  tooFar: 'is a very long way to go',
  tooShort: 'is a very short way to go',
};

function getStopName(journey: Journey, stopId: string | undefined): string {
  return journey.stops.find((stop) => stop.id === stopId)?.placeName ?? 'this stop';
}

function describePlacement(journey: Journey, { placements }: PlacePhotosSuggestion) {
  const count = placements.length;
  const isOneStop = placements.every(({ stopId }) => stopId === placements[0]?.stopId);
  const location = isOneStop
    ? `in ${getStopName(journey, placements[0]?.stopId)}`
    : 'at your stops';
  const subject = count === 1 ? '1 unplaced photo was' : `${count} unplaced photos were`;
  return {
    message: `${subject} taken while you were ${location}.`,
    actionLabel: count === 1 ? 'Place it' : 'Place them',
    doneMessage: count === 1 ? 'Photo placed' : `${count} photos placed`,
  };
}

function describeLocation(journey: Journey, { stopId, targetStopId }: FixLocationSuggestion) {
  const count = getStopPhotos(journey, stopId).length;
  const targetName = getStopName(journey, targetStopId);
  const subject = count === 1 ? 'Its photo probably belongs' : 'Its photos probably belong';
  return {
    message: `${getStopName(journey, stopId)} is too far to reach in the time. ${subject} in ${targetName}.`,
    actionLabel: count === 1 ? 'Move it' : 'Move them',
    doneMessage: `Moved to ${targetName}`,
  };
}

function describeMerge(journey: Journey, { stopIds }: MergeStopsSuggestion) {
  return {
    message: `${stopIds.length} stops in a row are at the same place, ${getStopName(journey, stopIds[0])}.`,
    actionLabel: 'Merge',
    doneMessage: `${stopIds.length} stops merged`,
  };
}

function describeVehicle(journey: Journey, { legId, vehicle, reason }: ChangeVehicleSuggestion) {
  const leg = journey.legs.find(({ id }) => id === legId);
  const route = `${getStopName(journey, leg?.fromStopId)} to ${getStopName(journey, leg?.toStopId)}`;
  return {
    message: `${route} ${PROBLEM_PHRASES[reason]} ${leg ? TRAVEL_PHRASES[leg.vehicle] : 'that way'}.`,
    actionLabel: `Go ${TRAVEL_PHRASES[vehicle]}`,
    doneMessage: `This leg now goes ${TRAVEL_PHRASES[vehicle]}`,
  };
}

/** `journey` is the one in which the suggestion was found. */
export function describeSuggestion(journey: Journey, suggestion: Suggestion): SuggestionText {
  switch (suggestion.kind) {
    case 'placePhotos':
      return describePlacement(journey, suggestion);
    case 'fixLocation':
      return describeLocation(journey, suggestion);
    case 'mergeStops':
      return describeMerge(journey, suggestion);
    case 'changeVehicle':
      return describeVehicle(journey, suggestion);
  }
}
