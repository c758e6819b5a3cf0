// The parts of react-native that the phone adapters use, with a platform that a test can set.
import type { AppStateStatus } from 'react-native';

export const Platform = { OS: 'ios', Version: '18.0' as string | number };

export function setIos() {
  Object.assign(Platform, { OS: 'ios', Version: '18.0' });
}

export function setAndroid(apiLevel = 35) {
  Object.assign(Platform, { OS: 'android', Version: apiLevel });
}

/** Short names, such as `READ_MEDIA_IMAGES`. */
export const grantedPermissions = new Set<string>();

export const PermissionsAndroid = {
  check: async (permission: string) => grantedPermissions.has(permission.split('.').at(-1)!),
  request: jest.fn(),
};

const appStateListeners = new Set<(state: AppStateStatus) => void>();

export const AppState = {
  addEventListener(_type: 'change', listener: (state: AppStateStatus) => void) {
    appStateListeners.add(listener);
  },
};

export function emitAppState(state: AppStateStatus) {
  for (const listener of appStateListeners) listener(state);
}

export const Linking = { openSettings: jest.fn(), openURL: jest.fn() };

beforeEach(() => {
  setIos();
  grantedPermissions.clear();
  appStateListeners.clear();
  PermissionsAndroid.request.mockReset().mockResolvedValue('granted');
});
