import { setImmediate as flushPromises } from 'node:timers/promises';

import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { emitAppState } from '../../../test/phone/mockReactNative';
import { observeIsForeground, observeIsOnline } from './observeDeviceState';

jest.mock('react-native', () => jest.requireActual('../../../test/phone/mockReactNative'));
jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const ONLINE = { isConnected: true, isInternetReachable: true };
const OFFLINE = { isConnected: false, isInternetReachable: false };

const emitNetworkState = (state: typeof ONLINE) =>
  jest.mocked(addNetworkStateListener).mock.lastCall![0](state);

describe('observeIsOnline', () => {
  beforeEach(() => jest.mocked(getNetworkStateAsync).mockResolvedValue(OFFLINE));

  test('turns false for an app that starts offline', async () => {
    const isOnline = observeIsOnline();

    await flushPromises();

    expect(isOnline.getValue()).toBe(false);
  });

  test('does not let the initial reading overwrite a newer event', async () => {
    const isOnline = observeIsOnline();

    emitNetworkState(ONLINE);
    await flushPromises();

    expect(isOnline.getValue()).toBe(true);
  });

  test('is false on a network without internet access', () => {
    const isOnline = observeIsOnline();

    emitNetworkState({ isConnected: true, isInternetReachable: false });

    expect(isOnline.getValue()).toBe(false);
  });

  test('notifies only when the value changes', () => {
    const listener = jest.fn();
    observeIsOnline().subscribe(listener);

    [ONLINE, OFFLINE, OFFLINE, ONLINE].forEach(emitNetworkState);

    expect(listener).toHaveBeenCalledTimes(2);
  });
});

describe('observeIsForeground', () => {
  test.each([
    ['inactive', true],
    ['background', false],
  ] as const)('for the app state %s, is %s', (state, expectedValue) => {
    const isForeground = observeIsForeground();

    emitAppState(state);

    expect(isForeground.getValue()).toBe(expectedValue);
  });

  test('turns true when the app returns', () => {
    const isForeground = observeIsForeground();
    emitAppState('background');

    emitAppState('active');

    expect(isForeground.getValue()).toBe(true);
  });
});
