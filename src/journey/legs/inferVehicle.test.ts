import type { Vehicle } from '@/types';

import { toCoordinates } from '../geometry/sphere';
import { inferVehicle } from './inferVehicle';
import { createLegEvidence } from './legEvidence';

const POSITIONS = {
  Barcelona: [2.17, 41.39],
  Bari: [16.87, 41.12],
  Berkeley: [-122.27, 37.87],
  Capri: [14.24, 40.55],
  Colosseum: [12.492, 41.89],
  Dingle: [-10.27, 52.14],
  Dondra: [80.62, 5.92],
  Dubrovnik: [18.11, 42.64],
  Genoa: [8.93, 44.41],
  Kyoto: [135.76, 35.01],
  Lisbon: [-9.14, 38.72],
  London: [-0.12, 51.5],
  Madrid: [-3.7, 40.42],
  Miami: [-80.199, 25.8],
  MiamiBeach: [-80.13, 25.78],
  Mirissa: [80.46, 5.94],
  Naples: [14.25, 40.84],
  Nice: [7.27, 43.7],
  Pantheon: [12.477, 41.899],
  Paris: [2.35, 48.86],
  Porto: [-8.63, 41.16],
  Portmagee: [-10.37, 51.89],
  SanFrancisco: [-122.41, 37.79],
  Sorrento: [14.376, 40.626],
  Sydney: [151.21, -33.87],
  Tokyo: [139.77, 35.68],
  Venice: [12.338, 45.434],
  Verona: [10.99, 45.44],
  Vienna: [16.37, 48.21],
  Palma: [2.65, 39.57],
} satisfies Record<string, [number, number]>;
type Name = keyof typeof POSITIONS;

function inferBetween(from: Name, to: Name, hours: number | null, defaultVehicle: Vehicle = 'car') {
  const evidence = createLegEvidence(
    toCoordinates(POSITIONS[from]),
    toCoordinates(POSITIONS[to]),
    hours === null ? null : hours * 3_600_000,
  );
  return inferVehicle(evidence, defaultVehicle);
}

test.each<[Vehicle, string, Name, Name, number | null]>([
  ['plane', 'between continents, however slow', 'London', 'Sydney', 500],
  ['plane', 'across a continent with days between the photos', 'Lisbon', 'Pantheon', 72],
  ['plane', 'overland, faster than a car', 'Madrid', 'Paris', 6],
  ['plane', 'over a long distance without times', 'Paris', 'Vienna', null],
  ['plane', 'across a sea that the road circles by far', 'Barcelona', 'Pantheon', 30],
  ['plane', 'to an island, faster than a ferry', 'Barcelona', 'Palma', 3],
  ['boat', 'to an island, slowly', 'Barcelona', 'Palma', 10],
  ['boat', 'to an island that the land data lacks', 'Naples', 'Capri', 3],
  ['boat', 'across a sea between two shores of one landmass', 'Bari', 'Dubrovnik', 14],
  ['boat', 'from shore to shore over open water without times', 'Genoa', 'Palma', null],
  ['car', 'around a bay', 'Naples', 'Sorrento', 3],
  ['car', 'around a bay that is longer than it is wide', 'Dingle', 'Portmagee', 4],
  ['car', 'along a coast that the land data displaces', 'Mirissa', 'Dondra', 2],
  ['boat', 'from a coast to an island just off it', 'Sorrento', 'Capri', 2],
  ['car', 'around a gulf', 'Nice', 'Barcelona', 24],
  ['car', 'across a harbour', 'SanFrancisco', 'Berkeley', 2],
  ['car', 'over a causeway to an island', 'Miami', 'MiamiBeach', 1],
  ['car', 'through a tunnel under a strait', 'London', 'Paris', 6],
  ['car', 'from a town that the land data puts in the water', 'Venice', 'Verona', 4],
  ['car', 'overland with days between the photos', 'Paris', 'Vienna', 48],
  ['car', 'at the speed of a high-speed train', 'Tokyo', 'Kyoto', 3],
  ['car', 'at a speed that only a wrong clock explains', 'Lisbon', 'Porto', 0.05],
  ['foot', 'within a city centre', 'Colosseum', 'Pantheon', 1],
  ['car', 'within a city centre, faster than walking', 'Colosseum', 'Pantheon', 0.1],
])('infers %s %s', (expectedVehicle, _, from, to, hours) => {
  expect(inferBetween(from, to, hours)).toBe(expectedVehicle);
});

test.each<[Vehicle, Vehicle, Name, Name, number]>([
  ['plane', 'plane', 'Lisbon', 'Porto', 8],
  ['plane', 'car', 'Naples', 'Sorrento', 8],
  ['foot', 'foot', 'Naples', 'Sorrento', 24],
  ['foot', 'car', 'Lisbon', 'Porto', 8],
  ['bike', 'bike', 'Lisbon', 'Porto', 48],
  ['bike', 'boat', 'Naples', 'Capri', 8],
])('with the default %s infers %s from %s to %s in %d hours', (vehicle, expected, ...leg) => {
  expect(inferBetween(...leg, vehicle)).toBe(expected);
});
