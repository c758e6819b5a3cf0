import { createFakePhotoLibrary } from '../../../dev/fakes/createFakePhotoLibrary';
import { buildVisit } from '../../../test/builders';
import { listLibraryAssets } from './listLibraryAssets';

test('lists a library of several pages whole', async () => {
  const photoLibrary = createFakePhotoLibrary({ assets: buildVisit(null, 0, 1500) });
  const pages = [];

  await listLibraryAssets(photoLibrary, {
    signal: new AbortController().signal,
    onPage: (assets, isComplete) => pages.push([assets.length, isComplete]),
  });

  expect(pages).toEqual([
    [200, false],
    [1000, false],
    [1500, true],
  ]);
});

test('lists an asset once when two pages hold it', async () => {
  const firstPage = buildVisit(null, 0, 200);
  const listAssets = jest.fn().mockResolvedValueOnce(firstPage).mockResolvedValue([firstPage[199]]);
  const onPage = jest.fn();

  await listLibraryAssets({ listAssets }, { signal: new AbortController().signal, onPage });

  expect(onPage).toHaveBeenLastCalledWith(firstPage, true);
});
