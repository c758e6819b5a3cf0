import { rejectOnAbort } from '../abort';

/** Resolves to whether the download succeeded; must not reject. */
type Download = (signal: AbortSignal) => Promise<boolean>;

interface SharedDownload {
  controller: AbortController;
  result: Promise<boolean>;
  callerCount: number;
}

/** Resolves to false at the abort. */
function raceWithAbort(result: Promise<boolean>, signal?: AbortSignal): Promise<boolean> {
  return signal ? rejectOnAbort(result, signal).catch(() => false) : result;
}

/** Runs one download per key, and aborts it after `timeoutMs` or once every caller has aborted. */
export function createDownloadPool(timeoutMs: number) {
  const downloads = new Map<string, SharedDownload>();

  function startDownload(key: string, download: Download): SharedDownload {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), timeoutMs);
    const result = raceWithAbort(download(controller.signal), controller.signal).finally(() =>
      clearTimeout(timer),
    );
    const sharedDownload = { controller, result, callerCount: 0 };
    downloads.set(key, sharedDownload);
    return sharedDownload;
  }

  async function joinDownload(key: string, download: Download, signal?: AbortSignal) {
    if (signal?.aborted) return false;
    const sharedDownload = downloads.get(key) ?? startDownload(key, download);
    sharedDownload.callerCount++;
    const isDownloaded = await raceWithAbort(sharedDownload.result, signal);
    if (--sharedDownload.callerCount === 0) {
      downloads.delete(key);
      sharedDownload.controller.abort();
    }
    return isDownloaded;
  }

  return { joinDownload };
}
