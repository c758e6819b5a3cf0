import { LISBON, MADRID, PORTO } from '../../../test/builders';
import {
  buildDraft,
  buildMetadata,
  context,
  editStop,
  getPhotoIds,
  getStopId,
  getTripTime,
  importJourney,
  listMetadata,
  listStopAssets,
  moveNorth,
  nameStops,
} from '../../../test/journeyFixtures';
import { buildJourney } from '../buildJourney';
import { JourneyLimitError } from '../JourneyLimitError';
import { setLegVehicle } from './legEdits';
import { addPhotos, movePhotos, removePhotos, setMissingPhotos } from './photoEdits';
import { insertStop } from './stopDraft';

const COIMBRA = { lat: 40.21, lon: -8.43 };
const journey = nameStops(
  importJourney({ a: [LISBON, 0], b: [LISBON, 2], c: [PORTO, 48], d: [MADRID, 96], x: [null, 70] }),
  'Lisbon',
  'Porto',
  'Madrid',
);

describe('addPhotos', () => {
  test('joins a photo to a stop by the rule', () => {
    const added = addPhotos(journey, listMetadata({ e: [LISBON, 1], f: [PORTO, 40] }), context);

    expect(listStopAssets(added)).toEqual(['a e b', 'f c', 'd']);
  });

  test('makes new stops in time order', () => {
    const added = addPhotos(journey, listMetadata({ e: [COIMBRA, 24], f: [PORTO, -30] }), context);

    expect(listStopAssets(added)).toEqual(['f', 'a b', 'e', 'c', 'd']);
  });

  test('makes a new stop for a return to a city', () => {
    const cityJourney = importJourney({ a: [LISBON, 0], b: [PORTO, 24] }, 'city');

    const added = addPhotos(cityJourney, listMetadata({ c: [LISBON, 48] }), context);

    expect(listStopAssets(added)).toEqual(['a', 'b', 'c']);
  });

  test('keeps manual stops without a time at both ends', () => {
    const withStart = insertStop(journey, 0, buildDraft(COIMBRA), context);
    const withEnds = insertStop(withStart, 4, buildDraft(COIMBRA), context);

    const added = addPhotos(withEnds, listMetadata({ e: [PORTO, -50], f: [PORTO, 150] }), context);

    expect(listStopAssets(added)).toEqual(['', 'e', 'a b', 'c', 'd', 'f', '']);
  });

  test('shares the stops and legs that it does not affect', () => {
    const added = addPhotos(journey, listMetadata({ e: [COIMBRA, 200] }), context);

    expect(added.stops[0]).toBe(journey.stops[0]);
    expect(added.legs[1]).toBe(journey.legs[1]);
  });

  test('returns the same journey for photos that it already has', () => {
    expect(addPhotos(journey, listMetadata({ a: [LISBON, 0] }), context)).toBe(journey);
  });

  test('places an Unplaced photo whose second reading has a location', () => {
    const added = addPhotos(journey, listMetadata({ x: [COIMBRA, 70] }), context);

    expect(listStopAssets(added)).toEqual(['a b', 'c', 'x', 'd']);
  });

  test('keeps the name of a stop whose rounded coordinates stay the same', () => {
    const added = addPhotos(journey, listMetadata({ e: [moveNorth(LISBON, 3), 1] }), context);

    expect(added.stops[0]?.placeName).toBe('Lisbon');
  });

  test('looks up the name again when the rounded coordinates change', () => {
    const added = addPhotos(journey, listMetadata({ e: [moveNorth(LISBON, 900), 1] }), context);

    expect(added.stops[0]?.nameSource).toBe('pending');
  });

  test('keeps a chosen vehicle on both parts of a divided leg', () => {
    const byTrain = setLegVehicle(journey, journey.legs[0]!.id, 'train');

    const added = addPhotos(byTrain, listMetadata({ e: [COIMBRA, 24] }), context);

    expect(added.legs.map((leg) => leg.vehicle)).toEqual(['train', 'train', 'car']);
  });

  test('does not give a chosen flight to a short part of a divided leg', () => {
    const byPlane = setLegVehicle(journey, journey.legs[0]!.id, 'plane');

    const added = addPhotos(byPlane, listMetadata({ e: [moveNorth(LISBON, 7000), 4] }), context);

    expect(added.legs.map((leg) => leg.vehicle)).toEqual(['car', 'plane', 'car']);
  });

  test('appends to photos that the user reordered', () => {
    const reordered = editStop(journey, 0, { photos: journey.photos.slice(0, 2).reverse() });

    const added = addPhotos(reordered, listMetadata({ e: [LISBON, 1] }), context);

    expect(listStopAssets(added)[0]).toBe('b a e');
  });

  test('counts manual stops when it widens the rule', () => {
    const photos = Array.from({ length: 100 }, (_, index) =>
      buildMetadata(`photo-${index}`, moveNorth(MADRID, index * 2100), index),
    );
    const manual = insertStop(buildJourney([], 'area', context), 0, buildDraft(LISBON), context);

    expect(addPhotos(manual, photos, context).stops).toHaveLength(51);
  });

  test('refuses a located photo when 100 manual stops leave it no stop', () => {
    let fullJourney = buildJourney([], 'area', context);
    for (let index = 0; index < 100; index++) {
      fullJourney = insertStop(fullJourney, index, buildDraft(LISBON), context);
    }

    expect(() => addPhotos(fullJourney, listMetadata({ a: [PORTO, 0] }), context)).toThrow(
      JourneyLimitError,
    );
  });
});

