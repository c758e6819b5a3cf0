import { setImmediate as flushPromises } from 'node:timers/promises';

import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { lockAsync, lockPlatformAsync, OrientationLock } from 'expo-screen-orientation';
import * as SplashScreen from 'expo-splash-screen';

import { Linking, setAndroid } from '../../../test/phone/mockReactNative';
import { createPhoneDevice } from './createPhoneDevice';

jest.mock('react-native', () => jest.requireActual('../../../test/phone/mockReactNative'));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-haptics', () => ({
  selectionAsync: jest.fn(async () => {}),
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
  ImpactFeedbackStyle: { Light: 'light' },
  NotificationFeedbackType: { Success: 'success' },
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ firstWeekday: 2 }]),
  Weekday: { SUNDAY: 1, MONDAY: 2 },
  getLocales: jest.fn(() => [{ languageTag: 'en-GB', measurementSystem: 'uk' }]),
}));
jest.mock('expo-screen-orientation', () => ({
  lockAsync: jest.fn(async () => {}),
  lockPlatformAsync: jest.fn(async () => {}),
  OrientationLock: { DEFAULT: 0, PORTRAIT_UP: 3 },
}));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(async () => true),
  hide: jest.fn(),
}));
jest.mock('./observeDeviceState', () => ({ observeIsOnline() {}, observeIsForeground() {} }));

beforeEach(() => jest.clearAllMocks());

test.each([
  ['en-US', 'us', 'mi'],
  ['en-GB', 'uk', 'mi'],
  ['de-DE', 'metric', 'km'],
  ['ja-JP', null, 'km'],
])('%s with the measurement system %s uses %s', (languageTag, measurementSystem, distanceUnit) => {
  (getLocales as jest.Mock).mockReturnValueOnce([{ languageTag, measurementSystem }]);

  expect(createPhoneDevice().locale).toMatchObject({ languageTag, distanceUnit });
});

test.each([
  [1, 0],
  [7, 6],
  [null, 1],
])("maps the calendar's first weekday %s to %s", (firstWeekday, expectedWeekday) => {
  (getCalendars as jest.Mock).mockReturnValueOnce([{ firstWeekday }]);

  expect(createPhoneDevice().locale.firstWeekday).toBe(expectedWeekday);
});

test('starts locked to portrait', () => {
  createPhoneDevice();

  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.PORTRAIT_UP);
});

test('allows every orientation but upside down on iOS', () => {
  createPhoneDevice().setRotationAllowed(true);

  expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock.DEFAULT);
});

test('follows the sensor on Android', () => {
  setAndroid();

  createPhoneDevice().setRotationAllowed(true);

  expect(lockPlatformAsync).toHaveBeenCalledWith({ screenOrientationConstantAndroid: 4 });
});

test('holds the launch screen from the start', () => {
  createPhoneDevice();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test.each([
  [true, activateKeepAwakeAsync],
  [false, deactivateKeepAwake],
])('passes setKeepAwake(%s) to the system', (isEnabled, expectedFunction) => {
  createPhoneDevice().setKeepAwake(isEnabled);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

test('only warns when an effect fails because Android has no activity', async () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  const error = new Error('The current activity is no longer available');
  jest.mocked(deactivateKeepAwake).mockRejectedValueOnce(error);

  createPhoneDevice().setKeepAwake(false);
  await flushPromises();

  expect(warn).toHaveBeenCalledWith(error);
});

test.each([
  ['selection', Haptics.selectionAsync],
  ['drop', Haptics.impactAsync],
  ['success', Haptics.notificationAsync],
] as const)('plays the %s haptic', (kind, expectedFunction) => {
  createPhoneDevice().playHaptic(kind);

  expect(expectedFunction).toHaveBeenCalledTimes(1);
});

test('opens a link outside the app', async () => {
  await createPhoneDevice().openUrl('https://example.com/credits');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/credits');
});
