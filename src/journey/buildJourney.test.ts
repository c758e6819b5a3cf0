import { buildContext, LISBON, MADRID, PORTO } from '../../test/builders';
import {
  buildMetadata,
  context,
  getTripTime,
  importJourney,
  listMetadata,
  listStopAssets,
  moveNorth,
} from '../../test/journeyFixtures';
import { buildJourney } from './buildJourney';
import { summarizeGrouping } from './grouping/summarizeGrouping';
import { JourneyLimitError } from './JourneyLimitError';
import { getUnplacedPhotos } from './photoSelectors';

/** Each photo is one hour after, and `stepM` north of, the one before it. */
function buildLine(photoCount: number, stepM: number) {
  return Array.from({ length: photoCount }, (_, index) =>
    buildMetadata(`photo-${index}`, moveNorth(MADRID, index * stepM), index),
  );
}

describe('the grouping rule', () => {
  test.each([
    ['spot', 200],
    ['area', 2000],
    ['city', 25_000],
  ] as const)('at %s level starts a new stop beyond %d m', (level, radiusM) => {
    const countStops = (distanceM: number) =>
      buildJourney(buildLine(2, distanceM), level, context).stops.length;

    expect([countStops(radiusM - 1), countStops(radiusM + 1)]).toEqual([1, 2]);
  });

  test('measures from the centroid, not from the last photo', () => {
    const journey = buildJourney(buildLine(3, 1500), 'area', context);

    expect(listStopAssets(journey)).toEqual(['photo-0 photo-1', 'photo-2']);
  });

  test('starts a new stop when the time gap exceeds 12 hours', () => {
    const journey = importJourney({ a: [LISBON, 0], b: [LISBON, 12], c: [LISBON, 24.01] });

    expect(listStopAssets(journey)).toEqual(['a b', 'c']);
  });

  test('has no time gap at city level', () => {
    expect(importJourney({ a: [LISBON, 0], b: [LISBON, 500] }, 'city').stops).toHaveLength(1);
  });

  test('orders photos by time, not by import order', () => {
    const journey = importJourney({ a: [PORTO, 30], b: [LISBON, 1], c: [LISBON, 0] });

    expect(listStopAssets(journey)).toEqual(['c b', 'a']);
  });

  test('puts a photo without a time after the photo before it in import order', () => {
    const journey = importJourney({ a: [PORTO, 30], b: [LISBON, 0], untimed: [MADRID, null] });

    expect(listStopAssets(journey)).toEqual(['b', 'untimed', 'a']);
  });

  test('uses import order when no photo has a time', () => {
    const journey = importJourney({ a: [PORTO, null], b: [PORTO, null], c: [LISBON, null] });

    expect(listStopAssets(journey)).toEqual(['a b', 'c']);
  });

  test('makes no stop for a photo without a location', () => {
    const journey = importJourney({ a: [null, 0], b: [null, null] });

    expect([journey.stops.length, getUnplacedPhotos(journey).length]).toEqual([0, 2]);
  });
});

describe('a stop', () => {
  test('is at the mean of photos on both sides of the antimeridian', () => {
    const { stops } = importJourney({
      a: [{ lat: -16.8, lon: 179.998 }, 0],
      b: [{ lat: -16.8, lon: -179.994 }, 1],
    });

    expect(stops.map((stop) => stop.lon)).toEqual([expect.closeTo(-179.998, 6)]);
  });

  test('lasts from its first photo to its last', () => {
    const [stop] = importJourney({ a: [LISBON, 1], b: [LISBON, null], c: [LISBON, 3] }).stops;

    expect(stop).toMatchObject({ arrivedAt: getTripTime(1), departedAt: getTripTime(3) });
  });

  test('shows its coordinates until a lookup names it', () => {
    expect(importJourney({ a: [LISBON, 0] }).stops[0]?.placeName).toBe('38.722, −9.139');
  });

  test('starts with four photos that are spread over the visit', () => {
    const hours = [0, 0.01, 0.02, 0.03, 2, 4, 5.9, 6];
    const photos = hours.map((hour) => buildMetadata(String(hour), LISBON, hour));

    const journey = buildJourney(photos, 'area', context);

    expect(listStopAssets(journey)).toEqual(['0 2 4 6 0.01 0.02 0.03 5.9']);
  });
});

describe('limits', () => {
  test('adds a repeated asset once', () => {
    const photos = listMetadata({ a: [LISBON, 0] });

    expect(buildJourney([...photos, ...photos], 'area', context).photos).toHaveLength(1);
  });

  test('refuses more than 200 photos', () => {
    expect(() => buildJourney(buildLine(201, 0), 'area', context)).toThrow(JourneyLimitError);
  });

  test('does not widen the rule for exactly 100 stops', () => {
    const journey = buildJourney(buildLine(100, 2100), 'area', context);

    expect([journey.stops.length, summarizeGrouping(journey).isWidened]).toEqual([100, false]);
  });

  test('widens the rule just enough to fit 100 stops', () => {
    const journey = buildJourney(buildLine(200, 2100), 'area', context);

    expect([journey.stops.length, summarizeGrouping(journey).isWidened]).toEqual([100, true]);
  });

  test('widens the time gap for many visits to one location', () => {
    const photos = Array.from({ length: 150 }, (_, day) =>
      buildMetadata(`day-${day}`, LISBON, day * 24),
    );

    expect(buildJourney(photos, 'area', context).stops).toHaveLength(1);
  });
});

describe('the recommended level', () => {
  test.each([
    ['spot', 'gives one stop', buildLine(4, 500)],
    ['city', 'gives more stops than the video shows', buildLine(60, 3000)],
    [null, 'suits the trip', buildLine(10, 3000)],
  ])('is %s when Area %s', (expectedLevel, _, photos) => {
    const journey = buildJourney(photos, 'area', context);

    expect(summarizeGrouping(journey).recommendedLevel).toBe(expectedLevel);
  });
});

test("gives an undecided leg the project's default vehicle", () => {
  const photos = listMetadata({ a: [LISBON, 0], b: [PORTO, 8] });

  const { legs } = buildJourney(photos, 'area', buildContext({ defaultVehicle: 'train' }));

  expect(legs).toMatchObject([{ vehicle: 'train', drawMode: 'straight', routeStatus: 'ok' }]);
});
