import { buildJourneyFromStops, LISBON, MADRID, PORTO } from '../../test/builders';
import { buildSchedule } from './buildSchedule';
import { getFrameState } from './getFrameState';

const journey = buildJourneyFromStops([
  LISBON,
  { ...PORTO, leg: { distanceM: 300_000 } },
  { ...MADRID, leg: { distanceM: 500_000, vehicle: 'train' } },
]);
const schedule = buildSchedule(journey, 'vertical');

function getSegmentState(segmentIndex: number, fraction: number) {
  const { startSeconds, endSeconds } = schedule.segments[segmentIndex]!;
  return getFrameState(schedule, startSeconds + fraction * (endSeconds - startSeconds));
}

test('opens with the first marker and the outline of the route', () => {
  expect(getFrameState(schedule, 0).map).toMatchObject({
    reachedStopCount: 1,
    latestMarkerScale: 1,
    routeOutlineOpacity: 1,
    vehicle: null,
  });
});

test('has drawn half a leg halfway through its move', () => {
  expect(getSegmentState(4, 0.5)).toMatchObject({
    travelledDistanceM: expect.closeTo(550_000),
    map: { legIndex: 1, legProgress: expect.closeTo(0.5), vehicle: { type: 'train', scale: 1 } },
  });
});

test('grows the marker from nothing past its size on arrival', () => {
  const scales = [0, 0.2, 0.9].map(
    (fraction) => getSegmentState(3, fraction).map.latestMarkerScale,
  );

  expect(scales).toEqual([expect.closeTo(0), expect.closeTo(1.2, 1), 1]);
});

test('ends with the whole route, also for a time past the end', () => {
  expect(getFrameState(schedule, 1000)).toMatchObject({
    timeSeconds: schedule.durationSeconds,
    travelledDistanceM: 800_000,
    map: { legIndex: 2, reachedStopCount: 3, vehicle: null },
  });
});

test('never decreases the distance, also through stops that are passed', () => {
  const stops = Array.from({ length: 100 }, (_, index) => ({ lat: index % 3, lon: index / 10 }));
  const condensedSchedule = buildSchedule(buildJourneyFromStops(stops), 'vertical');
  const distancesM = Array.from(
    { length: 2700 },
    (_, frameIndex) => getFrameState(condensedSchedule, frameIndex / 30).travelledDistanceM,
  );

  expect(distancesM).toEqual([...distancesM].sort((a, b) => a - b));
});
