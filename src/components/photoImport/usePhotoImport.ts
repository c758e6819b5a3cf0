import { useEffect, useRef, useState } from 'react';

import {
  importPhotos,
  type ImportRequest,
  type ImportResult,
} from '@/services/photoImport/importPhotos';
import { useApp } from '@/stores/AppContext';
import { describeSaveError } from '@/stores/describeSaveError';

export type ImportStep =
  | { kind: 'choosing' }
  | { kind: 'askingForLocations'; request: ImportRequest }
  | { kind: 'reading' | 'saving'; request: ImportRequest; readCount: number };

/** Runs an import. Every failure returns to the picker, with a message and the selection intact. */
export function usePhotoImport(onImport: (result: ImportResult) => Promise<void> | void) {
  const { services, snackbarStore, libraryStore } = useApp();
  const [step, setStep] = useState<ImportStep>({ kind: 'choosing' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelImport() {
    controllerRef.current?.abort();
    controllerRef.current = null;
    setStep({ kind: 'choosing' });
  }

  function failImport(message: string) {
    cancelImport();
    snackbarStore.getState().showMessage(message);
  }

  async function readPhotos(request: ImportRequest) {
    if (controllerRef.current) return;
    const controller = (controllerRef.current = new AbortController());
    snackbarStore.getState().dismissMessage();
    setStep({ kind: 'reading', request, readCount: 0 });
    try {
      const result = await importPhotos(services.photoLibrary, request, {
        signal: controller.signal,
        onProgress: (readCount) => setStep({ kind: 'reading', request, readCount }),
      });
      if (!result) return;
      if (result.unreadableCount === result.photos.length) {
        return failImport('We couldn’t read those photos. Check that they open in your gallery.');
      }
      setStep({ kind: 'saving', request, readCount: result.photos.length });
      await onImport(result);
    } catch (error) {
      failImport(describeSaveError(error));
    }
  }

  function startImport(request: ImportRequest) {
    if (libraryStore.getState().hasLocationAccess) void readPhotos(request);
    else setStep({ kind: 'askingForLocations', request });
  }

  return { step, startImport, readPhotos, cancelImport };
}
