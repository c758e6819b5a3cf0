import { Directory, Paths, type File } from 'expo-file-system';

import { deleteIfExists } from '../deleteIfExists';
import { createTileDirectory, type TileDirectory } from './createTileDirectory';

/** Holds the 800 tiles of the longest export at 500 kB each. */
export const MAX_CACHE_BYTES = 400_000_000;

export interface TileStore {
  cache: TileDirectory;
  /** Searches the cache, then the retained tiles of every project. */
  findFile(key: string): File | null;
  deleteTile(key: string): void;
  retainTiles(projectId: string, keys: string[]): Promise<void>;
  releaseTiles(projectId: string): void;
}

/**
 * Tiles on disk: a bounded cache, and a copy for each offline project under `Paths.document`,
 * which the system does not purge.
 */
export function createTileStore(): TileStore {
  const cache = createTileDirectory(new Directory(Paths.cache, 'map-tiles'), MAX_CACHE_BYTES);
  const offlineRoot = new Directory(Paths.document, 'offline-map-tiles');
  const tilesByProjectId = new Map<string, TileDirectory>();

  function getProjectTiles(projectId: string) {
    const projectTiles =
      tilesByProjectId.get(projectId) ?? createTileDirectory(new Directory(offlineRoot, projectId));
    tilesByProjectId.set(projectId, projectTiles);
    return projectTiles;
  }

  function listDirectories() {
    return [cache, ...tilesByProjectId.values()];
  }

  function findFile(key: string) {
    for (const directory of listDirectories()) {
      const file = directory.findFile(key);
      if (file) return file;
    }
    return null;
  }

  if (offlineRoot.exists) {
    for (const item of offlineRoot.list()) {
      if (item instanceof Directory) getProjectTiles(item.name);
    }
  }

  return {
    cache,
    findFile,
    deleteTile(key) {
      for (const directory of listDirectories()) {
        directory.deleteTiles((candidateKey) => candidateKey === key);
      }
    },
    async retainTiles(projectId, keys) {
      const projectTiles = getProjectTiles(projectId);
      const retainedKeys = new Set(keys);
      projectTiles.deleteTiles((key) => !retainedKeys.has(key));
      for (const key of retainedKeys) {
        // `releaseTiles` was called during the previous copy.
        if (tilesByProjectId.get(projectId) !== projectTiles) return;
        const source = projectTiles.findFile(key) ? null : findFile(key);
        if (source) await projectTiles.addCopy(source);
      }
    },
    releaseTiles(projectId) {
      tilesByProjectId.delete(projectId);
      deleteIfExists(new Directory(offlineRoot, projectId));
    },
  };
}
