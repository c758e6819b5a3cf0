// What version1.sql holds. Every field has a value other than its default in at least one row.
import type { GeocodeEntry } from '@/services/storage/Storage';
import type { ExportJob, ProjectDocument } from '@/types';

import { buildLeg, buildPhoto, buildProject, buildStop, PORTO, TRIP_START } from '../builders';

const lisbon = buildStop({
  index: 0,
  placeName: 'Belém',
  city: 'Lisbon',
  area: 'Belém',
  spot: 'Torre de Belém',
  caption: `Pastéis 🥧 "it's" 東京 مرحبا`,
  departedAt: TRIP_START + 3_600_000,
  markerOverride: { markerStyle: 'emoji', emoji: '🏰' },
});
const porto = buildStop({
  index: 1,
  ...PORTO,
  placeName: '41.158, −8.629',
  nameSource: 'pending',
  city: null,
});
const home = buildStop({
  index: 2,
  lat: -17.7134,
  lon: 178.065,
  placeName: 'Home',
  nameSource: 'user',
  arrivedAt: null,
  departedAt: null,
  markerOverride: { markerStyle: 'icons', emoji: null },
  source: 'manual',
  isPinnedByUser: true,
});

export const VERSION_1_DOCUMENT: ProjectDocument = {
  project: buildProject({
    title: "Portugal '26",
    isTitleSetByUser: true,
    updatedAt: TRIP_START + 1,
    markerStyle: 'emoji',
    emoji: '🚋',
    mapTheme: 'dark',
    defaultVehicle: 'tram',
    lastExportOrientation: 'horizontal',
    keepsOfflineMaps: true,
    dismissedSuggestionIds: ['suggestion-1'],
  }),
  journey: {
    groupingLevel: 'spot',
    stops: [lisbon, porto, home],
    photos: [
      buildPhoto({ id: 'photo-c', stopId: lisbon.id, orderInStop: 1, importOrder: 2 }),
      buildPhoto({ id: 'photo-a', stopId: lisbon.id, isMissing: true, isMovedByUser: true }),
      buildPhoto({ id: 'photo-b', takenAt: null, lat: null, lon: null, importOrder: 1 }),
    ],
    legs: [
      buildLeg(lisbon, porto, {
        drawMode: 'road',
        geometry: [
          [lisbon.lon, lisbon.lat],
          [-8.41955, 40.20564],
          [porto.lon, porto.lat],
        ],
        distanceM: 313_042.7,
      }),
      buildLeg(porto, home, {
        vehicle: 'bus',
        isChosenByUser: true,
        drawMode: 'road',
        distanceM: 17_300_000,
        routeStatus: 'fallback',
        routeFailure: 'noRoute',
      }),
    ],
  },
};

const JOB_BASE = { projectId: VERSION_1_DOCUMENT.project.id, outputUri: null, error: null };

export const VERSION_1_JOBS: ExportJob[] = [
  {
    ...JOB_BASE,
    id: 'job-1',
    orientation: 'vertical',
    fps: 30,
    status: 'failed',
    progress: 0.25,
    error: 'storageFull',
  },
  {
    ...JOB_BASE,
    id: 'job-2',
    orientation: 'horizontal',
    fps: 60,
    status: 'done',
    progress: 1,
    outputUri: 'file:///cache/exports/Portugal%2026.mp4',
  },
];

export const VERSION_1_GEOCODE_ENTRIES: GeocodeEntry[] = [
  { language: 'en', lat: -17.713, lon: 178.065, place: null, fetchedAt: TRIP_START },
  {
    language: 'en',
    lat: 38.722,
    lon: -9.139,
    place: { placeName: 'Torre de Belém', city: 'Lisbon', area: 'Belém' },
    fetchedAt: TRIP_START,
  },
];
