import type { ImageFormat } from '@shopify/react-native-skia';

import type { ExportStep } from '@/services/export/ExportStep';
import type { Graphics } from '@/services/graphics/Graphics';
import { createExportStore, type ExportRequest } from '@/stores/exportStore';
import { loadProjectStore } from '@/stores/projectStore';
import type { ProjectDocument } from '@/types';

import { createFakeDevice } from '../dev/fakes/createFakeDevice';
import { createFakeExportFiles } from '../dev/fakes/createFakeExportFiles';
import { createFakePhotoLibrary } from '../dev/fakes/createFakePhotoLibrary';
import { createFakeTileSource } from '../dev/fakes/createFakeTileSource';
import { createFakeVideoEncoder } from '../dev/fakes/createFakeVideoEncoder';
import { buildDocument, createIdSequence } from './builders';
import { createMemoryStorage } from './storage/createMemoryStorage';

const FORMAT_PNG: ImageFormat.PNG = 4;

export function encodeSolidImage({ skia }: Graphics, sizePx: number): Uint8Array {
  const surface = skia.Surface.Make(sizePx, sizePx)!;
  surface.getCanvas().clear(skia.Color('teal'));
  const bytes = surface.makeImageSnapshot().encodeToBytes(FORMAT_PNG);
  surface.dispose();
  return bytes;
}

/** An export store on fakes, with one open project. It draws only a corner of each frame. */
export async function createExportFixture(
  graphics: Graphics,
  document: ProjectDocument = buildDocument(),
) {
  const imageBytes = encodeSolidImage(graphics, 8);
  const exportFiles = createFakeExportFiles();
  const services = {
    createId: createIdSequence('job'),
    device: createFakeDevice(),
    exportFiles,
    graphics: { ...graphics, createFrameSurface: () => graphics.skia.Surface.Make(16, 16)! },
    photoLibrary: createFakePhotoLibrary({
      assets: document.journey.photos.map(({ assetUri }) => ({
        assetUri,
        location: null,
        creationTime: null,
        exif: null,
      })),
      loadJpeg: async () => imageBytes,
    }),
    tileSource: createFakeTileSource({ drawTile: () => imageBytes }),
    videoEncoder: createFakeVideoEncoder(exportFiles),
  };
  const projectId = document.project.id;
  const storage = await createMemoryStorage();
  await storage.projects.saveDocument(document, null);
  const projectStore = await loadProjectStore({ ...services, repository: storage.projects });
  await projectStore.getState().openProject(projectId);
  const store = createExportStore({ services, storage, projectStore });

  function startExport(overrides: Partial<ExportRequest> = {}) {
    return store
      .getState()
      .startExport({ projectId, orientation: 'vertical', fps: 30, ...overrides });
  }

  /** Resolves at the next step of `kind` that has reached `minProgress`. */
  function waitForStep(kind: ExportStep['kind'], minProgress = 0): Promise<ExportStep> {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(({ step }) => {
        if (step?.kind !== kind || ('progress' in step && step.progress < minProgress)) return;
        unsubscribe();
        resolve(step);
      });
    });
  }

  return { ...services, services, storage, projectStore, store, startExport, waitForStep };
}
