// expo-media-library as its native code behaves, for the tests of the photo library adapter.
import { Platform } from './mockReactNative';

export { AssetField } from '../../node_modules/expo-media-library/src/types/AssetField';
export { MediaType } from '../../node_modules/expo-media-library/src/types/MediaType';

interface StoredAsset {
  mediaType?: 'image' | 'video';
  creationTime?: number;
  location?: { latitude: number; longitude: number };
  exif?: Record<string, unknown>;
}

export const storedAssets = new Map<string, StoredAsset>();
export const downloadedAssetIds: string[] = [];
export const libraryListeners = new Set<() => void>();

export function createNativeError(code: string) {
  return Object.assign(new Error('Call to a native function has been rejected'), { code });
}

export function buildPermissionResponse(
  accessPrivileges: 'all' | 'limited' | 'none',
  canAskAgain = true,
) {
  const granted = accessPrivileges !== 'none';
  const status = granted ? 'granted' : canAskAgain ? 'undetermined' : 'denied';
  return { granted, status, canAskAgain, accessPrivileges, expires: 'never' };
}

export const getPermissionsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const presentPermissionsPicker = jest.fn();

export function addListener(listener: () => void) {
  libraryListeners.add(listener);
  return { remove: () => libraryListeners.delete(listener) };
}

export class Asset {
  static create = jest.fn();

  constructor(readonly id: string) {}

  async getShape() {
    if (!storedAssets.has(this.id)) throw createNativeError('ERR_ASSET_NOT_FOUND');
    return null;
  }

  async getLocation() {
    return this.requireAsset().location ?? null;
  }

  async getCreationTime() {
    const asset = Platform.OS === 'ios' ? this.requireAsset() : storedAssets.get(this.id);
    return asset?.creationTime ?? null;
  }

  async getExif() {
    if (Platform.OS === 'ios') downloadedAssetIds.push(this.id);
    return this.requireAsset().exif ?? {};
  }

  private requireAsset() {
    const asset = storedAssets.get(this.id);
    if (asset) return asset;
    throw createNativeError(Platform.OS === 'ios' ? 'ERR_ASSET_NOT_FOUND' : 'ERR_UNEXPECTED');
  }
}

export class Query {
  private rows = [...storedAssets].map(([id, { mediaType = 'image', creationTime = null }]) => ({
    id,
    mediaType,
    creationTime,
  }));
  private page = { offset: 0, limit: Infinity };

  eq = (field: 'mediaType', value: string) =>
    Object.assign(this, { rows: this.rows.filter((row) => row[field] === value) });
  limit = (limit: number) => Object.assign(this, { page: { ...this.page, limit } });
  offset = (offset: number) => Object.assign(this, { page: { ...this.page, offset } });

  orderBy({ key, ascending }: { key: 'creationTime'; ascending: boolean }) {
    this.rows.sort((a, b) => ((a[key] ?? 0) - (b[key] ?? 0)) * (ascending ? 1 : -1));
    return this;
  }

  async exeForMetadata() {
    return this.rows.slice(this.page.offset, this.page.offset + this.page.limit);
  }
}

beforeEach(() => {
  storedAssets.clear();
  libraryListeners.clear();
  downloadedAssetIds.length = 0;
  getPermissionsAsync.mockReset().mockResolvedValue(buildPermissionResponse('none'));
  requestPermissionsAsync.mockReset().mockResolvedValue(buildPermissionResponse('all'));
  presentPermissionsPicker.mockReset();
  Asset.create.mockReset();
});
