import type { PhotoLibrary, PhotoPermission } from '@/services/photoLibrary/PhotoLibrary';
import type { AssetReading } from '@/types';

import { createCallRecorder } from './createCallRecorder';
import { createObservable } from './createObservable';

export interface FakeAsset extends AssetReading {
  /** `readAsset` and `loadJpeg` reject. */
  isUnreadable?: boolean;
}

export interface FakeLibraryState {
  assets: FakeAsset[];
  /** `locationWithheld` is full access on an Android phone that removes the photos' locations. */
  permission: 'notAsked' | 'full' | 'limited' | 'denied' | 'locationWithheld';
  /** The user's answer to the permission dialog. */
  permissionAnswer: 'full' | 'limited' | 'denied';
  /** The user's answer to the dialog for photo locations. */
  grantsLocationAccess: boolean;
  /** A limited grant covers this many assets from the start of `assets`. */
  limitedAssetCount: number;
  /** What the user picks in the system picker. */
  albumAssetUris: string[];
  saveResult: 'saved' | 'denied';
}

export type PhotoLibraryCall =
  | { method: 'listAssets' | 'pickFromAlbums' }
  | { method: 'readAsset' | 'loadJpeg'; assetUri: string }
  | { method: 'saveVideo'; fileUri: string };

interface FakePhotoLibraryOptions extends Partial<FakeLibraryState> {
  /** Without it `loadJpeg` resolves to no bytes. */
  loadJpeg?: PhotoLibrary['loadJpeg'];
  /** Whether the system picker is offered, as on iOS. */
  hasAlbums?: boolean;
  onSave?: (fileUri: string) => void;
}

export type FakePhotoLibrary = ReturnType<typeof createFakePhotoLibrary>;

const PERMISSIONS: Record<FakeLibraryState['permission'], PhotoPermission> = {
  notAsked: { access: 'none', canAskAgain: true },
  full: { access: 'all', canAskAgain: true },
  limited: { access: 'limited', canAskAgain: true },
  denied: { access: 'none', canAskAgain: false },
  locationWithheld: { access: 'all', canAskAgain: true },
};

const LIMITED_ASSET_STEP = 6;

const DEFAULT_STATE: FakeLibraryState = {
  assets: [],
  permission: 'full',
  permissionAnswer: 'full',
  grantsLocationAccess: true,
  limitedAssetCount: LIMITED_ASSET_STEP,
  albumAssetUris: [],
  saveResult: 'saved',
};

function removeLocation({ exif, ...reading }: AssetReading): AssetReading {
  const tags = Object.entries(exif ?? {}).filter(([tagName]) => !tagName.includes('GPS'));
  return { ...reading, location: null, exif: exif && Object.fromEntries(tags) };
}

/** Failures and suspension apply to the methods in `PhotoLibraryCall`. */
export function createFakePhotoLibrary({
  loadJpeg = async () => new Uint8Array(),
  hasAlbums = false,
  onSave,
  ...initialState
}: FakePhotoLibraryOptions = {}) {
  const { control, recordCallOrThrow } = createCallRecorder<PhotoLibraryCall, Error>();
  const state = createObservable({ ...DEFAULT_STATE, ...initialState });

  /** Notifies the library's subscribers. */
  function setState(changes: Partial<FakeLibraryState>) {
    state.setValue({ ...state.getValue(), ...changes });
  }

  function deleteAssets(assetUris: string[]) {
    const { assets } = state.getValue();
    setState({ assets: assets.filter(({ assetUri }) => !assetUris.includes(assetUri)) });
  }

  const getPermission = () => PERMISSIONS[state.getValue().permission];
  const hasLocationAccess = () => state.getValue().permission !== 'locationWithheld';

  function listGrantedAssets(): FakeAsset[] {
    const { assets, permission, limitedAssetCount } = state.getValue();
    if (getPermission().access === 'none') throw new Error(`permission is ${permission}`);
    return permission === 'limited' ? assets.slice(0, limitedAssetCount) : assets;
  }

  function getReading(assetUri: string): AssetReading {
    const asset = listGrantedAssets().find((candidate) => candidate.assetUri === assetUri);
    if (!asset || asset.isUnreadable) throw new Error(`assetUri ${assetUri} is unreadable`);
    const { isUnreadable, ...reading } = asset;
    return hasLocationAccess() ? reading : removeLocation(reading);
  }

  async function pickFromAlbums(selectionLimit: number) {
    await recordCallOrThrow({ method: 'pickFromAlbums' });
    const assetUris = state.getValue().albumAssetUris.slice(0, selectionLimit);
    return { readings: assetUris.map(getReading), unreadableCount: 0 };
  }

  const photoLibrary: PhotoLibrary = {
    getPermission: async () => getPermission(),
    async requestPermission() {
      const { permission, permissionAnswer } = state.getValue();
      if (permission === 'notAsked') setState({ permission: permissionAnswer });
      return getPermission();
    },
    async extendLimitedAccess() {
      setState({ limitedAssetCount: state.getValue().limitedAssetCount + LIMITED_ASSET_STEP });
    },
    hasLocationAccess: async () => hasLocationAccess(),
    async requestLocationAccess() {
      if (!hasLocationAccess() && state.getValue().grantsLocationAccess) {
        setState({ permission: 'full' });
      }
      return hasLocationAccess();
    },
    async listAssets({ offset, limit }) {
      await recordCallOrThrow({ method: 'listAssets' });
      return [...listGrantedAssets()]
        .sort((a, b) => (b.creationTime ?? 0) - (a.creationTime ?? 0))
        .slice(offset, offset + limit)
        .map(({ assetUri, creationTime }) => ({ assetUri, creationTime }));
    },
    async readAsset(assetUri) {
      await recordCallOrThrow({ method: 'readAsset', assetUri });
      return getReading(assetUri);
    },
    pickFromAlbums: hasAlbums ? pickFromAlbums : null,
    hasAsset: async (assetUri) => listGrantedAssets().some((asset) => asset.assetUri === assetUri),
    async loadJpeg(assetUri, maxSizePx) {
      await recordCallOrThrow({ method: 'loadJpeg', assetUri });
      return loadJpeg(getReading(assetUri).assetUri, maxSizePx);
    },
    subscribe: state.subscribe,
    async saveVideo(fileUri) {
      await recordCallOrThrow({ method: 'saveVideo', fileUri });
      const { saveResult } = state.getValue();
      if (saveResult === 'saved') onSave?.(fileUri);
      return saveResult;
    },
  };
  return { ...photoLibrary, ...control, getState: state.getValue, setState, deleteAssets };
}
