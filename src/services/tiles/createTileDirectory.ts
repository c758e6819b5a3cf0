import { File, type Directory } from 'expo-file-system';

import { deleteIfExists } from '../deleteIfExists';

/** Mapbox's terms limit caching on a device to 30 days. */
export const MAX_TILE_AGE_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * `<key>_<downloadedAt>_<byteCount>.png`. With the metadata in the name, one listing indexes the
 * directory, and a copy keeps the age of its source.
 */
const FILE_NAME_PATTERN = /^([\w-]+)_(\d+)_(\d+)\.png$/;

interface TileEntry {
  fileName: string;
  key: string;
  downloadedAt: number;
  byteCount: number;
}

export interface TileDirectory {
  /** Null when the tile is absent or expired. Marks the tile as recently used. */
  findFile(key: string): File | null;
  /** A new path in the directory. A file left there is deleted at the next launch. */
  createTemporaryFile(): File;
  /** Renames a complete download from `createTemporaryFile`. */
  addDownload(key: string, temporaryFile: File): void;
  /** Copies a file that `findFile` of another directory returned. */
  addCopy(source: File): Promise<void>;
  deleteTiles(shouldDelete: (key: string) => boolean): void;
}

function parseFileName(fileName: string): TileEntry | null {
  const [, key, downloadedAt, byteCount] = FILE_NAME_PATTERN.exec(fileName) ?? [];
  if (!key) return null;
  return { fileName, key, downloadedAt: Number(downloadedAt), byteCount: Number(byteCount) };
}

/** The absolute value also expires a tile that was downloaded while the clock was far ahead. */
function isExpired({ downloadedAt }: TileEntry): boolean {
  return Math.abs(Date.now() - downloadedAt) > MAX_TILE_AGE_MS;
}

/** Indexes the tiles in `directory`, and deletes its expired tiles and partial files. */
export function createTileDirectory(directory: Directory, maxBytes = Infinity): TileDirectory {
  /** Insertion order is the eviction order. */
  const entries = new Map<string, TileEntry>();
  let totalBytes = 0;
  let temporaryFileCount = 0;

  function deleteEntry(entry: TileEntry) {
    entries.delete(entry.key);
    totalBytes -= entry.byteCount;
    deleteIfExists(new File(directory, entry.fileName));
  }

  function addEntry(entry: TileEntry) {
    const previousEntry = entries.get(entry.key);
    if (previousEntry) deleteEntry(previousEntry);
    entries.set(entry.key, entry);
    totalBytes += entry.byteCount;
    for (const oldestEntry of entries.values()) {
      if (totalBytes <= maxBytes) break;
      deleteEntry(oldestEntry);
    }
  }

  function indexFiles() {
    const validEntries: TileEntry[] = [];
    for (const item of directory.exists ? directory.list() : []) {
      const entry = parseFileName(item.name);
      if (entry && !isExpired(entry)) validEntries.push(entry);
      else item.delete();
    }
    validEntries.sort((first, second) => first.downloadedAt - second.downloadedAt);
    validEntries.forEach(addEntry);
  }

  function findFile(key: string) {
    const entry = entries.get(key);
    if (!entry) return null;
    const file = new File(directory, entry.fileName);
    // The system can purge a cache directory while the app runs.
    if (isExpired(entry) || !file.exists) {
      deleteEntry(entry);
      return null;
    }
    entries.delete(key);
    entries.set(key, entry);
    return file;
  }

  function createTemporaryFile() {
    directory.create({ intermediates: true, idempotent: true });
    return new File(directory, `${++temporaryFileCount}.partial`);
  }

  function commitFile(temporaryFile: File, fileName: string) {
    const entry = parseFileName(fileName);
    if (!entry) throw new Error(`fileName ${fileName} does not match ${FILE_NAME_PATTERN}`);
    temporaryFile.moveSync(new File(directory, fileName));
    addEntry(entry);
  }

  indexFiles();

  return {
    findFile,
    createTemporaryFile,
    addDownload(key, temporaryFile) {
      commitFile(temporaryFile, `${key}_${Date.now()}_${temporaryFile.size}.png`);
    },
    async addCopy(source) {
      const temporaryFile = createTemporaryFile();
      await source.copy(temporaryFile);
      commitFile(temporaryFile, source.name);
    },
    deleteTiles(shouldDelete) {
      for (const entry of entries.values()) {
        if (shouldDelete(entry.key)) deleteEntry(entry);
      }
    },
  };
}
