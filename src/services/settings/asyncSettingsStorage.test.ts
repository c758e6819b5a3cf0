import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_SETTINGS, type Settings } from '@/types';

import { asyncSettingsStorage } from './asyncSettingsStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(() => AsyncStorage.clear());

test('gives the defaults on a fresh install', async () => {
  expect(await asyncSettingsStorage.loadSettings()).toEqual(DEFAULT_SETTINGS);
});

test('loads what was saved', async () => {
  const settings: Settings = { telemetryEnabled: false, defaultVehicle: 'bike', seenGuide: true };

  await asyncSettingsStorage.saveSettings(settings);

  expect(await asyncSettingsStorage.loadSettings()).toEqual(settings);
});

test.each(['{"telemetryEna', 'null', '{}', '{"telemetryEnabled":"no"}'])(
  'keeps telemetry off when the stored value is %s',
  async (json) => {
    await AsyncStorage.setItem('settings', json);

    expect((await asyncSettingsStorage.loadSettings()).telemetryEnabled).toBe(false);
  },
);

test('keeps telemetry off when reading fails', async () => {
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('disk I/O error'));

  expect((await asyncSettingsStorage.loadSettings()).telemetryEnabled).toBe(false);
});

test('keeps the valid settings beside an invalid one', async () => {
  await AsyncStorage.setItem(
    'settings',
    '{"telemetryEnabled":true,"defaultVehicle":"rocket","seenGuide":true}',
  );

  expect(await asyncSettingsStorage.loadSettings()).toEqual({
    telemetryEnabled: true,
    defaultVehicle: 'car',
    seenGuide: true,
  });
});
