import { LISBON, MADRID, PORTO } from '../../../test/builders';
import {
  context,
  editStop,
  getPhotoIds,
  getStopId,
  getTripTime,
  importJourney,
  listStopAssets,
  moveNorth,
} from '../../../test/journeyFixtures';
import { getUnplacedPhotos } from '../photoSelectors';
import { setLegVehicle } from './legEdits';
import { MergedTextLimitError } from './MergedTextLimitError';
import { deleteStop, mergeWithNextStop, moveStop, splitStop } from './stopEdits';

const CASTLE = moveNorth(PORTO, 1000);
const journey = importJourney({
  a: [LISBON, 0],
  b: [PORTO, 48],
  c: [CASTLE, 50],
  d: [MADRID, 96],
  e: [LISBON, 150],
});
const [lisbonId, portoId, madridId] = [0, 1, 2].map((index) => getStopId(journey, index)) as [
  string,
  string,
  string,
];
const busContext = { ...context, defaultVehicle: 'bus' } as const;

describe('deleteStop', () => {
  test("moves the stop's photos to Unplaced", () => {
    const photos = getUnplacedPhotos(deleteStop(journey, portoId, context));

    expect(photos.map((photo) => photo.assetUri)).toEqual(['b', 'c']);
  });

  test('joins the neighbours with the default vehicle', () => {
    expect(deleteStop(journey, portoId, busContext).legs[0]?.vehicle).toBe('bus');
  });

  test('shares the legs that it does not affect', () => {
    expect(deleteStop(journey, portoId, context).legs[1]).toBe(journey.legs[2]);
  });

  test('returns the same journey when it is repeated', () => {
    const deleted = deleteStop(journey, portoId, context);

    expect(deleteStop(deleted, portoId, context)).toBe(deleted);
  });
});

describe('moveStop', () => {
  test('puts the stop at the given index', () => {
    expect(listStopAssets(moveStop(journey, lisbonId, 2, context))).toEqual(['b c', 'd', 'a', 'e']);
  });

  test('gives only the new legs the default vehicle', () => {
    const { legs } = moveStop(journey, lisbonId, 2, busContext);

    expect(legs.map((leg) => leg.vehicle)).toEqual(['car', 'bus', 'bus']);
  });

  test('returns the same journey for the same index', () => {
    expect(moveStop(journey, portoId, 1, context)).toBe(journey);
  });
});

describe('mergeWithNextStop', () => {
  test('stays at the stop with more photos', () => {
    const { lat, lon } = journey.stops[1]!;

    expect(mergeWithNextStop(journey, lisbonId, context).stops[0]).toMatchObject({ lat, lon });
  });

  test('covers both visits', () => {
    const [stop] = mergeWithNextStop(journey, lisbonId, context).stops;

    expect(stop).toMatchObject({ arrivedAt: getTripTime(0), departedAt: getTripTime(50) });
  });

  test('joins both captions', () => {
    const captioned = editStop(editStop(journey, 0, { caption: 'Trams' }), 1, { caption: 'Port' });

    expect(mergeWithNextStop(captioned, lisbonId, context).stops[0]?.caption).toBe('Trams · Port');
  });

  test('refuses to merge captions that together exceed the limit', () => {
    const first = editStop(journey, 0, { caption: 'a'.repeat(40) });
    const captioned = editStop(first, 1, { caption: 'b'.repeat(40) });

    expect(() => mergeWithNextStop(captioned, lisbonId, context)).toThrow(MergedTextLimitError);
  });

  test('keeps the typed name of the absorbed stop', () => {
    const named = editStop(journey, 0, {
      name: { source: 'user', placeName: 'Home', place: null },
    });

    expect(mergeWithNextStop(named, lisbonId, context).stops[0]?.placeName).toBe('Home');
  });

  test('keeps the chosen vehicle of the leg that leaves the absorbed stop', () => {
    const byTrain = setLegVehicle(journey, journey.legs[2]!.id, 'train');

    expect(mergeWithNextStop(byTrain, portoId, context).legs[1]?.vehicle).toBe('train');
  });

  test('returns the same journey for the last stop', () => {
    expect(mergeWithNextStop(journey, getStopId(journey, 3), context)).toBe(journey);
  });
});

describe('splitStop', () => {
  test.each(['b', 'c'])('keeps time order when photo %s is split off', (assetUri) => {
    const split = splitStop(journey, portoId, getPhotoIds(journey, assetUri), context);

    expect(listStopAssets(split)).toEqual(['a', 'b', 'c', 'd', 'e']);
  });

  test('puts each part at the location and time of its own photos', () => {
    const { stops } = splitStop(journey, portoId, getPhotoIds(journey, 'c'), context);

    expect(stops.slice(1, 3)).toMatchObject([
      { ...PORTO, departedAt: getTripTime(48) },
      { ...CASTLE, arrivedAt: getTripTime(50) },
    ]);
  });

  test('restores the location of an absorbed stop when the other photos are split off', () => {
    const merged = mergeWithNextStop(journey, lisbonId, context);

    const { stops } = splitStop(merged, portoId, getPhotoIds(merged, 'b', 'c'), context);

    expect(stops[0]).toMatchObject(LISBON);
  });

  test('returns the same journey when no photo would stay', () => {
    expect(splitStop(journey, madridId, getPhotoIds(journey, 'd'), context)).toBe(journey);
  });
});
