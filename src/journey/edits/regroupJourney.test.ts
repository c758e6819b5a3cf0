import { LISBON, MADRID, PORTO } from '../../../test/builders';
import {
  buildDraft,
  context,
  editStop,
  getPhotoIds,
  getStopId,
  getTripTime,
  importJourney,
  listStopAssets,
  moveNorth,
  nameStops,
} from '../../../test/journeyFixtures';
import { setLegVehicle } from './legEdits';
import { movePhotos } from './photoEdits';
import { regroupJourney } from './regroupJourney';
import { insertStop } from './stopDraft';
import { deleteStop, mergeWithNextStop, moveStop, splitStop } from './stopEdits';

const journey = importJourney({
  a: [LISBON, 0],
  b: [moveNorth(LISBON, 500), 1],
  c: [moveNorth(LISBON, 5000), 3],
  d: [PORTO, 48],
  e: [MADRID, 96],
  x: [null, 0.9],
});

test.each([
  ['spot', ['a', 'b', 'c', 'd', 'e']],
  ['city', ['a b c', 'd', 'e']],
] as const)('groups the photos at %s level', (level, expectedAssets) => {
  expect(listStopAssets(regroupJourney(journey, level, context))).toEqual(expectedAssets);
});

test('returns the same journey for its own level', () => {
  expect(regroupJourney(journey, 'area', context)).toBe(journey);
});

test('keeps the looked-up name of a stop that does not move', () => {
  const named = nameStops(journey, 'Lisbon', 'Lisbon', 'Porto', 'Madrid');

  expect(regroupJourney(named, 'city', context).stops[1]?.placeName).toBe('Porto');
});

test('gives a merged stop the caption of any of its parts', () => {
  const captioned = editStop(journey, 1, { caption: 'Zoo' });

  const { stops } = regroupJourney(captioned, 'city', context);

  expect(stops.map((stop) => stop.caption)).toEqual(['Zoo', '', '']);
});

test('keeps two stops apart when each has text from the user', () => {
  const name = { source: 'user', placeName: 'Hotel', place: null } as const;
  const edited = editStop(editStop(journey, 0, { name }), 1, { caption: 'Zoo' });

  expect(listStopAssets(regroupJourney(edited, 'city', context))).toEqual(['a b', 'c', 'd', 'e']);
});

test('keeps the photos of a pinned stop together', () => {
  const pinned = editStop(journey, 0, { coordinates: MADRID });

  expect(listStopAssets(regroupJourney(pinned, 'spot', context))[0]).toBe('a b');
});

test('does not merge across a manual stop that is elsewhere', () => {
  const withExcursion = insertStop(journey, 1, buildDraft(PORTO), context);

  const regrouped = regroupJourney(withExcursion, 'city', context);

  expect(listStopAssets(regrouped)).toEqual(['a b', '', 'c', 'd', 'e']);
});

test("keeps the user's stop order", () => {
  const reordered = moveStop(journey, getStopId(journey, 3), 0, context);

  expect(listStopAssets(regroupJourney(reordered, 'city', context))).toEqual(['e', 'a b c', 'd']);
});

test('keeps a chosen vehicle when the stop at one end is replaced', () => {
  const byTrain = setLegVehicle(journey, journey.legs[1]!.id, 'train');

  const { legs } = regroupJourney(byTrain, 'city', context);

  expect(legs[0]).toMatchObject({ vehicle: 'train', isChosenByUser: true });
});

test('keeps a moved photo in its stop', () => {
  const moved = movePhotos(journey, getPhotoIds(journey, 'b'), getStopId(journey, 2), context);

  expect(listStopAssets(regroupJourney(moved, 'spot', context))).toEqual(['a', 'c', 'd b', 'e']);
});

test('does not let a moved photo stretch a visit that was divided', () => {
  const moved = movePhotos(journey, getPhotoIds(journey, 'x'), getStopId(journey, 0), context);

  expect(regroupJourney(moved, 'spot', context).stops[0]?.departedAt).toBe(getTripTime(0));
});

test('does not bring back a deleted stop', () => {
  const deleted = deleteStop(journey, getStopId(journey, 2), context);

  expect(listStopAssets(regroupJourney(deleted, 'city', context))).toEqual(['a b c', 'e']);
});

test('keeps a merge', () => {
  const merged = mergeWithNextStop(journey, getStopId(journey, 2), context);

  expect(listStopAssets(regroupJourney(merged, 'spot', context))).toEqual(['a', 'b', 'c', 'd e']);
});

test('keeps a split', () => {
  const split = splitStop(journey, getStopId(journey, 0), getPhotoIds(journey, 'b'), context);

  expect(listStopAssets(regroupJourney(split, 'city', context))).toEqual(['a c', 'b', 'd', 'e']);
});
