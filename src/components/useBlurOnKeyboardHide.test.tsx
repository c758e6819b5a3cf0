import { renderHook } from '@testing-library/react-native';
import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';

import { useBlurOnKeyboardHide } from './useBlurOnKeyboardHide';

afterEach(() => jest.restoreAllMocks());

test('blurs the focused field when Android hides the keyboard', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  renderHook(useBlurOnKeyboardHide);

  DeviceEventEmitter.emit('keyboardDidHide');

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
