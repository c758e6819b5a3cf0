// An in-memory expo-file-system, for the tests of the phone adapters that wrap it.
import { PathUtilities } from '../../node_modules/expo-file-system/src/pathUtilities';

export const fileContents = new Map<string, Uint8Array>();
export const directoryUris = new Set<string>();

export const Paths = { cache: 'file:///cache/', availableDiskSpace: 5_000_000_000 };

class Entry {
  readonly uri: string;

  constructor(...parts: (string | Entry)[]) {
    // The library's own join, which does the percent-encoding.
    this.uri = PathUtilities.join(
      ...parts.map((part) => (typeof part === 'string' ? part : part.uri)),
    );
  }

  get exists() {
    return this.listUris().length > 0;
  }

  delete() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    for (const uri of this.listUris()) {
      fileContents.delete(uri);
      directoryUris.delete(uri);
    }
  }

  private listUris() {
    return [...fileContents.keys(), ...directoryUris].filter(
      (uri) => uri === this.uri || uri.startsWith(`${this.uri}/`),
    );
  }
}

export class File extends Entry {
  async bytes() {
    const bytes = fileContents.get(this.uri);
    if (!bytes) throw new Error(`${this.uri} does not exist`);
    return bytes;
  }
}

export class Directory extends Entry {
  create() {
    directoryUris.add(this.uri);
  }
}

export function writeFile(uri: string, bytes = new Uint8Array([1])) {
  fileContents.set(uri, bytes);
}

beforeEach(() => {
  fileContents.clear();
  directoryUris.clear();
});
