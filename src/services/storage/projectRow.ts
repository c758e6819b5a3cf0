import { hasPendingLookups } from '@/journey/edits/lookups';
import { groupPhotosByStop } from '@/journey/photoSelectors';
import { getJourneyTotals } from '@/journey/totals';
import type { Journey, Photo, Project, ProjectDocument, ProjectSummary } from '@/types';

/** The first photo of the stop with the most photos, else any photo. Missing ones do not count. */
function findCoverPhoto(journey: Journey): Photo | undefined {
  const isPresent = (photo: Photo) => !photo.isMissing;
  const photosByStopId = groupPhotosByStop(journey);
  const largestGroup = journey.stops
    .map((stop) => photosByStopId.get(stop.id)?.filter(isPresent) ?? [])
    .reduce((largest, photos) => (photos.length > largest.length ? photos : largest), []);
  return largestGroup[0] ?? journey.photos.find(isPresent);
}

/** The row also holds the summary's values, so that the project list reads no journey. */
export function toProjectRow({ project, journey }: ProjectDocument) {
  const { stopCount, dateRange } = getJourneyTotals(journey);
  return {
    id: project.id,
    title: project.title,
    createdAt: project.createdAt,
    updatedAt: project.updatedAt,
    markerStyle: project.markerStyle,
    emoji: project.emoji,
    mapTheme: project.mapTheme,
    defaultVehicle: project.defaultVehicle,
    lastExportOrientation: project.lastExportOrientation,
    isTitleSetByUser: Number(project.isTitleSetByUser),
    keepsOfflineMaps: Number(project.keepsOfflineMaps),
    dismissedSuggestionIds: JSON.stringify(project.dismissedSuggestionIds),
    groupingLevel: journey.groupingLevel,
    stopCount,
    startLocalTime: dateRange?.start ?? null,
    endLocalTime: dateRange?.end ?? null,
    coverAssetUri: findCoverPhoto(journey)?.assetUri ?? null,
    hasPendingLookups: Number(hasPendingLookups(journey)),
  };
}

export type ProjectRow = ReturnType<typeof toProjectRow>;

export function toProject(row: ProjectRow): Project {
  return {
    id: row.id,
    title: row.title,
    isTitleSetByUser: Boolean(row.isTitleSetByUser),
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    markerStyle: row.markerStyle,
    emoji: row.emoji,
    mapTheme: row.mapTheme,
    defaultVehicle: row.defaultVehicle,
    lastExportOrientation: row.lastExportOrientation,
    keepsOfflineMaps: Boolean(row.keepsOfflineMaps),
    dismissedSuggestionIds: JSON.parse(row.dismissedSuggestionIds),
  };
}

export function toProjectSummary(row: ProjectRow): ProjectSummary {
  const { startLocalTime: start, endLocalTime: end } = row;
  return {
    id: row.id,
    title: row.title,
    updatedAt: row.updatedAt,
    stopCount: row.stopCount,
    dateRange: start === null || end === null ? null : { start, end },
    coverAssetUri: row.coverAssetUri,
    hasPendingLookups: Boolean(row.hasPendingLookups),
  };
}
