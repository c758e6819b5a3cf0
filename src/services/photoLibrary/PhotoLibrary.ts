import type { AssetReading } from '@/types';

export interface PhotoPermission {
  access: 'all' | 'limited' | 'none';
  /** False when only the system settings can change the answer. */
  canAskAgain: boolean;
}

export interface LibraryAsset {
  /** The library id. expo-image accepts it as a source. */
  assetUri: string;
  /** Unix milliseconds. */
  creationTime: number | null;
}

export interface AssetQuery {
  offset: number;
  limit: number;
}

export interface PickedAssets {
  readings: AssetReading[];
  /** Picked photos that the library cannot identify or read. */
  unreadableCount: number;
}

export interface PhotoLibrary {
  getPermission(): Promise<PhotoPermission>;
  requestPermission(): Promise<PhotoPermission>;
  /**
   * Opens the system's selection for a limited grant. Android resolves once the user has chosen;
   * iOS resolves at once, and reports the choice through `subscribe`.
   */
  extendLimitedAccess(): Promise<void>;
  /** False while Android removes the location from the photos that it hands to the app. */
  hasLocationAccess(): Promise<boolean>;
  requestLocationAccess(): Promise<boolean>;

  /** Lists photos, newest first. Consecutive pages can repeat an asset. */
  listAssets(query: AssetQuery): Promise<LibraryAsset[]>;
  /** Reads no pixels and downloads nothing. Rejects when the asset is unreadable. */
  readAsset(assetUri: string): Promise<AssetReading>;
  /**
   * Opens the system picker, and resolves to no readings when the user cancels. Null on a platform
   * whose picker removes locations. Needs full access.
   */
  pickFromAlbums: ((selectionLimit: number) => Promise<PickedAssets>) | null;
  /** False when the asset is deleted or outside a limited grant. Needs permission. */
  hasAsset(assetUri: string): Promise<boolean>;
  /** An upright JPEG whose long side is at most `maxSizePx`. Rejects when the photo cannot be loaded. */
  loadJpeg(assetUri: string, maxSizePx: number): Promise<Uint8Array>;
  /**
   * Calls `listener` when the library changes. Returns the unsubscribe function. Needs permission:
   * without it iOS shows the permission prompt.
   */
  subscribe(listener: () => void): () => void;

  saveVideo(fileUri: string): Promise<'saved' | 'denied'>;
}
