import { groupAssetsByDay } from './groupAssetsByDay';

const buildAsset = (assetUri, day, hour) => ({
  assetUri,
  creationTime: new Date(2026, 5, day, hour).getTime(),
});

test("starts a new day at midnight in the phone's zone, with its photos oldest first", () => {
  const assets = [buildAsset('c', 12, 0), buildAsset('b', 11, 23), buildAsset('a', 11, 0)];

  expect(groupAssetsByDay(assets)).toEqual([
    { date: Date.UTC(2026, 5, 12), assets: [assets[0]] },
    { date: Date.UTC(2026, 5, 11), assets: [assets[2], assets[1]] },
  ]);
});

test('puts photos without a date last', () => {
  const undatedAsset = { assetUri: 'undated', creationTime: null };

  const days = groupAssetsByDay([undatedAsset, buildAsset('a', 11, 12)]);

  expect(days.at(-1)).toEqual({ date: null, assets: [undatedAsset] });
});
