import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteIfExists } from '../deleteIfExists';
import type { ExportFiles } from './ExportFiles';
import { getVideoFileName } from './videoFileName';

/** In the cache directory, which neither platform backs up. */
function getExportDirectory(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const phoneExportFiles: ExportFiles = {
  createVideoUri(title) {
    const directory = getExportDirectory();
    directory.create({ intermediates: true, idempotent: true });
    // File percent-encodes the name.
    return new File(directory, getVideoFileName(title)).uri;
  },

  deleteVideos: () => deleteIfExists(getExportDirectory()),

  getAvailableBytes: () => Paths.availableDiskSpace,

  shareVideo: (fileUri) => shareAsync(fileUri, { mimeType: 'video/mp4', UTI: 'public.mpeg-4' }),
};
