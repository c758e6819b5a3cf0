import type { ExportFiles } from '@/services/exportFiles/ExportFiles';

import { createCallRecorder } from './createCallRecorder';
import { createObservable } from './createObservable';

export interface ExportFilesCall {
  method: 'shareVideo';
  fileUri: string;
}

export type FakeExportFiles = ReturnType<typeof createFakeExportFiles>;

const AVAILABLE_BYTES = 64e9;

/** An in-memory directory. Failures and suspension apply to `shareVideo`. */
export function createFakeExportFiles({ onShare }: { onShare?: (fileUri: string) => void } = {}) {
  const { control, recordCallOrThrow } = createCallRecorder<ExportFilesCall, Error>();
  /** Contents by file URI. A partial video is an empty file. */
  const files = new Map<string, Uint8Array<ArrayBuffer>>();
  const isStorageFull = createObservable(false);

  const exportFiles: ExportFiles = {
    createVideoUri: (title) => `memory://exports/${encodeURIComponent(title)}.mp4`,
    deleteVideos: () => files.clear(),
    getAvailableBytes: () => (isStorageFull.getValue() ? 0 : AVAILABLE_BYTES),
    async shareVideo(fileUri) {
      await recordCallOrThrow({ method: 'shareVideo', fileUri });
      if (!files.has(fileUri)) throw new Error(`fileUri ${fileUri} does not exist`);
      onShare?.(fileUri);
    },
  };
  return { ...exportFiles, ...control, files, isStorageFull };
}
