import * as fc from 'fast-check';

import type { Journey } from '@/types';

import { buildJourneyFromStops, type StopOutline } from '../../test/builders';
import { createJourneyArbitrary } from '../../test/flyoverArbitraries';
import { buildTiming, getFrameCount } from './buildTiming';
import type { Segment } from './types';

/** A leg of 9 km lasts 1.9 s. */
function buildTrip(stopCount: number, getOutline: (index: number) => StopOutline) {
  return buildJourneyFromStops(
    Array.from({ length: stopCount }, (_, index) => ({
      leg: { distanceM: 9000 },
      ...getOutline(index),
    })),
  );
}

const getSeconds = (segment: Segment) => segment.endSeconds - segment.startSeconds;
const listDwells = (journey: Journey) =>
  buildTiming(journey).segments.filter((segment) => segment.kind === 'dwell');
const listMoves = (journey: Journey) =>
  buildTiming(journey).segments.filter((segment) => segment.kind === 'move');
const listDwellStopIndexes = (journey: Journey) =>
  listDwells(journey).map((dwell) => dwell.stopIndex);

describe('a video below the cap', () => {
  test('plays an opening, each stop and leg, and a closing', () => {
    const timing = buildTiming(buildTrip(2, (index) => ({ photoCount: index + 1 })));

    expect(timing.segments.map((segment) => [segment.kind, getSeconds(segment)])).toEqual([
      ['opening', 2],
      ['dwell', expect.closeTo(1.2)],
      ['move', expect.closeTo(1.9)],
      ['dwell', expect.closeTo(2.4)],
      ['closing', expect.closeTo(3)],
    ]);
    expect(timing.isCondensed).toBe(false);
  });

  test.each([
    [0, 1.5],
    [99_000, 2.3],
    [9_999_000, 3.1],
  ])('gives a leg of %i m %f s', (distanceM, expectedSeconds) => {
    const [move] = listMoves(buildTrip(2, () => ({ leg: { distanceM } })));

    expect(getSeconds(move!)).toBeCloseTo(expectedSeconds);
  });

  test('dwells at a stop without photos as for one photo', () => {
    const [dwell] = listDwells(buildTrip(2, () => ({ photoCount: 0 })));

    expect(getSeconds(dwell!)).toBeCloseTo(1.2);
  });

  test('plays the first four photos that are not missing', () => {
    const journey = buildTrip(1, () => ({ photoCount: 6 }));
    journey.photos[1]!.isMissing = true;

    expect(listDwells(journey)[0]!.assetUris).toEqual(
      [0, 2, 3, 4].map((order) => `asset://photo-0-${order}`),
    );
  });

  test('has no segments without stops', () => {
    expect(buildTiming(buildJourneyFromStops([])).segments).toEqual([]);
  });
});

describe('a video over the cap', () => {
  test('first shortens the photos', () => {
    const journey = buildTrip(15, () => ({ photoCount: 4 }));

    expect(listDwells(journey).flatMap((dwell) => dwell.assetUris)).toHaveLength(60);
    expect(getSeconds(listDwells(journey)[0]!)).toBeCloseTo((85 - 14 * 1.9) / 15);
    expect(buildTiming(journey).isCondensed).toBe(true);
  });

  test('then shows fewer photos at 0.7 s each, with the legs unchanged', () => {
    const journey = buildTrip(20, () => ({ photoCount: 4 }));
    const dwells = listDwells(journey);

    expect(dwells.flatMap((dwell) => dwell.assetUris)).toHaveLength(69);
    expect(getSeconds(dwells[0]!) / dwells[0]!.assetUris.length).toBeCloseTo(0.7);
    expect(getSeconds(listMoves(journey)[0]!)).toBeCloseTo(1.9);
  });

  test('then shortens the legs, with one photo at every stop', () => {
    const journey = buildTrip(50, () => ({ photoCount: 4 }));

    expect(listDwells(journey).map((dwell) => dwell.assetUris.length)).toEqual(Array(50).fill(1));
    expect(getSeconds(listMoves(journey)[0]!)).toBeCloseTo((85 - 50 * 0.7) / 49);
  });

  test('then passes through the stop with the fewest photos', () => {
    const journey = buildTrip(58, (index) => ({ photoCount: index === 20 ? 1 : 2 }));

    expect(listMoves(journey).filter((move) => move.toStopIndex > move.fromStopIndex + 1)).toEqual([
      expect.objectContaining({ fromStopIndex: 19, toStopIndex: 21 }),
    ]);
  });

  test('passes through captioned stops last', () => {
    const journey = buildTrip(100, (index) =>
      index === 20 ? { photoCount: 0, caption: 'The best lunch' } : { photoCount: 2 },
    );

    expect(listDwellStopIndexes(journey)).toContain(20);
  });

  test('spreads the passed stops over the trip when all are alike', () => {
    const legCounts = listMoves(buildTrip(100, () => ({}))).map(
      (move) => move.toStopIndex - move.fromStopIndex,
    );

    expect(Math.max(...legCounts)).toBe(2);
  });
});

describe('any trip', () => {
  const checkProperty = (check: (journey: Journey) => void) =>
    fc.assert(fc.property(createJourneyArbitrary(), check), { seed: 4, numRuns: 150 });

  test('lasts at most 90 s', () => {
    checkProperty((journey) => {
      expect(buildTiming(journey).durationSeconds).toBeLessThanOrEqual(90);
      expect(getFrameCount(buildTiming(journey), 60)).toBeLessThanOrEqual(5400);
    });
  });

  test('has contiguous segments', () => {
    checkProperty((journey) => {
      const { segments, durationSeconds } = buildTiming(journey);

      expect([...segments.map((segment) => segment.startSeconds), durationSeconds]).toEqual([
        0,
        ...segments.map((segment) => segment.endSeconds),
      ]);
    });
  });

  test('keeps at least 0.7 s for a dwell and 0.8 s for a move', () => {
    checkProperty((journey) => {
      expect(Math.min(...listDwells(journey).map(getSeconds))).toBeGreaterThan(0.7 - 1e-9);
      expect(Math.min(...listMoves(journey).map(getSeconds))).toBeGreaterThan(0.8 - 1e-9);
    });
  });

  test('dwells at the first and the last stop', () => {
    checkProperty((journey) => {
      expect(listDwellStopIndexes(journey)).toEqual(
        expect.arrayContaining([0, journey.stops.length - 1]),
      );
    });
  });
});
