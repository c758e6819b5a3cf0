import type { Directory, File } from 'expo-file-system';

/** expo-file-system's `delete` throws when the file or directory is absent. */
export function deleteIfExists(entry: File | Directory) {
  if (entry.exists) entry.delete();
}