describe('movePhotos', () => {
  test("leaves the target stop's position and times as they are", () => {
    const moved = movePhotos(
      journey,
      getPhotoIds(journey, 'b', 'x'),
      getStopId(journey, 1),
      context,
    );

    expect(moved.stops[1]).toBe(journey.stops[1]);
  });

  test('shortens the visit that the photo leaves', () => {
    const moved = movePhotos(journey, getPhotoIds(journey, 'b'), null, context);

    expect(moved.stops[0]?.departedAt).toBe(getTripTime(0));
  });

  test('removes an automatic stop with its last photo', () => {
    const moved = movePhotos(journey, getPhotoIds(journey, 'c'), getStopId(journey, 0), context);

    expect(listStopAssets(moved)).toEqual(['a b c', 'd']);
  });

  test('keeps an emptied stop that has a caption, as a manual stop without a time', () => {
    const captioned = editStop(journey, 1, { caption: 'Port tasting' });

    const moved = movePhotos(captioned, getPhotoIds(journey, 'c'), null, context);

    expect(moved.stops[1]).toMatchObject({
      caption: 'Port tasting',
      source: 'manual',
      arrivedAt: null,
    });
  });

  test('dates a manual stop from the photo moved into it', () => {
    const withStop = insertStop(journey, 2, buildDraft(COIMBRA), context);

    const moved = movePhotos(withStop, getPhotoIds(journey, 'x'), getStopId(withStop, 2), context);

    expect(moved.stops[2]?.arrivedAt).toBe(getTripTime(70));
  });

  test('does not date a manual stop from a photo of another year', () => {
    const photos = listMetadata({ old: [null, -9000] });

    const { stops } = insertStop(journey, 0, buildDraft(COIMBRA, { photos }), context);

    expect(stops[0]?.arrivedAt).toBeNull();
  });

  test('returns the same journey for a stop that no longer exists', () => {
    expect(movePhotos(journey, getPhotoIds(journey, 'a'), 'deleted', context)).toBe(journey);
  });
});

test('removePhotos takes photos out of the project', () => {
  const { photos } = removePhotos(journey, getPhotoIds(journey, 'a', 'x'), context);

  expect(photos.map((photo) => photo.assetUri)).toEqual(['b', 'c', 'd']);
});

test('setMissingPhotos clears the mark of a restored photo', () => {
  const withMissing = setMissingPhotos(journey, new Set(['a', 'b']));

  const { photos } = setMissingPhotos(withMissing, new Set(['b']));

  expect(photos.filter((photo) => photo.isMissing).map((photo) => photo.assetUri)).toEqual(['b']);
});
