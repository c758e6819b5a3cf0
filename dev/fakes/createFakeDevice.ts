import type { Device } from '@/services/device/Device';
import type { Locale } from '@/types';

import { createCallRecorder } from './createCallRecorder';
import { createObservable } from './createObservable';

export type DeviceCall =
  | { method: 'playHaptic'; kind: Parameters<Device['playHaptic']>[0] }
  | { method: 'hideLaunchScreen' | 'openSettings' }
  | { method: 'openUrl'; url: string };

interface FakeDeviceOptions {
  locale?: Locale;
  onOpenUrl?: (url: string) => void;
}

const DEFAULT_LOCALE: Locale = { languageTag: 'en-GB', distanceUnit: 'km', firstWeekday: 1 };

/** Failures and suspension apply to `openSettings` and `openUrl`. */
export function createFakeDevice({ locale = DEFAULT_LOCALE, onOpenUrl }: FakeDeviceOptions = {}) {
  const { control, recordCallOrThrow } = createCallRecorder<DeviceCall, Error>();
  const state = {
    isOnline: createObservable(true),
    isForeground: createObservable(true),
    isRotationAllowed: createObservable(false),
    isKeptAwake: createObservable(false),
  };
  const device: Device = {
    ...state,
    appVersion: '1.0.0',
    locale,
    setRotationAllowed: state.isRotationAllowed.setValue,
    setKeepAwake: state.isKeptAwake.setValue,
    playHaptic: (kind) => control.calls.push({ method: 'playHaptic', kind }),
    hideLaunchScreen: () => control.calls.push({ method: 'hideLaunchScreen' }),
    openSettings: () => recordCallOrThrow({ method: 'openSettings' }),
    async openUrl(url) {
      await recordCallOrThrow({ method: 'openUrl', url });
      onOpenUrl?.(url);
    },
  };
  return { ...device, ...state, ...control };
}
