import * as fc from 'fast-check';

import { buildJourneyFromStops, LISBON, MADRID, PORTO } from '../../test/builders';
import { createJourneyArbitrary } from '../../test/flyoverArbitraries';
import { buildSchedule, type Schedule } from './buildSchedule';
import { getFrameCount } from './buildTiming';
import { FRAME_LAYOUTS } from './frameLayout';
import { getFrameState } from './getFrameState';
import { getTileKey, listFrameTiles, listVisibleTiles, planTiles } from './tiles';

const VIEWPORT = { width: 200, height: 100 };

function listMapFrames(schedule: Schedule, fps: 30 | 60) {
  return Array.from(
    { length: getFrameCount(schedule, fps) },
    (_, frameIndex) => getFrameState(schedule, frameIndex / fps).map,
  );
}

describe('listVisibleTiles', () => {
  test('gives each tile its bounds on screen', () => {
    expect(listVisibleTiles({ lon: 0, lat: 0, zoom: 0 }, VIEWPORT, 0)).toEqual([
      { tile: { z: 0, x: 0, y: 0 }, bounds: { x: -156, y: -206, width: 512, height: 512 } },
    ]);
  });

  test('wraps columns at the antimeridian', () => {
    const tiles = listVisibleTiles({ lon: -180, lat: 30, zoom: 2 }, VIEWPORT, 2);

    expect(tiles.map(({ tile }) => getTileKey(tile))).toEqual(['2/3/1', '2/0/1']);
  });
});

test('lists both levels during a cross-fade', () => {
  const frame = { camera: { lon: 10, lat: 10, zoom: 4 }, tileLevel: 3.5 };

  expect(new Set(listFrameTiles(frame, VIEWPORT).map(({ z }) => z))).toEqual(new Set([3, 4]));
});

test.each([30, 60] as const)('plans exactly the tiles that are drawn at %i fps', (fps) => {
  const schedule = buildSchedule(buildJourneyFromStops([LISBON, PORTO, MADRID]), 'horizontal');
  const drawnKeys = listMapFrames(schedule, fps)
    .flatMap((frame) => listFrameTiles(frame, FRAME_LAYOUTS.horizontal.size))
    .map(getTileKey);

  expect(planTiles(schedule, fps).map(getTileKey)).toEqual([...new Set(drawnKeys)]);
});

describe('any trip', () => {
  const checkProperty = (check: (schedule: Schedule) => void) =>
    fc.assert(
      fc.property(createJourneyArbitrary(), (journey) => check(buildSchedule(journey, 'vertical'))),
      { seed: 4, numRuns: 20, endOnFailure: true },
    );

  test('needs at most 800 tiles', () => {
    checkProperty((schedule) => expect(planTiles(schedule, 30).length).toBeLessThanOrEqual(800));
  });

  test('takes at least six frames to change the tile level', () => {
    checkProperty((schedule) => {
      const levels = listMapFrames(schedule, 30).map((frame) => frame.tileLevel);
      const steps = levels.slice(1).map((level, index) => Math.abs(level - levels[index]!));

      expect(Math.max(...steps)).toBeLessThan(1 / 6 + 1e-6);
    });
  });

  test('draws one level in most frames', () => {
    checkProperty((schedule) => {
      const frames = listMapFrames(schedule, 30);
      const fadingFrames = frames.filter((frame) => !Number.isInteger(frame.tileLevel));

      expect(fadingFrames.length).toBeLessThan(frames.length / 2);
    });
  });

  test('draws at most 20 tiles in a frame', () => {
    checkProperty((schedule) => {
      const tileCounts = listMapFrames(schedule, 60).map(
        (frame) => listFrameTiles(frame, FRAME_LAYOUTS.vertical.size).length,
      );

      expect(Math.max(...tileCounts)).toBeLessThanOrEqual(20);
    });
  });
});
