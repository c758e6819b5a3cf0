import { randomUUID } from 'expo-crypto';

import { buildJourney } from '@/journey/buildJourney';
import {
  applyNameResult,
  applyRouteResult,
  listNameRequests,
  listRouteRequests,
} from '@/journey/edits/lookups';
import { resolvePhotoMetadata } from '@/journey/metadata/resolvePhotoMetadata';
import { applyDefaultTitle, createEmptyProject } from '@/stores/projectUpdates';
import { type AssetReading, DEFAULT_SETTINGS, type ProjectDocument } from '@/types';

import { createFakeGeocoder } from '../fakes/createFakeGeocoder';
import { createFakeRouter } from '../fakes/createFakeRouter';
import { SAMPLE_PLACES, type SampleTripId } from '../sampleLibrary/sampleTrips';

/** The project that importing a sample trip gives once its lookups are done. Its id is `tripId`. */
export async function buildSampleDocument(
  tripId: SampleTripId,
  assets: AssetReading[],
): Promise<ProjectDocument> {
  const { defaultVehicle } = DEFAULT_SETTINGS;
  const readings = assets.filter(({ assetUri }) => assetUri.startsWith(`/photos/${tripId}-`));
  const photos = resolvePhotoMetadata(readings, { now: Date.now() });
  let journey = buildJourney(photos, 'area', { createId: randomUUID, defaultVehicle });

  const geocoder = createFakeGeocoder({ places: SAMPLE_PLACES });
  for (const request of listNameRequests(journey)) {
    const result = await geocoder.reverse(request.coordinates.lat, request.coordinates.lon);
    if (result.ok) journey = applyNameResult(journey, request, result.value);
  }
  const router = createFakeRouter();
  for (const request of listRouteRequests(journey)) {
    const result = await router.route(request.vehicle, request.from, request.to);
    journey = applyRouteResult(journey, request, result);
  }

  return applyDefaultTitle({ project: createEmptyProject(tripId, defaultVehicle), journey });
}
