import Constants from 'expo-constants';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import { lockAsync, lockPlatformAsync, OrientationLock } from 'expo-screen-orientation';
import * as SplashScreen from 'expo-splash-screen';
import { Linking, Platform } from 'react-native';

import type { Locale } from '@/types';

import type { Device } from './Device';
import { observeIsForeground, observeIsOnline } from './observeDeviceState';

/** `ActivityInfo.SCREEN_ORIENTATION_SENSOR`, which rotates even while auto-rotate is off. */
const ANDROID_SENSOR_ORIENTATION = 4;

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  drop: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

function getLocale(): Locale {
  const [{ languageTag, measurementSystem }] = getLocales();
  const usesMiles = measurementSystem === 'us' || measurementSystem === 'uk';
  const [{ firstWeekday }] = getCalendars();
  return {
    languageTag,
    distanceUnit: usesMiles ? 'mi' : 'km',
    firstWeekday: (firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
  };
}

function lockOrientation(isRotationAllowed: boolean): Promise<void> {
  if (!isRotationAllowed) return lockAsync(OrientationLock.PORTRAIT_UP);
  return Platform.OS === 'android'
    ? lockPlatformAsync({ screenOrientationConstantAndroid: ANDROID_SENSOR_ORIENTATION })
    : lockAsync(OrientationLock.DEFAULT);
}

/** For effects that the app works without. On Android they reject while there is no activity. */
function warnOnFailure(effect: Promise<unknown>) {
  effect.catch(console.warn);
}

/** Call it before the first render: it holds the launch screen and locks the app to portrait. */
export function createPhoneDevice(): Device {
  warnOnFailure(SplashScreen.preventAutoHideAsync());
  warnOnFailure(lockOrientation(false));

  return {
    appVersion: Constants.expoConfig!.version!,
    locale: getLocale(),
    isOnline: observeIsOnline(),
    isForeground: observeIsForeground(),
    setRotationAllowed: (isAllowed) => warnOnFailure(lockOrientation(isAllowed)),
    setKeepAwake: (isEnabled) =>
      warnOnFailure(isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
    playHaptic: (kind) => warnOnFailure(HAPTICS[kind]()),
    hideLaunchScreen: () => SplashScreen.hide(),
    openSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
  };
}
