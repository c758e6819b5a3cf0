import type { SampleStop } from '../sampleTrips';

/** A drive and a boat trip, for a quick export. */
export const LOFOTEN: SampleStop[] = [
  {
    city: 'Svolvær',
    area: null,
    spot: 'Svolvær Harbour',
    lat: 68.245,
    lon: 14.545,
    arrivedAt: '2026-02-20T11:15+01:00',
    photos: [{ scene: 'cabins', light: 'morning', shape: 'landscape' }],
  },
  {
    city: 'Henningsvær',
    area: null,
    spot: 'Henningsvær Bridge',
    lat: 68.175,
    lon: 14.24,
    arrivedAt: '2026-02-20T21:40+01:00',
    photos: [{ scene: 'aurora', light: 'night', shape: 'portrait' }],
  },
  {
    city: 'Reine',
    area: null,
    spot: 'Reinefjorden',
    lat: 67.932,
    lon: 13.089,
    arrivedAt: '2026-02-21T15:30+01:00',
    photos: [
      { scene: 'cabins', light: 'dusk', shape: 'portrait' },
      { scene: 'peaks', light: 'day', shape: 'landscape' },
    ],
  },
];
