/** What the photo library reports for one asset, before validation. */
export interface AssetReading {
  assetUri: string;
  location: { latitude: number; longitude: number } | null;
  /** Unix milliseconds. */
  creationTime: number | null;
  /** Flat on Android and from the iOS system picker, or nested under `{Exif}` and `{GPS}`. */
  exif: Record<string, unknown> | null;
}

/** Where and when a photo was taken. `lat` and `lon` are both set or both null. */
export interface PhotoMetadata {
  /** The library id, which identifies the photo. */
  assetUri: string;
  /** Unix milliseconds. */
  takenAt: number | null;
  lat: number | null;
  lon: number | null;
}

export interface Photo extends PhotoMetadata {
  id: string;
  /** Null while the photo is Unplaced. */
  stopId: string | null;
  /** Contiguous from 0 within a stop; 0 while the photo is Unplaced. */
  orderInStop: number;
  importOrder: number;
  /** The asset was deleted from the library, or is outside a limited grant. */
  isMissing: boolean;
  /** The user chose `stopId`, so regrouping keeps it. */
  isMovedByUser: boolean;
}
