import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { groupAssetsByDay, type LibraryDay } from '@/services/photoImport/groupAssetsByDay';
import { listLibraryAssets } from '@/services/photoImport/listLibraryAssets';
import { useApp } from '@/stores/AppContext';

interface LibraryDays {
  status: 'loading' | 'complete' | 'failed';
  days: LibraryDay[];
}

/** The library by day. It grows while it loads, and loads again when the library changes. */
export function useLibraryDays(): LibraryDays {
  const { services, libraryStore } = useApp();
  const revision = useStore(libraryStore, (state) => state.revision);
  const [library, setLibrary] = useState<LibraryDays>({ status: 'loading', days: [] });

  useEffect(() => {
    const controller = new AbortController();
    listLibraryAssets(services.photoLibrary, {
      signal: controller.signal,
      // A reload replaces a complete list only at its end, so the grid keeps its scroll position.
      onPage: (assets, isComplete) =>
        setLibrary((current) =>
          current.status === 'complete' && !isComplete
            ? current
            : { status: isComplete ? 'complete' : 'loading', days: groupAssetsByDay(assets) },
        ),
    }).catch(() => {
      if (!controller.signal.aborted) setLibrary({ status: 'failed', days: [] });
    });
    return () => controller.abort();
  }, [services, revision]);

  return library;
}
