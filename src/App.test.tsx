import { act, render, screen } from '@testing-library/react-native';

import { NewerDatabaseError } from '@/services/storage/Storage';

import { buildDocument } from '../test/builders';
import { prepareApp, pressControl, renderTimeline } from '../test/renderApp';
import { App } from './App';

afterEach(() => jest.restoreAllMocks());

test('opens the projects on Retry after the database failed to open', async () => {
  const { services } = await prepareApp({ documents: [buildDocument()] });
  jest.spyOn(services, 'openStorage').mockRejectedValueOnce(new Error('disk I/O error'));
  render(<App services={services} />);
  await screen.findByText('We couldn’t open your reels');

  await pressControl('Retry');

  expect(await screen.findByText('Lisbon to Porto')).toBeOnTheScreen();
});

test('asks for an update when the database is from a newer version', async () => {
  const { services } = await prepareApp();
  jest.spyOn(services, 'openStorage').mockRejectedValue(new NewerDatabaseError(2, 1));

  render(<App services={services} />);

  expect(await screen.findByText('Update Milereel to continue')).toBeOnTheScreen();
});

test('shows no screen with a map until telemetry is applied', async () => {
  const { services, mapProvider } = await prepareApp({ documents: [buildDocument()] });
  mapProvider.suspendCalls();
  render(<App services={services} />);
  await act(() => new Promise((resolve) => setTimeout(resolve, 50)));
  expect(screen.getByLabelText('Opening Milereel')).toBeOnTheScreen();

  mapProvider.resumeCalls();

  expect(await screen.findByText('Your reels')).toBeOnTheScreen();
});

test('returns to the projects after a screen fails to render', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { services, startApp } = await prepareApp({ documents: [buildDocument()] });
  services.mapProvider.MapView = () => {
    throw new Error('The map failed');
  };
  await startApp();
  await pressControl(/^Lisbon to Porto/);

  await pressControl('Back to your reels');

  expect(await screen.findByRole('button', { name: /^Lisbon to Porto/ })).toBeOnTheScreen();
});

test('allows rotation only while the preview is open', async () => {
  const { device } = await renderTimeline(buildDocument());

  await pressControl('Preview');
  expect(device.isRotationAllowed.getValue()).toBe(true);
  await pressControl(/^Close/);

  expect(device.isRotationAllowed.getValue()).toBe(false);
});
