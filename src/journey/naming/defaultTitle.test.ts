import { MAX_NAME_LENGTH, type Stop } from '@/types';

import { buildStop, LISBON, MADRID, PORTO } from '../../../test/builders';
import { getDefaultTitle } from './defaultTitle';

const lisbon = buildStop({ ...LISBON, placeName: 'Alfama', city: 'Lisbon' });
const belem = buildStop({ lat: 38.69, lon: -9.21, placeName: 'Belém', city: 'Lisbon' });
const suburb = buildStop({ lat: 38.83, lon: -9.17, placeName: 'Loures' });
const porto = buildStop({ ...PORTO, placeName: 'Porto' });
const madrid = buildStop({ ...MADRID, placeName: 'Madrid' });
const openSea = buildStop({ lat: 30, lon: -40, city: null });
const pending = buildStop({ ...MADRID, nameSource: 'pending', city: null });

test.each<[string, Stop[], string]>([
  ['names the first and the last city', [lisbon, madrid, porto], 'Lisbon to Porto'],
  ['names the farthest stop of a round trip', [lisbon, madrid, porto, belem], 'Lisbon to Madrid'],
  ['treats an end in a suburb as a round trip', [lisbon, madrid, suburb], 'Lisbon to Madrid'],
  ['does not treat a short trip as a round trip', [lisbon, suburb], 'Lisbon to Loures'],
  ['names the city of a trip within one city', [lisbon, belem], 'Lisbon'],
  ['names a single stop', [porto], 'Porto'],
  [
    'uses a typed name',
    [lisbon, { ...porto, nameSource: 'user', placeName: 'Home' }],
    'Lisbon to Home',
  ],
  ['skips a stop on the open sea', [porto, lisbon, openSea], 'Porto to Lisbon'],
  ['names only the origin while the destination is pending', [lisbon, pending], 'Trip from Lisbon'],
  ['names only the destination while the origin is pending', [pending, porto], 'Trip to Porto'],
  ['has a title while every name is pending', [pending, pending], 'My trip'],
  ['has a title without stops', [], 'My trip'],
])('%s', (_, stops, expectedTitle) => {
  expect(getDefaultTitle(stops)).toBe(expectedTitle);
});

test('keeps to the length limit of a name', () => {
  const stops = [
    { ...lisbon, city: 'A'.repeat(60) },
    { ...porto, city: 'B'.repeat(60) },
  ];

  expect(getDefaultTitle(stops)).toHaveLength(MAX_NAME_LENGTH);
});
