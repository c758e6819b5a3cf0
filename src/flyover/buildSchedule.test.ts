import * as fc from 'fast-check';

import { type Journey, type Orientation, type Position, type Vehicle } from '@/types';

import { buildJourneyFromStops, LISBON, MADRID, PORTO } from '../../test/builders';
import { createJourneyArbitrary } from '../../test/flyoverArbitraries';
import { buildSchedule, type Schedule } from './buildSchedule';
import { getFrameCount } from './buildTiming';
import { FRAME_LAYOUTS } from './frameLayout';
import { getFrameState } from './getFrameState';
import { getWorldSize, projectToScreen, projectToWorld } from './mercator';
import type { Camera, FrameState, Point, Rectangle } from './types';

const FPS = 60;

function listStates(schedule: Schedule, kind?: string): FrameState[] {
  return Array.from({ length: getFrameCount(schedule, FPS) }, (_, frameIndex) =>
    getFrameState(schedule, frameIndex / FPS),
  ).filter((state) => !kind || schedule.segments[state.segmentIndex]!.kind === kind);
}

function mapPairs<Item, Result>(items: Item[], combine: (from: Item, to: Item) => Result) {
  return items.slice(1).map((item, index) => combine(items[index]!, item));
}

/** Points, and zoom levels, per second. */
function listVelocities(schedule: Schedule) {
  const cameras = listStates(schedule).map((state) => state.map.camera);
  return mapPairs(cameras, (from, to) => {
    const start = projectToWorld(from.lon, from.lat);
    const end = projectToWorld(to.lon, to.lat);
    const scale = getWorldSize(Math.max(from.zoom, to.zoom)) * FPS;
    const zoom = (to.zoom - from.zoom) * FPS;
    return { x: (end.x - start.x) * scale, y: (end.y - start.y) * scale, zoom };
  });
}

const getDistance = (from: Point, to: Point) => Math.hypot(to.x - from.x, to.y - from.y);

const isInside = ({ x, y }: Point, area: Rectangle) =>
  x > area.x - 1 && x < area.x + area.width + 1 && y > area.y - 1 && y < area.y + area.height + 1;

function projectStop(schedule: Schedule, stopIndex: number, camera: Camera): Point {
  const [lon, lat] = schedule.route.stopPositions[stopIndex]!;
  return projectToScreen({ lon, lat }, camera, FRAME_LAYOUTS[schedule.orientation].size);
}

function checkProperty(journeys: fc.Arbitrary<Journey>, check: (schedule: Schedule) => void) {
  const orientations = fc.constantFrom<Orientation>('vertical', 'horizontal');
  fc.assert(
    fc.property(journeys, orientations, (journey, orientation) =>
      check(buildSchedule(journey, orientation)),
    ),
    { seed: 4, numRuns: 25, endOnFailure: true },
  );
}

function buildLegSchedule(vehicle: Vehicle, lengthDegrees: number): Schedule {
  const destination = { lat: 0, lon: lengthDegrees, leg: { vehicle } };
  return buildSchedule(buildJourneyFromStops([{ lat: 0, lon: 0 }, destination]), 'vertical');
}

describe('the camera of any trip', () => {
  const journeys = createJourneyArbitrary();

  test('pans at most 2 short sides a second', () => {
    checkProperty(journeys, (schedule) => {
      const speeds = listVelocities(schedule).map(({ x, y }) => Math.hypot(x, y));

      expect(Math.max(...speeds)).toBeLessThanOrEqual(2 * 540);
    });
  });

  test('zooms at most 5 levels a second', () => {
    checkProperty(journeys, (schedule) => {
      const speeds = listVelocities(schedule).map(({ zoom }) => Math.abs(zoom));

      expect(Math.max(...speeds)).toBeLessThanOrEqual(5);
    });
  });

  test('shows no void above or below the world', () => {
    checkProperty(journeys, (schedule) => {
      const halfHeight = FRAME_LAYOUTS[schedule.orientation].size.height / 2;
      const gaps = listStates(schedule).map(({ map: { camera } }) => {
        const { y } = projectToWorld(camera.lon, camera.lat);
        return halfHeight - Math.min(y, 1 - y) * getWorldSize(camera.zoom);
      });

      expect(Math.max(...gaps)).toBeLessThan(0.01);
    });
  });
});

