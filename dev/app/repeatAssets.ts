import { millisecondsInDay } from 'date-fns/constants';

import type { FakeAsset } from '../fakes/createFakePhotoLibrary';

/** `assets`, then copies of them up to `assetCount`. Each round of copies is a day earlier. */
export function repeatAssets(assets: FakeAsset[], assetCount: number): FakeAsset[] {
  return Array.from({ length: assetCount }, (_, index) => {
    const asset = assets[index % assets.length]!;
    const copyIndex = Math.floor(index / assets.length);
    if (copyIndex === 0) return asset;
    return {
      assetUri: `${asset.assetUri}?copy=${copyIndex}`,
      location: asset.location,
      creationTime: asset.creationTime && asset.creationTime - copyIndex * millisecondsInDay,
      exif: null,
    };
  });
}
