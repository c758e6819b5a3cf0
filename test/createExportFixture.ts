import type { ExportStep } from '@/services/export/ExportStep';
import { createExportStore, type ExportRequest } from '@/stores/exportStore';
import { loadProjectStore } from '@/stores/projectStore';
import type { ProjectDocument } from '@/types';

import { buildDocument } from './builders';
import { createTestServices } from './createTestServices';

/** An export store on fakes, with one open project. */
export async function createExportFixture(document: ProjectDocument = buildDocument()) {
  const services = await createTestServices({ documents: [document] });
  const { storage } = services;
  const projectId = document.project.id;
  const projectStore = await loadProjectStore({ ...services, repository: storage.projects });
  await projectStore.getState().openProject(projectId);
  const store = createExportStore({ services, storage, projectStore });

  function startExport(overrides: Partial<ExportRequest> = {}) {
    return store
      .getState()
      .startExport({ projectId, orientation: 'vertical', fps: 30, ...overrides });
  }

  /** Resolves at the next step of `kind`. */
  function waitForStep(kind: ExportStep['kind']): Promise<ExportStep> {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(({ step }) => {
        if (step?.kind !== kind) return;
        unsubscribe();
        resolve(step);
      });
    });
  }

  /** Starts a job and resolves once it has rendered a frame. */
  async function startRendering() {
    const completion = startExport();
    await waitForStep('frames');
    await new Promise<void>((resolve) => store.getState().subscribeToFrames(() => resolve()));
    return { completion };
  }

  return { ...services, services, projectStore, store, startExport, startRendering, waitForStep };
}
