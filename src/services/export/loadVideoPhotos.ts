import pTimeout from 'p-timeout';

import { buildTiming } from '@/flyover/buildTiming';
import { setMissingPhotos } from '@/journey/edits/photoEdits';
import { listMarkerAssetUris } from '@/rendering/buildMapContent';
import { MARKER_PHOTO_SIZE_PX, PHOTO_SIZE_PX } from '@/rendering/photoUsage';
import type { Journey, ProjectDocument } from '@/types';

import { rejectOnAbort, throwIfAborted } from '../abort';
import type { PhotoLibrary } from '../photoLibrary/PhotoLibrary';

/** Long enough to download an original from the cloud. */
export const PHOTO_TIMEOUT_MS = 45_000;

/** JPEGs by assetUri. They stay encoded until a frame draws them. */
export interface VideoJpegs {
  cards: Map<string, Uint8Array>;
  markers: Map<string, Uint8Array>;
}

export interface OmittedPhoto {
  assetUri: string;
  /** `unavailable` is a photo that is still in the library, but could not be loaded. */
  reason: 'deleted' | 'unavailable';
}

export interface VideoPhotos {
  /** The project's journey, with the omitted photos marked as missing. */
  journey: Journey;
  jpegs: VideoJpegs;
  omittedPhotos: OmittedPhoto[];
}

interface LoadVideoPhotosOptions {
  photoLibrary: PhotoLibrary;
  document: ProjectDocument;
  /** The JPEGs of an earlier attempt, which are not loaded again. */
  jpegs: VideoJpegs;
  signal: AbortSignal;
  onProgress: (progress: number) => void;
}

function listJpegRequests({ project, journey }: ProjectDocument, jpegs: VideoJpegs) {
  const cardAssetUris = buildTiming(journey).segments.flatMap((segment) =>
    segment.kind === 'dwell' ? segment.assetUris : [],
  );
  return [
    ...cardAssetUris.map((assetUri) => ({ assetUri, sizePx: PHOTO_SIZE_PX, target: jpegs.cards })),
    ...listMarkerAssetUris(journey, project).map((assetUri) => ({
      assetUri,
      sizePx: MARKER_PHOTO_SIZE_PX,
      target: jpegs.markers,
    })),
  ];
}

/**
 * Converts the photos that the video shows, one at a time, because a conversion decodes the
 * original. A photo that fails is omitted, and the next photo of its stop plays instead.
 */
export async function loadVideoPhotos(options: LoadVideoPhotosOptions): Promise<VideoPhotos> {
  const { photoLibrary, document, jpegs, signal, onProgress } = options;
  const omittedPhotos: OmittedPhoto[] = document.journey.photos
    .filter((photo) => photo.isMissing && photo.stopId !== null)
    .map(({ assetUri }) => ({ assetUri, reason: 'deleted' }));
  let { journey } = document;
  let requests = listJpegRequests(document, jpegs);

  /** Resolves to null when `call` fails or times out, and rejects at the abort. */
  function awaitLibraryCall<Value>(call: Promise<Value>): Promise<Value | null> {
    const timedCall = pTimeout(call, { milliseconds: PHOTO_TIMEOUT_MS });
    return rejectOnAbort(
      timedCall.catch(() => null),
      signal,
    ).finally(timedCall.clear);
  }

  async function omitPhoto(assetUri: string) {
    // `hasAsset` rejects without permission, which says nothing about the photo.
    const isInLibrary = (await awaitLibraryCall(photoLibrary.hasAsset(assetUri))) ?? true;
    omittedPhotos.push({ assetUri, reason: isInLibrary ? 'unavailable' : 'deleted' });
    journey = setMissingPhotos(journey, new Set(omittedPhotos.map((photo) => photo.assetUri)));
    requests = listJpegRequests({ ...document, journey }, jpegs);
  }

  for (;;) {
    throwIfAborted(signal);
    const pendingRequests = requests.filter(({ assetUri, target }) => !target.has(assetUri));
    if (!pendingRequests[0]) return { journey, jpegs, omittedPhotos };
    onProgress(1 - pendingRequests.length / requests.length);

    const { assetUri, sizePx, target } = pendingRequests[0];
    const jpeg = await awaitLibraryCall(photoLibrary.loadJpeg(assetUri, sizePx));
    if (jpeg) target.set(assetUri, jpeg);
    else await omitPhoto(assetUri);
  }
}
