import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { createPhoneServices } from '@/services/createPhoneServices';
import { getEnvironment } from '@/services/environment';
import { asyncSettingsStorage } from '@/services/settings/asyncSettingsStorage';
import { DEFAULT_SETTINGS } from '@/types';

// Only native code is replaced. jest-expo already mocks the other Expo modules.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@rnmapbox/maps', () => ({
  setAccessToken: jest.fn(async () => {}),
  setTelemetryEnabled: jest.fn(),
}));
jest.mock('@shopify/react-native-skia', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-media-library', () => jest.requireActual('./mockMediaLibrary'));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: () => [{ languageTag: 'en-GB', measurementSystem: 'uk' }],
  getCalendars: () => [{ firstWeekday: 2 }],
}));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: false, isInternetReachable: false }),
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.requireActual('../storage/createMemoryDatabase').createMemoryDatabase,
}));
jest.mock('../../modules/video-encoder', () => ({ nativeVideoEncoder: {} }));

async function startPhoneApp(mapboxAccessToken: string) {
  process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN = mapboxAccessToken;
  render(<App services={createPhoneServices(getEnvironment())} />);
  await screen.findByRole('button', { name: 'Create your first reel' });
}

// The tile source schedules its cleanup for after start-up, which is after the last test.
jest.useFakeTimers({ advanceTimers: true });

beforeEach(() => jest.clearAllMocks());

test('starts without a Mapbox token, and never calls Mapbox', async () => {
  await startPhoneApp('');

  expect(setAccessToken).not.toHaveBeenCalled();
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
});

test('starts with a Mapbox token, and passes it to Mapbox', async () => {
  await startPhoneApp('pk.test');

  expect(setAccessToken).toHaveBeenCalledWith('pk.test');
});

test('applies a saved telemetry opt-out at launch', async () => {
  await asyncSettingsStorage.saveSettings({ ...DEFAULT_SETTINGS, telemetryEnabled: false });

  await startPhoneApp('pk.test');

  expect(jest.mocked(setTelemetryEnabled).mock.calls).toEqual([[false]]);
});
