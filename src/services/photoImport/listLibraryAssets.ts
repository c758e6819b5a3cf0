import type { LibraryAsset, PhotoLibrary } from '../photoLibrary/PhotoLibrary';

/** The first page fills the screen at once. Later pages grow, to keep the number of queries low. */
const FIRST_PAGE_SIZE = 200;
const MAX_PAGE_SIZE = 4000;

interface ListOptions {
  signal: AbortSignal;
  /** Receives all the assets so far, newest first and without duplicates. */
  onPage: (assets: LibraryAsset[], isComplete: boolean) => void;
}

/** Lists the whole library, a page at a time. */
export async function listLibraryAssets(
  photoLibrary: Pick<PhotoLibrary, 'listAssets'>,
  { signal, onPage }: ListOptions,
): Promise<void> {
  const assetsByUri = new Map<string, LibraryAsset>();
  let offset = 0;
  let limit = FIRST_PAGE_SIZE;
  let isComplete = false;
  let reportedCount = 0;
  while (!isComplete) {
    const page = await photoLibrary.listAssets({ offset, limit });
    if (signal.aborted) return;
    page.forEach((asset) => assetsByUri.set(asset.assetUri, asset));
    isComplete = page.length < limit;
    // The picker lays out every asset at each report, so doubling keeps the total work linear.
    if (isComplete || assetsByUri.size >= 2 * reportedCount) {
      reportedCount = assetsByUri.size;
      onPage([...assetsByUri.values()], isComplete);
    }
    offset += limit;
    limit = Math.min(limit * 4, MAX_PAGE_SIZE);
  }
}
