import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import type { ProjectDocument } from '@/types';

import { createTestServices, type TestServiceOptions } from './createTestServices';
import { createRecordingMapView } from './RecordingMapView';

type Name = string | RegExp;

/** Waits for the control, then presses it. */
export async function pressControl(name: Name, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

/** Creates the fakes without starting the app, for a test that injects a fault first. */
export async function prepareApp(options: TestServiceOptions = {}) {
  const map = createRecordingMapView();
  const services = await createTestServices({ ...options, MapView: map.MapView });

  /** Resolves on the landing screen. */
  async function startApp() {
    render(<App services={services} />);
    await screen.findByRole('button', { name: 'Menu' });
  }

  async function restartApp() {
    screen.unmount();
    await startApp();
  }

  /** The most recently updated project, as it is in the database. */
  async function loadDocument(): Promise<ProjectDocument> {
    const [summary] = await services.storage.projects.listSummaries();
    return (await services.storage.projects.loadDocument(summary!.id))!;
  }

  return { ...services, services, map, startApp, restartApp, loadDocument };
}

/** The whole app on fakes, at the landing screen. */
export async function renderApp(options: TestServiceOptions = {}) {
  const app = await prepareApp(options);
  await app.startApp();
  return app;
}

/** The whole app on fakes, at the timeline of `document`. */
export async function renderTimeline(document: ProjectDocument, options: TestServiceOptions = {}) {
  const app = await renderApp({ ...options, documents: [document] });
  await pressControl(/, .*\d+ stops?$/);
  await screen.findByRole('button', { name: 'Export' });
  return app;
}