describe('the camera of any trip within a continent', () => {
  const journeys = createJourneyArbitrary({ maxStepDegrees: 10, maxLatitude: 65 });

  test('changes its velocity gradually', () => {
    checkProperty(journeys, (schedule) => {
      const velocities = listVelocities(schedule);
      const zoomChanges = mapPairs(velocities, (from, to) => Math.abs(to.zoom - from.zoom));

      expect(Math.max(...mapPairs(velocities, getDistance))).toBeLessThan(400);
      expect(Math.max(...zoomChanges)).toBeLessThan(1.5);
    });
  });

  test('holds the stop at dwellAnchor throughout a dwell', () => {
    checkProperty(journeys, (schedule) => {
      const { dwellAnchor } = FRAME_LAYOUTS[schedule.orientation];
      const errors = listStates(schedule, 'dwell').map(({ map }) =>
        getDistance(projectStop(schedule, map.legIndex, map.camera), dwellAnchor),
      );

      expect(Math.max(...errors)).toBeLessThan(2);
    });
  });

  test('keeps the vehicle in view', () => {
    checkProperty(journeys, (schedule) => {
      const { size } = FRAME_LAYOUTS[schedule.orientation];
      const view = { x: 24, y: 24, width: size.width - 48, height: size.height - 48 };
      const hiddenStates = listStates(schedule, 'move').filter(
        ({ map }) => !isInside(projectToScreen(map.vehicle!, map.camera, size), view),
      );

      expect(hiddenStates).toEqual([]);
    });
  });

  test.each([
    ['openingRouteArea', () => 0],
    ['closingRouteArea', (schedule: Schedule) => schedule.durationSeconds - 1.2],
  ] as const)('fits every stop into %s', (areaName, getTimeSeconds) => {
    checkProperty(journeys, (schedule) => {
      const area = FRAME_LAYOUTS[schedule.orientation][areaName];
      const { camera } = getFrameState(schedule, getTimeSeconds(schedule)).map;
      const points = schedule.route.stopPositions.map((_, stopIndex) =>
        projectStop(schedule, stopIndex, camera),
      );

      expect(points.filter((point) => !isInside(point, area))).toEqual([]);
    });
  });
});

describe('zoom', () => {
  test.each<[Vehicle, number, number, number]>([
    ['plane', 0.5, 2, 5],
    ['plane', 90, 2, 5],
    ['train', 12, 5, 9],
    ['boat', 0.01, 5, 9],
    ['car', 0, 8, 12],
    ['bus', 2.5, 8, 12],
    ['tram', 0.05, 11, 14],
    ['bike', 0.15, 12, 15],
    ['foot', 0.002, 12, 15],
  ])('stays in the range of a %s over %f°', (vehicle, lengthDegrees, minZoom, maxZoom) => {
    const states = listStates(buildLegSchedule(vehicle, lengthDegrees), 'move');
    const zooms = states.map((state) => state.map.camera.zoom);

    expect(Math.min(...zooms)).toBeGreaterThan(minZoom - 1e-6);
    expect(Math.max(...zooms)).toBeLessThan(maxZoom + 1e-6);
  });

  test('leaves the range on a very long drive only as far as the pan limit needs', () => {
    const schedule = buildLegSchedule('car', 20);
    const { startSeconds, endSeconds } = schedule.segments[2]!;
    const velocity = listVelocities(schedule)[Math.round(((startSeconds + endSeconds) / 2) * FPS)]!;

    expect(Math.hypot(velocity.x, velocity.y)).toBeGreaterThan(1.75 * 540);
  });
});

test('never holds the map still', () => {
  const stops = [LISBON, PORTO, MADRID].map((stop) => ({ ...stop, photoCount: 4 }));
  const velocities = listVelocities(buildSchedule(buildJourneyFromStops(stops), 'vertical'));
  const stillCount = velocities.filter(({ x, y }) => Math.hypot(x, y) < 1).length;

  expect(stillCount).toBeLessThan(FPS / 4);
});

test('crosses the antimeridian the short way', () => {
  const journey = buildJourneyFromStops([
    { lat: -17, lon: 178 },
    { lat: -14, lon: -172, leg: { vehicle: 'plane' } },
  ]);
  const lons = listStates(buildSchedule(journey, 'vertical')).map((state) => state.map.camera.lon);

  expect(Math.min(...lons)).toBeGreaterThan(170);
  expect(Math.max(...lons)).toBeLessThan(195);
});

describe('a winding road to the east', () => {
  const geometry = Array.from({ length: 401 }, (_, index): Position => [
    index / 400,
    0.02 * Math.sin((index * Math.PI) / 10),
  ]);
  const journey = buildJourneyFromStops([
    { lat: 0, lon: 0 },
    { lat: 0, lon: 1, leg: { geometry } },
  ]);
  const states = listStates(buildSchedule(journey, 'vertical'), 'move');

  test('does not shake the camera', () => {
    const steps = mapPairs(states, (from, to) => to.map.camera.lat - from.map.camera.lat);
    const reversals = mapPairs(steps, (from, to) => from * to < 0).filter(Boolean);

    expect(reversals.length).toBeLessThanOrEqual(3);
  });

  test('keeps the vehicle facing east', () => {
    const errors = states.map((state) => Math.abs(state.map.vehicle!.headingDegrees - 90));

    expect(Math.max(...errors)).toBeLessThan(20);
  });
});

test('rejects a journey without stops', () => {
  expect(() => buildSchedule(buildJourneyFromStops([]), 'vertical')).toThrow(RangeError);
});
