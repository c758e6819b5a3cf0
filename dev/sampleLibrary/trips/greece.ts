import type { SampleStop } from '../sampleTrips';

/** Ferries from Athens through the Cyclades. */
export const GREECE: SampleStop[] = [
  {
    city: 'Athens',
    area: 'Plaka',
    spot: 'Acropolis',
    lat: 37.972,
    lon: 23.726,
    arrivedAt: '2026-06-06T18:20+03:00',
    photos: [
      { scene: 'temple', light: 'golden', shape: 'landscape' },
      { scene: 'temple', light: 'night', shape: 'portrait' },
    ],
  },
  {
    city: 'Rafina',
    area: null,
    spot: 'Rafina Port',
    lat: 38.022,
    lon: 24.005,
    arrivedAt: '2026-06-07T07:20+03:00',
    photos: [{ scene: 'ferry', light: 'morning', shape: 'landscape' }],
  },
  {
    city: 'Mykonos',
    area: null,
    spot: 'Kato Mili',
    lat: 37.445,
    lon: 25.328,
    arrivedAt: '2026-06-07T16:40+03:00',
    photos: [
      { scene: 'windmills', light: 'day', shape: 'landscape' },
      { scene: 'doorway', light: 'day', shape: 'portrait', isUnlocated: true },
      { scene: 'windmills', light: 'sunset', shape: 'portrait' },
    ],
  },
  {
    city: 'Milos',
    area: null,
    spot: 'Pollonia Harbour',
    lat: 36.752,
    lon: 24.515,
    arrivedAt: '2026-06-09T12:10+03:00',
    photos: [
      { scene: 'sailboats', light: 'day', shape: 'landscape' },
      { scene: 'beach', light: 'golden', shape: 'landscape' },
    ],
  },
  {
    city: 'Santorini',
    area: null,
    spot: 'Three Bells',
    lat: 36.417,
    lon: 25.436,
    arrivedAt: '2026-06-11T17:30+03:00',
    photos: [
      { scene: 'domes', light: 'day', shape: 'portrait' },
      { scene: 'volcano', light: 'sunset', shape: 'landscape' },
      { scene: 'domes', light: 'dusk', shape: 'landscape' },
    ],
  },
];
