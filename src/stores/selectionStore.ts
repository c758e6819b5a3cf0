import { createStore } from 'zustand';

import { spreadOverDays } from '@/journey/selection/spreadOverDays';
import type { LibraryAsset } from '@/services/photoLibrary/PhotoLibrary';

/** By asset URI, in the order of selection. */
export type Selection = ReadonlyMap<string, LibraryAsset>;

export interface SelectionState {
  selection: Selection;
  /** How many photos the project can still take. */
  capacity: number;
  /** Photos that the project holds already. They cannot be selected. */
  importedUris: ReadonlySet<string>;
  /** Adds as many as fit to `base`, by default the selection. Returns whether all of them did. */
  selectAssets(assets: LibraryAsset[], base?: Selection): boolean;
  deselectAssets(assets: LibraryAsset[], base?: Selection): void;
  /** Adds photos spread over `days` to `base`, up to the capacity. Returns whether all of them fit. */
  selectDays(days: LibraryAsset[][], base?: Selection): boolean;
  clearSelection(): void;
}

/** The picker's selection. Each grid cell subscribes to its own entry, so a tap renders one cell. */
export function createSelectionStore(capacity: number, importedUris: ReadonlySet<string>) {
  function listSelectable(assets: LibraryAsset[], base: Selection) {
    return assets.filter(({ assetUri }) => !base.has(assetUri) && !importedUris.has(assetUri));
  }

  return createStore<SelectionState>((set, get) => ({
    selection: new Map(),
    capacity,
    importedUris,

    selectAssets(assets, base = get().selection) {
      const selectableAssets = listSelectable(assets, base);
      const addedAssets = selectableAssets.slice(0, capacity - base.size);
      const selection = new Map(base);
      addedAssets.forEach((asset) => selection.set(asset.assetUri, asset));
      set({ selection });
      return addedAssets.length === selectableAssets.length;
    },

    deselectAssets(assets, base = get().selection) {
      const selection = new Map(base);
      assets.forEach(({ assetUri }) => selection.delete(assetUri));
      set({ selection });
    },

    selectDays(days, base = get().selection) {
      const selectableDays = days.map((assets) => listSelectable(assets, base));
      const addedAssets = spreadOverDays(selectableDays, capacity - base.size);
      get().selectAssets(addedAssets, base);
      return addedAssets.length === selectableDays.reduce((sum, day) => sum + day.length, 0);
    },

    clearSelection: () => set({ selection: new Map() }),
  }));
}

export type SelectionStore = ReturnType<typeof createSelectionStore>;
