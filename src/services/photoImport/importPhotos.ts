import PQueue from 'p-queue';

import { resolvePhotoMetadata } from '@/journey/metadata/resolvePhotoMetadata';
import type { AssetReading, PhotoMetadata } from '@/types';

import type { LibraryAsset, PhotoLibrary } from '../photoLibrary/PhotoLibrary';

const READ_CONCURRENCY = 8;
export const READ_TIMEOUT_MS = 10_000;

export interface ImportRequest {
  /** In import order. */
  assets: LibraryAsset[];
  /** Photos from the system picker, which has read them already. */
  pickedReadings: AssetReading[];
  /** The project's photos, whose time zones date new photos without a location. */
  knownPhotos: PhotoMetadata[];
}

export interface ImportResult {
  photos: PhotoMetadata[];
  /** Unreadable photos are among `photos`, with the library's time and no location. */
  unreadableCount: number;
}

interface ImportOptions {
  signal: AbortSignal;
  onProgress: (readCount: number) => void;
}

/** Reads where and when each photo was taken. Resolves to null once `signal` has aborted. */
export async function importPhotos(
  photoLibrary: Pick<PhotoLibrary, 'readAsset'>,
  { assets, pickedReadings, knownPhotos }: ImportRequest,
  { signal, onProgress }: ImportOptions,
): Promise<ImportResult | null> {
  const queue = new PQueue({ concurrency: READ_CONCURRENCY, timeout: READ_TIMEOUT_MS });
  let readCount = 0;
  let unreadableCount = 0;

  async function readAsset(asset: LibraryAsset): Promise<AssetReading> {
    const emptyReading = { ...asset, location: null, exif: null };
    try {
      return await queue.add(async () =>
        signal.aborted ? emptyReading : photoLibrary.readAsset(asset.assetUri),
      );
    } catch {
      unreadableCount += 1;
      return emptyReading;
    } finally {
      if (!signal.aborted) onProgress(++readCount);
    }
  }

  const pickedUris = new Set(pickedReadings.map((reading) => reading.assetUri));
  const unreadAssets = assets.filter((asset) => !pickedUris.has(asset.assetUri));
  const readings = [...(await Promise.all(unreadAssets.map(readAsset))), ...pickedReadings];
  if (signal.aborted) return null;
  return {
    photos: resolvePhotoMetadata(readings, { now: Date.now(), knownPhotos }),
    unreadableCount,
  };
}
