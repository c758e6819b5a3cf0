import type { Services } from '@/services/Services';
import { type AppModel, startApp } from '@/stores/startApp';
import type { ProjectDocument } from '@/types';

const runningApps: AppModel[] = [];

afterEach(() => {
  runningApps.splice(0).forEach((app) => app.stopApp());
  jest.useRealTimers();
});

/** The stores and their background work without any screen. It stops when the test ends. */
export async function startTestApp(services: Services) {
  const app = await startApp(services);
  runningApps.push(app);
  const { projectStore } = app;
  const getDocument = (projectId = 'project-1') => projectStore.getState().documents[projectId]!;

  function waitForDocument(isExpected: (document: ProjectDocument) => boolean, projectId?: string) {
    return new Promise<ProjectDocument>((resolve) => {
      const checkDocument = () => {
        const document = getDocument(projectId);
        if (document && isExpected(document)) resolve(document);
      };
      projectStore.subscribe(checkDocument);
      checkDocument();
    });
  }

  return { ...app, projects: projectStore.getState(), getDocument, waitForDocument };
}
