import { screen } from '@testing-library/react-native';

import { buildVisit, LISBON } from '../../../test/builders';
import { pressControl, renderApp } from '../../../test/renderApp';
import { importAllPhotos } from '../../../test/screens/screenSteps';

test('gives a new project the default vehicle', async () => {
  const { loadDocument } = await renderApp({ assets: buildVisit(LISBON, 0, 1) });
  await pressControl('Menu');
  await pressControl(/^Default vehicle/);
  await pressControl('Bike', 'radio');
  await pressControl('Done');
  await pressControl('Back');

  await importAllPhotos();

  await screen.findByText('Lisbon', { includeHiddenElements: true });
  expect((await loadDocument()).project.defaultVehicle).toBe('bike');
});

test('opens the page for fixing the map', async () => {
  const { device } = await renderApp();
  await pressControl('Menu');
  await pressControl(/^Map credits/);

  await pressControl(/^Fix the map/, 'link');

  expect(device.calls).toContainEqual({
    method: 'openUrl',
    url: 'https://www.openstreetmap.org/fixthemap',
  });
});

test('keeps a setting and says so when it cannot be saved', async () => {
  const { settingsStorage } = await renderApp();
  jest.spyOn(settingsStorage, 'saveSettings').mockRejectedValue(new Error('disk is full'));
  await pressControl('Menu');
  await pressControl(/^Map credits/);

  await pressControl('Mapbox telemetry', 'switch');

  expect(await screen.findByText(/couldn’t save that change/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Mapbox telemetry' })).toBeChecked();
});

test('closes the guide after its fourth step', async () => {
  await renderApp();
  await pressControl('Menu');
  await pressControl(/^How it works/);

  for (const label of ['Next', 'Next', 'Next', 'Got it']) await pressControl(label);

  expect(await screen.findByText('Your photos stay here')).toBeOnTheScreen();
});
