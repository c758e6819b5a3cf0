import { setMissingPhotos } from '@/journey/edits/photoEdits';
import { getDefaultTitle } from '@/journey/naming/defaultTitle';
import type { Journey, Project, ProjectDocument, Vehicle } from '@/types';

export function createEmptyProject(id: string, defaultVehicle: Vehicle): Project {
  const createdAt = Date.now();
  return {
    id,
    title: '',
    isTitleSetByUser: false,
    createdAt,
    updatedAt: createdAt,
    markerStyle: 'images',
    emoji: null,
    mapTheme: 'light',
    defaultVehicle,
    lastExportOrientation: null,
    keepsOfflineMaps: false,
    dismissedSuggestionIds: [],
  };
}

export function applyDefaultTitle({ project, journey }: ProjectDocument): ProjectDocument {
  const title = project.isTitleSetByUser ? project.title : getDefaultTitle(journey.stops);
  return { project: title === project.title ? project : { ...project, title }, journey };
}

export function markUpdated(project: Project): Project {
  return { ...project, updatedAt: Date.now() };
}

/** Undo restores the user's edits, not the state of the photo library. */
export function copyMissingFlags(source: Journey, target: Journey): Journey {
  const sourceFlags = new Map(source.photos.map((photo) => [photo.assetUri, photo.isMissing]));
  const missingPhotos = target.photos.filter(
    (photo) => sourceFlags.get(photo.assetUri) ?? photo.isMissing,
  );
  return setMissingPhotos(target, new Set(missingPhotos.map((photo) => photo.assetUri)));
}
