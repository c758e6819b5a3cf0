import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Reads a bundled asset. `Skia.Data.fromURI` is avoided: a failed read never settles on Android. */
export async function readAssetBytes(assetModule: number): Promise<Uint8Array> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (localUri === null) throw new Error(`Asset "${name}" has no localUri after its download`);
  return new File(localUri).bytes();
}
