import { act, fireEvent, screen } from '@testing-library/react-native';

import type { Coordinates, ProjectDocument } from '@/types';

import type { TestServiceOptions } from '../createTestServices';
import type { MapRecording } from '../RecordingMapView';
import { pressControl, renderTimeline } from '../renderApp';

/** From the empty landing screen, imports every photo in the library. */
export async function importAllPhotos() {
  await pressControl('Create your first reel');
  await pressControl('Select all');
  await pressControl(/^Build route from/);
}

export async function tapMap(map: MapRecording, coordinates: Coordinates) {
  await screen.findByTestId('stop-map');
  act(() => map.pressMap(coordinates));
}

export async function typeText(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Saves the stop, and waits for the timeline. */
export async function saveStop() {
  await pressControl('Save stop');
  await screen.findByRole('button', { name: 'Export' });
}

/** The whole app on fakes, in the editor of the first stop. */
export async function renderStopEditor(document: ProjectDocument, options?: TestServiceOptions) {
  const app = await renderTimeline(document, options);
  await pressControl(/^Stop 1: /);
  await screen.findByLabelText('Stop name');
  return app;
}
