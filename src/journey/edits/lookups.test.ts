import type { Journey, RoadRoute } from '@/types';

import { LISBON, MADRID, PORTO } from '../../../test/builders';
import {
  context,
  editStop,
  importJourney,
  listMetadata,
  moveNorth,
  nameStops,
} from '../../../test/journeyFixtures';
import { toPosition } from '../geometry/sphere';
import { retryLegRoute, setLegDrawMode, setLegVehicle } from './legEdits';
import {
  applyNameResult,
  applyRouteResult,
  hasPendingLookups,
  listNameRequests,
  listRouteRequests,
  retryNetworkFallbacks,
} from './lookups';
import { addPhotos } from './photoEdits';

const journey = importJourney({ a: [LISBON, 0], b: [PORTO, 48] });
const legId = journey.legs[0]!.id;
const nameRequest = listNameRequests(journey)[0]!;
const routeRequest = listRouteRequests(journey)[0]!;

const PLACE = { placeName: 'Castle', city: 'Lisbon', area: 'Alfama' };
const ROUTE: RoadRoute = {
  geometry: [toPosition(moveNorth(LISBON, 100)), [-8.4, 40.2], toPosition(moveNorth(PORTO, 200))],
  distanceM: 310_000,
};
const routed = applyRouteResult(journey, routeRequest, { ok: true, value: ROUTE });
const offline = applyRouteResult(journey, routeRequest, { ok: false, failure: 'offline' });

describe('names', () => {
  test('a request holds rounded coordinates', () => {
    expect(nameRequest.coordinates).toEqual({ lat: 38.722, lon: -9.139 });
  });

  test('a result names the stop by its city', () => {
    expect(applyNameResult(journey, nameRequest, PLACE).stops[0]?.placeName).toBe('Lisbon');
  });

  test('a location without a name is not requested again', () => {
    expect(listNameRequests(applyNameResult(journey, nameRequest, null))).toHaveLength(1);
  });

  test.each<[string, Journey]>([
    [
      'typed name',
      editStop(journey, 0, { name: { source: 'user', placeName: 'Home', place: null } }),
    ],
    ['newer pin', editStop(journey, 0, { coordinates: MADRID })],
  ])('a late result does not overwrite a %s', (_, edited) => {
    expect(applyNameResult(edited, nameRequest, PLACE)).toBe(edited);
  });
});

describe('routes', () => {
  test('a route is joined to both stops', () => {
    expect(routed.legs[0]?.geometry).toEqual([
      toPosition(LISBON),
      ...ROUTE.geometry,
      toPosition(PORTO),
    ]);
  });

  test('the distance includes the gaps between the stops and the road', () => {
    expect(routed.legs[0]?.distanceM).toBeCloseTo(310_300);
  });

  test('a failure leaves a straight line with its reason', () => {
    expect(offline.legs[0]).toMatchObject({
      geometry: [toPosition(LISBON), toPosition(PORTO)],
      routeStatus: 'fallback',
      routeFailure: 'offline',
    });
  });

  test.each<[string, Journey]>([
    ['vehicle of another profile', setLegVehicle(journey, legId, 'bike')],
    ['straight line', setLegDrawMode(journey, legId, 'straight')],
    ['newer pin', editStop(journey, 0, { coordinates: moveNorth(LISBON, 5000) })],
  ])('a late result does not overwrite a %s', (_, edited) => {
    expect(applyRouteResult(edited, routeRequest, { ok: true, value: ROUTE })).toBe(edited);
  });

  test('a leg between stops at one location needs no route', () => {
    expect(listRouteRequests(importJourney({ a: [LISBON, 0], b: [LISBON, 48] }))).toEqual([]);
  });

  test('a route survives a move of its stop within the rounded coordinates', () => {
    const { legs } = addPhotos(routed, listMetadata({ c: [moveNorth(LISBON, 4), 1] }), context);

    expect(legs[0]?.geometry.slice(1, -1)).toEqual(ROUTE.geometry);
  });
});

describe('retries', () => {
  const noRoute = applyRouteResult(journey, routeRequest, { ok: false, failure: 'noRoute' });

  test('a network fallback is requested again', () => {
    expect(listRouteRequests(retryNetworkFallbacks(offline))).toEqual([routeRequest]);
  });

  test("the router's own refusal is not retried automatically", () => {
    expect(retryNetworkFallbacks(noRoute)).toBe(noRoute);
  });

  test('the user can retry any fallback', () => {
    expect(listRouteRequests(retryLegRoute(noRoute, legId))).toEqual([routeRequest]);
  });

  test('only a network fallback counts as a pending lookup', () => {
    const namedJourneys = [offline, noRoute, routed].map((each) => nameStops(each));

    expect(namedJourneys.map(hasPendingLookups)).toEqual([true, false, false]);
  });
});

describe('changing the vehicle', () => {
  test('keeps the route within one routing profile', () => {
    expect(setLegVehicle(routed, legId, 'bus').legs[0]?.geometry).toBe(routed.legs[0]?.geometry);
  });

  test('requests a route for another profile', () => {
    expect(listRouteRequests(setLegVehicle(routed, legId, 'bike'))).toMatchObject([
      { vehicle: 'bike' },
    ]);
  });

  test('draws a plane as an arc', () => {
    const [leg] = setLegVehicle(offline, legId, 'plane').legs;

    expect(leg).toMatchObject({ drawMode: 'straight', routeStatus: 'ok' });
    expect(leg?.geometry.length).toBeGreaterThan(10);
  });

  test('returns to the road after a vehicle without roads', () => {
    const byCar = setLegVehicle(setLegVehicle(routed, legId, 'train'), legId, 'car');

    expect(byCar.legs[0]?.drawMode).toBe('road');
  });

  test.each(['plane', 'boat', 'train'] as const)('to %s disables the road', (vehicle) => {
    const changed = setLegVehicle(routed, legId, vehicle);

    expect(setLegDrawMode(changed, legId, 'road')).toBe(changed);
  });
});
