import type { Journey } from '@/types';

import { LISBON, MADRID, PORTO } from '../../../test/builders';
import {
  buildDraft,
  context,
  editStop,
  getPhotoIds,
  getStopId,
  importJourney,
  listStopAssets,
  nameStops,
} from '../../../test/journeyFixtures';
import { setLegVehicle } from '../edits/legEdits';
import { movePhotos } from '../edits/photoEdits';
import { insertStop } from '../edits/stopDraft';
import { splitStop } from '../edits/stopEdits';
import { applySuggestion } from './applySuggestion';
import { describeSuggestion } from './describeSuggestion';
import { findSuggestions } from './findSuggestions';

const FUNCHAL = { lat: 32.65, lon: -16.91 };
const NEW_YORK = { lat: 40.71, lon: -74.01 };
const PALMA = { lat: 39.57, lon: 2.65 };
const VALENCIA = { lat: 39.47, lon: -0.38 };

function applyFirstSuggestion(journey: Journey): Journey {
  return applySuggestion(journey, findSuggestions(journey)[0]!, context);
}

function getFirstMessage(journey: Journey): string {
  return describeSuggestion(journey, findSuggestions(journey)[0]!).message;
}

test('suggests nothing for an ordinary trip', () => {
  expect(
    findSuggestions(importJourney({ a: [LISBON, 0], b: [PORTO, 24], c: [MADRID, 48] })),
  ).toEqual([]);
});

describe('Unplaced photos', () => {
  const journey = importJourney({
    a: [LISBON, 0],
    b: [LISBON, 4],
    c: [PORTO, 48],
    during: [null, 2],
    before: [null, 47.8],
    between: [null, 24],
    untimed: [null, null],
  });

  test('go to the stops during which they were taken', () => {
    expect(listStopAssets(applyFirstSuggestion(journey))).toEqual(['a b during', 'c before']);
  });

  test('are counted in the message', () => {
    expect(getFirstMessage(journey)).toBe(
      '2 unplaced photos were taken while you were at your stops.',
    );
  });

  test('are not suggested once the user took them off the route', () => {
    const placed = applyFirstSuggestion(journey);

    const unplaced = movePhotos(placed, getPhotoIds(journey, 'during'), null, context);

    expect(findSuggestions(unplaced)).toEqual([]);
  });
});

describe('an impossible location', () => {
  const journey = importJourney({ a: [LISBON, 0], wrong: [NEW_YORK, 1], b: [LISBON, 2] });

  test('is corrected, and the visit that it divided is whole again', () => {
    expect(listStopAssets(applyFirstSuggestion(journey))).toEqual(['a wrong b']);
  });

  test('does not move the corrected stop', () => {
    expect(applyFirstSuggestion(journey).stops[0]).toMatchObject(LISBON);
  });

  test('goes to the neighbour that is nearer in time', () => {
    const drive = importJourney({ a: [LISBON, 0], wrong: [NEW_YORK, 23], b: [PORTO, 24] });

    expect(listStopAssets(applyFirstSuggestion(drive))).toEqual(['a', 'b wrong']);
  });

  test('is named in the message', () => {
    expect(getFirstMessage(nameStops(journey, 'Lisbon', 'New York', 'Lisbon'))).toBe(
      'New York is too far to reach in the time. Its photo probably belongs in Lisbon.',
    );
  });

  test('is not a return flight with time to make it', () => {
    const returnTrip = importJourney({ a: [LISBON, 0], b: [NEW_YORK, 12], c: [LISBON, 48] });

    expect(findSuggestions(returnTrip)).toEqual([]);
  });

  test('is not a photo from the window of a plane', () => {
    const flight = importJourney({ a: [LISBON, 0], b: [MADRID, 0.7], c: [PALMA, 1.4] });

    expect(findSuggestions(flight)).toEqual([]);
  });
});

describe('repeated stops', () => {
  const journey = importJourney({
    a: [LISBON, 0],
    b: [LISBON, 24],
    c: [LISBON, 48],
    d: [PORTO, 72],
  });

  test('are merged in one step', () => {
    expect(listStopAssets(applyFirstSuggestion(journey))).toEqual(['a b c', 'd']);
  });

  test('stay merged when the suggestion is applied twice', () => {
    const merged = applyFirstSuggestion(journey);

    expect(applySuggestion(merged, findSuggestions(journey)[0]!, context)).toBe(merged);
  });

  test('exclude stops with a caption each', () => {
    const captioned = editStop(editStop(journey, 0, { caption: 'Day 1' }), 2, { caption: 'Day 3' });

    expect(listStopAssets(applyFirstSuggestion(captioned))).toEqual(['a b', 'c', 'd']);
  });

  test('exclude a stop that the user split', () => {
    const visit = importJourney({ a: [LISBON, 0], b: [LISBON, 1] });

    const split = splitStop(visit, getStopId(visit, 0), getPhotoIds(visit, 'b'), context);

    expect(findSuggestions(split)).toEqual([]);
  });
});

describe('an implausible vehicle', () => {
  const withHome = insertStop(importJourney({ a: [LISBON, 0] }), 0, buildDraft(NEW_YORK), context);

  test('across an ocean becomes a plane', () => {
    expect(applyFirstSuggestion(withHome).legs[0]?.vehicle).toBe('plane');
  });

  test('to a distant island becomes a plane, not a boat', () => {
    const journey = insertStop(importJourney({ a: [LISBON, 0] }), 1, buildDraft(FUNCHAL), context);

    expect(applyFirstSuggestion(journey).legs[0]?.vehicle).toBe('plane');
  });

  test('is explained in the message', () => {
    expect(getFirstMessage(nameStops(withHome, 'New York', 'Lisbon'))).toBe(
      'New York to Lisbon crosses the sea, but is set to go by car.',
    );
  });

  test('that is faster than a car becomes a train', () => {
    const journey = importJourney({ a: [MADRID, 0], b: [VALENCIA, 2] });

    expect(applyFirstSuggestion(journey).legs[0]?.vehicle).toBe('train');
  });

  test('that is too slow for the times becomes a car', () => {
    const journey = importJourney({ a: [LISBON, 0], b: [PORTO, 5] });

    const onFoot = setLegVehicle(journey, journey.legs[0]!.id, 'foot');

    expect(applyFirstSuggestion(onFoot).legs[0]?.vehicle).toBe('car');
  });

  test('is not a car that the user took on a ferry', () => {
    const journey = importJourney({ a: [VALENCIA, 0], b: [PALMA, 12] });

    expect(findSuggestions(setLegVehicle(journey, journey.legs[0]!.id, 'car'))).toEqual([]);
  });
});
