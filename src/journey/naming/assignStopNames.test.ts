import type { Stop } from '@/types';

import { buildStop } from '../../../test/builders';
import { assignStopNames } from './assignStopNames';

const CASTLE = { city: 'Lisbon', area: 'Alfama', spot: 'São Jorge Castle' };
const CATHEDRAL = { city: 'Lisbon', area: 'Alfama', spot: 'Cathedral' };
const TOWER = { city: 'Lisbon', area: 'Belém', spot: 'Belém Tower' };
const BRIDGE = { city: 'Porto', area: 'Ribeira', spot: 'Luís I Bridge' };
const OPEN_SEA = { city: null, lat: 30, lon: -40 };

function listNames(outlines: Partial<Stop>[]): string[] {
  return assignStopNames(outlines.map((outline) => buildStop(outline))).map(
    (stop) => stop.placeName,
  );
}

test('uses the city when no neighbour shares it', () => {
  expect(listNames([CASTLE, BRIDGE, TOWER])).toEqual(['Lisbon', 'Porto', 'Lisbon']);
});

test('uses the area for consecutive stops in one city', () => {
  expect(listNames([CASTLE, TOWER, BRIDGE])).toEqual(['Alfama', 'Belém', 'Porto']);
});

test('uses the spot only for the consecutive stops that also share the area', () => {
  expect(listNames([CASTLE, CATHEDRAL, TOWER])).toEqual(['São Jorge Castle', 'Cathedral', 'Belém']);
});

test('uses the spot when the area is missing', () => {
  expect(listNames([{ ...CASTLE, area: null }, TOWER])).toEqual(['São Jorge Castle', 'Belém']);
});

test('keeps the shared area when the spot is missing', () => {
  expect(listNames([{ ...CASTLE, spot: null }, CATHEDRAL])).toEqual(['Alfama', 'Cathedral']);
});

test('keeps the shared city when the area and the spot are missing', () => {
  expect(listNames([{ city: 'Lisbon' }, TOWER])).toEqual(['Lisbon', 'Belém']);
});

test('keeps a typed name and still counts its stop as a neighbour', () => {
  const typedStop = { ...CASTLE, nameSource: 'user', placeName: 'Our hotel' } as const;

  expect(listNames([typedStop, TOWER])).toEqual(['Our hotel', 'Belém']);
});

test('shows the coordinates of a pending stop and ignores its former city', () => {
  expect(listNames([{ ...CASTLE, nameSource: 'pending' }, TOWER])).toEqual([
    '38.722, −9.139',
    'Lisbon',
  ]);
});

test('shows the coordinates on the open sea', () => {
  expect(listNames([OPEN_SEA])).toEqual(['30.000, −40.000']);
});

test('keeps the identity of a stop whose name is unchanged', () => {
  const stops = [buildStop({ ...BRIDGE, placeName: 'Porto' }), buildStop(TOWER)];

  expect(assignStopNames(stops)[0]).toBe(stops[0]);
});
